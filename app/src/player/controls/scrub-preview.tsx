import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@/strings/format';
import { WIDESCREEN } from '@/ui/artwork';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { useLarge } from '@/ui/window-shape';
import { endOf, type Range } from '../core/programme';
import { ThumbnailTile } from '../thumbnail-tile';

interface Props {
  range: Range;
  /** Of the range, from 0 to 1. */
  share: number;
  trackWidth: number;
}

/** The frame and the time under the finger, above the timeline. */
export function ScrubPreview({ range, share, trackWidth }: Props): ReactNode {
  const { source, startSec } = range;
  const offsetSec = share * (endOf(range) - startSec);
  const width = useLarge() ? 240 : 160;
  const left = Math.max(-width / 4, Math.min(share * trackWidth - width / 2, trackWidth - (width * 3) / 4));
  return (
    <View style={[styles.preview, { left, width }]}>
      {source.thumbnails && (
        <ThumbnailTile
          source={source}
          second={startSec + offsetSec}
          width={width}
          height={width / WIDESCREEN}
        />
      )}
      <Text variant="label" centered style={styles.time}>
        {formatClock(offsetSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    bottom: '100%',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  time: { paddingVertical: space.xs },
});
