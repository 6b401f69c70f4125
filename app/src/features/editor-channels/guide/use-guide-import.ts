import { guideApi, type GuideChannel } from '@movietv/domain/live/guide-api';
import { useMutation } from '@tanstack/react-query';
import { call } from '@/data/call';
import { queryClient } from '@/data/query-client';
import { callWithFile } from '@/panels/uploads/file-action';
import type { PickedFile } from '@/platform/picked-file';

type GuideSource = ({ kind: 'link'; url: string } | { kind: 'file'; file: PickedFile }) & { pick?: string };

interface GuideImport {
  start: (source: GuideSource) => void;
  busyWith?: GuideSource['kind'];
  error: unknown;
  /** Set while a guide of several channels waits for the editor to pick one. */
  question?: { choices: GuideChannel[]; onPick: (id: string) => void; onClose: () => void };
}

export function useGuideImport(id: string, onSaved: () => void): GuideImport {
  const params = { id };
  const { mutate, reset, data, variables, isPending, error } = useMutation({
    mutationFn({ pick, ...source }: GuideSource) {
      if (source.kind === 'link') return call(guideApi.link, { params, body: { url: source.url, pick } });
      const { file } = source;
      return callWithFile(guideApi.upload, { params, query: { fileName: file.name, pick }, file });
    },
    async onSuccess({ choices }) {
      if (choices.length > 0) return;
      onSaved();
      await queryClient.invalidateQueries();
    },
  });
  const question = data?.choices.length
    ? { choices: data.choices, onPick: (pick: string) => mutate({ ...variables, pick }), onClose: reset }
    : undefined;
  return { start: mutate, busyWith: isPending ? variables.kind : undefined, error, question };
}
