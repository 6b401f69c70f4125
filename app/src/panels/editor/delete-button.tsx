import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/data/query-client';
import { useSingleMutation } from '@/data/use-single-mutation';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/sheets/confirm';
import type { TouchableProps } from '@/ui/touchable';

interface Props extends Pick<TouchableProps, 'style'> {
  label: string;
  iconOnly?: boolean;
  /** What will be lost. */
  warning?: string;
  confirmLabel?: string;
  onDelete: () => Promise<unknown>;
}

/** Asks first. */
export function DeleteButton({ label, iconOnly, warning, confirmLabel, style, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const deletion = useSingleMutation({
    mutationFn: onDelete,
    onSuccess() {
      close();
      void queryClient.invalidateQueries();
    },
  });
  const button = { icon: Trash, label, style, onPress: () => setAsking(true) };
  return (
    <>
      {iconOnly ? <IconButton size={18} {...button} /> : <Button look="danger" {...button} />}
      {asking && (
        <ConfirmSheet
          title={label}
          message={warning ?? t('catalog.noUndo')}
          confirmLabel={confirmLabel ?? t('common.delete')}
          action={deletion}
          onConfirm={() => deletion.mutate()}
          onCancel={close}
        />
      )}
    </>
  );
}
