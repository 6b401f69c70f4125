import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/ui/button';
import { space } from '@/ui/tokens';
import { useBackButton } from '@/ui/use-back-button';
import { useAutoHide } from './use-auto-hide';

/** Swallows touches and the back button. Unlocking takes two taps: one anywhere, and one on the button. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  const { shown, show } = useAutoHide();
  const paddingTop = useSafeAreaInsets().top + space.xl;
  useBackButton(show);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.lock, { paddingTop }]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={show}
    >
      <Button
        icon={LockOpen}
        label={t('player.unlock')}
        style={!shown && styles.faded}
        onPress={shown ? onUnlock : show}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lock: { alignItems: 'center' },
  faded: { opacity: 0 },
});
