import { moderationApi } from '@movietv/domain/chat/moderation-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { describeError } from '@/strings/describe-error';
import { Button } from '@/ui/button';
import { FormField, useSchemaForm } from '@/ui/forms/form';
import { FormSheet } from '@/ui/forms/unsaved-guard';

export function WordsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(moderationApi.addWords.body, { words: '' });
  const add = useAction(moderationApi.addWords, onClose);
  const save = handleSubmit((body) => add.mutate({ body }));
  return (
    <FormSheet title={t('moderation.words')} unsaved={formState.isDirty} onClose={onClose}>
      <FormField
        autoFocus
        control={control}
        name="words"
        label={t('moderation.wordsField')}
        hint={t('moderation.wordsHint')}
        // A field of one line would join a pasted list into a single phrase.
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        error={add.error ? describeError(add.error) : undefined}
      />
      <Button look="primary" label={t('common.save')} busy={add.isPending} onPress={() => void save()} />
    </FormSheet>
  );
}
