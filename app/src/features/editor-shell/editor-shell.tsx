import { router, Stack } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { UploadsSummary } from '@/panels/uploads/uploads-summary';
import { Button, IconButton } from '@/ui/button';
import { Logo } from '@/ui/logo';
import { Row } from '@/ui/stack';
import { STACK_OPTIONS } from '@/ui/stack-options';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { useWide } from '@/ui/use-wide';
import { SectionLinks } from './section-links';

const leave = (): void => router.dismissTo('/');

/** The sections stand in a side bar in a wide window, and along the bottom on a phone. */
export function EditorShell(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <View style={[styles.shell, { flexDirection: wide ? 'row' : 'column' }]}>
      {wide && (
        <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.sideBar}>
          <Row gap="sm" style={styles.brand}>
            <Logo />
            <Text variant="caption" color="muted">
              {t('editor.badge')}
            </Text>
          </Row>
          <SectionLinks />
          <UploadsSummary />
          <Button look="quiet" label={t('editor.leave')} onPress={leave} />
        </SafeAreaView>
      )}
      <View style={[styles.shell, wide && styles.roomy]}>
        <Stack screenOptions={STACK_OPTIONS} />
      </View>
      {!wide && <UploadsSummary />}
      {!wide && (
        <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.bottomBar}>
          <IconButton icon={X} label={t('editor.leave')} onPress={leave} />
          <SectionLinks horizontal />
        </SafeAreaView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, backgroundColor: colors.ground },
  roomy: { paddingTop: space.lg, paddingHorizontal: space.md },
  sideBar: { width: 212, gap: space.md, padding: space.md, backgroundColor: colors.frame },
  brand: { padding: space.sm },
  bottomBar: { flexDirection: 'row', alignItems: 'center', padding: space.xs, backgroundColor: colors.frame },
});
