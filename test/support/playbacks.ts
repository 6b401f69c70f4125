import { randomBytes } from 'node:crypto';
import { playbackApi } from '@movietv/domain/playback/api';
import { videoFile } from '@movietv/server/features/media/hls/files';
import { execa } from 'execa';
import { insertTitle, signInWithPass } from './rows';

export const playEpisode = (viewer, { id }) => viewer.call(playbackApi.playEpisode, { params: { id } });

export const renew = (viewer, { id }) => viewer.call(playbackApi.renewLease, { params: { id } });

/** The path of a file that lies beside a master playlist. */
export const beside = (url, file) => url.replace(/[^/]+$/, file);

export async function statusOf({ origin }, path) {
  const response = await fetch(origin + path);
  await response.arrayBuffer();
  return response.status;
}

/** How many frames a player decodes from the playlist at `path`. It fails at any damage. */
export async function countFrames({ origin }, path) {
  const { stdout } =
    await execa`ffmpeg -nostdin -v error -xerror -i ${origin + path} -map 0:v:0 -f framecrc -`;
  return stdout.match(/^0,/gm).length;
}

/** A pass holder's playback of a film whose one segment is random bytes, at `path`. */
export async function playSegment(server, size = 50_000) {
  const title = await insertTitle(server);
  const [episode] = title.episodes;
  const bytes = randomBytes(size);
  await server.services.storage.put(videoFile(episode.videoKey, '360p-0.m4s'), bytes);
  const viewer = await signInWithPass(server);
  const playback = await playEpisode(viewer, episode);
  return { title, episode, viewer, playback, bytes, path: beside(playback.sources[0].url, '360p-0.m4s') };
}
