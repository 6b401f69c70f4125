import { adsApi, type Ad } from '@movietv/domain/ads/api';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { usePages } from '@/data/queries';
import { SearchedList, useSearch } from '@/panels/editor/searched-list';
import { EmptyState } from '@/ui/loading/empty-state';
import { MediaRowsSkeleton } from '@/ui/media-row';
import { Header, Screen } from '@/ui/screen';
import { AdMenu } from './ad-menu';
import { AdRow } from './ad-row';
import { AdUploads } from './ad-uploads';

/** Play counts and encodes move by themselves. */
const REFRESH_MS = 2000;

export function AdsScreen(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(t('ads.search'));
  const [inMenu, setInMenu] = useState<Ad>();
  const ads = usePages(
    adsApi.list,
    { query: { q: search.q } },
    { refetchInterval: REFRESH_MS, keepPrevious: true },
  );
  return (
    <Screen>
      <Header back={false} title={t('editor.ads')} />
      <SearchedList
        search={search}
        query={ads}
        skeleton={<MediaRowsSkeleton />}
        empty={
          <ScrollView contentContainerStyle={styles.empty}>
            <AdUploads />
            <EmptyState icon={Megaphone} title={t('ads.none')} hint={t('ads.noneHint')} />
          </ScrollView>
        }
        ListHeaderComponent={AdUploads}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AdRow key={item.id} ad={item} onMenu={() => setInMenu(item)} />}
      />
      {inMenu && <AdMenu ad={inMenu} onClose={() => setInMenu(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
