import { setTimeout as sleep } from 'node:timers/promises';
import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { momentsApi } from '@movietv/domain/catalog/moments-api';
import { subtitlesApi } from '@movietv/domain/catalog/subtitles-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import type { Caller } from './accounts';
import { drawPoster, drawStill, type Art } from './artwork';
import { shotOf, type Footage } from './footage';
import { demoSubtitles } from './subtitles';
import type { DemoTitle } from './titles';
import { uploadFootage } from './upload-footage';

const USUAL_SEC = 72;
const TRAILER_SEC = 18;

/** Does through the API what an editor does in the editor area. */
export async function publishTitle(editor: Caller, title: DemoTitle, signal: AbortSignal): Promise<void> {
  const { call } = editor;
  const { scene, palette, episodes: names = [title.name], artists = [], minutes, ...fields } = title;
  const art: Art = { scene, palette, seed: title.name };

  const { posterKey } = await call(titlesApi.draftPoster, { file: await drawPoster(art) });
  const params = await call(titlesApi.create, { body: { ...fields, posterKey, published: true } });
  for (const shot of [0, 1, 2])
    await call(titlesApi.addStill, { params, file: await drawStill(shotOf(art, shot)) });

  const episodes = names.map((name) => ({ name }));
  for (const { id, number } of await call(episodesApi.add, { params, body: { episodes } })) {
    const length = minutes ? ({ seconds: minutes * 60, height: 360 } as const) : { seconds: USUAL_SEC };
    await fillEpisode(editor, id, { art: shotOf(art, number - 1), ...length, signal }, artists);
  }
  if (title.isNewRelease || artists.length > 0) {
    const uploadId = await uploadFootage(editor, { art, seconds: TRAILER_SEC, signal });
    await call(titlesApi.setTrailer, { params, body: { uploadId } });
  }
}

async function fillEpisode(editor: Caller, id: string, footage: Footage, artists: string[]): Promise<void> {
  const { call } = editor;
  const { seconds, signal } = footage;
  const params = { id };
  await call(episodesApi.setVideo, { params, body: { uploadId: await uploadFootage(editor, footage) } });
  await call(subtitlesApi.add, { params, query: { fileName: 'demo.smi' }, file: demoSubtitles(seconds) });

  // Marks need the video's length. Waiting also keeps the queue short for whatever a newcomer uploads.
  for (;;) {
    const { video, pendingVideo } = await call(episodesApi.get, { params });
    if (video) break;
    if (pendingVideo?.failure) throw new Error(`${pendingVideo.fileName}: ${pendingVideo.failure.code}`);
    await sleep(250, undefined, { signal });
  }

  await call(episodesApi.mark, {
    params,
    body: { intro: { startSec: 2, endSec: 12 }, creditsStartSec: seconds - 10 },
  });
  for (const [turn, artistName] of [...artists, ...artists].entries()) {
    await call(momentsApi.add, {
      params,
      body: { artistName, startSec: 12 + 8 * turn, endSec: 18 + 8 * turn },
    });
  }
}
