import type { ChatMessage } from '@movietv/domain/chat/api';
import type { ReportedMessage } from '@movietv/domain/chat/moderation-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MessageText, QuotedMessage } from '@/panels/chat/message-text';
import { formatDate, formatTime, joinFacts } from '@/strings/format';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { useFontScale } from '@/ui/font-scale';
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

const LEAST_BUTTON_WIDTH = 100;

const context = (message: ChatMessage): ReactNode => (
  <MessageText key={message.id} message={message} color="muted" style={styles.context} />
);

export function ReportCard({ reported, onMute }: Props): ReactNode {
  const { t } = useTranslation();
  const { message, roomName, reasons, before, after } = reported;
  const { give, isPending, error } = useVerdict(message);
  const least = LEAST_BUTTON_WIDTH * useFontScale();
  const button = { disabled: isPending, style: [styles.grow, { flexBasis: least }] };
  const pair = [styles.grow, { flexBasis: 2 * least + space.sm }];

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
        <Row wrap gap="sm" style={pair}>
          <Button
            {...button}
            look="primary"
            label={t('moderation.hide')}
            onPress={() => give({ action: 'hide' })}
          />
          <Button {...button} label={t('moderation.dismiss')} onPress={() => give({ action: 'dismiss' })} />
        </Row>
        <Row wrap gap="sm" style={pair}>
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
    marginVertical: space.sm,
    marginHorizontal: space.lg,
    padding: space.lg,
    ...card,
  },
  context: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
});
