import { use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatClock } from '@/strings/format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { timeSlider } from '@/ui/time-slider';
import { endOf, type Range } from '../core/programme';
import { canSeek, SKIP_SEC } from '../core/state';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { ScrubPreview } from './scrub-preview';
import { Slider } from './slider';
import { ControlsShown } from './use-auto-hide';

interface Props extends PlayerProps {
  /** Hears when a drag begins and ends. */
  onScrub?: (scrubbing: boolean) => void;
}

/** The position within the current range, which can be dragged. An ad or a channel has none. */
export function Timeline(props: Props): ReactNode {
  const range = usePlayerState(props.player, (state) => (canSeek(state) ? state.range : null));
  return range && <RangeTimeline {...props} range={range} />;
}

function RangeTimeline({ player, range, onScrub }: Props & { range: Range }): ReactNode {
  const { t } = useTranslation();
  const lengthSec = endOf(range) - range.startSec;
  const inSight = use(ControlsShown);
  const playedSec = usePlayerState(
    player,
    ({ phase, positionSec }) =>
      phase === 'ended' ? lengthSec : Math.max(0, Math.floor(positionSec - range.startSec)),
    inSight,
  );
  const bufferedSec = usePlayerState(
    player,
    (state) => Math.floor(state.bufferedSec - range.startSec),
    inSight,
  );
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? playedSec;
  const scrubbing = draggedSec !== null;
  useEffect(() => {
    if (!scrubbing) return;
    onScrub?.(true);
    return () => onScrub?.(false);
  }, [onScrub, scrubbing]);

  return (
    <Row gap="md">
      <Text variant="caption" centered style={styles.time}>
        {formatClock(shownSec)}
      </Text>
      <Slider
        {...timeSlider({
          label: t('player.position'),
          second: shownSec,
          durationSec: lengthSec,
          onStep: (direction) => player.seekBy(direction * SKIP_SEC),
        })}
        aria-valuetext={`${formatClock(shownSec)} / ${formatClock(lengthSec)}`}
        color="accent"
        share={shownSec / lengthSec}
        loadedShare={bufferedSec / lengthSec}
        style={styles.slider}
        preview={(share, trackWidth) => <ScrubPreview range={range} share={share} trackWidth={trackWidth} />}
        onDrag={(share) => setDraggedSec(share * lengthSec)}
        onDrop={(share) => {
          if (share !== null) player.seek(range.startSec + share * lengthSec);
          setDraggedSec(null);
        }}
      />
      <Text variant="caption" centered style={styles.time}>
        {formatClock(lengthSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 36, fontVariant: ['tabular-nums'] },
  slider: { flex: 1 },
});
