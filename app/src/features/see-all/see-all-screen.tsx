import { browseApi, titleOrder, type TitleOrder } from '@movietv/domain/browse/api';
import { titleKind, type TitleKind } from '@movietv/domain/catalog/kinds';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Popcorn from 'lucide-react-native/icons/popcorn';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/queries';
import { ListScreen } from '@/panels/titles/list-screen';
import { PosterGrid } from '@/panels/titles/poster-grid';
import { Chips } from '@/ui/choices';
import { EmptyState } from '@/ui/loading/empty-state';
import { Header } from '@/ui/screen';
import { PassFilter } from './pass-filter';

export function SeeAllScreen(): ReactNode {
  const kind = titleKind.safeParse(useLocalSearchParams().kind).data;
  return kind ? <TitlesOfKind kind={kind} /> : <Redirect href="/" />;
}

function TitlesOfKind({ kind }: { kind: TitleKind }): ReactNode {
  const { t } = useTranslation();
  const [order, setOrder] = useState<TitleOrder>('newest');
  const [inPass, setInPass] = useState(false);
  const titles = usePages(browseApi.titles, { query: { kind, order, only: inPass ? 'pass' : undefined } });
  const orders = titleOrder.options.map((value) => ({ value, label: t(`browse.order_${value}`) }));
  const hint = t(inPass ? 'browse.noneInPassHint' : 'browse.noTitlesHint');
  return (
    <ListScreen>
      <Header title={t(`browse.shelf_${kind}`)}>
        {/* Only films are sold outside the pass. */}
        {kind === 'movie' && <PassFilter on={inPass} onToggle={setInPass} />}
      </Header>
      <Chips label={t('browse.order')} options={orders} value={order} onChange={setOrder} />
      <PosterGrid
        key={`${order} ${inPass}`}
        query={titles}
        empty={<EmptyState icon={Popcorn} title={t('browse.noTitles')} hint={hint} />}
      />
    </ListScreen>
  );
}
