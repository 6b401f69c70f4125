import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFontScale } from '@/ui/font-scale';
import { FormField } from '@/ui/forms/form';
import { NumberField } from '@/ui/forms/number-field';
import { Column, Row } from '@/ui/stack';
import { useNarrow, useWide } from '@/ui/window-shape';
import { KindField } from './kind-field';
import type { TitleForm } from './use-title-form';

/** What describes a title, laid out around its poster. */
export function DetailFields({ form, poster }: { form: TitleForm; poster: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [choosingKind, setChoosingKind] = useState(false);
  const wide = useWide();
  const narrow = useNarrow();
  const minHeight = (wide ? 64 : 112) * useFontScale();
  const name = (
    <FormField control={control} name="name" label={t('catalog.name')} containerStyle={wide && styles.name} />
  );
  const kind = (
    <KindField form={form} open={choosingKind} setOpen={setChoosingKind} style={wide && styles.kind} />
  );
  const numbers = (
    <>
      <NumberField
        control={control}
        name="year"
        label={t('catalog.year')}
        containerStyle={!narrow && styles.number}
      />
      <NumberField
        decimals
        control={control}
        name="rating"
        label={t('catalog.rating')}
        containerStyle={!narrow && styles.number}
      />
    </>
  );
  const synopsis = (
    <FormField
      multiline
      control={control}
      name="synopsis"
      label={t('catalog.synopsis')}
      style={{ minHeight }}
    />
  );
  return (
    <Column gap="md">
      {!wide && name}
      {narrow && kind}
      <Row gap="lg" style={styles.fromTop}>
        {poster}
        <Column fill gap="md">
          {!wide && !narrow && kind}
          <Column gap="md" style={!narrow && styles.fromTop}>
            {wide && name}
            {wide && kind}
            {numbers}
          </Column>
          {wide && synopsis}
        </Column>
      </Row>
      {!wide && synopsis}
    </Column>
  );
}

const styles = StyleSheet.create({
  fromTop: { flexDirection: 'row', alignItems: 'flex-start' },
  name: { flex: 8 },
  kind: { flex: 4 },
  number: { flex: 2 },
});
