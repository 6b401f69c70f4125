import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { space } from '../tokens';

const FEW = 4;
const LEAST_HEIGHT = 480;

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChoose: (value: Value) => void;
  /** Called after a choice. */
  onDone?: () => void;
}

/** Lines of which one is chosen. On a phone on its side, more than a few stand in two columns. */
export function OptionList<Value>({ label, options, value, onChoose, onDone }: Props<Value>): ReactNode {
  const { width, height } = useWindowDimensions();
  const halved = options.length > FEW && height < Math.min(width, LEAST_HEIGHT);
  return (
    <View role="radiogroup" aria-label={label} style={halved && styles.columns}>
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
            style={halved && styles.half}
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

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  half: { width: '47%', minWidth: 240 },
});
