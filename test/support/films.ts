import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { basename, join } from 'node:path';
import { addEpisode, swapEpisodeVideo } from '@movietv/server/features/catalog/episodes/episode-video';
import { encodeNow } from '@movietv/server/features/media/videos';
import { execa } from 'execa';
import { uploadBytes } from '../../dev/demo/upload-footage';
import { insertTitle } from './rows';

const CACHE = join(tmpdir(), `movietv-samples-${userInfo().username}`);

/** The path of the file that ffmpeg makes from these arguments. It is made once, and kept between runs. */
export async function madeByFfmpeg(args, extension) {
  const words = typeof args === 'string' ? args.trim().split(/\s+/) : args;
  const path = join(
    CACHE,
    `${createHash('sha256').update(words.join(' ')).digest('hex').slice(0, 16)}.${extension}`,
  );
  if (!existsSync(path)) {
    const partial = join(CACHE, `${randomUUID()}.${extension}`);
    await mkdir(CACHE, { recursive: true });
    await execa('ffmpeg', ['-nostdin', '-loglevel', 'error', ...words, partial]);
    await rename(partial, path);
  }
  return path;
}

/** A moving test pattern with a clock and a tone. Its video can be copied, so it is quick to ingest. */
export function sampleVideo({ seconds = 6, size = '320x180', rate = 12, sound = true } = {}) {
  return madeByFfmpeg(
    `-f lavfi -i testsrc2=size=${size}:rate=${rate} ${sound ? '-f lavfi -i sine=sample_rate=8000' : ''}
     -t ${seconds} -c:v libx264 -preset ultrafast -crf 35 -g ${2 * rate} -pix_fmt yuv420p -movflags +faststart`,
    'mp4',
  );
}

/**
 * A published title whose episodes really play, in the shape that `insertTitle` gives. It needs no worker.
 * The default size makes one rung, 640x360 two, and 1280x720 four. `path` gives a file of the test's own.
 */
export async function publishFilm(
  server,
  { seconds, size, rate, sound, path, episodes = 1, ...fields } = {},
) {
  const source = { path: path ?? (await sampleVideo({ seconds, size, rate, sound })) };
  const title = await insertTitle(server, { ...fields, episodes: 0 });
  const publishEpisode = async (number) => {
    const episode = { titleId: title.id, number, name: `Part ${number}`, source, inline: true };
    const { episodeId, videoKey } = await addEpisode(server.services, episode);
    const { failure } = await encodeNow(server.services, videoKey);
    if (failure) throw new Error(`The film did not encode: ${failure.code}`);
    await server.runJob(swapEpisodeVideo, { episodeId });
    return server.db.selectFrom('episodes').selectAll().where('id', '=', episodeId).executeTakeFirstOrThrow();
  };
  const numbers = Array.from({ length: episodes }, (_, index) => index + 1);
  return { ...title, episodes: await Promise.all(numbers.map(publishEpisode)) };
}

/** Uploads a file as this editor, and gives the upload's id. */
export async function uploadFile({ origin }, { token }, path, fileName = basename(path)) {
  return uploadBytes({ origin, token }, await readFile(path), fileName);
}
