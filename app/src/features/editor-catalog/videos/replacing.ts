import type { VideoSlot } from '@movietv/domain/catalog/episodes-api';
import { theirsOf, type Was } from '@movietv/domain/edits';
import { queryClient } from '@/data/query-client';

/**
 * Puts an upload in the place of the video that the editor saw in `slot`.
 * If another editor's has come meanwhile, it fails and shows theirs, which Retry then replaces.
 */
export function replacing(
  slot: VideoSlot | undefined,
  send: (body: { uploadId: string; was: Was }) => Promise<void>,
): (uploadId: string) => Promise<void> {
  let was: Was = { key: (slot?.pendingVideo ?? slot?.video)?.key };
  return (uploadId) =>
    send({ uploadId, was }).catch((error: unknown) => {
      was = theirsOf(error) ?? was;
      void queryClient.invalidateQueries();
      throw error;
    });
}
