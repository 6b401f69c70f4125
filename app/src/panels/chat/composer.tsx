import { countCharacters } from '@movietv/domain/characters';
import { MAX_MESSAGE_CHARACTERS } from '@movietv/domain/chat/rules';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ChatRoom } from '@/data/chat/chat';
import { describeError } from '@/strings/describe-error';
import { TextField } from '@/ui/forms/text-field';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space, TOUCH } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useDraft } from './use-draft';

const HANGUL = /[ㄱ-ㅣ가-힣]/;

/**
 * A browser keeps an Enter that is pressed mid-composition for the input method. That suits Japanese and
 * Chinese, where it picks a word. A Hangul syllable needs no picking, so there Enter means "send".
 */
const entersHangul = ({ key, isComposing }: { key: string; isComposing?: boolean }, text: string): boolean =>
  key === 'Enter' && !!isComposing && HANGUL.test(text);

interface Props {
  room: ChatRoom;
  roomName: string;
  /** Before the field. */
  children: ReactNode;
}

export function Composer({ room, roomName, children }: Props): ReactNode {
  const { t } = useTranslation();
  const connected = useStore(room.state, (state) => state.status === 'connected');
  const { text, refusal, sending, waitSec, sendable, edit, send } = useDraft(room, roomName);
  const count = countCharacters(text);

  return (
    <Row gap="sm" style={styles.composer}>
      {children}
      <TextField
        label={t('chat.message')}
        labelHidden
        placeholder={t('chat.placeholder')}
        value={text}
        error={refusal ? describeError(refusal) : undefined}
        editable={connected}
        aria-disabled={!connected}
        autoComplete="off"
        enterKeyHint="send"
        // Its successor, submitBehavior, is unknown to react-native-web.
        blurOnSubmit={false}
        disableFullscreenUI
        containerStyle={styles.field}
        style={!connected && styles.disabled}
        trailing={
          <Text
            variant="caption"
            color={count > MAX_MESSAGE_CHARACTERS ? 'danger' : 'muted'}
            style={styles.count}
          >
            {count}/{MAX_MESSAGE_CHARACTERS}
          </Text>
        }
        onChangeText={edit}
        onKeyPress={({ nativeEvent }) => entersHangul(nativeEvent, text) && send()}
        onSubmitEditing={send}
      />
      <Touchable
        aria-label={waitSec > 0 ? t('chat.sendIn', { count: waitSec }) : t('chat.send')}
        aria-busy={sending}
        disabled={!connected || !sendable}
        style={styles.send}
        onPress={send}
      >
        {waitSec > 0 ? (
          <Text variant="label" color="onAccent">
            {t('common.seconds', { count: waitSec })}
          </Text>
        ) : (
          <Icon icon={Send} size={20} color="onAccent" />
        )}
      </Touchable>
    </Row>
  );
}

/** The field's height, with its border. */
const SEND_SIZE = TOUCH + 2;

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingVertical: space.sm },
  field: { flex: 1 },
  disabled: { opacity: 0.5 },
  count: { paddingRight: space.md, fontVariant: ['tabular-nums'] },
  send: {
    minWidth: SEND_SIZE,
    minHeight: SEND_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
  },
});
