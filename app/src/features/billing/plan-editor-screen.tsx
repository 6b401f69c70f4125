import { billingApi, plan, type Plan } from '@movietv/domain/billing/api';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { call } from '@/data/call';
import { useEndpoint } from '@/data/queries';
import { Clashes } from '@/panels/editor/clashes';
import { useEditForm } from '@/panels/editor/use-edit-form';
import { formatWon } from '@/strings/format';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/forms/form';
import { NumberField } from '@/ui/forms/number-field';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { Loaded } from '@/ui/loading/loaded';
import { RowsSkeleton } from '@/ui/loading/skeleton';
import { Failure } from '@/ui/notice';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { COLUMN } from '@/ui/tokens';
import { PlanCard } from './plan-card';

export function PlanEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useEndpoint(billingApi.plan, {});
  return (
    <Screen>
      <Header back={false} title={t('editor.pass')} />
      <Loaded
        query={query}
        skeleton={
          <View style={{ maxWidth: COLUMN }}>
            <RowsSkeleton padded />
          </View>
        }
      >
        {({ holders, ...saved }) => (
          <ScrollBody contentContainerStyle={{ alignSelf: 'flex-start' }}>
            <Text color="muted">{t('billing.holders', { holders: holders.toLocaleString('en') })}</Text>
            <PlanForm saved={saved} />
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}

function PlanForm({ saved }: { saved: Plan }): ReactNode {
  const { t } = useTranslation();
  const editing = useEditForm(plan, saved, (body) => call(billingApi.savePlan, { body }));
  const {
    form: { control },
    unsaved,
    saving,
    error,
    save,
  } = editing;
  const preview = plan.safeParse(useWatch({ control })).data ?? saved;
  const labels = { name: t('billing.planName'), price: t('billing.planPrice') };
  return (
    <>
      <FormField control={control} name="name" label={labels.name} onSubmitEditing={save} />
      <NumberField
        grouped
        control={control}
        name="price"
        label={labels.price}
        hint={t('billing.planPriceHint')}
        onSubmitEditing={save}
      />
      <Failure error={error} />
      <Clashes {...editing} labels={labels} inWords={{ price: formatWon }} />
      <Button look="primary" label={t('common.save')} busy={saving} onPress={save} />
      <Text variant="caption" color="muted">
        {t('billing.preview')}
      </Text>
      <PlanCard {...preview} />
      <UnsavedGuard unsaved={unsaved} />
    </>
  );
}
