import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PullToRefresh } from '@/ui/loading/pull-to-refresh';
import { OfflineBanner } from '@/ui/notice';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, space, TOUCH } from '@/ui/tokens';
import { fadeWithScroll } from './fade-with-scroll';
import { BAR_HEIGHT, usePageLayout } from './use-page-layout';

interface Props {
  /** Lies on the hero, and gains a ground of its own as the page scrolls under it. */
  bar: ReactNode;
  /** Appears on that ground. */
  name?: string;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of a screen whose artwork runs up under the status bar. */
export function HeroPage({ bar, name, onRefresh, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { gutter, barBottom } = usePageLayout();
  const [{ opacity, onScroll }] = useState(fadeWithScroll);
  return (
    <View style={styles.page}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.ground, { opacity }]}>
          {!!name && (
            <Row aria-hidden style={[styles.bar, { paddingHorizontal: gutter + TOUCH + space.xs }]}>
              <Text
                variant="heading"
                role="none"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.name}
              >
                {name}
              </Text>
            </Row>
          )}
        </Animated.View>
        <OfflineBanner />
        {!!bar && <Row style={[styles.bar, { paddingHorizontal: gutter }]}>{bar}</Row>}
      </View>
      <Animated.ScrollView
        refreshControl={<PullToRefresh offset={barBottom} onRefresh={onRefresh} />}
        scrollEventThrottle={16}
        onScroll={onScroll}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
      >
        {children}
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  ground: { justifyContent: 'flex-end', backgroundColor: colors.ground },
  name: { flex: 1 },
  bar: { justifyContent: 'space-between', minHeight: BAR_HEIGHT },
  content: { flexGrow: 1, gap: space.lg },
});
