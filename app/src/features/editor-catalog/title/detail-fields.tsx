import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField } from '@/ui/forms/form';
import { NumberField } from '@/ui/forms/number-field';
import { Column, Row } from '@/ui/stack';
import { useWide } from '@/ui/use-wide';
import { KindField } from './kind-field';
import type { TitleForm } from './use-title-form';

/** What describes a title, laid out around its poster. */
export function DetailFields({ form, poster }: { form: TitleForm; poster: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const wide = useWide();
  const nameAndKind = (
    <>
      <FormField
        control={control}
        name="name"
        label={t('catalog.name')}
        containerStyle={wide && styles.double}
      />
      <KindField form={form} style={wide && styles.single} />
    </>
  );
  const numbers = (
    <>
      <NumberField control={control} name="year" label={t('catalog.year')} containerStyle={styles.single} />
      <NumberField
        decimals
        control={control}
        name="rating"
        label={t('catalog.rating')}
        containerStyle={styles.single}
      />
    </>
  );
  const rest = (
    <>
      <Row gap="md" style={styles.fromTop}>
        {wide && nameAndKind}
        {numbers}
      </Row>
      <FormField
        multiline
        control={control}
        name="synopsis"
        label={t('catalog.synopsis')}
        style={wide && styles.twoLines}
      />
    </>
  );
  return (
    <Column gap="md">
      <Row gap="lg" style={styles.fromTop}>
        {poster}
        <Column fill gap="md">
          {wide ? rest : nameAndKind}
        </Column>
      </Row>
      {!wide && rest}
    </Column>
  );
}

const styles = StyleSheet.create({
  fromTop: { alignItems: 'flex-start' },
  single: { flex: 1 },
  double: { flex: 2 },
  twoLines: { minHeight: 64 },
});
