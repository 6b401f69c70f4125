import { moderationApi } from '@movietv/domain/chat/moderation-api';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePages } from '@/data/queries';
import { SearchedList, useSearch } from '@/panels/editor/searched-list';
import { EmptyState } from '@/ui/loading/empty-state';
import { RowsSkeleton } from '@/ui/loading/skeleton';
import { MuteSheet, type MuteQuestion } from './mute-sheet';
import { ReportCard } from './report-card';

const REFRESH_MS = 5000;
const CARD_HEIGHT = 240;

export function ReportQueue(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(t('moderation.searchReports'));
  const queue = usePages(
    moderationApi.queue,
    { query: { q: search.q } },
    { refetchInterval: REFRESH_MS, keepPrevious: true },
  );
  const [question, setQuestion] = useState<MuteQuestion>();
  return (
    <>
      <SearchedList
        search={search}
        query={queue}
        skeleton={<RowsSkeleton padded height={CARD_HEIGHT} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('moderation.noReports')}
            hint={t('moderation.noReportsHint')}
          />
        }
        keyExtractor={({ message }) => message.id}
        // Without the key, a recycled card would keep the failure of another message's verdict.
        renderItem={({ item }) => <ReportCard key={item.message.id} reported={item} onMute={setQuestion} />}
      />
      {question && <MuteSheet {...question} onClose={() => setQuestion(undefined)} />}
    </>
  );
}
