import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { useAtDesk } from '@/ui/window-shape';

/** The key that does the same as the control that it is on. */
export function KeyCap({ label }: { label: string }): ReactNode {
  return (
    useAtDesk() && (
      <Text aria-hidden variant="tag" color="muted" centered style={styles.cap}>
        {label}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  cap: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.track,
  },
});
