import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { ChatRoom } from '@/data/chat/chat';
import { describeError } from '@/strings/describe-error';
import { Button } from '@/ui/button';
import { Spinner } from '@/ui/loading/spinner';
import { Notice } from '@/ui/notice';
import { space } from '@/ui/tokens';

export function ConnectionBanner({ room }: { room: ChatRoom }): ReactNode {
  const { t } = useTranslation();
  const reconnecting = useStore(room.state, (state) => state.status === 'reconnecting');
  const refusal = useStore(room.state, (state) => state.refusal);
  if (!reconnecting && !refusal) return null;
  return (
    <View style={styles.banner}>
      <Notice text={refusal ? describeError(refusal) : t('chat.reconnecting')}>
        {refusal ? <Button label={t('common.retry')} onPress={room.join} /> : <Spinner />}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.lg, paddingTop: space.xs } });
