import type { ChatMessage } from '@movietv/domain/chat/api';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useMe } from '@/data/auth';
import type { ChatRoom } from '@/data/chat/chat';
import { Button } from '@/ui/button';
import { Column } from '@/ui/stack';
import { TextLimit, TIGHT_SCALE } from '@/ui/text-limit';
import { radius, space } from '@/ui/tokens';
import { MessageRow } from './message-row';
import { useShownMessages } from './use-shown-messages';

/** Any nearer to the newest message counts as following the room. */
const SCROLLED_BACK = space.lg;

interface Props {
  room: ChatRoom;
  /** The ids of the viewers whose messages are left out. */
  blocked: Set<string>;
  onFlag: (message: ChatMessage) => void;
}

/** The only part of the panel that renders again with each batch. */
export function MessageList({ room, blocked, onFlag }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<ChatMessage>>(null);
  const me = useMe();
  const [scrolledBack, setScrolledBack] = useState(false);
  const { newestFirst, hasNews } = useShownMessages(room, blocked, scrolledBack);

  return (
    <Column fill>
      <FlatList
        ref={list}
        inverted
        role="log"
        // Read aloud, a busy room would drown the programme.
        aria-live="off"
        aria-label={t('chat.messages')}
        data={newestFirst}
        renderItem={({ item }) => <MessageRow message={item} own={item.userId === me.id} onFlag={onFlag} />}
        // A batch can replace every row in sight. Rows keyed by place are reused instead of built anew.
        keyExtractor={(_, place) => String(place)}
        initialNumToRender={15}
        windowSize={scrolledBack ? 9 : 2}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK)}
      />
      {scrolledBack && (
        <TextLimit value={TIGHT_SCALE}>
          <Button
            icon={ArrowDown}
            iconColor="accent"
            label={t(hasNews ? 'chat.newMessages' : 'chat.latest')}
            style={styles.jump}
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </TextLimit>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center', borderRadius: radius.round },
});
