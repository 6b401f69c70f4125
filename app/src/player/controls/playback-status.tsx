import { ApiError, isMissing, notFound } from '@movietv/domain/errors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '@/strings/describe-error';
import { Button } from '@/ui/button';
import { Spinner } from '@/ui/loading/spinner';
import { useAnnouncement } from '@/ui/screen-reader';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { Pill } from './pill';
import { usePlaySize } from './transport';

/** A shorter wait, as for a seek within the buffer, shows no spinner. */
const PATIENCE_MS = 400;

interface Props extends PlayerProps {
  /** Offered instead of Retry for what no longer exists. */
  onLeave?: () => void;
}

/** Lies over a `Video` and its controls, and says why it is not playing: loading, retrying, or failed with Retry. */
export function PlaybackStatus({ player, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  const phase = usePlayerState(player, (state) => state.phase);
  const error = usePlayerState(player, (state) => state.error);
  useAnnouncement(phase === 'retrying' && t('player.retrying'));
  useAnnouncement(phase === 'failed' && t('player.failed'));
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre, styles.seeThrough]}>
      {phase === 'loading' && <LateSpinner />}
      {phase === 'retrying' && <Pill role="alert" icon={WifiOff} text={t('player.retrying')} />}
      {phase === 'failed' && (
        <View role="alert" style={styles.failure}>
          <Text variant="strong" centered>
            {t('player.failed')}
          </Text>
          <Text variant="caption" color="muted" centered>
            {error instanceof ApiError
              ? describeError(isMissing(error) ? notFound() : error)
              : t('player.failedHint')}
          </Text>
          {onLeave && isMissing(error) ? (
            <Button look="primary" label={t('common.close')} onPress={onLeave} />
          ) : (
            <Button look="primary" label={t('common.retry')} onPress={player.reload} />
          )}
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
  const width = usePlaySize() + space.xl;
  if (!late) return null;
  return (
    <View style={[styles.centre, styles.disc, { width, height: width }]}>
      <Spinner large />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  seeThrough: { pointerEvents: 'box-none' },
  // It hides the play button, which still takes a tap.
  disc: { borderRadius: radius.round, backgroundColor: colors.surface, pointerEvents: 'none' },
  failure: {
    maxWidth: 240,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
});
