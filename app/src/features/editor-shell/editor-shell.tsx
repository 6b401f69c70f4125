import { router, Stack, usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { UploadsSummary } from '@/panels/uploads/uploads-summary';
import { Button, IconButton } from '@/ui/button';
import { useFontScale } from '@/ui/font-scale';
import { Logo } from '@/ui/logo';
import { Row } from '@/ui/stack';
import { STACK_OPTIONS } from '@/ui/stack-options';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';
import { SectionLinks } from './section-links';
import { SECTIONS } from './sections';

const SIDE_BAR_WIDTH = 212;

const leave = (): void => router.dismissTo('/');

/** The sections stand in a side bar in a wide window. A phone has them along an edge, and only beside a list. */
export function EditorShell(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { width, height } = useWindowDimensions();
  const sideBarWidth = SIDE_BAR_WIDTH * Math.sqrt(useFontScale());
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const edge = !wide && SECTIONS.some(({ path }) => path === pathname) && (width > height ? 'rail' : 'tabs');
  const bar = edge && (
    <SafeAreaView
      edges={[edge === 'tabs' ? 'right' : 'top', 'left', 'bottom']}
      style={[styles.bar, edge === 'tabs' && styles.across]}
    >
      <IconButton icon={X} label={t('editor.leave')} onPress={leave} />
      <SectionLinks layout={edge} />
    </SafeAreaView>
  );
  return (
    <View style={[styles.shell, { flexDirection: edge === 'tabs' ? 'column' : 'row' }]}>
      {wide && (
        <SafeAreaView edges={['top', 'left', 'bottom']} style={[styles.sideBar, { width: sideBarWidth }]}>
          <Row gap="sm" style={styles.brand}>
            <Logo />
            <Text variant="caption" color="muted">
              {t('editor.badge')}
            </Text>
          </Row>
          <SectionLinks layout="sideBar" />
          <UploadsSummary />
          <Button look="quiet" label={t('editor.leave')} onPress={leave} />
        </SafeAreaView>
      )}
      {edge === 'rail' && bar}
      {/* On a phone, a SafeAreaView asks the nearest provider and not the context. */}
      <SafeAreaProvider style={[styles.shell, wide && styles.roomy]}>
        <SafeAreaInsetsContext value={wide || edge === 'rail' ? { ...insets, left: 0 } : insets}>
          <Stack screenOptions={STACK_OPTIONS} />
          {!wide && <UploadsSummary edges={edge === 'tabs' ? [] : ['left', 'right', 'bottom']} />}
        </SafeAreaInsetsContext>
      </SafeAreaProvider>
      {edge === 'tabs' && bar}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, backgroundColor: colors.ground },
  roomy: { paddingTop: space.lg, paddingHorizontal: space.md },
  sideBar: { gap: space.md, padding: space.md, backgroundColor: colors.frame },
  brand: { padding: space.sm },
  bar: { alignItems: 'center', padding: space.xs, backgroundColor: colors.frame },
  across: { flexDirection: 'row' },
});
