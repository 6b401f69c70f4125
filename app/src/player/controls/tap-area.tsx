import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radius, TOUCH } from '@/ui/tokens';
import { canSeek, SKIP_SEC } from '../core/state';
import type { PlayerProps } from '../use-player-state';

const DOUBLE_TAP_MS = 350;
const SKIP_SHOWN_MS = 700;

/** The share of the width, at each side, in which a double tap skips. */
const SIDE = 0.4;

interface Props extends PlayerProps {
  onTap: () => void;
  /** Takes the taps on its children too, as when they have faded away. */
  covering: boolean;
  children: ReactNode;
}

/** Takes the taps that no control does. A double tap at a side skips, and each further tap skips again. */
export function TapArea({ player, onTap, covering, children }: Props): ReactNode {
  const { t } = useTranslation();
  const width = useRef(0);
  const last = useRef({ side: 0, at: -Infinity });
  const [skippedSec, setSkippedSec] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setSkippedSec(0), SKIP_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [skippedSec]);

  function onRelease({ nativeEvent: { pageX, timestamp } }: GestureResponderEvent): void {
    const share = pageX / width.current;
    const side = Number(share > 1 - SIDE) - Number(share < SIDE);
    const again = side !== 0 && side === last.current.side && timestamp - last.current.at < DOUBLE_TAP_MS;
    last.current = { side, at: timestamp };
    if (!again || !canSeek(player.getState())) return onTap();
    player.seekBy(side * SKIP_SEC);
    setSkippedSec((total) => (Math.sign(total) === side ? total : 0) + side * SKIP_SEC);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={onRelease}
    >
      {children}
      {covering && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {skippedSec !== 0 && (
        <View style={[styles.skipped, skippedSec < 0 ? styles.left : styles.right]}>
          <Icon icon={skippedSec < 0 ? ChevronsLeft : ChevronsRight} />
          <Text variant="label">{t('common.seconds', { count: Math.abs(skippedSec) })}</Text>
        </View>
      )}
    </View>
  );
}

const DISC = 64;

const styles = StyleSheet.create({
  skipped: {
    position: 'absolute',
    top: '50%',
    marginTop: -DISC / 2,
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  left: { left: '16%', marginLeft: -TOUCH },
  right: { right: '16%', marginRight: -TOUCH },
});
