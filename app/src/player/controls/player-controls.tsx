import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { space, TOUCH } from '@/ui/tokens';
import { isTroubled } from '../core/state';
import type { FullScreen } from '../use-full-screen';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { ActionBar, type ActionSlots } from './action-bar';
import { AdCountdown } from './ad-countdown';
import { FullScreenButton, PictureInPictureButton } from './buttons';
import { IconsOnly } from './control-action';
import { ControlsLayer } from './controls-layer';
import { Pill } from './pill';
import { SleepBadge } from './sleep-badge';
import { Timeline } from './timeline';
import { TopBar, type TopBarProps } from './top-bar';
import { TouchLock } from './touch-lock';
import { Transport } from './transport';
import { VolumeControl } from './volume-control';

export interface ControlSlots extends ActionSlots {
  /** Offers that stay when the controls fade, such as Skip intro. */
  prompts?: ReactNode;
}

interface Props extends PlayerProps, TopBarProps, ControlSlots {
  fullScreen: FullScreen;
  /** `tall` is a whole screen held upright, and `boxed` a 16:9 box above something else. */
  shape: 'wide' | 'tall' | 'boxed';
}

/** Everything that lies over the picture of a video on demand. */
export function PlayerControls(props: Props): ReactNode {
  const { player, fullScreen, shape, firstActions, lastActions, prompts, ...topBar } = props;
  const { t } = useTranslation();
  const [locked, setLocked] = useState(false);
  const [barsHeight, setBarsHeight] = useState(2 * TOUCH);
  const asleep = usePlayerState(player, (state) => state.asleep);
  const troubled = usePlayerState(player, isTroubled);
  const insets = useSafeAreaInsets();
  const safeArea = [StyleSheet.absoluteFill, styles.seeThrough, shape !== 'boxed' && [insets, styles.roomy]];

  return (
    <>
      {locked ? (
        <TouchLock onUnlock={() => setLocked(false)} />
      ) : (
        <ControlsLayer player={player} onFullScreen={fullScreen.toggle}>
          <View style={safeArea}>
            <TopBar {...topBar}>
              <SleepBadge player={player} />
              <PictureInPictureButton player={player} />
              <IconButton icon={Lock} label={t('player.lock')} onPress={() => setLocked(true)} />
            </TopBar>
          </View>
          <Transport player={player} />
          <View style={[safeArea, styles.bars]}>
            <View onLayout={({ nativeEvent }) => setBarsHeight(nativeEvent.layout.height)}>
              <Row style={styles.timeline}>
                <Column fill>
                  <Timeline player={player} />
                </Column>
                {shape === 'wide' && <VolumeControl player={player} />}
                <FullScreenButton fullScreen={fullScreen} />
              </Row>
              <IconsOnly value={shape === 'boxed'}>
                <ActionBar
                  player={player}
                  wrap={shape === 'tall'}
                  firstActions={firstActions}
                  lastActions={lastActions}
                />
              </IconsOnly>
            </View>
          </View>
        </ControlsLayer>
      )}
      <View style={[safeArea, styles.prompts, { marginBottom: barsHeight }]}>
        <AdCountdown player={player} />
        {asleep && <Pill role="status" icon={Moon} text={t('player.asleep')} />}
        {!locked && !troubled && prompts}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  seeThrough: { pointerEvents: 'box-none' },
  roomy: { padding: space.sm },
  bars: { justifyContent: 'flex-end' },
  timeline: { paddingLeft: space.sm },
  prompts: { alignItems: 'flex-end', justifyContent: 'flex-end', gap: space.sm, marginRight: space.sm },
});
