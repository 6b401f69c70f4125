import { episodeFields, episodesApi, type MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { Clashes } from '@/panels/editor/clashes';
import { useEditForm } from '@/panels/editor/use-edit-form';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/forms/form';
import { NumberField } from '@/ui/forms/number-field';
import { FormSheet } from '@/ui/forms/unsaved-guard';
import { Failure } from '@/ui/notice';

interface Props {
  episode: MarkedEpisode;
  onClose: () => void;
}

export function EpisodeSheet({ episode: { id, name, number }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const editing = useEditForm(episodeFields, { name, number }, async (body) => {
    const saved = await call(episodesApi.update, { params: { id }, body });
    onClose();
    return saved;
  });
  const { form, unsaved, saving, error, save } = editing;
  const labels = { name: t('catalog.name'), number: t('catalog.number') };
  const field = { control: form.control, onSubmitEditing: save };
  return (
    <FormSheet title={t('catalog.editEpisode')} unsaved={unsaved} onClose={onClose}>
      <FormField autoFocus name="name" label={labels.name} {...field} />
      <NumberField name="number" label={labels.number} hint={t('catalog.numberHint')} {...field} />
      <Failure error={error} />
      <Clashes {...editing} labels={labels} />
      <Button look="primary" label={t('common.save')} busy={saving} onPress={save} />
    </FormSheet>
  );
}
