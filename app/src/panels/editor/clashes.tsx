import type { ReactNode } from 'react';
import { useWatch, type FieldPath, type FieldValues, type PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { Editing } from './use-edit-form';

type Field<Typed extends FieldValues> = FieldPath<Typed>;

interface Props<Typed extends FieldValues, Valid> extends Pick<Editing<Typed, Valid>, 'form' | 'clashes'> {
  labels: Partial<Record<Field<NoInfer<Typed>>, string>>;
  /** For the values that are not text. */
  inWords?: { [Name in Field<NoInfer<Typed>>]?: (value: NonNullable<Typed[Name]>) => string };
}

/** Offers what another editor saved, for each field in which the form holds something else. */
export function Clashes<Typed extends FieldValues, Valid>({
  form,
  clashes,
  labels,
  inWords,
}: Props<Typed, Valid>): ReactNode {
  const { t } = useTranslation();
  const typed: FieldValues = useWatch({ control: form.control });
  return (Object.entries(clashes) as [Field<Typed>, PathValue<Typed, Field<Typed>>][])
    .filter(([field, theirs]) => labels[field] && typed[field] !== theirs)
    .map(([field, theirs]) => {
      const value = (theirs ?? '') === '' ? t('editor.nothing') : (inWords?.[field] ?? String)(theirs);
      return (
        <Notice key={field} text={t('editor.theySaved', { field: labels[field] ?? '', value })}>
          <Button
            label={t('editor.useTheirs')}
            onPress={() => form.setValue(field, theirs, { shouldDirty: true })}
          />
        </Notice>
      );
    });
}
