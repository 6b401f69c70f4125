import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconProps } from '../icon';
import { Text } from '../text';
import { colors, radius, space } from '../tokens';

interface Props extends Pick<IconProps, 'icon'> {
  title: string;
  /** What to do next. */
  hint: string;
  /** A button that does it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} size={28} color="accent" />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered style={styles.hint}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xxl },
  disc: { marginBottom: space.sm, padding: 20, borderRadius: radius.round, backgroundColor: colors.raised },
  hint: { maxWidth: 340, marginBottom: space.sm },
});
