import { billingApi } from '@movietv/domain/billing/api';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/data/queries';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';
import { Loaded } from '@/ui/loading/loaded';
import { Header, Screen } from '@/ui/screen';
import { FilmSale, FilmSaleSkeleton } from './film-sale';
import { useOnward } from './use-onward';

export function BuyScreen(): ReactNode {
  const { t } = useTranslation();
  const { titleId } = useLocalSearchParams<{ titleId: string }>();
  const query = useEndpoint(billingApi.filmOffer, { params: { titleId } });
  const onward = useOnward(query);
  return (
    <Screen>
      <Header column title={t('billing.purchase')} />
      <Loaded query={query} skeleton={<FilmSaleSkeleton />}>
        {({ owned, sale, ...film }) => {
          if (owned && onward) return <Redirect href={onward} />;
          if (sale && !owned) return <FilmSale titleId={titleId} {...film} {...sale} />;
          return (
            <EmptyState
              icon={owned ? CircleCheck : Ticket}
              title={t(owned ? 'billing.owned' : 'billing.notForSale')}
              hint={t(owned ? 'billing.ownedHint' : 'error.not_for_sale')}
            >
              <Button
                look="primary"
                label={t('billing.openTitle')}
                onPress={() => router.dismissTo(`/title/${titleId}`)}
              />
            </EmptyState>
          );
        }}
      </Loaded>
    </Screen>
  );
}
