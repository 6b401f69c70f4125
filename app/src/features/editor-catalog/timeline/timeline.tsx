import type { Span } from '@movietv/domain/catalog/spans';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { formatClock } from '@/strings/format';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, colors, radius, space, TOUCH } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';
import type { Lane } from './lanes';
import { SeekSurface, type Seeking } from './seek-surface';

const LANE_HEIGHT = 28;
const ZOOM_STEP = 4;
const CLOSEST_SEC = 10;

interface Props extends Seeking {
  lanes: Lane[];
  /** What is being marked. */
  selection?: Span;
}

/** Zoomed in, it shows the part of the episode that the playhead is in. */
export function Timeline({ lanes, selection, ...seeking }: Props): ReactNode {
  const { t } = useTranslation();
  const { durationSec, positionSec } = seeking;
  const [zoom, setZoom] = useState(1);
  const length = durationSec / zoom;
  const ticks = Math.min(useWide() ? 10 : 3, Math.floor(length));
  const from = Math.min(zoom - 1, Math.floor(positionSec / length)) * length;
  const place = ({ startSec, endSec }: Span): ViewStyle => ({
    left: `${((startSec - from) / length) * 100}%`,
    width: `${((endSec - startSec) / length) * 100}%`,
  });

  return (
    <Row gap="sm" style={styles.timeline}>
      <Column style={styles.labels}>
        <Row>
          <IconButton
            icon={ZoomOut}
            size={18}
            label={t('timeline.zoomOut')}
            disabled={zoom === 1}
            onPress={() => setZoom(zoom / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            size={18}
            label={t('timeline.zoomIn')}
            disabled={length / ZOOM_STEP < CLOSEST_SEC}
            onPress={() => setZoom(zoom * ZOOM_STEP)}
          />
        </Row>
        {lanes.map(({ label }, lane) => (
          <Text key={lane} variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
        ))}
      </Column>
      <SeekSurface shown={{ startSec: from, endSec: from + length }} {...seeking}>
        <Row style={styles.ruler}>
          {Array.from({ length: ticks }, (_, tick) => (
            <Text key={tick} variant="caption" color="muted" allowFontScaling={false} style={styles.tick}>
              {formatClock(from + (tick * length) / ticks)}
            </Text>
          ))}
        </Row>
        {lanes.map(({ color, bars }, lane) => (
          <View key={lane} style={styles.lane}>
            {bars.map((bar, index) => (
              <View
                key={index}
                style={[styles.bar, place(bar), { backgroundColor: color }, bar.doubled && styles.doubled]}
              />
            ))}
          </View>
        ))}
        {selection && <View style={[styles.selection, place(selection)]} />}
        <View style={[styles.playhead, place({ startSec: positionSec, endSec: positionSec })]} />
      </SeekSurface>
    </Row>
  );
}

const upright = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  timeline: {
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    ...card,
  },
  labels: { width: 2 * TOUCH },
  label: { lineHeight: LANE_HEIGHT },
  ruler: { height: TOUCH },
  tick: { flex: 1, paddingLeft: space.xs, borderLeftWidth: 1, borderColor: colors.line },
  lane: {
    height: LANE_HEIGHT - space.xs,
    marginVertical: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  bar: { ...upright, minWidth: 3, borderRadius: radius.sm },
  doubled: { opacity: 0.7, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.text },
  selection: { ...upright, minWidth: 2, backgroundColor: colors.track },
  playhead: { ...upright, minWidth: 2, marginLeft: -1, backgroundColor: colors.text },
});
