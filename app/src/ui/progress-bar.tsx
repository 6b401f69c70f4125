import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from './tokens';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  /** Along the bottom edge of the artwork that holds it. */
  onArtwork?: boolean;
}

export function ProgressBar({ value, label, onArtwork }: Props): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${percent}%`}
      style={[styles.track, onArtwork && styles.onArtwork]}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, backgroundColor: colors.track },
  onArtwork: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  done: { height: '100%', backgroundColor: colors.accent },
});
