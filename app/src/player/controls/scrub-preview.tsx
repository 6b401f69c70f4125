import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@/strings/format';
import { WIDESCREEN } from '@/ui/artwork';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import type { Range } from '../core/programme';
import { ThumbnailTile } from '../thumbnail-tile';

const WIDTH = 160;

interface Props {
  range: Range;
  /** From the start of the range. */
  offsetSec: number;
  x: number;
  trackWidth: number;
}

/** The frame and the time under the finger, above the timeline. */
export function ScrubPreview({ range: { source, startSec }, offsetSec, x, trackWidth }: Props): ReactNode {
  const left = Math.max(-WIDTH / 4, Math.min(x - WIDTH / 2, trackWidth - (WIDTH * 3) / 4));
  return (
    <View style={[styles.preview, { left }]}>
      {source.thumbnails && (
        <ThumbnailTile
          source={source}
          second={startSec + offsetSec}
          width={WIDTH}
          height={WIDTH / WIDESCREEN}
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
    width: WIDTH,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  time: { paddingVertical: space.xs },
});
