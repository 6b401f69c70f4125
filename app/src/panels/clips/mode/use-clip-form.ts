import { characters } from '@movietv/domain/characters';
import { clipsApi } from '@movietv/domain/clips/api';
import { CLIP_NAME_LENGTH, marksProblem, type Marks } from '@movietv/domain/clips/rules';
import { ApiError } from '@movietv/domain/errors';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '@/data/actions';
import { formatClock } from '@/strings/format';
import { useSchemaForm } from '@/ui/forms/form';
import { toast } from '@/ui/toast';

const fields = z.object({ name: characters(0, CLIP_NAME_LENGTH) });

export interface ClipForm {
  control: Control<z.input<typeof fields>>;
  /** The name of a clip that is saved without one. */
  suggestedName: string;
  hasName: boolean;
  saving: boolean;
  error: unknown;
  save: () => void;
}

export function useClipForm(
  episode: { id: string; durationSec: number },
  marks: Marks,
  onSaved: () => void,
): ClipForm {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(fields, { name: '' });
  const { isDirty, isSubmitted } = formState;
  const create = useAction(clipsApi.create, () => {
    toast(t('clips.saved'));
    onSaved();
  });
  const problem = marksProblem(marks, episode.durationSec);
  const suggestedName = t('clips.suggestedName', { time: formatClock(marks.startSec) });
  const submit = handleSubmit(({ name }) => {
    if (!problem) create.mutate({ body: { ...marks, episodeId: episode.id, name: name || suggestedName } });
  });
  return {
    control,
    suggestedName,
    hasName: isDirty,
    saving: create.isPending,
    error: isSubmitted && problem ? new ApiError(problem) : create.error,
    save: () => void submit(),
  };
}
