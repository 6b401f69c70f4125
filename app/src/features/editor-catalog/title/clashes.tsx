import type { TitleField, TitleFields } from '@movietv/domain/catalog/title-fields';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { formatWon } from '@/strings/format';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { Conflict, TitleForm } from './use-title-form';

/** What another editor saved in the fields that this one changed too. */
export function Clashes({ form, theirs, clashes }: Conflict & { form: TitleForm }): ReactNode {
  const typed = useWatch({ control: form.control });
  return clashes
    .filter((field) => field !== 'externalId')
    .filter((field) => typed[field] !== theirs[field])
    .map((field) => (
      <Notice
        key={field}
        text={t('catalog.theySaved', { field: t(`catalog.${field}`), value: inWords(theirs, field) })}
      >
        <Button
          label={t('catalog.useTheirs')}
          onPress={() => form.setValue(field, theirs[field], { shouldDirty: true })}
        />
      </Notice>
    ));
}

function inWords(fields: TitleFields, field: TitleField): string {
  const value = fields[field] ?? '';
  if (value === '') return t('catalog.nothing');
  if (field === 'kind') return t(`kind.${fields.kind}`);
  if (field === 'price') return formatWon(Number(value));
  return field === 'posterKey' ? t('catalog.anotherPicture') : String(value);
}
