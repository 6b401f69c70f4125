import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { canSeek } from '../core/state';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { ActionLook, type Look } from './control-action';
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

/** Every action is always in sight: words that turn out not to fit give way to icons. */
export function ActionBar(props: PlayerProps & ActionSlots & { look: Look }): ReactNode {
  const { player, firstActions, lastActions } = props;
  const fontScale = useFontScale();
  const [room, setRoom] = useState(Infinity);
  const [words, setWords] = useState({ width: 0, fontScale });
  const crowded = words.fontScale === fontScale && words.width > room - space.xs;
  const look = props.look === 'words' && crowded ? 'icon' : props.look;
  if (!usePlayerState(player, canSeek)) return null;

  // One tree for every look, so that an open sheet outlasts a turn of the phone.
  return (
    <Row style={styles.centred} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <Row
        wrap={look === 'tile'}
        fill={look !== 'words'}
        style={look === 'icon' ? styles.spread : styles.centred}
        onLayout={({ nativeEvent }) =>
          look === 'words' && setWords({ width: nativeEvent.layout.width, fontScale })
        }
      >
        <ActionLook value={look}>
          {firstActions}
          <SleepAction player={player} />
          <TracksAction player={player} />
          <SpeedAction player={player} />
          <QualityAction player={player} />
          {lastActions}
        </ActionLook>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  spread: { maxWidth: 440, justifyContent: 'space-evenly' },
});
