import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from './text';
import { colors, radius } from './tokens';
import { Touchable } from './touchable';

export interface Choice<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The radios of a group that its parent lays out. */
export function Pills<Value>({
  options,
  value,
  onChange,
  style,
}: Choice<Value> & { style?: ViewStyle }): ReactNode {
  return options.map((option) => {
    const chosen = option.value === value;
    return (
      <Touchable
        key={option.label}
        role="radio"
        aria-checked={chosen}
        style={[styles.pill, style]}
        onPress={() => onChange(option.value)}
      >
        <View style={[styles.chip, chosen && styles.chosenChip]}>
          <Text centered variant={chosen ? 'label' : 'caption'} color={chosen ? 'ground' : 'text'}>
            {option.label}
          </Text>
        </View>
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', paddingVertical: 6 },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  chosenChip: { backgroundColor: colors.text },
});
