import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconProps } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { colors, radius, space, TOUCH } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'>, Partial<Pick<IconProps, 'icon' | 'color'>> {
  label: string;
  detail?: string;
  /** At its end. */
  children?: ReactNode;
}

/** A line of a menu. */
export function ListRow({ label, detail, icon, color, children, style, ...props }: Props): ReactNode {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {icon && <Icon icon={icon} size={20} color={color ?? 'muted'} />}
      <Column fill>
        <Text color={color}>{label}</Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Touchable>
  );
}

/** A line that leads to another screen or sheet. */
export function LinkRow(props: Props): ReactNode {
  return (
    <ListRow {...props}>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </ListRow>
  );
}

interface Toggling {
  on: boolean;
  onToggle: (on: boolean) => void;
}

/** The whole line is the switch. */
export function SwitchRow({ on, onToggle, ...props }: Props & Toggling): ReactNode {
  return (
    <ListRow role="switch" aria-checked={on} onPress={() => onToggle(!on)} {...props}>
      <SwitchTrack on={on} />
    </ListRow>
  );
}

/** A switch beside a line that has a tap of its own. Only a screen reader gets its label. */
export function Switch({ label, on, onToggle }: Pick<Props, 'label'> & Toggling): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      style={styles.row}
      onPress={() => onToggle(!on)}
    >
      <SwitchTrack on={on} />
    </Touchable>
  );
}

function SwitchTrack({ on }: { on: boolean }): ReactNode {
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.knob, on && styles.knobOn]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH + space.sm,
    paddingVertical: space.sm,
  },
  track: { width: 48, padding: space.xs, borderRadius: radius.round, backgroundColor: colors.line },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.muted },
  knobOn: { backgroundColor: colors.onAccent },
});
