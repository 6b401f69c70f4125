import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { canSeek } from '../core/state';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { QualityAction } from './quality-action';
import { SleepAction } from './sleep-action';
import { SpeedAction } from './speed-action';
import { TracksAction } from './tracks-action';

export interface ActionSlots {
  /** `ControlAction`s before the standard ones. */
  firstActions?: ReactNode;
  /** `ControlAction`s after them. */
  lastActions?: ReactNode;
}

interface Props extends PlayerProps, ActionSlots {
  /** Takes more lines when they do not fit, instead of scrolling. */
  wrap: boolean;
}

export function ActionBar({ player, firstActions, lastActions, wrap }: Props): ReactNode {
  if (!usePlayerState(player, canSeek)) return null;
  // One scroll view in both shapes, so that an open sheet outlasts a turn of the phone.
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.actions, wrap && styles.wrapped]}
    >
      {firstActions}
      <SleepAction player={player} />
      <TracksAction player={player} />
      <SpeedAction player={player} />
      <QualityAction player={player} />
      {lastActions}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'center' },
  wrapped: { width: '100%', flexWrap: 'wrap' },
});
