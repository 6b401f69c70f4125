import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/ui/button';
import { Confirm } from '@/ui/sheets/confirm';
import { Sheet } from '@/ui/sheets/sheet';
import { Row } from '@/ui/stack';

interface Props {
  label: string;
  /** What will be lost. */
  warning: string;
  iconOnly?: boolean;
  action: { isPending: boolean; error: unknown };
  onConfirm: () => void;
}

export function RemoveButton({ label, warning, iconOnly, ...confirm }: Props): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const button = { icon: Trash, label, onPress: () => setAsking(true) };
  return (
    <Row>
      {iconOnly ? <IconButton color="muted" size={20} {...button} /> : <Button look="danger" {...button} />}
      {asking && (
        <Sheet title={label} onClose={close}>
          <Confirm message={warning} confirmLabel={t('common.delete')} onCancel={close} {...confirm} />
        </Sheet>
      )}
    </Row>
  );
}
