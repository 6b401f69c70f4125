import { billingApi } from '@movietv/domain/billing/api';
import { MEMBERSHIP_DISCOUNT_PERCENT } from '@movietv/domain/billing/price';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAction } from '@/data/actions';
import { useMe } from '@/data/auth';
import { updateSessionUser } from '@/data/session';
import { describeError } from '@/strings/describe-error';
import { Button } from '@/ui/button';
import { FormField, useSchemaForm } from '@/ui/forms/form';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { goBack } from '@/ui/go-back';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { ConfirmSheet } from '@/ui/sheets/confirm';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { GlowCard } from './glow-card';

const LATIN_KEYBOARD = Platform.select({ ios: 'ascii-capable', android: 'visible-password' } as const);

export function MembershipScreen(): ReactNode {
  const { t } = useTranslation();
  const { membershipNo } = useMe();
  // The form goes first, or it would ask about its unsaved changes on the way out.
  const [saved, setSaved] = useState(false);
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);
  return (
    <Screen>
      <Header column title={t('billing.membership')} />
      <ScrollBody>
        <GlowCard
          icon={BadgePercent}
          title={t('billing.membershipBenefit', { percent: String(MEMBERSHIP_DISCOUNT_PERCENT) })}
        >
          {membershipNo !== null && (
            <Text variant="title" selectable>
              {membershipNo.replace(/.{4}(?=.)/g, '$& ')}
            </Text>
          )}
        </GlowCard>
        {membershipNo === null ? <NumberForm onSaved={() => setSaved(true)} /> : <RemoveNumber />}
        <Text variant="caption" color="muted">
          {t('billing.membershipTerms')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

function NumberForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useSchemaForm(billingApi.saveMembership.body, {
    membershipNo: '',
  });
  const saving = useAction(billingApi.saveMembership, (me) => {
    updateSessionUser(me);
    toast(t('billing.membershipSaved'));
    onSaved();
  });
  const onError = (error: Error): void => setError('membershipNo', { message: describeError(error) });
  const save = (): void => void handleSubmit((body) => saving.mutate({ body }, { onError }))();
  return (
    <>
      <FormField
        control={control}
        name="membershipNo"
        label={t('billing.membershipNo')}
        hint={t('billing.membershipHint')}
        keyboardType={LATIN_KEYBOARD}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <Button look="primary" label={t('common.save')} busy={saving.isPending} onPress={save} />
      <UnsavedGuard unsaved={formState.isDirty} />
    </>
  );
}

function RemoveNumber(): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const remove = useAction(billingApi.removeMembership, updateSessionUser);
  return (
    <>
      <Button look="danger" label={t('billing.removeMembership')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('billing.removeMembershipTitle')}
          message={t('billing.removeMembershipBody')}
          confirmLabel={t('common.remove')}
          action={remove}
          onConfirm={() => remove.mutate({})}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
