import type { TitlePlayback } from '@movietv/domain/playback/playback';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaybackStatus } from '@/player/controls/playback-status';
import { PlayerControls, type ControlSlots } from '@/player/controls/player-controls';
import { useBackButton } from '@/player/use-back-button';
import { useFullScreen } from '@/player/use-full-screen';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Video } from '@/player/video';
import { WIDESCREEN } from '@/ui/artwork';
import { goBack } from '@/ui/go-back';
import { colors } from '@/ui/tokens';
import { useLeadToPayment } from './use-lead-to-payment';

/** The least height at which the controls fit. */
const LEAST_BOX = 232;

interface Props extends PlayerProps<TitlePlayback>, ControlSlots {
  subtitle?: string;
  /** Replaces the controls while the player is on a detour. */
  overlay?: ReactNode;
  /** Below the video in portrait, and beside it in landscape. With it, a phone is not turned by default. */
  aside?: ReactNode;
  /** False folds the aside away. */
  asideShown?: boolean;
}

/** The screen around any video on demand. */
export function WatchStage({ player, overlay, aside, asideShown, ...controls }: Props): ReactNode {
  const about = usePlayerState(player, (state) => state.programme?.about);
  const onDetour = usePlayerState(player, (state) => state.detour !== null);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fullScreen = useFullScreen(about && !aside);
  useBackButton(aside && fullScreen.on ? fullScreen.toggle : null);
  useLeadToPayment(player);

  const upright = width < Math.max(height, 480);
  const split = !!aside && asideShown && !onDetour;
  const boxed = split && upright;
  const uprightShape = boxed ? 'boxed' : 'tall';
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, !upright && styles.sideBySide]}>
      <Video
        player={player}
        style={
          boxed ? { height: Math.max(LEAST_BOX, width / WIDESCREEN), marginTop: insets.top } : styles.stage
        }
      >
        {onDetour ? (
          overlay
        ) : (
          <PlayerControls
            player={player}
            fullScreen={fullScreen}
            shape={upright ? uprightShape : 'wide'}
            title={about?.name}
            onBack={() => goBack(about ? `/title/${about.titleId}` : '/')}
            {...controls}
          />
        )}
        <PlaybackStatus player={player} />
      </Video>
      {split && (
        <View
          style={[
            styles.aside,
            { paddingBottom: insets.bottom },
            boxed ? styles.below : [styles.beside, { paddingRight: insets.right }],
          ]}
        >
          {aside}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.black },
  sideBySide: { flexDirection: 'row' },
  aside: { backgroundColor: colors.ground },
  below: { flex: 1 },
  beside: { width: '36%', maxWidth: 380 },
});
