import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { timeSlider } from '@/ui/time-slider';
import { colors, radius } from '@/ui/tokens';
import type { Mark } from './marking';

export const HANDLE_WIDTH = 14;

interface Props {
  mark: Mark;
  second: number;
  durationSec: number;
  /** For a screen reader. Drags are the filmstrip's. */
  onMove: (mark: Mark, second: number) => void;
}

export function MarkHandle({ mark, second, durationSec, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      {...timeSlider({
        label: t(`clips.${mark}`),
        second,
        durationSec,
        onStep: (direction) => onMove(mark, second + direction),
      })}
      style={styles.handle}
    >
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  grip: { width: 2, height: 16, borderRadius: radius.round, backgroundColor: colors.onAccent },
});
