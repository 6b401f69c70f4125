import { accountApi } from '@movietv/domain/account/api';
import { NICKNAME_LENGTH } from '@movietv/domain/auth/rules';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { useMe } from '@/data/auth';
import { updateSessionUser } from '@/data/session';
import { Button } from '@/ui/button';
import { FormField, useSchemaForm } from '@/ui/forms/form';
import { Failure } from '@/ui/notice';

type Form = UseFormReturn<{ nickname: string }>;

export const useNicknameForm = (): Form =>
  useSchemaForm(accountApi.setNickname.body, { nickname: useMe().nickname ?? '' });

export function NicknameForm({ form, onSaved }: { form: Form; onSaved?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = form;
  const setNickname = useAction(accountApi.setNickname, updateSessionUser);
  const save = (): void =>
    void handleSubmit((body) => setNickname.mutate({ body }, { onSuccess: onSaved }))();
  return (
    <>
      <FormField
        control={control}
        name="nickname"
        label={t('account.nickname')}
        hint={t('account.nicknameHint', NICKNAME_LENGTH)}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <Failure error={setNickname.error} />
      <Button look="primary" label={t('common.save')} busy={setNickname.isPending} onPress={save} />
    </>
  );
}
