import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** react-native-web presses only a button with Space. A switch, a radio and a tab need it too. */
const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
  const control = event.currentTarget as unknown as HTMLElement;
  if (event.nativeEvent.key !== ' ' || !control.matches('[aria-checked], [aria-selected]')) return;
  event.preventDefault();
  control.click();
};

/** Whatever can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      onKeyDown={Platform.select({ web: pressOnSpace })}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
