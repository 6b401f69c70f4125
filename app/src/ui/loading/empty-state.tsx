import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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

/** It scrolls where it does not fit, as on a phone on its side or with large text. */
export function EmptyState({ icon, title, hint, children }: Props): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xxl },
  disc: { marginBottom: space.sm, padding: 20, borderRadius: radius.round, backgroundColor: colors.raised },
  hint: { maxWidth: 340, marginBottom: space.sm },
});
