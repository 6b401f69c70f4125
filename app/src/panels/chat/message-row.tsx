import type { ChatMessage } from '@movietv/domain/chat/api';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { MessageText } from './message-text';

interface Props {
  message: ChatMessage;
  onFlag: (message: ChatMessage) => void;
}

export const MessageRow = memo(function MessageRow({ message, onFlag }: Props): ReactNode {
  const { t } = useTranslation();
  // The row may show another message by the time the finger lifts.
  const touched = useRef<ChatMessage>(undefined);
  return (
    <Row style={styles.row}>
      <MessageText message={message} style={styles.text} />
      <IconButton
        icon={Flag}
        size={15}
        color="muted"
        label={t('chat.reportFrom', { nickname: message.nickname })}
        onPressIn={() => (touched.current = message)}
        onPress={() => onFlag(touched.current ?? message)}
        onPressOut={() => setTimeout(() => (touched.current = undefined))}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingLeft: space.lg },
  text: { flex: 1, paddingVertical: 11 },
});
