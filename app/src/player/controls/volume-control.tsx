import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { IconButton } from '@/ui/button';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { Slider } from './slider';

/** Below this the sound is muted instead, so that Unmute always gives something to hear. */
const LEAST_VOLUME = 0.05;

/** For a browser: Mute, and in a wide window a slider. A phone has buttons of its own. */
export function VolumeControl({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const muted = usePlayerState(player, (state) => state.muted);
  const heard = usePlayerState(player, (state) => (state.muted ? 0 : state.volume));
  const wide = useWide();
  if (Platform.OS !== 'web') return null;
  return (
    <>
      <IconButton
        icon={muted ? VolumeOff : Volume}
        label={t(muted ? 'player.unmute' : 'player.mute')}
        onPress={() => player.adjust({ muted: !muted })}
      />
      {wide && (
        <Slider
          role="slider"
          aria-label={t('player.volume')}
          aria-valuenow={Math.round(heard * 100)}
          color="text"
          share={heard}
          style={styles.slider}
          onDrag={(volume) =>
            player.adjust(volume < LEAST_VOLUME ? { muted: true } : { volume, muted: false })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ slider: { width: 88, marginLeft: space.sm, marginRight: space.lg } });
