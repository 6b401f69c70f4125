import type { VideoSlot } from '@movietv/domain/catalog/episodes-api';

const PROGRESS_MS = 1500;

/** A query's `refetchInterval`. A video that is ready stays pending for a moment, until a job puts it in place. */
export const pollWhileEncoding = (slots: VideoSlot[]): number | false =>
  slots.some(({ pendingVideo }) => pendingVideo && !pendingVideo.failure) && PROGRESS_MS;
