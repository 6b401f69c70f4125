import { accountApi } from '@movietv/domain/account/api';
import { NICKNAME_LENGTH } from '@movietv/domain/auth/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { signOut } from '@/data/auth';
import { updateSessionUser } from '@/data/session';
import { Button } from '@/ui/button';
import { FormField, useSchemaForm } from '@/ui/form';
import { Failure } from '@/ui/notice';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Text } from '@/ui/text';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(accountApi.setNickname.body, { nickname: '' });
  const setNickname = useAction(accountApi.setNickname, updateSessionUser);
  const save = (): void => void handleSubmit((body) => setNickname.mutate({ body }))();
  return (
    <Screen>
      <Header back={false} title={t('account.setupTitle')} />
      <ScrollBody>
        <Text color="muted">{t('account.setupHint')}</Text>
        <FormField
          control={control}
          name="nickname"
          label={t('account.nickname')}
          hint={t('account.nicknameHint', NICKNAME_LENGTH)}
          onSubmitEditing={save}
        />
        <Failure error={setNickname.error} />
        <Button look="primary" label={t('common.save')} busy={setNickname.isPending} onPress={save} />
        <Button look="quiet" label={t('account.signOut')} onPress={() => void signOut()} />
      </ScrollBody>
    </Screen>
  );
}
