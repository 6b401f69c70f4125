import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '@/ui/screen';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header back={false} title={t('tabs.search')} />
    </Screen>
  );
}
