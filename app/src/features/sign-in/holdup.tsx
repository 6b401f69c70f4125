import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCode } from '@/strings/describe-error';
import { formatClock } from '@/strings/format';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { SignIn } from './use-sign-in';

/** Why signing in has to wait. It stands right under the field, where the keyboard leaves it in sight. */
export function Holdup({ signIn: { lockedSec, slow, retry } }: { signIn: SignIn }): ReactNode {
  const { t } = useTranslation();
  if (lockedSec > 0) {
    const text = describeCode('sign_in_locked', { wait: formatClock(lockedSec) });
    return <Notice icon={Lock} color="danger" text={text} />;
  }
  if (!slow) return null;
  return (
    <Notice text={t('auth.slow')}>
      <Button label={t('common.retry')} onPress={retry} />
    </Notice>
  );
}
