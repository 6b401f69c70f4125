import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, radius, space } from './tokens';
import { Touchable } from './touchable';
import { useChosenInView } from './use-chosen-in-view';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A line of pills, of which one is chosen: a filter, an order. */
export function Chips<Value>({
  options,
  value,
  onChange,
  label,
}: Props<Value> & { label: string }): ReactNode {
  const inView = useChosenInView(
    options.findIndex((option) => option.value === value),
    options.length,
  );
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      {...strip}
      {...inView}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            style={styles.centred}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, chosen && styles.chosenChip]}>
              <Text variant={chosen ? 'label' : 'caption'} color={chosen ? 'ground' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

/** Underlined tabs inside a screen. */
export function TabStrip<Value>({ options, value, onChange }: Props<Value>): ReactNode {
  const inView = useChosenInView(
    options.findIndex((option) => option.value === value),
    options.length,
  );
  return (
    <ScrollView horizontal role="tablist" {...strip} {...inView} contentContainerStyle={styles.tabs}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={chosen}
            style={[styles.centred, styles.tab, chosen && styles.chosenTab]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="strong" color={chosen ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  chosenChip: { backgroundColor: colors.text },
  tabs: { flexGrow: 1, paddingHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.raised },
  tab: {
    flexGrow: 1,
    maxWidth: 200,
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosenTab: { borderColor: colors.accent },
});

const strip = {
  style: styles.strip,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const;
