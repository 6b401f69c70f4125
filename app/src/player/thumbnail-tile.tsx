import { thumbnailAt } from '@movietv/domain/media/thumbnails';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/ui/tokens';
import type { Source } from './core/programme';

interface Props {
  source: Source;
  second: number;
  width: number;
  height: number;
}

/** The frame nearest to a second of the video, cut from its thumbnail sheet to cover a box. */
export const ThumbnailTile = memo(function ThumbnailTile({
  source: { thumbnails },
  second,
  width,
  height,
}: Props): ReactNode {
  if (!thumbnails) return <View style={[styles.box, { width, height }]} />;
  const tile = thumbnailAt(thumbnails, second);
  const scale = Math.max(width / tile.width, height / tile.height);
  return (
    <View style={[styles.box, { width, height }]}>
      <Image
        source={`${thumbnails.folderUrl}/${tile.file}`}
        cachePolicy="memory"
        contentFit="fill"
        accessibilityLabel=""
        style={{
          position: 'absolute',
          left: width / 2 - (tile.left + tile.width / 2) * scale,
          top: height / 2 - (tile.top + tile.height / 2) * scale,
          width: thumbnails.columns * tile.width * scale,
          height: thumbnails.rows * tile.height * scale,
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({ box: { overflow: 'hidden', backgroundColor: colors.raised } });
