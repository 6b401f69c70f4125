import { z } from 'zod';
import { id } from '../values';

const COMPLETED_PERCENT = 95;

export const isCompleted = (positionSec: number, durationSec: number): boolean =>
  positionSec * 100 >= durationSec * COMPLETED_PERCENT;

/** An episode, and how far one viewer is in it. */
export const episodeCard = z.object({
  id,
  number: z.int(),
  name: z.string(),
  durationSec: z.int(),
  stillUrl: z.string().nullable(),
  positionSec: z.int(),
  completed: z.boolean(),
});
export type EpisodeCard = z.output<typeof episodeCard>;

export const isUnderWay = ({ positionSec, completed }: EpisodeCard): boolean => positionSec > 0 && !completed;

/** From 0 to 1. */
export const watchedShare = ({ positionSec, durationSec, completed }: EpisodeCard): number =>
  completed ? 1 : positionSec / Math.max(1, durationSec);
