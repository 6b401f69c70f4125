import type { ChatMessage } from '@movietv/domain/chat/api';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Column } from '@/ui/stack';
import { radius, space } from '@/ui/tokens';
import { MessageRow } from './message-row';

/** Any nearer to the newest message counts as following the room. */
const SCROLLED_BACK = space.lg;

interface Props {
  messages: ChatMessage[];
  /** False while disconnected, when what is held could miss a hide. */
  live: boolean;
  isShown: (message: ChatMessage) => boolean;
  onFlag: (message: ChatMessage) => void;
}

/** Follows the room. While the viewer is scrolled back, it holds the messages that it had. */
export function MessageList({ messages, live, isShown, onFlag }: Props): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<ChatMessage>>(null);
  const [held, setHeld] = useState<ChatMessage[]>();
  const [scrolledBack, setScrolledBack] = useState(false);
  const holds = scrolledBack && live;
  if (holds !== !!held) setHeld(holds ? messages : undefined);

  const newestFirst = (held ?? messages).filter(isShown).reverse();
  const hasNews = newestFirst[0]?.id !== messages.findLast(isShown)?.id;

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
        renderItem={({ item }) => <MessageRow message={item} onFlag={onFlag} />}
        // A batch can replace every row in sight. Rows keyed by place are reused instead of built anew.
        keyExtractor={(_, place) => String(place)}
        initialNumToRender={15}
        windowSize={holds ? 9 : 2}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK)}
      />
      {scrolledBack && (
        <Button
          icon={ArrowDown}
          iconColor="accent"
          label={t(hasNews ? 'chat.newMessages' : 'chat.latest')}
          style={styles.jump}
          onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  jump: { position: 'absolute', bottom: space.sm, alignSelf: 'center', borderRadius: radius.round },
});
