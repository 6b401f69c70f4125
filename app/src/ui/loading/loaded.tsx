import { isApiError } from '@movietv/domain/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/platform/network';
import { describeError } from '@/strings/describe-error';
import { Button } from '../button';
import { goBack } from '../go-back';
import { EmptyState } from './empty-state';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The loading, failed and offline states of anything fetched. What was loaded before stays through a failure. */
export function Loaded<Data>({
  query: { data, error, refetch },
  skeleton,
  children,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (isApiError(error, 'not_found')) {
    return (
      <EmptyState icon={SearchX} title={t('common.missing')} hint={describeError(error)}>
        <Button label={t('common.goBack')} onPress={() => goBack()} />
      </EmptyState>
    );
  }
  if (data !== undefined) return children(data);
  if (!online)
    return <EmptyState icon={WifiOff} title={t('common.noConnection')} hint={t('common.offlineHint')} />;
  if (!error) return skeleton;
  return (
    <EmptyState icon={CircleAlert} title={t('common.loadFailed')} hint={describeError(error)}>
      <Button label={t('common.retry')} onPress={() => refetch()} />
    </EmptyState>
  );
}
