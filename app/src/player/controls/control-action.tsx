import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from '@/ui/icon';
import { Sheet } from '@/ui/sheets/sheet';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { OverlayText } from './overlay-text';
import { useHoldControls } from './use-auto-hide';

/** Leaves out the words of the actions inside it, where there is no room for them. */
export const IconsOnly = createContext(false);

interface Props extends Pick<IconProps, 'icon' | 'color'> {
  label: string;
  /** Its present setting, which is shown instead of the label. */
  value?: string;
}

/** An icon with a word, in the row under the timeline. */
export function ControlAction({
  icon,
  color,
  label,
  value,
  onPress,
}: Props & { onPress: () => void }): ReactNode {
  const iconOnly = use(IconsOnly);
  return (
    <Touchable aria-label={value ? `${label}: ${value}` : label} style={styles.action} onPress={onPress}>
      <Icon icon={icon} color={color} size={iconOnly ? 22 : 18} />
      {!iconOnly && <OverlayText color={color}>{value ?? label}</OverlayText>}
    </Touchable>
  );
}

/** An action that opens a sheet of options. */
export function SheetAction({
  children,
  ...action
}: Props & { children: (close: () => void) => ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  useHoldControls(open);
  return (
    <>
      <ControlAction {...action} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={action.label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
