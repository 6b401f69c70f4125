import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTextScale } from './text-limit';
import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props): ReactNode {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

/** Side by side, centred on one line. */
export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Fills a `Row` that wraps. It moves to a line of its own before its words get less than `least` points, at their usual size. */
export function Words({ least = 100, style, ...props }: Props & { least?: number }): ReactNode {
  const flexBasis = least * useTextScale();
  return <Column style={[styles.words, { flexBasis }, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
