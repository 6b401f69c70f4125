import { isUnpaid } from '@movietv/domain/billing/pass';
import { useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder, usePass } from '@/data/billing';
import { toast } from '@/ui/toast';
import { FailedRenewalSheet } from './failed-renewal-sheet';

const POLL_MS = 10_000;

/** Tells the viewer, wherever they are in the app, of a payment that came late and of a renewal that failed. */
export function BillingNotices(): ReactNode {
  const pass = usePass().data;
  if (!pass) return null;
  return (
    <>
      {pass.pendingOrderId !== null && <LatePayment orderId={pass.pendingOrderId} />}
      {isUnpaid(pass.state) && <FailedRenewalSheet pass={pass} />}
    </>
  );
}

function LatePayment({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const order = useOrder(orderId, POLL_MS).data;
  const shownOrderId = useGlobalSearchParams().order;
  const news = order?.status === 'paid' && t('billing.arrived', { name: order.name });
  // The screen that is waiting for this order moves on by itself.
  const tell = useEffectEvent((text: string) => shownOrderId !== orderId && toast(text));
  useEffect(() => {
    if (news) tell(news);
  }, [news]);
  return null;
}
