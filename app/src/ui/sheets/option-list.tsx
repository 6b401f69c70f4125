import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '@/ui/list-row';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChoose: (value: Value) => void;
  /** Called after a choice. */
  onDone?: () => void;
}

export function OptionList<Value>({ label, options, value, onChoose, onDone }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={String(option.value)}
          label={option.label}
          detail={option.detail}
          chosen={option.value === value}
          onPress={() => {
            onChoose(option.value);
            onDone?.();
          }}
        />
      ))}
    </View>
  );
}
