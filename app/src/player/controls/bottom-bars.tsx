import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Column, Row } from '@/ui/stack';
import { space } from '@/ui/tokens';
import type { FullScreen } from '../use-full-screen';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { ActionBar, type ActionSlots } from './action-bar';
import { AdProgress } from './ad-countdown';
import { FullScreenButton } from './buttons';
import { Timeline } from './timeline';
import { VolumeControl } from './volume-control';

const ACTION_LOOKS = { wide: 'words', tall: 'tile', boxed: 'icon' } as const;

export interface BottomSlots extends ActionSlots {
  aboveTimeline?: ReactNode;
}

export interface BottomBarsProps extends PlayerProps, BottomSlots {
  fullScreen: FullScreen;
  /** `tall` is a whole screen held upright, and `boxed` a 16:9 box above something else. */
  shape: keyof typeof ACTION_LOOKS;
}

interface Props extends BottomBarsProps, Pick<ViewProps, 'onLayout'> {
  onScrub: (scrubbing: boolean) => void;
}

export function BottomBars(props: Props): ReactNode {
  const { player, fullScreen, shape, aboveTimeline, onScrub, onLayout, ...actions } = props;
  const failed = usePlayerState(player, (state) => state.phase === 'failed');
  // In a box, the failure needs their room.
  if (failed && shape === 'boxed') return null;
  return (
    <View style={styles.bars} onLayout={onLayout}>
      {aboveTimeline}
      <Row style={styles.timeline}>
        <Column fill>
          <Timeline player={player} onScrub={onScrub} />
          <AdProgress player={player} />
        </Column>
        {shape === 'wide' && <VolumeControl player={player} />}
        <FullScreenButton fullScreen={fullScreen} />
      </Row>
      <ActionBar player={player} look={ACTION_LOOKS[shape]} {...actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { pointerEvents: 'box-none' },
  timeline: { paddingLeft: space.sm },
});
