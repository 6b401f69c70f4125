import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HelpLine } from '@/panels/help-line/help-line';
import { usePageTitle } from '@/platform/use-page-title';
import { describeCode } from '@/strings/describe-error';
import { formatClock } from '@/strings/format';
import { Button } from '@/ui/button';
import { Logo } from '@/ui/logo';
import { Notice } from '@/ui/notice';
import { Screen, ScrollBody } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { CodeStep } from './code-step';
import { Dusk } from './dusk';
import { PhoneStep } from './phone-step';
import { useSignIn } from './use-sign-in';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  usePageTitle(t('auth.signIn'));
  const signIn = useSignIn();
  const { sentTo, lockedSec, slow } = signIn;
  return (
    <Screen>
      <ScrollBody wide contentContainerStyle={styles.body}>
        <View style={styles.picture}>
          <Dusk />
          <Logo />
        </View>
        <Column gap="lg" style={styles.form}>
          {sentTo ? <CodeStep signIn={signIn} phone={sentTo} /> : <PhoneStep signIn={signIn} />}
          {lockedSec > 0 && (
            <Notice
              icon={Lock}
              color="danger"
              text={describeCode('sign_in_locked', { wait: formatClock(lockedSec) })}
            />
          )}
          {slow && (
            <Notice text={t('auth.slow')}>
              <Button label={t('common.retry')} onPress={signIn.retry} />
            </Notice>
          )}
          <HelpLine look="quiet" />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 0, paddingTop: 0, gap: 0 },
  picture: { flexGrow: 1, minHeight: 72, maxHeight: 400, padding: space.lg, overflow: 'hidden' },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: space.xl },
});
