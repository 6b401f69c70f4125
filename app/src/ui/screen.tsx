import { router, type Href } from 'expo-router';
import type { ComponentPropsWithRef, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageTitle } from '@/platform/use-page-title';
import { BackButton } from './back-button';
import { useFontScale } from './font-scale';
import { goBack } from './go-back';
import { OfflineBanner } from './notice';
import { Row } from './stack';
import { Text } from './text';
import { centredColumn, colors, space, TOUCH } from './tokens';
import { useWide } from './window-shape';

/** The frame of a screen: clear of the notch and the keyboard, with the offline banner. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top']} style={styles.screen}>
        <OfflineBanner />
        <SafeAreaView edges={['left', 'right']} style={styles.screen}>
          {children}
        </SafeAreaView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const LEAST_TITLE_WIDTH = 88;

interface HeaderProps {
  title: string;
  /** False on a screen that a tab or the side bar leads to. */
  back?: boolean;
  /** Where Back leads, however the screen was reached. By default it is the screen before. */
  parent?: Href;
  /** Lines up with a centred column under it. */
  column?: boolean;
  /** Actions, at its end. With large text they take a line of their own. */
  children?: ReactNode;
}

export function Header({ title, back = true, parent, column, children }: HeaderProps): ReactNode {
  const minWidth = LEAST_TITLE_WIDTH * useFontScale();
  usePageTitle(title);
  return (
    <Row wrap gap="xs" style={[styles.header, back && styles.headerWithBack, column && centredColumn]}>
      {back && <BackButton onPress={() => (parent ? router.dismissTo(parent) : goBack())} />}
      <Text variant={back ? 'heading' : 'title'} numberOfLines={2} style={[styles.title, { minWidth }]}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** Scrolling content, in a centred column unless it is `wide`, that ends clear of the home bar. */
export function ScrollBody({
  wide,
  contentContainerStyle,
  ...props
}: ComponentPropsWithRef<typeof ScrollView> & { wide?: boolean }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  // In a wide window a column's buttons follow it, instead of standing far below at the foot.
  const flexGrow = useWide() && !wide ? 0 : 1;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow }}
      contentContainerStyle={[styles.body, !wide && centredColumn, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: TOUCH + space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
  headerWithBack: { paddingLeft: space.xs },
  title: { flex: 1 },
  body: { flexGrow: 1, gap: space.lg, padding: space.lg },
});
