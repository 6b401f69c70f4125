import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/data/sign-out';
import { Button } from '@/ui/button';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { NicknameForm, useNicknameForm } from './nickname-form';
import { PhotoPicker } from './photo-picker';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useNicknameForm();
  return (
    <Screen>
      <Header column back={false} title={t('account.setupTitle')} />
      <ScrollBody>
        <PhotoPicker />
        <Text color="muted" centered>
          {t('account.setupHint')}
        </Text>
        <NicknameForm form={form} />
        <Button look="quiet" label={t('account.signOut')} onPress={() => void signOut()} />
      </ScrollBody>
    </Screen>
  );
}
