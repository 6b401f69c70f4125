import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MyClips } from '@/panels/clips/my-clips';
import { ListScreen } from '@/panels/titles/list-screen';
import { usePageTitle } from '@/platform/use-page-title';
import { TabStrip } from '@/ui/choices';
import { Column } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { LikedTitles } from './liked-titles';
import { MyHeader } from './my-header';
import { PurchasedTitles } from './purchased-titles';
import { WatchedTitles } from './watched-titles';

const TABS = [
  { name: 'liked', List: LikedTitles },
  { name: 'purchased', List: PurchasedTitles },
  { name: 'watched', List: WatchedTitles },
  { name: 'clips', List: MyClips },
] as const;

export function MyScreen(): ReactNode {
  const { t } = useTranslation();
  usePageTitle(t('tabs.my'));
  const params = useLocalSearchParams();
  const shown = TABS.find(({ name }) => name === params.tab) ?? TABS[0];
  return (
    <ListScreen>
      <MyHeader />
      <TabStrip
        options={TABS.map(({ name }) => ({ value: name, label: t(`my.${name}`) }))}
        value={shown.name}
        onChange={(tab) => router.setParams({ tab })}
      />
      <Column fill style={{ paddingTop: space.sm }}>
        <shown.List />
      </Column>
    </ListScreen>
  );
}
