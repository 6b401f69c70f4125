import { z } from 'zod';
import { was } from '../edits';
import { endpoint } from '../endpoint';
import { IMAGE_ERRORS } from '../media/errors';
import { MAX_IMAGE_BYTES } from '../media/rules';
import { id, listQuery, pageOf } from '../values';
import { editedEpisode, nextVideo, videoSlot } from './episodes-api';
import { titleKind } from './kinds';
import { standing } from './standing';
import { titleFields, validTitleFields } from './title-fields';

const params = z.object({ id });

const listedTitle = titleFields
  .pick({ kind: true, name: true, year: true, isNewRelease: true, price: true })
  .extend({ id, posterUrl: z.string().nullable(), episodeCount: z.int(), standing });
export type ListedTitle = z.output<typeof listedTitle>;

const savedTitle = z.object({ id, fields: titleFields });
export type SavedTitle = z.output<typeof savedTitle>;

const editedTitle = savedTitle.extend({
  standing,
  buyers: z.int(),
  episodes: z.array(editedEpisode),
  trailer: videoSlot,
  stills: z.array(z.object({ id, url: z.string() })),
});
export type EditedTitle = z.output<typeof editedTitle>;

export const titlesApi = {
  list: endpoint({
    summary: 'Every title, published or not, newest first',
    method: 'GET',
    path: '/api/editor/titles',
    role: 'editor',
    query: listQuery.extend({ kind: titleKind.optional() }),
    output: pageOf(listedTitle),
  }),
  create: endpoint({
    summary: 'Create a title',
    method: 'POST',
    path: '/api/editor/titles',
    role: 'editor',
    body: validTitleFields,
    output: savedTitle,
    errors: ['poster_expired'],
  }),
  get: endpoint({
    summary: 'A title with its episodes, trailer and stills',
    method: 'GET',
    path: '/api/editor/titles/:id',
    role: 'editor',
    params,
    output: editedTitle,
    errors: ['not_found'],
  }),
  save: endpoint({
    summary: 'Save a title',
    method: 'PUT',
    path: '/api/editor/titles/:id',
    role: 'editor',
    params,
    body: validTitleFields.safeExtend({ was }),
    output: titleFields,
    errors: ['not_found', 'edit_conflict', 'poster_expired'],
  }),
  remove: endpoint({
    summary: 'Delete a title and its files or, if someone has bought it, withdraw it from everyone else',
    method: 'DELETE',
    path: '/api/editor/titles/:id',
    role: 'editor',
    params,
    output: z.object({ withdrawn: z.boolean() }),
    errors: ['not_found'],
  }),
  restore: endpoint({
    summary: 'Bring back a withdrawn title',
    method: 'DELETE',
    path: '/api/editor/titles/:id/withdrawal',
    role: 'editor',
    params,
    errors: ['not_found'],
  }),
  draftPoster: endpoint({
    summary: "Store a poster or a channel's picture. It is removed after a day unless its key is saved",
    method: 'POST',
    path: '/api/editor/posters',
    role: 'editor',
    file: { maxBytes: MAX_IMAGE_BYTES },
    output: z.object({ posterKey: z.string() }),
    errors: IMAGE_ERRORS,
  }),
  addStill: endpoint({
    summary: 'Add a still to a title',
    method: 'POST',
    path: '/api/editor/titles/:id/stills',
    role: 'editor',
    params,
    file: { maxBytes: MAX_IMAGE_BYTES },
    errors: ['not_found', 'too_many_stills', ...IMAGE_ERRORS],
  }),
  removeStill: endpoint({
    summary: 'Delete a still',
    method: 'DELETE',
    path: '/api/editor/stills/:id',
    role: 'editor',
    params,
  }),
  setTrailer: endpoint({
    summary: "Make a finished upload a title's trailer, once it is encoded",
    method: 'PUT',
    path: '/api/editor/titles/:id/trailer',
    role: 'editor',
    params,
    body: nextVideo,
    errors: ['not_found', 'upload_incomplete', 'edit_conflict'],
  }),
  removeTrailer: endpoint({
    summary: "Delete a title's trailer, or the unfinished one that was to replace it",
    method: 'DELETE',
    path: '/api/editor/titles/:id/trailer/:key',
    role: 'editor',
    params: params.extend({ key: id }),
    errors: ['not_found'],
  }),
};
