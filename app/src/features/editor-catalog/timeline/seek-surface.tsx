import type { Span } from '@movietv/domain/catalog/spans';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SKIP_SEC } from '@/player/core/state';
import { timeSlider } from '@/ui/time-slider';
import { useDragAlong } from '@/ui/use-drag-along';

export interface Seeking {
  durationSec: number;
  positionSec: number;
  onSeek: (seconds: number) => void;
}

interface Props extends Seeking {
  /** The stretch that its width stands for. */
  shown: Span;
  children: ReactNode;
}

/** Moves the playhead to the whole second that is tapped or dragged over. */
export function SeekSurface({
  shown: { startSec, endSec },
  durationSec,
  positionSec,
  onSeek,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { track } = useDragAlong({ onDrag });

  function onDrag(share: number): void {
    const under = Math.round(startSec + share * (endSec - startSec));
    // Reaching the next stretch would turn the page under the finger, again and again.
    const last = Math.round(endSec) < durationSec ? Math.ceil(endSec) - 1 : durationSec;
    const second = Math.max(Math.ceil(startSec), Math.min(last, under));
    if (second !== positionSec) onSeek(second);
  }

  return (
    <View
      {...timeSlider({
        label: t('timeline.timeline'),
        second: positionSec,
        durationSec,
        onStep: (direction) => onSeek(positionSec + direction * SKIP_SEC),
      })}
      tabIndex={0}
      style={styles.surface}
      {...track}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only', cursor: 'pointer', userSelect: 'none' },
});
