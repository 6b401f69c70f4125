import {
  changedFields,
  validTitleFields,
  type TitleField,
  type TitleFields,
  type TypedTitleFields,
} from '@movietv/domain/catalog/title-fields';
import { titlesApi, type SavedTitle } from '@movietv/domain/catalog/titles-api';
import { isApiError } from '@movietv/domain/errors';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { call } from '@/data/call';
import { queryClient } from '@/data/query-client';
import { useSchemaForm } from '@/ui/forms/form';
import { toast } from '@/ui/toast';

export type TitleForm = UseFormReturn<TypedTitleFields, unknown, TitleFields>;

/** Another editor saved first. `clashes` are the fields that both changed, to different values. */
export interface Conflict {
  theirs: TitleFields;
  clashes: TitleField[];
}

interface TitleEditing {
  form: TitleForm;
  unsaved: boolean;
  saving: boolean;
  error: unknown;
  conflict?: Conflict;
  save: () => void;
}

const BLANK: TypedTitleFields = {
  kind: 'movie',
  name: '',
  synopsis: '',
  year: null,
  rating: null,
  posterKey: null,
  externalId: null,
  isNewRelease: false,
  price: null,
  discountEligible: false,
  published: false,
};

/** The form of a title, or of a new one. While nothing is typed, it follows what others save. */
export function useTitleForm(title?: SavedTitle): TitleEditing {
  const form = useSchemaForm(validTitleFields, title?.fields ?? BLANK);
  const { isDirty } = form.formState;
  const base = useRef(title);
  const [conflict, setConflict] = useState<Conflict>();

  useEffect(() => {
    if (isDirty || !title || title.version <= (base.current?.version ?? 0)) return;
    base.current = title;
    form.reset(title.fields);
  }, [form, isDirty, title]);

  /** Moves the form onto a newer version. Gives the fields that were typed `since`, which it keeps. */
  function rebase(newer: SavedTitle, since: TypedTitleFields): TitleField[] {
    const typed = form.getValues();
    const mine = changedFields(since, typed).filter((field) => typed[field] !== newer.fields[field]);
    const kept = Object.fromEntries(mine.map((field) => [field, typed[field]]));
    base.current = newer;
    form.reset(newer.fields);
    form.reset({ ...newer.fields, ...kept }, { keepDefaultValues: true });
    return mine;
  }

  async function saveOver(
    { id, version, fields: read }: SavedTitle,
    fields: TitleFields,
  ): Promise<SavedTitle> {
    try {
      return await call(titlesApi.save, { params: { id }, body: { ...fields, version } });
    } catch (error) {
      if (!isApiError(error, 'title_changed')) throw error;
      const newer = await call(titlesApi.get, { params: { id } });
      const clashes = rebase(newer, read).filter((field) => newer.fields[field] !== read[field]);
      setConflict({ theirs: newer.fields, clashes });
      throw error;
    }
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn(fields: TitleFields) {
      setConflict(undefined);
      const sent = form.getValues();
      const saved = await (base.current
        ? saveOver(base.current, fields)
        : call(titlesApi.create, { body: fields }));
      rebase(saved, sent);
      toast(t('common.saved'));
      if (!title) router.replace(`/editor/titles/${saved.id}`);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });

  const save = (): void => void form.handleSubmit((fields) => mutate(fields))();
  return { form, unsaved: isDirty && !isPending, saving: isPending, error, conflict, save };
}
