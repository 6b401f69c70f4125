import type { EditedChannel } from '@movietv/domain/live/editor-api';
import { guideApi, guideLink, type GuideChannel } from '@movietv/domain/live/guide-api';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { call } from '@/data/call';
import { queryClient } from '@/data/query-client';
import { callWithFile } from '@/panels/uploads/call-with-file';
import type { PickedFile } from '@/platform/picked-file';
import { useSchemaForm } from '@/ui/forms/form';
import { toast } from '@/ui/toast';

type GuideSource = ({ kind: 'link'; url: string } | { kind: 'file'; file: PickedFile }) & { pick?: string };

export interface GuideImport {
  /** Of the form that holds the address. */
  control: Control<{ url: string }>;
  unsaved: boolean;
  link: () => void;
  upload: (file: PickedFile) => void;
  busyWith?: GuideSource['kind'];
  error: unknown;
  /** Set while a guide of several channels waits for the editor to pick one. */
  question?: { choices: GuideChannel[]; onPick: (id: string) => void; onClose: () => void };
}

export function useGuideImport({ id, guide }: EditedChannel): GuideImport {
  const params = { id };
  const replaces = guide?.source;
  const form = useSchemaForm(guideLink, { url: '' });
  const { mutate, reset, data, variables, isPending, error } = useMutation({
    mutationFn({ pick, ...source }: GuideSource) {
      if (source.kind === 'link')
        return call(guideApi.link, { params, body: { url: source.url, pick, replaces } });
      const { file } = source;
      return callWithFile(guideApi.upload, { params, query: { fileName: file.name, pick, replaces }, file });
    },
    onSuccess({ choices }) {
      if (choices.length > 0) return;
      form.reset();
      toast(t('channels.guideSaved'));
    },
    onSettled: () => queryClient.invalidateQueries(),
  });
  const question = data?.choices.length
    ? { choices: data.choices, onPick: (pick: string) => mutate({ ...variables, pick }), onClose: reset }
    : undefined;
  return {
    control: form.control,
    unsaved: form.formState.isDirty,
    link: () => void form.handleSubmit(({ url }) => mutate({ kind: 'link', url }))(),
    upload: (file) => mutate({ kind: 'file', file }),
    busyWith: isPending ? variables.kind : undefined,
    error,
    question,
  };
}
