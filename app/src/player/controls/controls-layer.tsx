import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { shadow } from '@/ui/tokens';
import { isTroubled } from '../core/state';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { TapArea } from './tap-area';
import { ControlsShown, HoldContext, useAutoHide } from './use-auto-hide';
import { useKeyboard } from './use-keyboard';

/** Dark enough at the edges for white text over a white picture, and light where the subtitles are. */
const SHADE = {
  colors: [shadow(0.8), shadow(0.3), shadow(0.3), shadow(0.85)],
  locations: [0, 0.4, 0.6, 1],
} as const;

interface Props extends PlayerProps, Pick<ViewProps, 'style' | 'children'> {
  /** For the F key. */
  onFullScreen?: (() => void) | null;
}

/** Holds controls over a `Video`. They fade while it plays, and come back on a tap, a key or a move of the mouse. */
export function ControlsLayer({ player, onFullScreen, style, children }: Props): ReactNode {
  const { shown, show, hide, hold } = useAutoHide();
  const stopped = usePlayerState(player, (state) => state.paused || !state.hasPicture || isTroubled(state));
  useEffect(() => (stopped ? hold() : undefined), [hold, stopped]);
  useKeyboard(player, { onKey: show, onFullScreen });

  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(opacity, { toValue: shown ? 1 : 0, duration: 160, useNativeDriver }).start();
  }, [opacity, shown]);

  return (
    <View
      // The web page's style sheet lifts the subtitles above them, and hides the mouse with them.
      id={shown ? 'shown-controls' : 'faded-controls'}
      style={[StyleSheet.absoluteFill, styles.layer]}
      onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && show()}
      onTouchStart={() => shown && show()}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <LinearGradient {...SHADE} style={styles.fill} />
      </Animated.View>
      <TapArea player={player} onTap={shown ? hide : show} covering={!shown}>
        <Animated.View style={[styles.fill, { opacity }, style]}>
          <HoldContext value={hold}>
            <ControlsShown value={shown}>{children}</ControlsShown>
          </HoldContext>
        </Animated.View>
      </TapArea>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { userSelect: 'none' },
  fill: { flex: 1 },
});
