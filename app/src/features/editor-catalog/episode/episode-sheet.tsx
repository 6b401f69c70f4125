import { episodeFields, episodesApi, type MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { Button } from '@/ui/button';
import { FormField, useSchemaForm } from '@/ui/forms/form';
import { NumberField } from '@/ui/forms/number-field';
import { FormSheet } from '@/ui/forms/unsaved-guard';
import { Failure } from '@/ui/notice';

export function EpisodeSheet({
  episode,
  onClose,
}: {
  episode: MarkedEpisode;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(episodeFields, {
    name: episode.name,
    number: episode.number,
  });
  const { isDirty, dirtyFields } = formState;
  const change = useAction(episodesApi.update, onClose);
  const save = handleSubmit(({ name, number }) => {
    // Only what was changed, so that another editor's change to the other field stands.
    const body = {
      name: dirtyFields.name ? name : undefined,
      number: dirtyFields.number ? number : undefined,
    };
    change.mutate({ params: { id: episode.id }, body });
  });
  return (
    <FormSheet title={t('catalog.editEpisode')} unsaved={isDirty} onClose={onClose}>
      <FormField
        autoFocus
        control={control}
        name="name"
        label={t('catalog.name')}
        onSubmitEditing={() => void save()}
      />
      <NumberField
        control={control}
        name="number"
        label={t('catalog.number')}
        hint={t('catalog.numberHint')}
      />
      <Failure error={change.error} />
      <Button look="primary" label={t('common.save')} busy={change.isPending} onPress={() => void save()} />
    </FormSheet>
  );
}
