import { chatApi } from '@movietv/domain/chat/api';
import type { Answer } from '@movietv/domain/endpoint';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Failure } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';

interface Props {
  blocks: Answer<typeof chatApi.blocks>;
  onClose: () => void;
}

export function BlockedSheet({ blocks, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const unblock = useAction(chatApi.unblock);
  return (
    <Sheet title={t('chat.blockedViewers')} onClose={onClose}>
      <Failure error={unblock.error} />
      {blocks.length === 0 && <Text color="muted">{t('chat.nobodyBlocked')}</Text>}
      {blocks.map(({ userId, nickname }) => (
        <Row key={userId} wrap gap="md">
          <Avatar name={nickname} size={36} />
          <Words>
            <Text>{nickname}</Text>
          </Words>
          <Button
            label={t('chat.unblock')}
            aria-label={t('chat.unblockViewer', { nickname: nickname ?? '' })}
            busy={unblock.isPending && unblock.variables.params.userId === userId}
            onPress={() => unblock.mutate({ params: { userId } })}
          />
        </Row>
      ))}
    </Sheet>
  );
}
