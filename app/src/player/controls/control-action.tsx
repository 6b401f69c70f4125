import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from '@/ui/icon';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useLarge } from '@/ui/window-shape';
import { useHoldControls } from './use-auto-hide';

/** An action's words stand beside its icon, under it, or nowhere. */
export type Look = 'words' | 'tile' | 'icon';

export const ActionLook = createContext<Look>('words');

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
  const look = use(ActionLook);
  const large = useLarge();
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      style={[styles.action, styles[look], large && look === 'words' && styles.spacious]}
      onPress={onPress}
    >
      <Icon icon={icon} color={color} size={look === 'words' && !large ? 18 : 22} />
      {look === 'words' && <Text color={color}>{value ?? label}</Text>}
      {look === 'tile' && (
        <Text variant="tag" color={color} centered style={styles.under}>
          {value ?? label}
        </Text>
      )}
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
  action: { alignItems: 'center' },
  words: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  spacious: { paddingHorizontal: space.lg },
  tile: { alignSelf: 'stretch', width: '25%', gap: space.xs, paddingHorizontal: 2, paddingVertical: 6 },
  under: { fontWeight: '400' },
  icon: { justifyContent: 'center' },
});
