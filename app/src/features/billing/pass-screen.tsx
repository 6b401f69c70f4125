import type { Pass } from '@movietv/domain/billing/api';
import { isHeld } from '@movietv/domain/billing/pass';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePass } from '@/data/billing';
import { CheckoutPanel } from '@/panels/checkout/checkout-panel';
import { formatWon } from '@/strings/format';
import { Loaded } from '@/ui/loading/loaded';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CardSkeleton } from './card-skeleton';
import { HeldPass } from './held-pass';
import { PassStanding } from './pass-standing';
import { PlanCard } from './plan-card';
import { PosterFan } from './poster-fan';
import { useOnward } from './use-onward';

export function PassScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePass();
  const onward = useOnward(query);
  return (
    <Screen>
      <Header column title={t('billing.pass')} />
      <Loaded query={query} skeleton={<CardSkeleton />}>
        {(pass) => {
          if (!isHeld(pass.state)) return <PassOffer pass={pass} />;
          return onward ? <Redirect href={onward} /> : <HeldPass pass={pass} />;
        }}
      </Loaded>
    </Screen>
  );
}

function PassOffer({ pass }: { pass: Pass }): ReactNode {
  const { t } = useTranslation();
  const price = formatWon(pass.plan.price);
  const lapsed = pass.state === 'lapsed';
  return (
    <>
      <ScrollBody>
        {lapsed ? <PassStanding pass={pass} /> : <PosterFan />}
        <PlanCard {...pass.plan} />
        <Text variant="caption" color="muted">
          {t('billing.passTerms', { price })} {t('billing.newReleasesApart')}
        </Text>
      </ScrollBody>
      <CheckoutPanel
        price={pass.plan.price}
        label={t(lapsed ? 'billing.subscribeAgain' : 'billing.subscribe', { price })}
      />
    </>
  );
}
