import { chatApi, reportReason, type ChatMessage, type ReportReason } from '@movietv/domain/chat/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/data/actions';
import { Button } from '@/ui/button';
import { Failure } from '@/ui/notice';
import { OptionList } from '@/ui/sheets/option-list';
import { Sheet } from '@/ui/sheets/sheet';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { QuotedMessage } from './message-text';

/** Reports a message, or blocks its sender. */
export function MessageSheet({ message, onClose }: { message: ChatMessage; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id: messageId, userId, nickname } = message;
  const [reason, setReason] = useState<ReportReason>();

  function closeWith(news: string): void {
    onClose();
    toast(news);
  }
  const report = useAction(chatApi.report, () => closeWith(t('chat.reported')));
  const block = useAction(chatApi.block, () => closeWith(t('chat.blocked', { nickname })));

  const footer = (
    <>
      <Failure error={report.error ?? block.error} />
      <Row gap="sm">
        <Button
          label={t('chat.block')}
          aria-label={t('chat.blockViewer', { nickname })}
          busy={block.isPending}
          style={styles.action}
          onPress={() => block.mutate({ params: { userId } })}
        />
        <Button
          look="primary"
          label={t('chat.report')}
          disabled={!reason}
          busy={report.isPending}
          style={styles.action}
          onPress={() => reason && report.mutate({ params: { messageId }, body: { reason } })}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={t('chat.reportTitle')} footer={footer} onClose={onClose}>
      <QuotedMessage message={message} />
      <OptionList
        label={t('chat.reason')}
        options={reportReason.options.map((value) => ({ value, label: t(`chat.${value}`) }))}
        value={reason}
        onChoose={setReason}
      />
      <Text variant="caption" color="muted">
        {t('chat.blockHint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
