import { expect, openAs } from './browser-test';
import { publishFilm } from './films';
import { signInWithPass } from './rows';
import { expectFramesToAdvance, videoState } from './video';

/** Publishes a film, and has a pass holder watching its first episode. */
export async function startWatching(page, server, film) {
  const title = await publishFilm(server, film);
  const viewer = await signInWithPass(server);
  await watch(page, viewer, title.episodes[0]);
  return { title, viewer };
}

/** Gives the media time of one of the first frames. */
export async function watch(page, viewer, episode) {
  await openAs(page, viewer, `/watch/${episode.id}`);
  return expectFramesToAdvance(page);
}

export const savedProgress = ({ db }) =>
  db.selectFrom('watchProgress').select(['positionSec', 'completed']).orderBy('updatedAt').execute();

/** Waits until the server has the position of the paused video, and gives it. */
export async function expectPositionSaved(page, server) {
  await expect.poll(() => videoState(page)).toMatchObject({ paused: true });
  const { currentTime } = await videoState(page);
  const saved = async () => (await savedProgress(server)).at(-1)?.positionSec;
  await expect.poll(async () => Math.abs((await saved()) - currentTime)).toBeLessThan(2);
  return saved();
}
