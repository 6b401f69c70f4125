import type { VideoSlot } from '@movietv/domain/catalog/episodes-api';
import { isInProgress } from '@movietv/domain/media/video';

const PROGRESS_MS = 1500;

/** A query's `refetchInterval`. */
export const pollWhileEncoding = (slots: VideoSlot[]): number | false =>
  slots.some(({ pendingVideo }) => pendingVideo && isInProgress(pendingVideo)) && PROGRESS_MS;
