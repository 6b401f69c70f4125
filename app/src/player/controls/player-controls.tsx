import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { space, TOUCH } from '@/ui/tokens';
import { canSeek } from '../core/state';
import type { FullScreen } from '../use-full-screen';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { AdCountdown } from './ad-countdown';
import { FullScreenButton, MuteButton, PictureInPictureButton } from './buttons';
import { ControlsLayer } from './controls-layer';
import { Pill } from './pill';
import { QualityAction } from './quality-action';
import { SleepAction } from './sleep-action';
import { SleepBadge } from './sleep-badge';
import { SpeedAction } from './speed-action';
import { Timeline } from './timeline';
import { TopBar, type TopBarProps } from './top-bar';
import { TouchLock } from './touch-lock';
import { TracksAction } from './tracks-action';
import { Transport } from './transport';

export interface ControlSlots {
  /** `ControlAction`s before the standard ones. */
  firstActions?: ReactNode;
  /** `ControlAction`s after them. */
  lastActions?: ReactNode;
  /** Offers that stay when the controls fade, such as Skip intro. */
  prompts?: ReactNode;
}

interface Props extends PlayerProps, TopBarProps, ControlSlots {
  fullScreen: FullScreen;
  /** `tall` is a whole screen held upright, and `boxed` a 16:9 box above something else. */
  shape: 'wide' | 'tall' | 'boxed';
}

/** How many rows of controls the prompts stand above. */
const ROWS = { wide: 2, tall: 4, boxed: 2 };

/** Everything that lies over the picture of a video on demand. */
export function PlayerControls(props: Props): ReactNode {
  const { player, fullScreen, shape, firstActions, lastActions, prompts, ...topBar } = props;
  const { t } = useTranslation();
  const [locked, setLocked] = useState(false);
  const hasActions = usePlayerState(player, canSeek);
  const asleep = usePlayerState(player, (state) => state.asleep);
  const edges = shape === 'boxed' ? [] : undefined;

  const actions = hasActions && (
    <>
      {firstActions}
      <SleepAction player={player} />
      <TracksAction player={player} />
      <SpeedAction player={player} />
      <QualityAction player={player} />
      {lastActions}
    </>
  );

  return (
    <>
      {locked ? (
        <TouchLock onUnlock={() => setLocked(false)} />
      ) : (
        <ControlsLayer player={player} onFullScreen={fullScreen.toggle}>
          <SafeAreaView edges={edges} style={[styles.bars, shape !== 'boxed' && styles.roomy]}>
            <TopBar {...topBar}>
              <SleepBadge player={player} />
              <PictureInPictureButton player={player} />
              <IconButton icon={Lock} label={t('player.lock')} onPress={() => setLocked(true)} />
            </TopBar>
            <View>
              <Row style={styles.timeline}>
                <Column fill>
                  <Timeline player={player} />
                </Column>
                {Platform.OS === 'web' && shape === 'wide' && <MuteButton player={player} />}
                <FullScreenButton fullScreen={fullScreen} />
              </Row>
              {shape === 'tall' ? (
                <Row wrap style={styles.actions}>
                  {actions}
                </Row>
              ) : (
                <ScrollView
                  horizontal
                  showsHorizontalScrollIndicator={false}
                  contentContainerStyle={styles.actions}
                >
                  {actions}
                </ScrollView>
              )}
            </View>
          </SafeAreaView>
          <Transport player={player} />
        </ControlsLayer>
      )}
      <SafeAreaView edges={edges} style={[styles.prompts, { bottom: ROWS[shape] * TOUCH + space.md }]}>
        <AdCountdown player={player} />
        {asleep && <Pill role="status" icon={Moon} text={t('player.asleep')} />}
        {!locked && prompts}
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, justifyContent: 'space-between' },
  roomy: { padding: space.sm },
  timeline: { paddingLeft: space.sm },
  actions: { flexGrow: 1, justifyContent: 'center' },
  prompts: {
    position: 'absolute',
    right: space.lg,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
