import { z } from 'zod';
import { characters } from '../characters';
import { was } from '../edits';
import { endpoint } from '../endpoint';
import { uploadId, video } from '../media/video';
import { id } from '../values';
import { MAX_EPISODE_NUMBER, MAX_EPISODES_AT_ONCE, NAME_LENGTH } from './limits';
import { moment } from './moments-api';
import { second, span } from './spans';

const params = z.object({ id });
const name = characters(1, NAME_LENGTH);
const number = z.int().min(1).max(MAX_EPISODE_NUMBER);

/** The place of an episode's or a trailer's video. */
export const videoSlot = z.object({
  video: video.nullable().describe('What viewers get'),
  pendingVideo: video.nullable().describe('Takes its place once it is ready'),
});
export type VideoSlot = z.output<typeof videoSlot>;

/** `was.key` names the newest video that the editor saw in the slot. */
export const nextVideo = z.object({ uploadId, was });

export const editedEpisode = videoSlot.extend({
  id,
  number: z.int(),
  name: z.string(),
  momentCount: z.int(),
});
export type EditedEpisode = z.output<typeof editedEpisode>;

const markedEpisode = editedEpisode.omit({ momentCount: true }).extend({
  titleId: id,
  titleName: z.string(),
  previousId: id.nullable(),
  nextId: id.nullable(),
  intro: span.nullable(),
  creditsStartSec: z.int().nullable(),
  moments: z.array(moment),
});
export type MarkedEpisode = z.output<typeof markedEpisode>;

export const episodeFields = z.object({
  name,
  number: number.describe('If it is taken, the episodes between move over'),
});

export const episodesApi = {
  add: endpoint({
    summary: "Add episodes. Those without a number follow the title's last, as all do if a number is taken",
    method: 'POST',
    path: '/api/editor/titles/:id/episodes',
    role: 'editor',
    params,
    body: z.object({
      episodes: z
        .array(z.object({ name, number: number.optional() }))
        .min(1)
        .max(MAX_EPISODES_AT_ONCE),
    }),
    output: z.array(z.object({ id, number: z.int() })),
    errors: ['not_found', 'title_full'],
  }),
  get: endpoint({
    summary: 'An episode with its videos and everything that is marked on it',
    method: 'GET',
    path: '/api/editor/episodes/:id',
    role: 'editor',
    params,
    output: markedEpisode,
    errors: ['not_found'],
  }),
  update: endpoint({
    summary: 'Rename or renumber an episode. What is left out stays',
    method: 'PATCH',
    path: '/api/editor/episodes/:id',
    role: 'editor',
    params,
    body: episodeFields.partial().extend({ was }),
    output: editedEpisode.pick({ name: true, number: true }),
    errors: ['not_found', 'edit_conflict'],
  }),
  mark: endpoint({
    summary: "Set or clear an episode's intro or credits. What is left out stays",
    method: 'PATCH',
    path: '/api/editor/episodes/:id/marks',
    role: 'editor',
    params,
    body: z.object({ intro: span.nullish(), creditsStartSec: second.nullish(), was }),
    errors: ['not_found', 'range_past_end', 'edit_conflict'],
  }),
  setVideo: endpoint({
    summary: 'Give an episode a finished upload. Its present video plays until the new one is ready',
    method: 'PUT',
    path: '/api/editor/episodes/:id/video',
    role: 'editor',
    params,
    body: nextVideo,
    errors: ['not_found', 'upload_incomplete', 'edit_conflict'],
  }),
  dropPendingVideo: endpoint({
    summary: "Give up an episode's unfinished or failed video",
    method: 'DELETE',
    path: '/api/editor/episodes/:id/pending-video/:key',
    role: 'editor',
    params: params.extend({ key: id }),
    errors: ['not_found'],
  }),
  remove: endpoint({
    summary: 'Delete an episode, with its videos, moments and clips',
    method: 'DELETE',
    path: '/api/editor/episodes/:id',
    role: 'editor',
    params,
    errors: ['not_found', 'episode_bought'],
  }),
};
