import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '@/data/auth';
import { FormSheet } from '@/ui/forms/unsaved-guard';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { NicknameForm, useNicknameForm } from './nickname-form';

export function NicknameButton(): ReactNode {
  const { t } = useTranslation();
  const { nickname } = useMe();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${nickname}, ${t('account.changeNickname')}`}
        style={styles.name}
        onPress={() => setOpen(true)}
      >
        <Text variant="title" role="none" centered style={styles.text}>
          {nickname}
        </Text>
        <Icon icon={Pencil} size={16} color="muted" />
      </Touchable>
      {open && <NicknameSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function NicknameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useNicknameForm();
  return (
    <FormSheet title={t('account.changeNickname')} unsaved={form.formState.isDirty} onClose={onClose}>
      <NicknameForm form={form} onSaved={onClose} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.sm,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
