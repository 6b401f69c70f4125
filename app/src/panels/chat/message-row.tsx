import type { ChatMessage } from '@movietv/domain/chat/api';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { colors, space } from '@/ui/tokens';
import { MessageText } from './message-text';

interface Props {
  message: ChatMessage;
  /** The viewer's own message is marked, and has no flag: nobody reports or blocks themselves. */
  own: boolean;
  onFlag: (message: ChatMessage) => void;
}

export const MessageRow = memo(function MessageRow({ message, own, onFlag }: Props): ReactNode {
  const { t } = useTranslation();
  // The row may show another message by the time the finger lifts.
  const touched = useRef<ChatMessage>(undefined);
  return (
    <View style={[styles.row, own && styles.own]}>
      <MessageText message={message} style={styles.text} />
      {!own && (
        <IconButton
          icon={Flag}
          size={15}
          color="muted"
          label={t('chat.reportFrom', { nickname: message.nickname })}
          onPressIn={() => (touched.current = message)}
          onPress={() => onFlag(touched.current ?? message)}
          onPressOut={() => setTimeout(() => (touched.current = undefined))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: space.lg },
  own: { paddingRight: space.lg, backgroundColor: colors.surface },
  text: { flex: 1, paddingVertical: 11 },
});
