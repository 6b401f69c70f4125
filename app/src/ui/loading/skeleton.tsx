import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radius, space, TOUCH } from '../tokens';
import { useReducedMotion } from '../use-reduced-motion';

/** Holds the `Bone`s that stand for a screen while it loads. */
export function Skeleton({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return;
    const useNativeDriver = Platform.OS !== 'web';
    const fades = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

/** A line of text, unless it is given a height or a ratio. */
export function Bone(
  size: Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'flex' | 'borderRadius'>,
): ReactNode {
  return <View style={[styles.bone, size]} />;
}

/** For a list of plain rows. */
export function RowsSkeleton({
  padded,
  height = TOUCH + space.md,
}: {
  padded?: boolean;
  height?: number;
}): ReactNode {
  return (
    <Skeleton style={padded && styles.padded}>
      {[0, 1, 2].map((row) => (
        <Bone key={row} height={height} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, gap: space.md, overflow: 'hidden' },
  padded: { flexShrink: 1, padding: space.lg },
  bone: { minHeight: space.md, borderRadius: radius.md, backgroundColor: colors.raised },
});
