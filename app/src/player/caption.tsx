import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { Text } from '@/ui/text';
import { TextLimit, TIGHT_SCALE } from '@/ui/text-limit';
import { colors, space } from '@/ui/tokens';

export interface CaptionProps {
  /** Missing while it loads. */
  title?: string;
  subtitle?: string;
}

/** Says under a video what it is. */
export function Caption({ title, subtitle }: CaptionProps): ReactNode {
  if (!title) {
    return (
      <Skeleton style={styles.caption}>
        <Bone width="50%" height={18} />
        <Bone width="75%" />
      </Skeleton>
    );
  }
  return (
    <View style={styles.caption}>
      <TextLimit value={TIGHT_SCALE}>
        <Text variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </TextLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.raised,
  },
});
