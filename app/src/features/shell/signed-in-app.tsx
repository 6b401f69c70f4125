import type { Me } from '@movietv/domain/auth/api';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { MeContext, useFreshAccount } from '@/data/auth';
import { useAccountData } from '@/data/offline/use-account-data';
import { BillingNotices } from '@/panels/checkout/billing-notices';
import { STACK_OPTIONS } from '@/ui/stack-options';
import { catchLayoutCrash } from './crash-screen';

/** The screens of an account, and what runs for as long as it is signed in. */
export function SignedInApp({ user }: { user: Me }): ReactNode {
  useFreshAccount();
  if (!useAccountData(user.id)) return null;
  return (
    <MeContext value={user}>
      <Stack screenOptions={STACK_OPTIONS} screenLayout={catchLayoutCrash} />
      <BillingNotices />
    </MeContext>
  );
}
