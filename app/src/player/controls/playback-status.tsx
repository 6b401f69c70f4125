import { ApiError, isMissing, notFound } from '@movietv/domain/errors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '@/strings/describe-error';
import { Button } from '@/ui/button';
import { Spinner } from '@/ui/loading/spinner';
import { colors, radius, space } from '@/ui/tokens';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { OverlayText } from './overlay-text';
import { Pill } from './pill';

/** A shorter wait, as for a seek within the buffer, shows no spinner. */
const PATIENCE_MS = 400;

/** Lies over a `Video` and its controls, and says why it is not playing: loading, retrying, or failed with Retry. */
export function PlaybackStatus({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const phase = usePlayerState(player, (state) => state.phase);
  const error = usePlayerState(player, (state) => state.error);
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      {phase === 'loading' && <LateSpinner />}
      {phase === 'retrying' && <Pill role="alert" icon={WifiOff} text={t('player.retrying')} />}
      {phase === 'failed' && (
        <View role="alert" style={styles.failure}>
          <OverlayText variant="strong" centered>
            {t('player.failed')}
          </OverlayText>
          <OverlayText variant="caption" color="muted" centered>
            {error instanceof ApiError
              ? describeError(isMissing(error) ? notFound() : error)
              : t('player.failedHint')}
          </OverlayText>
          <Button look="primary" label={t('common.retry')} onPress={player.reload} />
        </View>
      )}
    </View>
  );
}

function LateSpinner(): ReactNode {
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.ring}>{late && <Spinner large />}</View>;
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  // Wide enough to circle the play button.
  ring: { transform: [{ scale: 2.4 }], pointerEvents: 'none' },
  failure: {
    maxWidth: 240,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
});
