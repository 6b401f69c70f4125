import { chatApi, reportReason, type ChatMessage, type ReportReason } from '@movietv/domain/chat/api';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { useMe } from '@/data/auth';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Failure } from '@/ui/notice';
import { OptionList } from '@/ui/sheets/option-list';
import { Sheet } from '@/ui/sheets/sheet';
import { toast } from '@/ui/toast';
import { QuotedMessage } from './message-text';

/** Reports a message, or blocks its sender. */
export function MessageSheet({ message, onClose }: { message: ChatMessage; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id: messageId, userId, nickname } = message;
  const own = useMe().id === userId;
  const [reason, setReason] = useState<ReportReason>();

  function closeWith(news: string): void {
    onClose();
    toast(news);
  }
  const report = useAction(chatApi.report, () => closeWith(t('chat.reported')));
  const block = useAction(chatApi.block, () => closeWith(t('chat.blocked', { nickname })));

  return (
    <Sheet title={t('chat.reportTitle')} onClose={onClose}>
      <QuotedMessage message={message} />
      <OptionList
        label={t('chat.reason')}
        options={reportReason.options.map((value) => ({ value, label: t(`chat.${value}`) }))}
        value={reason}
        onChoose={setReason}
      />
      <Failure error={report.error ?? block.error} />
      <Button
        look="primary"
        label={t('chat.report')}
        disabled={!reason}
        busy={report.isPending}
        onPress={() => reason && report.mutate({ params: { messageId }, body: { reason } })}
      />
      {!own && (
        <ListRow
          icon={UserX}
          label={t('chat.block', { nickname })}
          detail={t('chat.blockHint')}
          disabled={block.isPending}
          onPress={() => block.mutate({ params: { userId } })}
        />
      )}
    </Sheet>
  );
}
