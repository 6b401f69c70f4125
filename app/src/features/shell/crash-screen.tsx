import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/platform/monitoring';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';
import { Screen } from '@/ui/screen';
import { UnfetchedScreen } from './unfetched-screen';

interface Props {
  error: Error;
  retry: () => unknown;
}

/** Takes the place of a screen that threw, or whose code did not arrive. */
export function CrashScreen({ error, retry }: Props): ReactNode {
  if (error.name === 'AsyncRequireError') return <UnfetchedScreen error={error} />;
  return <Crashed error={error} retry={retry} />;
}

const fallback = ({ error, resetErrorBoundary }: FallbackProps): ReactNode => (
  <CrashScreen error={error as Error} retry={resetErrorBoundary} />
);

/** The `screenLayout` of a navigator that holds other layouts. The router's own boundary covers only screens. */
export function catchLayoutCrash({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary fallbackRender={fallback}>{children}</ErrorBoundary>;
}

function Crashed({ error, retry }: Props): ReactNode {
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
