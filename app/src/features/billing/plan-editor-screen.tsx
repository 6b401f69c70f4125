import { billingApi, plan, type Plan } from '@movietv/domain/billing/api';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { useEndpoint } from '@/data/queries';
import { Button } from '@/ui/button';
import { FormField, useSchemaForm } from '@/ui/forms/form';
import { NumberField } from '@/ui/forms/number-field';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { Loaded } from '@/ui/loading/loaded';
import { Failure } from '@/ui/notice';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CardSkeleton } from './card-skeleton';
import { PlanCard } from './plan-card';

export function PlanEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useEndpoint(billingApi.plan, {});
  // A form filled from the cache would save an old price over a newer one.
  const fresh = { ...query, data: query.isFetchedAfterMount ? query.data : undefined };
  return (
    <Screen>
      <Header back={false} title={t('editor.pass')} />
      <Loaded query={fresh} skeleton={<CardSkeleton />}>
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
  const { control, handleSubmit, reset, formState } = useSchemaForm(plan, saved);
  const preview = plan.safeParse(useWatch({ control })).data ?? saved;
  const saving = useAction(billingApi.savePlan, () => toast(t('common.saved')));
  const save = (): void =>
    void handleSubmit((body) => saving.mutate({ body }, { onSuccess: () => reset(body) }))();
  return (
    <>
      <FormField control={control} name="name" label={t('billing.planName')} />
      <NumberField
        control={control}
        name="price"
        label={t('billing.planPrice')}
        hint={t('billing.planPriceHint')}
        onSubmitEditing={save}
      />
      <Failure error={saving.error} />
      <Button look="primary" label={t('common.save')} busy={saving.isPending} onPress={save} />
      <Text variant="caption" color="muted">
        {t('billing.preview')}
      </Text>
      <PlanCard {...preview} />
      <UnsavedGuard unsaved={formState.isDirty} />
    </>
  );
}
