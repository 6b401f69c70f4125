import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { formatClock } from '@/strings/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { timeSlider } from '@/ui/time-slider';
import { colors, radius, TOUCH } from '@/ui/tokens';
import { endOf, type Range } from '../core/programme';
import { canSeek, SKIP_SEC } from '../core/state';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { ScrubPreview } from './scrub-preview';
import { useHoldControls } from './use-auto-hide';

/** The position within the current range, which can be dragged. An ad or a channel has none. */
export function Timeline({ player }: PlayerProps): ReactNode {
  const range = usePlayerState(player, (state) => (canSeek(state) ? state.range : null));
  return range && <RangeTimeline player={player} range={range} />;
}

function RangeTimeline({ player, range }: PlayerProps & { range: Range }): ReactNode {
  const { t } = useTranslation();
  const lengthSec = endOf(range) - range.startSec;
  const playedSec = usePlayerState(player, ({ phase, positionSec }) =>
    phase === 'ended' ? lengthSec : Math.max(0, Math.floor(positionSec - range.startSec)),
  );
  const bufferedSec = usePlayerState(player, (state) => Math.floor(state.bufferedSec - range.startSec));
  const [width, setWidth] = useState(0);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const left = useRef(0);
  useHoldControls(draggedSec !== null);

  const shownSec = draggedSec ?? playedSec;
  const xOf = (seconds: number): number => Math.max(0, Math.min(1, seconds / lengthSec)) * width;
  const secondsAt = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, Math.min(1, (nativeEvent.pageX - left.current) / width)) * lengthSec;

  return (
    <Row gap="md">
      <Text variant="caption" style={styles.time}>
        {formatClock(shownSec)}
      </Text>
      <View
        {...timeSlider({
          label: t('player.position'),
          second: shownSec,
          durationSec: lengthSec,
          onStep: (direction) => player.seekBy(direction * SKIP_SEC),
        })}
        tabIndex={0}
        aria-valuetext={`${formatClock(shownSec)} / ${formatClock(lengthSec)}`}
        style={styles.slider}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => width > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          left.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedSec(secondsAt(event));
        }}
        onResponderMove={(event) => setDraggedSec(secondsAt(event))}
        onResponderRelease={(event) => {
          player.seek(range.startSec + secondsAt(event));
          setDraggedSec(null);
        }}
        onResponderTerminate={() => setDraggedSec(null)}
      >
        <View style={[styles.bar, { width }]} />
        <View style={[styles.bar, { width: xOf(bufferedSec) }]} />
        <View style={[styles.bar, styles.played, { width: xOf(shownSec) }]} />
        <View style={[styles.knob, { left: xOf(shownSec) }]} />
        {draggedSec !== null && (
          <ScrubPreview range={range} offsetSec={draggedSec} x={xOf(draggedSec)} trackWidth={width} />
        )}
      </View>
      <Text variant="caption" style={styles.time}>
        {formatClock(lengthSec)}
      </Text>
    </Row>
  );
}

const KNOB = 16;

const styles = StyleSheet.create({
  time: { minWidth: 36, textAlign: 'center', fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: TOUCH, justifyContent: 'center', pointerEvents: 'box-only', cursor: 'pointer' },
  bar: { position: 'absolute', height: 4, borderRadius: radius.round, backgroundColor: colors.track },
  played: { backgroundColor: colors.accent },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
