import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './stack';
import { Text } from './text';
import { colors, radius, type Color } from './tokens';

export interface StatusProps {
  label: string;
  color: Color;
}

/** A dot and a word on the state of something: Published, Encoding 62%, Failed. */
export function Status({ label, color }: StatusProps): ReactNode {
  return (
    <Row style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text color={color} style={styles.status}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, gap: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
