import type { ChatMessage } from '@movietv/domain/chat/api';
import { TIME_OUTS_SEC } from '@movietv/domain/chat/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotedMessage } from '@/panels/chat/message-text';
import { formatDuration } from '@/strings/format';
import { Button } from '@/ui/button';
import { Failure } from '@/ui/notice';
import { Confirm } from '@/ui/sheets/confirm';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { useVerdict } from './use-verdict';

export interface MuteQuestion {
  action: 'timeOut' | 'ban';
  message: ChatMessage;
}

export function MuteSheet({ action, message, onClose }: MuteQuestion & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const verdict = useVerdict(message, onClose);
  return (
    <Sheet title={t(`moderation.${action}Title`, { nickname: message.nickname })} onClose={onClose}>
      <QuotedMessage message={message} />
      {action === 'ban' ? (
        <Confirm
          message={t('moderation.banBody')}
          confirmLabel={t('moderation.ban')}
          action={verdict}
          onConfirm={() => verdict.give({ action })}
          onCancel={onClose}
        />
      ) : (
        <>
          <Text color="muted">{t('moderation.timeOutBody')}</Text>
          <Failure error={verdict.error} />
          {TIME_OUTS_SEC.map((seconds) => (
            <Button
              key={seconds}
              label={formatDuration(seconds)}
              disabled={verdict.isPending}
              onPress={() => verdict.give({ action, seconds })}
            />
          ))}
        </>
      )}
    </Sheet>
  );
}
