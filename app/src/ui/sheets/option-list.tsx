import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../icon';
import { ListRow } from '../list-row';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChoose: (value: Value) => void;
  /** Called after a choice. */
  onDone?: () => void;
}

/** Lines of which one is chosen. */
export function OptionList<Value>({ label, options, value, onChoose, onDone }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            detail={option.detail}
            color={chosen ? 'accent' : undefined}
            onPress={() => {
              onChoose(option.value);
              onDone?.();
            }}
          >
            <Icon icon={chosen ? CircleCheck : Circle} size={20} color={chosen ? 'accent' : 'track'} />
          </ListRow>
        );
      })}
    </View>
  );
}
