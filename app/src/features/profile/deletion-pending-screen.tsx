import { deletionApi } from '@movietv/domain/account/deletion-api';
import { deletionDueAt } from '@movietv/domain/account/rules';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { useFreshAccount } from '@/data/auth';
import { updateSessionUser } from '@/data/session';
import { signOut } from '@/data/sign-out';
import { usePageTitle } from '@/platform/use-page-title';
import { formatDate } from '@/strings/format';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';
import { Failure } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Column } from '@/ui/stack';

export function DeletionPendingScreen({ requestedAt }: { requestedAt: string }): ReactNode {
  const { t } = useTranslation();
  usePageTitle(t('account.pendingTitle'));
  const withdraw = useAction(deletionApi.withdraw, updateSessionUser);
  const dates = { requested: formatDate(requestedAt), due: formatDate(deletionDueAt(requestedAt)) };
  useFreshAccount();
  return (
    <Screen>
      <EmptyState icon={UserX} title={t('account.pendingTitle')} hint={t('account.pendingHint', dates)}>
        <Column gap="sm">
          <Failure error={withdraw.error} />
          <Button
            look="primary"
            label={t('account.withdraw')}
            busy={withdraw.isPending}
            onPress={() => withdraw.mutate({})}
          />
          <Button label={t('account.signOut')} onPress={() => void signOut()} />
        </Column>
      </EmptyState>
    </Screen>
  );
}
