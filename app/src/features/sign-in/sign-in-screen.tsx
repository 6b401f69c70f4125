import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HelpLine } from '@/panels/help-line/help-line';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { usePageTitle } from '@/platform/use-page-title';
import { Logo } from '@/ui/logo';
import { Screen, ScrollBody } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { colors, radius, space } from '@/ui/tokens';
import { CodeStep } from './code-step';
import { Dusk } from './dusk';
import { PhoneStep } from './phone-step';
import { useSignIn } from './use-sign-in';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  usePageTitle(t('auth.signIn'));
  const { sideways } = usePageLayout();
  const signIn = useSignIn();
  const { sentTo } = signIn;
  return (
    <Screen>
      <ScrollBody wide contentContainerStyle={sideways ? styles.sideBySide : styles.stacked}>
        <View style={[styles.picture, sideways ? styles.beside : styles.above]}>
          <Dusk />
          <Logo />
        </View>
        <Column gap="lg" style={styles.form}>
          {sentTo ? <CodeStep signIn={signIn} phone={sentTo} /> : <PhoneStep signIn={signIn} />}
          <HelpLine look="quiet" />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stacked: { paddingHorizontal: 0, paddingTop: 0, gap: 0 },
  sideBySide: { flexDirection: 'row', paddingTop: space.xl, paddingLeft: space.xl },
  picture: { flexGrow: 1, paddingTop: space.lg, paddingLeft: space.xl, overflow: 'hidden' },
  above: { minHeight: 72, maxHeight: 400 },
  beside: { borderRadius: radius.xl, borderWidth: 1, borderColor: colors.raised },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: space.xl },
});
