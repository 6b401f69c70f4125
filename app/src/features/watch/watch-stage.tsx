import type { TitlePlayback } from '@movietv/domain/playback/playback';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLeadToPayment } from '@/panels/playback/use-lead-to-payment';
import { usePageTitle } from '@/platform/use-page-title';
import { PlaybackStatus } from '@/player/controls/playback-status';
import { PlayerControls, type ControlSlots } from '@/player/controls/player-controls';
import { Stage, useUpright } from '@/player/stage';
import { useFullScreen } from '@/player/use-full-screen';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Video } from '@/player/video';
import { goBack } from '@/ui/go-back';
import { space } from '@/ui/tokens';
import { useBackButton } from '@/ui/use-back-button';

/** The least height at which the controls fit. */
const LEAST_BOX = 232;

interface Props extends PlayerProps<TitlePlayback>, ControlSlots {
  subtitle?: string;
  /** Takes the place of the controls and of the aside. */
  overlay?: ReactNode;
  /** Below the video in portrait, and beside it in landscape. With it, a phone is not turned by default. */
  aside?: ReactNode;
  /** False folds the aside away. */
  asideShown?: boolean;
}

/** The screen around any video on demand. */
export function WatchStage({ player, overlay, aside, asideShown, prompts, ...controls }: Props): ReactNode {
  const about = usePlayerState(player, (state) => state.programme?.about);
  const upright = useUpright();
  const fullScreen = useFullScreen(about && !aside);
  useBackButton(aside && fullScreen.on ? fullScreen.toggle : null);
  useLeadToPayment(player);
  usePageTitle(about?.name);

  const split = !!aside && asideShown && !overlay;
  const uprightShape = split ? 'boxed' : 'tall';
  // In a box, the prompts would cover the play button.
  const promptsBelow = split && upright;
  const side = (
    <>
      {aside}
      {promptsBelow && <View style={styles.prompts}>{prompts}</View>}
    </>
  );
  return (
    <Stage aside={split && side} leastHeight={LEAST_BOX}>
      <Video player={player} style={StyleSheet.absoluteFill}>
        {overlay || (
          <PlayerControls
            player={player}
            fullScreen={fullScreen}
            shape={upright ? uprightShape : 'wide'}
            title={about?.name}
            onBack={() => goBack(about ? `/title/${about.titleId}` : '/')}
            prompts={!promptsBelow && prompts}
            {...controls}
          />
        )}
        <PlaybackStatus player={player} />
      </Video>
    </Stage>
  );
}

const styles = StyleSheet.create({ prompts: { position: 'absolute', top: space.sm, right: space.sm } });
