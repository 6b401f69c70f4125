import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

const DUSK = ['#6b3a1e', '#43254a', colors.surface] as const;

interface Props extends Pick<IconProps, 'icon'> {
  title: string;
  children: ReactNode;
}

/** Something that a viewer holds, drawn as a card: the pass, a membership. */
export function GlowCard({ icon, title, children }: Props): ReactNode {
  return (
    <LinearGradient colors={DUSK} start={{ x: 1, y: 0 }} end={{ x: 0.2, y: 1 }} style={styles.card}>
      <Row gap="md">
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <Icon icon={icon} size={28} color="accent" />
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.xl, borderRadius: radius.xl },
  title: { flex: 1, minWidth: 0 },
});
