import type { TitlePlayback } from '@movietv/domain/playback/playback';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLeadToPayment } from '@/panels/playback/use-lead-to-payment';
import { usePageTitle } from '@/platform/use-page-title';
import { Caption } from '@/player/caption';
import { PlaybackStatus } from '@/player/controls/playback-status';
import { PlayerControls, type ControlSlots } from '@/player/controls/player-controls';
import { Stage } from '@/player/stage';
import { useFullScreen } from '@/player/use-full-screen';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Video } from '@/player/video';
import { goBack } from '@/ui/go-back';
import { TextLimit, TIGHT_SCALE } from '@/ui/text-limit';
import { space } from '@/ui/tokens';
import { useBackButton } from '@/ui/use-back-button';
import { useLarge, useUpright } from '@/ui/window-shape';

/** The least height at which the controls fit. */
const LEAST_BOX = 240;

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
export function WatchStage(props: Props): ReactNode {
  const { player, subtitle, overlay, aside, asideShown, prompts, ...controls } = props;
  const about = usePlayerState(player, (state) => state.programme?.about);
  const upright = useUpright();
  const fullScreen = useFullScreen(about && !aside);
  useBackButton(aside && fullScreen.on ? fullScreen.toggle : null);
  useLeadToPayment(player);
  usePageTitle(about?.name);

  const split = !!aside && !!asideShown && !overlay;
  const uprightShape = split ? 'boxed' : 'tall';
  const caption = { title: about?.name, subtitle };
  // A box has room only for the controls.
  const boxed = split && upright;
  // On a phone, the prompts would cover the play button of a video that shares the screen.
  const promptsAside = !useLarge() && split;
  const leave = (): void => goBack(about ? `/title/${about.titleId}` : '/');
  const side = (
    <>
      {boxed && <Caption {...caption} />}
      {promptsAside && (
        <View style={styles.prompts}>
          <TextLimit value={TIGHT_SCALE}>{prompts}</TextLimit>
        </View>
      )}
      {aside}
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
            besideAside={split}
            {...(!boxed && caption)}
            onBack={leave}
            prompts={!promptsAside && prompts}
            {...controls}
          />
        )}
        <PlaybackStatus player={player} onLeave={leave} />
      </Video>
    </Stage>
  );
}

const styles = StyleSheet.create({
  prompts: { alignItems: 'flex-end', paddingHorizontal: space.sm, paddingVertical: space.xs },
});
