import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, IconButton } from '../button';
import { FormField, useSchemaForm } from '../forms/form';
import { FormSheet } from '../forms/unsaved-guard';
import { ListRow } from '../list-row';
import { Failure } from '../notice';
import { Confirm } from './confirm';

interface Action<Request = unknown> {
  isPending: boolean;
  error: unknown;
  mutate: (request: { params: { id: string } } & Request) => void;
}

interface Props {
  item: { id: string; name: string };
  nameSchema: z.ZodString;
  /** What deleting it loses. */
  deleteMessage: string;
  renaming: Action<{ body: { name: string } }>;
  deleting: Action;
  onClose: () => void;
  /** More rows, above Rename. */
  children?: ReactNode;
}

/** The sheet in which something in a list is renamed or deleted. */
export function ItemMenu({
  item,
  nameSchema,
  deleteMessage,
  renaming,
  deleting,
  onClose,
  children,
}: Props): ReactNode {
  const { id, name } = item;
  const { t } = useTranslation();
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose');
  const { control, handleSubmit, formState } = useSchemaForm(z.object({ name: nameSchema }), { name });
  const save = (): void => void handleSubmit((body) => renaming.mutate({ params: { id }, body }))();
  return (
    <FormSheet title={name} unsaved={formState.isDirty} onClose={onClose}>
      {step === 'choose' && (
        <View>
          {children}
          <ListRow icon={Pencil} label={t('common.rename')} onPress={() => setStep('rename')} />
          <ListRow icon={Trash} color="danger" label={t('common.delete')} onPress={() => setStep('delete')} />
        </View>
      )}
      {step === 'rename' && (
        <>
          <FormField
            control={control}
            name="name"
            label={t('common.name')}
            autoFocus
            selectTextOnFocus
            onSubmitEditing={save}
          />
          <Failure error={renaming.error} />
          <Button look="primary" label={t('common.save')} busy={renaming.isPending} onPress={save} />
        </>
      )}
      {step === 'delete' && (
        <Confirm
          message={deleteMessage}
          confirmLabel={t('common.delete')}
          action={deleting}
          onConfirm={() => deleting.mutate({ params: { id } })}
          onCancel={onClose}
        />
      )}
    </FormSheet>
  );
}

export function ItemMenuButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={EllipsisVertical}
      color="muted"
      label={t('common.options', { name })}
      onPress={onPress}
    />
  );
}
