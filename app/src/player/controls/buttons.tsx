import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Pause from 'lucide-react-native/icons/pause';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { toast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { isTroubled } from '../core/state';
import type { FullScreen } from '../use-full-screen';
import { usePlayerState, type PlayerProps } from '../use-player-state';

const PLAY_ICONS = { play: Play, pause: Pause, replay: RotateCcw };

export function PlayButton({ player, size }: PlayerProps & { size?: number }): ReactNode {
  const { t } = useTranslation();
  const action = usePlayerState(player, ({ phase, paused }) => {
    if (phase === 'ended') return 'replay';
    return paused ? 'play' : 'pause';
  });
  return (
    <IconButton
      icon={PLAY_ICONS[action]}
      filled={action !== 'replay'}
      size={size}
      label={t(`player.${action}`)}
      style={{ padding: space.sm }}
      onPress={player.togglePlay}
    />
  );
}

export function PictureInPictureButton({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const start = usePlayerState(
    player,
    (state) => state.range && !isTroubled(state) && state.engine?.startPictureInPicture,
  );
  if (!start) return null;
  return (
    <IconButton
      icon={PictureInPicture}
      label={t('player.pictureInPicture')}
      onPress={() => void start().catch(() => toast(t('player.noPictureInPicture')))}
    />
  );
}

export function FullScreenButton({ fullScreen: { on, toggle } }: { fullScreen: FullScreen }): ReactNode {
  const { t } = useTranslation();
  if (!toggle) return null;
  return (
    <IconButton
      icon={on ? Minimize : Maximize}
      label={t(on ? 'player.exitFullScreen' : 'player.fullScreen')}
      onPress={toggle}
    />
  );
}
