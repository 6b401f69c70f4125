import { chatApi, type ChatMessage } from '@movietv/domain/chat/api';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRoom } from '@/data/chat/use-room';
import { useEndpoint } from '@/data/queries';
import { IconButton } from '@/ui/button';
import { TextLimit, TIGHT_SCALE } from '@/ui/text-limit';
import { colors } from '@/ui/tokens';
import { BlockedSheet } from './blocked-sheet';
import { Composer } from './composer';
import { ConnectionBanner } from './connection-banner';
import { MessageSheet } from './message-sheet';
import { RoomMessages } from './room-messages';

interface Props {
  /** A channel's `chatRoom`, or an episode's. */
  room: string;
  /** Hears how many are in the room, whenever that changes. */
  onViewers?: (count: number | undefined) => void;
}

/** Fills the space that it is given. Its screen keeps it clear of the keyboard and the home bar. */
export function ChatPanel({ room: name, onViewers }: Props): ReactNode {
  const { t } = useTranslation();
  const room = useRoom(name);
  const viewers = useStore(room.state, (state) => state.viewers);
  useEffect(() => onViewers?.(viewers), [onViewers, viewers]);

  const { data: blocks = [], isLoading } = useEndpoint(chatApi.blocks, {});
  const [flagged, setFlagged] = useState<ChatMessage>();
  const [showsBlocked, setShowsBlocked] = useState(false);

  return (
    <View role="region" aria-label={t('chat.title')} style={styles.panel}>
      <RoomMessages room={room} blocks={isLoading ? undefined : blocks} onFlag={setFlagged} />
      <TextLimit value={TIGHT_SCALE}>
        <ConnectionBanner room={room} />
        <Composer key={name} room={room} roomName={name}>
          {blocks.length > 0 && (
            <IconButton
              icon={UserX}
              size={20}
              color="muted"
              label={t('chat.blockedViewers')}
              onPress={() => setShowsBlocked(true)}
            />
          )}
        </Composer>
      </TextLimit>
      {flagged && <MessageSheet message={flagged} onClose={() => setFlagged(undefined)} />}
      {showsBlocked && <BlockedSheet blocks={blocks} onClose={() => setShowsBlocked(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, backgroundColor: colors.ground } });
