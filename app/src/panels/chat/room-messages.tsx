import type { ChatMessage } from '@movietv/domain/chat/api';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ChatRoom } from '@/data/chat/chat';
import { Icon } from '@/ui/icon';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { MessageList } from './message-list';

const BONES = ['55%', '75%', '40%', '65%', '50%'] as const;

interface Props {
  room: ChatRoom;
  /** Undefined while they load. */
  blocks: { userId: string }[] | undefined;
  onFlag: (message: ChatMessage) => void;
}

export function RoomMessages({ room, blocks, onFlag }: Props): ReactNode {
  const { t } = useTranslation();
  const connecting = useStore(room.state, ({ status }) => status === 'connecting');
  const empty = useStore(
    room.state,
    ({ status, messages }) => status === 'connected' && messages.length === 0,
  );

  if (connecting || !blocks) return <ChatSkeleton />;
  if (empty) {
    return (
      <View style={styles.empty}>
        <Icon icon={MessagesSquare} size={28} color="muted" />
        <Text color="muted" centered>
          {t('chat.empty')}
        </Text>
      </View>
    );
  }

  const blocked = new Set(blocks.map((block) => block.userId));
  return <MessageList room={room} blocked={blocked} onFlag={onFlag} />;
}

export function ChatSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.loading}>
      {BONES.map((width) => (
        <Bone key={width} width={width} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'flex-end', gap: space.xxl, overflow: 'hidden', padding: space.lg },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
    paddingHorizontal: space.lg,
  },
});
