import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useLarge } from '@/ui/window-shape';
import { canSeek, isTroubled, SKIP_SEC } from '../core/state';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { PlayButton } from './buttons';

export const usePlaySize = (): number => (useLarge() ? 72 : 48);

/** Play or pause in the middle of the picture, between the skip buttons where the video can be sought in. */
export function Transport({ player }: PlayerProps): ReactNode {
  const troubled = usePlayerState(player, isTroubled);
  const skips = usePlayerState(player, (state) => canSeek(state) && state.phase !== 'ended');
  const size = usePlaySize();
  if (troubled) return null;
  return (
    <Row style={[StyleSheet.absoluteFill, styles.transport]}>
      {skips && <SkipButton player={player} seconds={-SKIP_SEC} size={0.8 * size} />}
      <PlayButton player={player} size={size} />
      {skips && <SkipButton player={player} seconds={SKIP_SEC} size={0.8 * size} />}
    </Row>
  );
}

function SkipButton({ player, seconds, size }: PlayerProps & { seconds: number; size: number }): ReactNode {
  const { t } = useTranslation();
  const count = Math.abs(seconds);
  return (
    <Touchable
      aria-label={t(seconds < 0 ? 'player.rewind' : 'player.forward', { count })}
      style={styles.skip}
      onPress={() => player.seekBy(seconds)}
    >
      <Icon icon={seconds < 0 ? RotateCcw : RotateCw} size={size} />
      <Text variant="tag" allowFontScaling={false} style={[styles.count, { fontSize: 0.28 * size }]}>
        {count}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  transport: { justifyContent: 'center', columnGap: '8%', pointerEvents: 'box-none' },
  skip: { alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute' },
});
