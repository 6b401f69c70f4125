import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from './icon';
import { Spinner } from './loading/spinner';
import { Text } from './text';
import { colors, radius, space, type Color } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const LOOKS = {
  primary: { fill: colors.accent, ink: 'onAccent' },
  secondary: { fill: colors.raised, ink: 'text' },
  danger: { fill: colors.raised, ink: 'danger' },
  quiet: { fill: 'transparent', ink: 'text' },
} as const;

interface ButtonProps extends TouchableProps, Partial<Pick<IconProps, 'icon' | 'filled'>> {
  label: string;
  look?: keyof typeof LOOKS;
  iconColor?: Color;
  /** Shows a spinner, and takes no second tap. */
  busy?: boolean;
  /** Follows the label. */
  children?: ReactNode;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    look = 'secondary',
    icon,
    iconColor,
    filled,
    busy,
    disabled,
    style,
    children,
    ...rest
  } = props;
  const { fill } = LOOKS[disabled && look === 'primary' ? 'secondary' : look];
  const ink = disabled ? 'muted' : LOOKS[look].ink;
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: fill }, !!children && styles.wrapping, style]}
      {...rest}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon icon={icon} size={18} color={iconColor ?? ink} filled={filled} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps, IconProps {
  /** Its name, for a screen reader. */
  label: string;
}

export function IconButton({
  label,
  icon,
  size,
  color,
  filled,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon icon={icon} size={size} color={color} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    maxWidth: '100%',
    // Its colours say that it is disabled, so that a countdown on it can still be read.
    opacity: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  wrapping: { flexWrap: 'wrap' },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
