import type { Span } from '@movietv/domain/catalog/spans';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SKIP_SEC } from '@/player/core/state';
import { timeSlider } from '@/ui/time-slider';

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
  const [width, setWidth] = useState(0);
  const left = useRef(0);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const under = Math.round(startSec + ((nativeEvent.pageX - left.current) / width) * (endSec - startSec));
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
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      onStartShouldSetResponder={() => width > 0}
      onResponderGrant={(event) => {
        left.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
        // Or on Android the scroll view around it takes the drag over as soon as the finger drifts.
        return true;
      }}
      onResponderTerminationRequest={() => false}
      onResponderMove={follow}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only', cursor: 'pointer', userSelect: 'none' },
});
