import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconProps } from '../icon';
import { Text } from '../text';
import { colors, COLUMN, radius, space } from '../tokens';
import { useShort } from '../window-shape';

interface Props extends Pick<IconProps, 'icon'> {
  title: string;
  /** What to do next. */
  hint: string;
  /** A button that does it. */
  children?: ReactNode;
}

/** It scrolls where it does not fit, as on a phone on its side or with large text. */
export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  const short = useShort();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {!short && (
        <View style={styles.disc}>
          <Icon icon={icon} size={28} color="accent" />
        </View>
      )}
      <Text variant="heading" centered style={styles.title}>
        {title}
      </Text>
      <Text color="muted" centered style={[styles.hint, !short && styles.measured]}>
        {hint}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  disc: { marginBottom: space.sm, padding: 20, borderRadius: radius.round, backgroundColor: colors.raised },
  title: { maxWidth: '100%' },
  hint: { maxWidth: COLUMN, marginBottom: space.sm },
  measured: { maxWidth: 320 },
});
