import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { outbox } from '@/data/offline/outbox';
import { signOut } from '@/data/sign-out';
import { useOnline } from '@/platform/network';
import { ConfirmSheet } from '@/ui/sheets/confirm';

/** Signs out at once, unless that would lose likes or positions. Then `question` is the sheet that asks. */
export function useSignOut(): { start: () => void; question: ReactNode } {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function start(): void {
    if (useOnline.getState() || outbox.waiting.getState().length === 0) void signOut();
    else setAsking(true);
  }

  const question = asking && (
    <ConfirmSheet
      title={t('account.signOutQuestion')}
      message={t('account.signOutWarning')}
      confirmLabel={t('account.signOutAnyway')}
      onConfirm={() => void signOut()}
      onCancel={() => setAsking(false)}
    />
  );
  return { start, question };
}
