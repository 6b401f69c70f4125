import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork, WIDESCREEN } from './artwork';
import { Bone, Skeleton } from './loading/skeleton';
import { ProgressBar } from './progress-bar';
import { Column, Row, Words } from './stack';
import { Text } from './text';
import { space } from './tokens';
import { Touchable } from './touchable';

const PICTURE_WIDTH = 120;

interface Props {
  imageUrl: string | null;
  title: ReactNode;
  detail?: string;
  progress?: { value: number; label: string };
  onPress: () => void;
  /** Under the detail. */
  children?: ReactNode;
  /** Beside the row and outside its tap: a menu button, a status. */
  trailing?: ReactNode;
}

/** A picture with two lines beside it: an episode, a clip, a search result. */
export function MediaRow({
  imageUrl,
  title,
  detail,
  progress,
  onPress,
  children,
  trailing,
}: Props): ReactNode {
  return (
    <Row gap="sm" style={styles.row}>
      <Touchable style={styles.main} onPress={onPress}>
        <Artwork url={imageUrl} width={PICTURE_WIDTH} ratio={WIDESCREEN}>
          {progress && <ProgressBar onArtwork {...progress} />}
        </Artwork>
        <Words>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {detail}
            </Text>
          )}
          {children}
        </Words>
      </Touchable>
      {trailing}
    </Row>
  );
}

export function MediaRowsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.row}>
      {[0, 1, 2, 3].map((row) => (
        <Row key={row} gap="md">
          <Bone width={PICTURE_WIDTH} aspectRatio={WIDESCREEN} />
          <Column fill gap="sm" style={styles.bones}>
            <Bone width="60%" />
            <Bone width="40%" />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: 6 },
  bones: { maxWidth: 320 },
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
