import { guideApi, type Guide } from '@movietv/domain/live/guide-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { call } from '@/data/call';
import { formatWhen, titleOf } from '@/panels/channels/programme-text';
import { DeleteButton } from '@/panels/editor/delete-button';
import { describeCode } from '@/strings/describe-error';
import { joinFacts } from '@/strings/format';
import { Notice } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, space } from '@/ui/tokens';

export function GuideSummary({ channelId: id, guide }: { channelId: string; guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const reason = guide.problem && describeCode(guide.problem.code, guide.problem.details);
  return (
    <Column gap="sm" style={styles.card}>
      <Row>
        <Column fill>
          <Text variant="strong">{guide.pickName}</Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {guide.source}
          </Text>
          <Text variant="caption" color="muted">
            {joinFacts(
              t(guide.linked ? 'channels.fetchedAt' : 'channels.uploadedAt', {
                time: formatWhen(guide.loadedAt),
              }),
              t('channels.guideUntil', { time: formatWhen(guide.endsAt) }),
            )}
          </Text>
        </Column>
        <DeleteButton
          iconOnly
          label={t('channels.removeGuide')}
          warning={t('channels.removeGuideWarning')}
          onDelete={() => call(guideApi.remove, { params: { id } })}
        />
      </Row>
      {!!reason && <Notice color="danger" text={t('channels.refreshFailed', { reason })} />}
      {guide.coming.length === 0 && !reason && (
        <Notice color="danger" text={describeCode('guide_outdated')} />
      )}
      {guide.assumedUtc && <Notice color="accent" text={t('channels.assumedUtc')} />}
      {guide.coming.map((programme) => (
        <Text key={programme.startsAt} numberOfLines={1}>
          <Text color="muted" style={styles.time}>
            {formatWhen(programme.startsAt)}
          </Text>
          {`\u2003${titleOf(programme)}`}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, ...card },
  time: { fontVariant: ['tabular-nums'] },
});
