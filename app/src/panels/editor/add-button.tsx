import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/ui/button';
import { colors } from '@/ui/tokens';
import { useNarrow } from '@/ui/use-wide';

/** A list's main action, in its header. Its words give way where they would crowd out the heading. */
export function AddButton(props: { label: string; onPress: () => void }): ReactNode {
  return useNarrow() ? (
    <IconButton icon={Plus} color="onAccent" style={{ backgroundColor: colors.accent }} {...props} />
  ) : (
    <Button look="primary" icon={Plus} {...props} />
  );
}
