import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Failure } from '@/ui/notice';
import { space } from '@/ui/tokens';

/** Stands under a header's Save, so that it is seen however far the form is scrolled. */
export function SaveFailure({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  return (
    <View style={styles.underHeader}>
      <Failure error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ underHeader: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
