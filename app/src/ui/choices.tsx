import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFontScale } from './font-scale';
import { Pills, type Choice } from './pills';
import { Text } from './text';
import { colors, space } from './tokens';
import { Touchable } from './touchable';
import { useChosenInView } from './use-chosen-in-view';

const TAB_WIDTH = 200;

/** A line of pills, of which one is chosen: a filter, an order. */
export function Chips<Value>({ label, ...choice }: Choice<Value> & { label: string }): ReactNode {
  const inView = useChosenInView(choice.options, choice.value);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      {...strip}
      {...inView}
      contentContainerStyle={styles.chips}
    >
      <Pills {...choice} />
    </ScrollView>
  );
}

/** Underlined tabs inside a screen. */
export function TabStrip<Value>({ options, value, onChange }: Choice<Value>): ReactNode {
  const inView = useChosenInView(options, value);
  const fontScale = useFontScale();
  const size = { maxWidth: TAB_WIDTH * fontScale, paddingHorizontal: space.sm * fontScale };
  return (
    <ScrollView horizontal role="tablist" {...strip} {...inView} contentContainerStyle={styles.tabs}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={chosen}
            style={[styles.tab, size, chosen && styles.chosenTab]}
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
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  tabs: { flexGrow: 1, paddingHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.raised },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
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
