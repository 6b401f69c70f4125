import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageTitle } from '@/platform/use-page-title';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { EmptyState } from '@/ui/loading/empty-state';
import { Screen } from '@/ui/screen';
import { useBackButton } from '@/ui/use-back-button';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  usePageTitle(t('common.missing'));
  useBackButton(goBack);
  return (
    <Screen>
      <EmptyState icon={SearchX} title={t('common.missing')} hint={t('error.not_found')}>
        <Button look="primary" label={t('common.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
