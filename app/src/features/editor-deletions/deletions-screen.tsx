import { deletionApi, type DeletionRequest } from '@movietv/domain/account/deletion-api';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { usePages } from '@/data/queries';
import { SearchedList, useSearch } from '@/panels/editor/searched-list';
import { Chips } from '@/ui/choices';
import { EmptyState } from '@/ui/loading/empty-state';
import { RowsSkeleton } from '@/ui/loading/skeleton';
import { Header, Screen } from '@/ui/screen';
import { ConfirmSheet } from '@/ui/sheets/confirm';
import { RequestRow } from './request-row';

export function DeletionsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DeletionRequest['status']>('requested');
  const [chosen, setChosen] = useState<DeletionRequest>();
  const search = useSearch(t('account.searchRequests'));
  const requests = usePages(deletionApi.list, { query: { status, q: search.q } }, { keepPrevious: true });
  const options = (['requested', 'done'] as const).map((value) => ({ value, label: t(`account.${value}`) }));
  return (
    <Screen>
      <Header back={false} title={t('editor.deletions')} />
      <SearchedList
        search={search}
        filter={<Chips label={t('editor.deletions')} options={options} value={status} onChange={setStatus} />}
        query={requests}
        skeleton={<RowsSkeleton padded />}
        empty={<EmptyState icon={UserX} title={t('account.noRequests')} hint={t('account.noRequestsHint')} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RequestRow request={item} onComplete={() => setChosen(item)} />}
      />
      {chosen && <CompleteSheet request={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  );
}

function CompleteSheet({
  request: { id, nickname },
  onClose,
}: {
  request: DeletionRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const complete = useAction(deletionApi.complete, onClose);
  return (
    <ConfirmSheet
      title={t('account.completeQuestion', { name: nickname ?? t('account.unnamed') })}
      message={t('account.completeWarning')}
      confirmLabel={t('account.deleteAccount')}
      action={complete}
      onConfirm={() => complete.mutate({ params: { id } })}
      onCancel={onClose}
    />
  );
}
