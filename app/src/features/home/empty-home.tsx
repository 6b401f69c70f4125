import { router } from 'expo-router';
import Popcorn from 'lucide-react-native/icons/popcorn';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/data/auth';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';

export function EmptyHome(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMe();
  return (
    <EmptyState icon={Popcorn} title={t('browse.empty')} hint={t('browse.emptyHint')}>
      {role === 'editor' && (
        <Button look="primary" label={t('browse.addFirstTitle')} onPress={() => router.navigate('/editor')} />
      )}
    </EmptyState>
  );
}
