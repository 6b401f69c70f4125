import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFontScale } from './font-scale';
import { Pills, type Choice } from './pills';
import { COLUMN, space } from './tokens';

const CELL_WIDTH = 125;

/** Pills in even columns, for more short choices than a list could show at once. */
export function ChipGrid<Value>({ label, ...choice }: Choice<Value> & { label: string }): ReactNode {
  const columns = Math.floor(Math.min(useWindowDimensions().width, COLUMN) / (CELL_WIDTH * useFontScale()));
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <Pills
        {...choice}
        style={{ width: `${Math.floor(100 / Math.max(1, columns))}%`, paddingHorizontal: space.xs }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
});
