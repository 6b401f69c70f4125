import { filmPrice, MEMBERSHIP_DISCOUNT_PERCENT } from '@movietv/domain/billing/price';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWon } from '@/strings/format';
import { NumberField } from '@/ui/forms/number-field';
import { SwitchRow } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { card, space } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';
import type { TitleForm } from './use-title-form';

const edit = { shouldDirty: true };

export function setNewRelease(form: TitleForm, on: boolean): void {
  form.setValue('isNewRelease', on, edit);
  // A half-typed price would otherwise stop the save from out of sight.
  if (!on) form.resetField('price');
}

/** Whether viewers are offered a title, and on what terms. */
export function OfferFields({ form }: { form: TitleForm }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const { kind, published, isNewRelease, price, discountEligible } = useWatch({ control });
  const cell = useWide() ? styles.half : styles.whole;
  return (
    <Row wrap style={styles.grid}>
      <SwitchRow
        label={t('catalog.published')}
        detail={t('catalog.publishedHint')}
        on={!!published}
        onToggle={(on) => setValue('published', on, edit)}
        style={[cell, styles.card]}
      />
      {(kind === 'movie' || isNewRelease) && (
        <SwitchRow
          label={t('catalog.isNewRelease')}
          detail={t(kind === 'movie' ? 'catalog.isNewReleaseHint' : 'error.new_release_not_movie')}
          on={!!isNewRelease}
          onToggle={(on) => setNewRelease(form, on)}
          style={[cell, styles.card]}
        />
      )}
      {isNewRelease && (
        <>
          <NumberField
            grouped
            control={control}
            name="price"
            label={t('catalog.price')}
            containerStyle={cell}
          />
          <SwitchRow
            label={t('catalog.discountEligible')}
            detail={
              price && discountEligible
                ? t('catalog.membersPay', { price: formatWon(filmPrice({ price, discountEligible }, true)) })
                : t('catalog.discountHint', { percent: MEMBERSHIP_DISCOUNT_PERCENT })
            }
            on={!!discountEligible}
            onToggle={(on) => setValue('discountEligible', on, edit)}
            style={[cell, styles.card]}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'space-between', alignItems: 'stretch', rowGap: space.md },
  card: { paddingHorizontal: space.md, ...card },
  half: { width: '49.4%' },
  whole: { width: '100%' },
});
