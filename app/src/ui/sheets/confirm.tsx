import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Failure } from '../notice';
import { Text } from '../text';
import { Sheet } from './sheet';

interface Props {
  /** What will be lost. */
  message: string;
  confirmLabel: string;
  /** For when "Cancel" could be read as going ahead. */
  cancelLabel?: string;
  /** The action that `onConfirm` starts, to show its progress and its failure. */
  action?: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of a sheet that asks before something is destroyed. */
export function Confirm({
  message,
  confirmLabel,
  cancelLabel,
  action,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text color="muted">{message}</Text>
      <Failure error={action?.error} />
      <Button look="danger" label={confirmLabel} busy={action?.isPending} onPress={onConfirm} />
      <Button look="quiet" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </>
  );
}

/** A sheet that holds nothing but the question. */
export function ConfirmSheet({ title, ...confirm }: Props & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={confirm.onCancel}>
      <Confirm {...confirm} />
    </Sheet>
  );
}
