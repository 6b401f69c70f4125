import type { Pass } from '@movietv/domain/billing/api';
import { router, useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { storedForAccount } from '@/data/account-storage';
import { useMe } from '@/data/auth';
import { explainPass } from '@/strings/describe-pass';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';

/** Opens once when a renewal fails, and once more if the pass then ends. It waits for a tab, so it covers no film. */
export function FailedRenewalSheet({ pass }: { pass: Pass }): ReactNode {
  const { t } = useTranslation();
  const userId = useMe().id;
  const onTab = useSegments().some((segment) => segment === '(tabs)');
  const [lastTold] = useState(() => storedForAccount(userId, 'failed-renewal', z.string()));
  const [open, setOpen] = useState(false);
  const news = `${pass.state} ${pass.periodEnd}`;
  useEffect(() => {
    void lastTold.load().then((told) => setOpen(told !== news));
  }, [lastTold, news]);
  if (!open || !onTab) return null;

  function close(): void {
    setOpen(false);
    void lastTold.save(news);
  }
  function openPass(): void {
    close();
    router.navigate('/pass');
  }
  return (
    <Sheet title={t('billing.renewalFailed')} onClose={close}>
      <Text color="muted">{explainPass(pass)}</Text>
      <Button look="primary" label={t('billing.seePass')} onPress={openPass} />
    </Sheet>
  );
}
