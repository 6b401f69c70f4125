import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon, type IconProps } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

interface Props extends ViewProps, Partial<Pick<IconProps, 'icon'>> {
  text: string;
}

/** A few words that stay readable on any picture. */
export function Pill({ icon, text, style, ...props }: Props): ReactNode {
  return (
    <Row accessible gap="sm" style={[styles.pill, style]} {...props}>
      {icon && <Icon icon={icon} size={14} />}
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
