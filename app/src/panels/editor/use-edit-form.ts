import { theirsOf, type Was } from '@movietv/domain/edits';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { queryClient } from '@/data/query-client';
import { useSingleMutation } from '@/data/use-single-mutation';
import { useSchemaForm } from '@/ui/forms/form';
import { toast } from '@/ui/toast';

export interface Editing<Typed extends FieldValues, Valid> {
  form: UseFormReturn<Typed, unknown, Valid>;
  unsaved: boolean;
  saving: boolean;
  error: unknown;
  /** What another editor saved first, in the fields that this one changed too. */
  clashes: Was;
  save: () => void;
}

const changes = <Fields extends Was>(before: Was, after: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(([field, value]) => value !== before[field]),
  ) as Partial<Fields>;

/** A form over something that other editors may change too. While nothing is typed, it follows what they save. */
export function useEditForm<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
  saved: NoInfer<Typed>,
  send: (edit: Valid & { was: Was }) => Promise<NoInfer<Typed>>,
): Editing<Typed, Valid> {
  const form = useSchemaForm(schema, saved as DefaultValues<Typed>);
  const { isDirty } = form.formState;
  const base = useRef(saved);
  const [clashes, setClashes] = useState<Was>({});

  function rebase(newer: Typed, kept?: Partial<Typed>): void {
    base.current = newer;
    form.reset(newer);
    if (kept) form.reset({ ...newer, ...kept }, { keepDefaultValues: true });
  }

  const follow = useEffectEvent((content: string) => {
    if (!isDirty && content !== JSON.stringify(base.current)) rebase(saved);
  });
  const content = JSON.stringify(saved);
  useEffect(() => follow(content), [content]);

  const { mutate, isPending, error } = useSingleMutation({
    async mutationFn(fields: Valid) {
      setClashes({});
      const [was, sent] = [base.current, form.getValues()];
      try {
        const stored = await send({ ...fields, was });
        rebase(stored, changes(sent, form.getValues()));
        toast(t('common.saved'));
      } catch (refusal) {
        const theirs = theirsOf(refusal);
        if (!theirs) throw refusal;
        const mine = changes(was, form.getValues());
        rebase({ ...was, ...theirs }, mine);
        setClashes(
          Object.fromEntries(Object.entries(changes(was, theirs)).filter(([field]) => field in mine)),
        );
        throw refusal;
      }
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });

  const save = (): void => void form.handleSubmit((fields) => mutate(fields))();
  return { form, unsaved: isDirty, saving: isPending, error, clashes, save };
}
