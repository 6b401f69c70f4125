import { deletionApi } from '@movietv/domain/account/deletion-api';
import { DELETION_DAYS } from '@movietv/domain/account/rules';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { forgetSession } from '@/data/session';
import { LinkRow } from '@/ui/list-row';
import { ConfirmSheet } from '@/ui/sheets/confirm';
import { toast } from '@/ui/toast';

export function DeletionRow(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const request = useAction(deletionApi.request, () => {
    toast(t('account.deletionRequested'));
    return forgetSession();
  });
  return (
    <>
      <LinkRow icon={UserX} label={t('account.requestDeletion')} onPress={() => setOpen(true)} />
      {open && (
        <ConfirmSheet
          title={t('account.deletionQuestion')}
          message={t('account.deletionWarning', { days: DELETION_DAYS })}
          confirmLabel={t('account.deleteMyData')}
          action={request}
          onConfirm={() => request.mutate({})}
          onCancel={close}
        />
      )}
    </>
  );
}
