import { moderationApi, type Mute } from '@movietv/domain/chat/moderation-api';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/data/actions';
import { usePages } from '@/data/queries';
import { SearchedList, useSearch } from '@/panels/editor/searched-list';
import { describeError } from '@/strings/describe-error';
import { formatDate, formatTime } from '@/strings/format';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/loading/empty-state';
import { RowsSkeleton } from '@/ui/loading/skeleton';
import { Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { space } from '@/ui/tokens';

export function MutedViewers(): ReactNode {
  const { t } = useTranslation();
  const search = useSearch(t('moderation.searchMutes'));
  return (
    <SearchedList
      search={search}
      query={usePages(moderationApi.mutes, { query: { q: search.q } }, { keepPrevious: true })}
      skeleton={<RowsSkeleton padded />}
      empty={
        <EmptyState
          icon={MessageCircleOff}
          title={t('moderation.noMutes')}
          hint={t('moderation.noMutesHint')}
        />
      }
      keyExtractor={(mute) => mute.userId}
      renderItem={({ item }) => <MutedViewer {...item} />}
    />
  );
}

function MutedViewer({ userId, nickname, mutedAt, until }: Mute): ReactNode {
  const { t } = useTranslation();
  const named = { nickname: nickname ?? '' };
  const lift = useAction(moderationApi.liftMute, () => toast(t('moderation.liftDone', named)));
  return (
    <Row wrap gap="md" style={styles.row}>
      <Avatar name={nickname} size={40} />
      <Words>
        <Text variant="strong">{nickname}</Text>
        <Text variant="caption" color="muted">
          {until
            ? t('moderation.timedOutUntil', { date: formatDate(until), time: formatTime(until) })
            : t('moderation.bannedOn', { date: formatDate(mutedAt) })}
        </Text>
      </Words>
      <Button
        label={t('moderation.lift')}
        aria-label={t('moderation.liftFor', named)}
        busy={lift.isPending}
        onPress={() =>
          lift.mutate(
            { params: { userId }, body: { was: { until } } },
            { onError: (error) => toast(describeError(error)) },
          )
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingTop: space.lg } });
