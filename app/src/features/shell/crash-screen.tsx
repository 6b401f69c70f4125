import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/platform/monitoring';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';
import { Screen } from '@/ui/screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => reportError(error, { part: 'screen' }), [error]);

  function goHome(): void {
    router.dismissTo('/');
    // A tab stays mounted, and it may be Home itself that crashed.
    void retry();
  }

  return (
    <Screen>
      <EmptyState icon={CircleAlert} title={t('common.crashed')} hint={t('common.crashedHint')}>
        <Button look="primary" label={t('common.goHome')} onPress={goHome} />
        <Button look="quiet" label={t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
