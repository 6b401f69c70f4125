import { use, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { scalable } from '../font-scale';
import { useAnnouncement } from '../screen-reader';
import { Column, Row } from '../stack';
import { Text } from '../text';
import { TextLimit } from '../text-limit';
import { colors, radius, space, TOUCH, translucent } from '../tokens';

/** Android fills a selection with the very colour that it is given, and white text on the accent cannot be read. */
const SELECTION = Platform.select<TextInputProps>({
  android: {
    selectionColor: translucent(colors.accent, 0.35),
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
  },
  default: { selectionColor: colors.accent },
});

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose place says what it is, such as search or chat. A screen reader still hears the label. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Inside the box, before and after the text. */
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    labelHidden,
    hint,
    error,
    leading,
    trailing,
    containerStyle,
    style,
    onFocus,
    onBlur,
    ...input
  } = props;
  const [focused, setFocused] = useState(false);
  const mostScale = use(TextLimit);
  useAnnouncement(error);
  const borderColor = error ? colors.danger : focused ? colors.accent : colors.line;
  return (
    <Column gap="xs" style={containerStyle}>
      {!labelHidden && (
        <Text variant="caption" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <Row style={[styles.box, { borderColor }, !!leading && styles.indented]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...SELECTION}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={mostScale}
          style={scalable([styles.input, input.multiline && styles.multiline, style], mostScale)}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </Row>
      {!!error && (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: colors.surface, borderRadius: radius.lg, borderWidth: 1 },
  indented: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    // Safari zooms in on a field whose text is any smaller.
    fontSize: 16,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TOUCH, paddingVertical: space.md, textAlignVertical: 'top' },
});
