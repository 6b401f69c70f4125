import type { ChatMessage } from '@movietv/domain/chat/api';
import type { ReportedMessage } from '@movietv/domain/chat/moderation-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MessageText, QuotedMessage } from '@/panels/chat/message-text';
import { formatDate, formatTime, joinFacts } from '@/strings/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Failure } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, space } from '@/ui/tokens';
import type { MuteQuestion } from './mute-sheet';
import { useVerdict } from './use-verdict';

interface Props {
  reported: ReportedMessage;
  onMute: (question: MuteQuestion) => void;
}

const context = (message: ChatMessage): ReactNode => (
  <MessageText key={message.id} message={message} color="muted" style={styles.context} />
);

export function ReportCard({ reported, onMute }: Props): ReactNode {
  const { t } = useTranslation();
  const { message, roomName, reasons, before, after } = reported;
  const { give, isPending, error } = useVerdict(message);
  const button = { disabled: isPending, style: styles.grow };

  return (
    <Column
      role="article"
      aria-label={t('moderation.reportAbout', { nickname: message.nickname })}
      gap="md"
      style={styles.card}
    >
      <Text variant="caption" color="muted">
        {joinFacts(roomName, formatDate(message.sentAt), formatTime(message.sentAt))}
      </Text>
      <Row gap="xs" wrap>
        {reasons.map(({ reason, count }) => (
          <Badge key={reason} tone="raised" label={joinFacts(t(`chat.${reason}`), count)} />
        ))}
      </Row>
      <Column gap="xs">
        {before.map(context)}
        <QuotedMessage message={message} />
        {after.map(context)}
      </Column>
      <Failure error={error} />
      <Row gap="sm" wrap>
        <Row gap="sm" style={styles.grow}>
          <Button
            {...button}
            look="primary"
            label={t('moderation.hide')}
            onPress={() => give({ action: 'hide' })}
          />
          <Button {...button} label={t('moderation.dismiss')} onPress={() => give({ action: 'dismiss' })} />
        </Row>
        <Row gap="sm" style={styles.grow}>
          <Button
            {...button}
            label={t('moderation.timeOut')}
            onPress={() => onMute({ action: 'timeOut', message })}
          />
          <Button
            {...button}
            look="danger"
            label={t('moderation.ban')}
            onPress={() => onMute({ action: 'ban', message })}
          />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: space.lg,
    marginHorizontal: space.lg,
    padding: space.lg,
    ...card,
  },
  context: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, minWidth: 116 },
});
