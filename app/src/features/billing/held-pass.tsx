import { billingApi, type Pass } from '@movietv/domain/billing/api';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { keyOf } from '@/data/queries';
import { queryClient } from '@/data/query-client';
import { formatDate } from '@/strings/format';
import { Button } from '@/ui/button';
import { LinkRow } from '@/ui/list-row';
import { Failure } from '@/ui/notice';
import { ScrollBody } from '@/ui/screen';
import { ConfirmSheet } from '@/ui/sheets/confirm';
import { PassStanding } from './pass-standing';
import { PlanCard } from './plan-card';

const show = (pass: Pass): unknown => queryClient.setQueryData(keyOf(billingApi.pass), pass);

export function HeldPass({ pass }: { pass: Pass }): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const resume = useAction(billingApi.resumePass, show);
  return (
    <ScrollBody>
      <PassStanding pass={pass} />
      <PlanCard name={pass.plan.name} price={pass.renewalPrice} />
      <LinkRow
        icon={ReceiptText}
        label={t('billing.payments')}
        onPress={() => router.navigate('/payments')}
      />
      <Failure error={resume.error} />
      {pass.state === 'cancelled' ? (
        <Button
          look="primary"
          label={t('billing.resumePass')}
          busy={resume.isPending}
          onPress={() => resume.mutate({})}
        />
      ) : (
        <Button label={t('billing.cancelPass')} onPress={() => setAsking(true)} />
      )}
      {asking && pass.periodEnd !== null && (
        <CancelSheet periodEnd={pass.periodEnd} onClose={() => setAsking(false)} />
      )}
    </ScrollBody>
  );
}

function CancelSheet({ periodEnd, onClose }: { periodEnd: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const cancel = useAction(billingApi.cancelPass, (pass) => {
    show(pass);
    onClose();
  });
  return (
    <ConfirmSheet
      title={t('billing.cancelTitle')}
      message={t('billing.cancelBody', { date: formatDate(periodEnd) })}
      confirmLabel={t('billing.cancelPass')}
      cancelLabel={t('billing.keepPass')}
      action={cancel}
      onConfirm={() => cancel.mutate({})}
      onCancel={onClose}
    />
  );
}
