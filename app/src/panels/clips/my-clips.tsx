import type { Clip } from '@movietv/domain/clips/api';
import { MAX_CLIPS } from '@movietv/domain/clips/rules';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMyClips } from '@/data/clips';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { EmptyState } from '@/ui/loading/empty-state';
import { PagedList } from '@/ui/loading/paged-list';
import { MediaRowsSkeleton } from '@/ui/media-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { ClipMenu } from './clip-menu';
import { ClipRow } from './clip-row';

export function MyClips(): ReactNode {
  const { t } = useTranslation();
  const { clips, total } = useMyClips();
  const [inMenu, setInMenu] = useState<Clip>();
  return (
    <>
      <PagedList
        query={clips}
        numColumns={usePageLayout().rowColumns}
        skeleton={<MediaRowsSkeleton />}
        empty={<EmptyState icon={Scissors} title={t('clips.none')} hint={t('clips.noneHint')} />}
        ListHeaderComponent={
          <Text variant="caption" color="muted" style={styles.count}>
            {t('clips.kept', { total, limit: MAX_CLIPS })}
          </Text>
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ClipRow clip={item} onMenu={() => setInMenu(item)} />}
      />
      {inMenu && <ClipMenu clip={inMenu} onClose={() => setInMenu(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
