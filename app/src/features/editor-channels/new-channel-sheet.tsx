import { channelEditorApi } from '@movietv/domain/live/editor-api';
import { channelFields } from '@movietv/domain/live/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/unsaved-guard';
import { Failure } from '@/ui/notice';
import { ChannelForm } from './channel-form';

interface Props {
  onCreated: (id: string) => void;
  onClose: () => void;
}

export function NewChannelSheet({ onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(channelFields, { name: '', streamUrl: '', chatRoom: '', isLive: true });
  const create = useAction(channelEditorApi.create, ({ id }) => {
    onClose();
    onCreated(id);
  });
  const save = form.handleSubmit((body) => create.mutate({ body }));
  return (
    <FormSheet title={t('channels.new')} unsaved={form.formState.isDirty} onClose={onClose}>
      <ChannelForm control={form.control} />
      <Failure error={create.error} />
      <Button look="primary" label={t('common.save')} busy={create.isPending} onPress={() => void save()} />
    </FormSheet>
  );
}
