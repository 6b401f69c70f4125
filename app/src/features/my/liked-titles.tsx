import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLikedTitles } from '@/data/likes';
import { PosterGrid } from '@/panels/titles/poster-grid';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';

export function LikedTitles(): ReactNode {
  const { t } = useTranslation();
  return (
    <PosterGrid
      query={useLikedTitles()}
      empty={
        <EmptyState icon={Heart} title={t('my.noLikes')} hint={t('my.noLikesHint')}>
          <Button label={t('my.findSomething')} onPress={() => router.navigate('/')} />
        </EmptyState>
      }
    />
  );
}
