import { countCharacters } from '@movietv/domain/characters';
import { MAX_MESSAGE_CHARACTERS } from '@movietv/domain/chat/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ChatRoom } from '@/data/chat/chat';
import { TextField } from '@/ui/forms/text-field';
import { Failure } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { SendButton } from './send-button';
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
  /** Before the field, until its room is needed for typing. */
  children: ReactNode;
}

export function Composer({ room, roomName, children }: Props): ReactNode {
  const { t } = useTranslation();
  const connected = useStore(room.state, (state) => state.status === 'connected');
  const draft = useDraft(room, roomName);
  const { text, refusal, edit, send } = draft;
  const count = countCharacters(text);

  return (
    <Column gap="sm" style={styles.composer}>
      <Failure error={refusal} />
      <Row gap="sm">
        {count === 0 && children}
        <TextField
          label={t('chat.message')}
          labelHidden
          placeholder={t('chat.placeholder')}
          value={text}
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
            count > 0 && (
              <Text
                variant="caption"
                color={count > MAX_MESSAGE_CHARACTERS ? 'danger' : 'muted'}
                style={styles.count}
              >
                {count}/{MAX_MESSAGE_CHARACTERS}
              </Text>
            )
          }
          onChangeText={edit}
          onKeyPress={({ nativeEvent }) => entersHangul(nativeEvent, text) && send()}
          onSubmitEditing={send}
        />
        <SendButton draft={draft} connected={connected} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  field: { flex: 1 },
  disabled: { opacity: 0.5 },
  count: { paddingRight: space.md, fontVariant: ['tabular-nums'] },
});
