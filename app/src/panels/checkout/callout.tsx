import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from '@/ui/icon';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, space } from '@/ui/tokens';

interface Props extends Pick<IconProps, 'icon' | 'color'> {
  title: string;
  text: string;
}

/** The state of a payment or a pass, and what it means. */
export function Callout({ icon, color, title, text }: Props): ReactNode {
  return (
    <Row gap="md" role="alert" aria-live="polite" style={styles.callout}>
      <Icon icon={icon} size={20} color={color} />
      <Column fill gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {text}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: {
    alignItems: 'flex-start',
    padding: space.lg,
    ...card,
  },
});
