import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { Text } from './text';
import { colors } from './tokens';

export function Logo(): ReactNode {
  return (
    <Text variant="title" allowFontScaling={false}>
      Movie<Span style={{ color: colors.accent }}>TV</Span>
    </Text>
  );
}
