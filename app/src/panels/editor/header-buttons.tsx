import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/ui/button';
import { colors } from '@/ui/tokens';
import { useNarrow } from '@/ui/window-shape';

/** A header's main action gives up its words where they would crowd out the heading. */
const WORDLESS = { color: 'onAccent', style: { backgroundColor: colors.accent } } as const;

export function AddButton(props: { label: string; onPress: () => void }): ReactNode {
  return useNarrow() ? (
    <IconButton icon={Plus} {...WORDLESS} {...props} />
  ) : (
    <Button look="primary" icon={Plus} {...props} />
  );
}

export function SaveButton({ busy, onPress }: { busy: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const props = { label: t('common.save'), onPress };
  return useNarrow() ? (
    <IconButton icon={Check} disabled={busy} {...WORDLESS} {...props} />
  ) : (
    <Button look="primary" busy={busy} {...props} />
  );
}
