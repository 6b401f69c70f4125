import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@/strings/format';
import { WIDESCREEN } from '@/ui/artwork';
import { colors, radius, space } from '@/ui/tokens';
import { endOf, type Range } from '../core/programme';
import { ThumbnailTile } from '../thumbnail-tile';
import { OverlayText } from './overlay-text';

const WIDTH = 160;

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
  const left = Math.max(-WIDTH / 4, Math.min(share * trackWidth - WIDTH / 2, trackWidth - (WIDTH * 3) / 4));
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
      <OverlayText variant="label" centered style={styles.time}>
        {formatClock(offsetSec)}
      </OverlayText>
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
    pointerEvents: 'none',
  },
  time: { paddingVertical: space.xs },
});
