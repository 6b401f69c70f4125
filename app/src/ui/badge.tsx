import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { colors, radius } from './tokens';

const INKS = { accent: 'onAccent', live: 'text', raised: 'text' } as const;

interface Props extends Pick<ViewProps, 'style'> {
  label: string;
  tone?: keyof typeof INKS;
}

export function Badge({ label, tone = 'accent', style }: Props): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }, style]}>
      <Text variant="tag" color={INKS[tone]} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.sm },
});
