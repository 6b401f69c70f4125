import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radius, TOUCH } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import type { Draft } from './use-draft';

/** The field's height, with its border. */
const SIZE = TOUCH + 2;

/** Lights up when there is something to send, and counts down the wait between messages. */
export function SendButton({ draft, connected }: { draft: Draft; connected: boolean }): ReactNode {
  const { t } = useTranslation();
  const { sending, waitSec, sendable, send } = draft;
  const ready = connected && sendable;
  return (
    <Touchable
      aria-label={waitSec > 0 ? t('chat.sendIn', { count: waitSec }) : t('chat.send')}
      aria-busy={sending}
      disabled={!ready}
      style={[styles.send, { backgroundColor: ready ? colors.accent : colors.line }]}
      onPress={send}
    >
      {waitSec > 0 ? (
        <Text variant="label">{t('common.seconds', { count: waitSec })}</Text>
      ) : (
        <Icon icon={Send} size={20} color={ready ? 'onAccent' : 'text'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  send: {
    minWidth: SIZE,
    minHeight: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
});
