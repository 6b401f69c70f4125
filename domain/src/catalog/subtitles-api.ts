import { z } from 'zod';
import { characters } from '../characters';
import { endpoint } from '../endpoint';
import { MAX_SUBTITLE_BYTES } from '../media/rules';
import { id } from '../values';

const subtitleFile = {
  query: z.object({ fileName: characters(1, 255).describe('It may name the language, as in film.ko.srt') }),
  file: { maxBytes: MAX_SUBTITLE_BYTES },
};
const refusals = ['subtitle_unreadable', 'subtitle_empty', 'subtitle_bad_time', 'too_large'] as const;

const trackPreview = z.object({
  language: z.string().nullable(),
  name: z.string(),
  cueCount: z.int(),
  firstCues: z.array(z.object({ startSec: z.number(), text: z.string() })),
});
export type TrackPreview = z.output<typeof trackPreview>;

export const subtitlesApi = {
  preview: endpoint({
    summary: 'Read a subtitle file without saving it',
    method: 'POST',
    path: '/api/editor/subtitle-previews',
    role: 'editor',
    ...subtitleFile,
    output: z.array(trackPreview),
    errors: refusals,
  }),
  add: endpoint({
    summary: 'Add the tracks of a subtitle file to an episode that has a video, encoded or not',
    method: 'POST',
    path: '/api/editor/episodes/:id/subtitles',
    role: 'editor',
    params: z.object({ id }),
    ...subtitleFile,
    errors: ['not_found', ...refusals],
  }),
  remove: endpoint({
    summary: 'Delete a subtitle track',
    method: 'DELETE',
    path: '/api/editor/episodes/:id/subtitles/:trackId',
    role: 'editor',
    params: z.object({ id, trackId: id }),
    errors: ['not_found'],
  }),
};
