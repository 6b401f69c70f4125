import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from '@/ui/icon';
import { useAnnouncement } from '@/ui/screen-reader';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { card, space } from '@/ui/tokens';

interface Props extends Pick<IconProps, 'icon' | 'color'> {
  title: string;
  text: string;
}

/** The state of a payment or a pass, and what it means. */
export function Callout({ icon, color, title, text }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Column gap="sm" role="alert" aria-live="polite" style={styles.callout}>
      <Row gap="sm">
        <Icon icon={icon} size={20} color={color} />
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: { ...card, padding: space.lg },
  title: { flex: 1 },
});
