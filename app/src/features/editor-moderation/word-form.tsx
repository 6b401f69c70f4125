import { moderationApi } from '@movietv/domain/chat/moderation-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/data/actions';
import { describeError } from '@/strings/describe-error';
import { Button } from '@/ui/button';
import { FormField, useSchemaForm } from '@/ui/forms/form';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

/** It keeps what was typed while it is not `shown`. */
export function WordForm({ shown }: { shown: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useSchemaForm(moderationApi.addWords.body, {
    words: '',
  });
  const add = useAction(moderationApi.addWords, () => reset());
  const submit = handleSubmit((body) => add.mutate({ body }));
  return (
    <>
      <Column gap="sm" style={shown ? styles.form : styles.hidden}>
        <FormField
          control={control}
          name="words"
          label={t('moderation.wordsField')}
          // A field of one line would join a pasted list into a single phrase.
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          error={add.error ? describeError(add.error) : undefined}
        />
        <Row gap="md">
          <Column fill>
            <Text variant="caption" color="muted">
              {t('moderation.wordsHint')}
            </Text>
          </Column>
          <Button
            look="primary"
            label={t('moderation.addWords')}
            busy={add.isPending}
            onPress={() => void submit()}
          />
        </Row>
      </Column>
      <UnsavedGuard unsaved={formState.isDirty} />
    </>
  );
}

const styles = StyleSheet.create({ form: { padding: space.lg }, hidden: { display: 'none' } });
