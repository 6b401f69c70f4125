import { z } from 'zod';
import { ARTIST_NAME_LENGTH } from '../catalog/limits';
import { characters } from '../characters';
import { endpoint } from '../endpoint';
import { id } from '../values';
import { channelPlayback, clipPlayback, episodePlayback, playback, titlePlayback } from './playback';

const params = z.object({ id });
const refusals = ['not_found', 'pass_required', 'purchase_required'] as const;

export const playbackApi = {
  playEpisode: endpoint({
    summary: 'Start playing an episode',
    method: 'POST',
    path: '/api/episodes/:id/playback',
    role: 'viewer',
    params,
    output: episodePlayback,
    errors: refusals,
  }),
  playTrailer: endpoint({
    summary: "Start playing a title's trailer, which is free",
    method: 'POST',
    path: '/api/titles/:id/trailer-playback',
    role: 'viewer',
    params,
    output: titlePlayback,
    errors: ['not_found'],
  }),
  playClip: endpoint({
    summary: "Start playing one of the viewer's clips",
    method: 'POST',
    path: '/api/clips/:id/playback',
    role: 'viewer',
    params,
    output: clipPlayback,
    errors: refusals,
  }),
  playArtist: endpoint({
    summary: "Start playing an artist's moments in a title, across its episodes",
    method: 'POST',
    path: '/api/titles/:id/artist-playback',
    role: 'viewer',
    params,
    body: z.object({ name: characters(1, ARTIST_NAME_LENGTH) }),
    output: titlePlayback,
    errors: refusals,
  }),
  playChannel: endpoint({
    summary: 'Start playing a live channel',
    method: 'POST',
    path: '/api/channels/:id/playback',
    role: 'viewer',
    params,
    output: channelPlayback,
    errors: ['not_found', 'pass_required', 'channel_off_air'],
  }),
  previewEpisode: endpoint({
    summary: "Preview an episode's newest playable video, published or not, also while it is being encoded",
    method: 'POST',
    path: '/api/editor/episodes/:id/playback',
    role: 'editor',
    params,
    output: titlePlayback,
    errors: ['not_found', 'preview_not_ready'],
  }),
  previewVideo: endpoint({
    summary: 'Preview an ad or a trailer, whether or not viewers get it. It counts as no play.',
    method: 'POST',
    path: '/api/editor/videos/:key/playback',
    role: 'editor',
    params: z.object({ key: id }),
    output: playback,
    errors: ['not_found', 'preview_not_ready'],
  }),
  previewChannel: endpoint({
    summary: 'Preview a channel, whether or not viewers can watch it',
    method: 'POST',
    path: '/api/editor/channels/:id/playback',
    role: 'editor',
    params,
    output: channelPlayback,
    errors: ['not_found', 'channel_off_air'],
  }),
  renewLease: endpoint({
    summary: "Check access again and keep a playback's addresses working, or revive them",
    method: 'POST',
    path: '/api/playbacks/:id/lease',
    role: 'viewer',
    params,
    output: z.object({ leaseSec: z.int() }),
    errors: [...refusals, 'channel_off_air', 'forbidden'],
  }),
  countAdPlay: endpoint({
    summary: "Report that a playback's ad was shown, which counts once",
    method: 'POST',
    path: '/api/playbacks/:id/ad-play',
    role: 'viewer',
    params,
    errors: ['not_found'],
  }),
};
