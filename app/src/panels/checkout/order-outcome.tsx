import { isMissing } from '@movietv/domain/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '@/data/billing';
import { Button } from '@/ui/button';
import { inSeconds, useCountdown } from '@/ui/use-countdown';
import { Callout } from './callout';

const WAIT_SEC = 30;
const POLL_MS = 1500;

interface Props {
  orderId: string;
  /** Shown when the order is over and the viewer may try again. */
  payButton: ReactNode;
  /** Goes back to the provider's page for the same order. */
  onReopen: () => void;
}

/** Waits for the order that the viewer came back with. The screen itself moves on once it is paid. */
export function OrderOutcome({ orderId, payButton, onReopen }: Props): ReactNode {
  const { t } = useTranslation();
  const [deadline, setDeadline] = useState(() => inSeconds(WAIT_SEC));
  const waiting = useCountdown(deadline) > 0;
  const { data, error } = useOrder(orderId, waiting && POLL_MS);
  const status = data?.status ?? 'pending';

  if (isMissing(error)) return payButton;
  if (status !== 'pending' && status !== 'paid') {
    const outcome = status === 'declined' ? status : 'refunded';
    return (
      <>
        <Callout
          icon={CircleAlert}
          color="danger"
          title={t(`billing.outcome_${outcome}`)}
          text={t(`billing.outcomeHint_${outcome}`)}
        />
        {payButton}
      </>
    );
  }
  if (waiting) return <Button busy label={t('billing.confirming')} />;
  // Paid, and still on offer: an old link, to an order whose month is over.
  if (status === 'paid') return payButton;
  return (
    <>
      <Callout
        icon={Clock}
        color="accent"
        title={t('billing.outcome_pending')}
        text={t('billing.outcomeHint_pending')}
      />
      <Button label={t('billing.checkAgain')} onPress={() => setDeadline(inSeconds(WAIT_SEC))} />
      <Button look="quiet" label={t('billing.reopen')} onPress={onReopen} />
    </>
  );
}
