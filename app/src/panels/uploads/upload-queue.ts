import { isApiError } from '@movietv/domain/errors';
import { create } from 'zustand';
import { queryClient } from '@/data/query-client';
import { onAccountChange } from '@/data/session';
import { useOnline } from '@/platform/network';
import type { PickedFile } from '@/platform/picked-file';
import { stayOpen } from '@/platform/stay-open';
import { sendFile } from './send-file';

export interface QueuedUpload {
  /** What it is for, such as an episode's id. A screen finds its upload by this. */
  slot: string;
  file: PickedFile;
  state: 'waiting' | 'sending' | 'failed';
  /** From 0 to 1. */
  sent: number;
  error?: unknown;
  attach: (uploadId: string) => Promise<unknown>;
  cancelling: AbortController;
}

/** Videos on their way to the server. They go one at a time, so the first can be encoded while the rest wait. */
export const useUploads = create<QueuedUpload[]>(() => []);

export const findUpload = (slot: string): QueuedUpload | undefined =>
  useUploads.getState().find((upload) => upload.slot === slot);

export const useUpload = (slot: string): QueuedUpload | undefined => useUploads(() => findUpload(slot));

/** `attach` gets the id of the finished upload. Whatever is on screen is then fetched again. */
export function startUpload(slot: string, file: PickedFile, attach: QueuedUpload['attach']): void {
  cancelUpload(slot);
  const cancelling = new AbortController();
  change((uploads) => [...uploads, { slot, file, state: 'waiting', sent: 0, attach, cancelling }]);
}

export function cancelUpload(slot: string): void {
  const upload = findUpload(slot);
  upload?.cancelling.abort();
  if (upload) remove(upload);
}

export const retryUpload = (upload: QueuedUpload): void =>
  update(upload, { state: 'waiting', error: undefined });

function update({ cancelling }: QueuedUpload, changes: Partial<QueuedUpload>): void {
  change((uploads) =>
    uploads.map((each) => (each.cancelling === cancelling ? { ...each, ...changes } : each)),
  );
}

function remove({ cancelling }: QueuedUpload): void {
  change((uploads) => uploads.filter((each) => each.cancelling !== cancelling));
}

function change(revise: (uploads: QueuedUpload[]) => QueuedUpload[]): void {
  const uploads = revise(useUploads.getState());
  useUploads.setState(uploads, true);
  if (uploads.some(({ state }) => state === 'sending')) return;
  const next = uploads.find(({ state }) => state === 'waiting');
  stayOpen(next !== undefined);
  if (next) void send(next);
}

async function send(upload: QueuedUpload): Promise<void> {
  update(upload, { state: 'sending' });
  try {
    await sendFile(upload.file, {
      signal: upload.cancelling.signal,
      onProgress: (sent) => update(upload, { sent }),
      attach: upload.attach,
    });
    await queryClient.invalidateQueries();
    remove(upload);
  } catch (error) {
    update(upload, { state: 'failed', error });
  }
}

useOnline.subscribe((online) => {
  const cutOff = useUploads.getState().filter(({ error }) => isApiError(error, 'unreachable'));
  if (online) cutOff.forEach(retryUpload);
});

onAccountChange(() => {
  for (const { slot } of useUploads.getState()) cancelUpload(slot);
});
