import type { ChatMessage } from '@movietv/domain/chat/api';
import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from '@/ui/text';
import { colorOfName, colors, radius, space, type Color } from '@/ui/tokens';

interface Props extends Pick<TextProps, 'style'> {
  message: ChatMessage;
  color?: Color;
}

export function MessageText({ message: { nickname, text }, color, style }: Props): ReactNode {
  return (
    <Text color={color} style={[styles.message, style]}>
      <Text style={[styles.nickname, { color: colorOfName(nickname) }]}>{nickname}</Text>
      {`  ${text}`}
    </Text>
  );
}

/** The message that a sheet or a report is about. */
export function QuotedMessage({ message }: Pick<Props, 'message'>): ReactNode {
  return <MessageText message={message} style={styles.quoted} />;
}

const styles = StyleSheet.create({
  // A pile of combining marks would otherwise be drawn over its neighbours.
  message: { overflow: 'hidden' },
  quoted: {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.ground,
  },
  nickname: { fontWeight: '700' },
});
