import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/button';
import { space, TOUCH } from '@/ui/tokens';
import { useLarge } from '@/ui/window-shape';
import { isTroubled } from '../core/state';
import { usePlayerState } from '../use-player-state';
import { AdCountdown } from './ad-countdown';
import { BottomBars, type BottomBarsProps, type BottomSlots } from './bottom-bars';
import { ControlsLayer } from './controls-layer';
import { TopBar, type TopBarProps } from './top-bar';
import { TouchLock } from './touch-lock';
import { Transport } from './transport';

export interface ControlSlots extends BottomSlots {
  topButtons?: ReactNode;
  /** Offers that stay when the controls fade, such as Skip intro. */
  prompts?: ReactNode;
}

interface Props extends TopBarProps, BottomBarsProps, ControlSlots {
  /** An aside, not the edge of the screen, is at its right. */
  besideAside: boolean;
}

/** Everything that lies over the picture of a video on demand. */
export function PlayerControls(props: Props): ReactNode {
  const { title, subtitle, onBack, topButtons, prompts, besideAside, ...bars } = props;
  const { player, fullScreen, shape } = bars;
  const { t } = useTranslation();
  const [locked, setLocked] = useState(false);
  const [scrubbing, setScrubbing] = useState(false);
  const [barsHeight, setBarsHeight] = useState(2 * TOUCH);
  const troubled = usePlayerState(player, isTroubled);
  const failed = usePlayerState(player, (state) => state.phase === 'failed');
  if (locked && failed) setLocked(false);
  const insets = useSafeAreaInsets();
  const padding = useLarge() ? space.xl : space.sm;
  const margins = [
    insets,
    { padding, bottom: Math.max(0, insets.bottom - padding) },
    besideAside && { right: 0 },
  ];
  const safeArea = [StyleSheet.absoluteFill, styles.seeThrough, shape !== 'boxed' && margins];

  return (
    <>
      {locked ? (
        <TouchLock onUnlock={() => setLocked(false)} />
      ) : (
        <ControlsLayer player={player} onFullScreen={fullScreen.toggle}>
          <View style={safeArea}>
            <TopBar player={player} title={title} subtitle={subtitle} onBack={onBack}>
              {topButtons}
              {!failed && <IconButton icon={Lock} label={t('player.lock')} onPress={() => setLocked(true)} />}
            </TopBar>
          </View>
          {!scrubbing && <Transport player={player} />}
          <View style={[safeArea, styles.low]}>
            <BottomBars
              {...bars}
              onScrub={setScrubbing}
              onLayout={({ nativeEvent }) => setBarsHeight(nativeEvent.layout.height)}
            />
          </View>
        </ControlsLayer>
      )}
      <View style={[safeArea, styles.low, styles.prompts, { marginBottom: barsHeight }]}>
        <AdCountdown player={player} />
        {!locked && !troubled && !scrubbing && prompts}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  seeThrough: { pointerEvents: 'box-none' },
  low: { justifyContent: 'flex-end' },
  prompts: { alignItems: 'flex-end', gap: space.sm, marginRight: space.sm },
});
