import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TextLimit, TIGHT_SCALE } from '@/ui/text-limit';
import { colors } from '@/ui/tokens';
import { isActive } from './core/state';
import { Surface } from './engine/surface';
import { usePlayerState, type PlayerProps } from './use-player-state';

/** The picture, in a black box whose size `style` sets. Children lie on top of it. */
export function Video({ player, style, children, ...props }: PlayerProps & ViewProps): ReactNode {
  const engine = usePlayerState(player, (state) => state.engine);
  const playing = usePlayerState(player, (state) => isActive(state) && !state.paused);
  const isAd = usePlayerState(player, (state) => !!state.range?.isAd);
  const hasPicture = usePlayerState(player, (state) => state.hasPicture);
  return (
    <View style={[styles.black, style]} {...props}>
      {engine && <Surface engine={engine} playing={playing} isAd={isAd} />}
      {/* A video may show its opening frame on the way to where it should start. */}
      {!hasPicture && <View style={[StyleSheet.absoluteFill, styles.black]} />}
      <TextLimit value={TIGHT_SCALE}>{children}</TextLimit>
    </View>
  );
}

const styles = StyleSheet.create({ black: { overflow: 'hidden', backgroundColor: colors.black } });
