import { z } from 'zod';
import { endpoint } from '../endpoint';
import { DAY_SEC } from '../time';
import { cursor, id, pageOf, timestamp } from '../values';
import { episodeCard } from './progress';
import { titleCard } from './title-card';

const MAX_SAVE_AGE_MS = 3650 * DAY_SEC * 1000;

const purchasedTitle = titleCard.extend({ purchasedAt: timestamp });
const watchedTitle = titleCard.extend({ episode: episodeCard, watchedAt: timestamp });

export const libraryApi = {
  setLike: endpoint({
    summary: 'Like a title or take the like back. Saying it twice changes nothing.',
    method: 'PUT',
    path: '/api/titles/:titleId/like',
    role: 'viewer',
    params: z.object({ titleId: id }),
    body: z.object({ liked: z.boolean() }),
    errors: ['not_found'],
  }),
  saveProgress: endpoint({
    summary: 'Save a position. The one most recently watched wins, whichever is reported last.',
    method: 'PUT',
    path: '/api/episodes/:episodeId/progress',
    role: 'viewer',
    params: z.object({ episodeId: id }),
    body: z.object({
      positionSec: z.number().min(0),
      ageMs: z.number().min(0).max(MAX_SAVE_AGE_MS).describe('How long ago this position was watched'),
    }),
    errors: ['not_found'],
  }),
  stopContinuing: endpoint({
    summary: 'Take a title out of Continue watching until it is watched again. Its positions stay.',
    method: 'DELETE',
    path: '/api/me/continue-watching/:titleId',
    role: 'viewer',
    params: z.object({ titleId: id }),
  }),
  liked: endpoint({
    summary: 'The titles that the viewer likes, latest first',
    method: 'GET',
    path: '/api/me/liked',
    role: 'viewer',
    query: z.object({ cursor }),
    output: pageOf(titleCard),
  }),
  purchased: endpoint({
    summary: 'The films that the viewer owns, latest first',
    method: 'GET',
    path: '/api/me/purchased',
    role: 'viewer',
    query: z.object({ cursor }),
    output: pageOf(purchasedTitle),
  }),
  watched: endpoint({
    summary: 'The titles that the viewer has watched, each with the episode last watched, latest first',
    method: 'GET',
    path: '/api/me/watched',
    role: 'viewer',
    query: z.object({ cursor }),
    output: pageOf(watchedTitle),
  }),
};
