import { screen } from '@testing-library/react-native';
import { openApp, tap } from './support/phone';
import { playingVideo, whileLocked } from './support/playing';

const { server, publishFilm, signInWithPass, startLiveChannel, eventually } = backend;
const { db, clock } = server;

const publish = (fields) => publishFilm(server, { rate: 2, sound: false, ...fields });

let series;
beforeAll(async () => (series = await publish({ kind: 'series', seconds: 120, episodes: 2 })));

test("an ad plays in full before a trailer, wherever the lock screen's scrubber is dragged", async () => {
  const [ad] = (await publish({ seconds: 5, published: false })).episodes;
  const trailerKey = series.episodes[0].videoKey;
  await db.insertInto('ads').values({ name: 'Ad', videoKey: ad.videoKey, createdAt: clock.now() }).execute();
  await db.updateTable('titles').set({ trailerKey }).where('id', '=', series.id).execute();
  await openApp(await server.signIn(), `/trailer/${series.id}`);
  const video = await playingVideo();

  await whileLocked(async () => {
    for (const second of [4, 5]) {
      video.currentTime = second;
      await eventually(() => expect(video.currentTime).toBeLessThan(3));
    }
    await eventually(() => expect(video.played).toHaveLength(2));
  });

  expect(video.played).toMatchObject([
    { uri: expect.stringContaining(ad.videoKey), seconds: expect.closeTo(5, 0) },
    { uri: expect.stringContaining(trailerKey) },
  ]);
  expect(video.hasLostService).toBe(false);
  await eventually(async () =>
    expect(Number((await db.selectFrom('ads').select('plays').executeTakeFirst()).plays)).toBe(1),
  );
});

test.each([
  ['its end', null, 119.5],
  ['its credits', 60, 69],
])('the next episode follows one that has reached %s', async (_, creditsStartSec, nearlyOverSec) => {
  const [first, second] = series.episodes;
  await db.updateTable('episodes').set({ creditsStartSec }).where('id', '=', first.id).execute();
  await openApp(await signInWithPass(server), `/watch/${first.id}`);
  const video = await playingVideo();

  await whileLocked(async () => {
    video.currentTime = nearlyOverSec;
    await eventually(() => expect(video.played[1].uri).toContain(second.videoKey));
  });

  expect(video.hasLostService).toBe(false);
});

test('a live channel plays beside its chat, and comes back by itself after being off air', async () => {
  const { name, broadcaster } = await startLiveChannel(server);
  const setLive = (isLive) => db.updateTable('channels').set({ isLive }).execute();
  await openApp(await signInWithPass(server), '/live');
  await tap(new RegExp(name), 'link');
  const video = await playingVideo();
  expect(video.isLive).toBe(true);
  await screen.findByText(/No messages yet/);

  await whileLocked(async () => {
    await setLive(false);
    video.breakOff();
    await eventually(() => screen.getByText('Off air'));
    await setLive(true);
    await eventually(() => expect(video.played).toHaveLength(2));
  });

  await eventually(() => expect(screen.queryByText('Off air')).toBeNull());
  expect(video.hasLostService).toBe(false);
  await broadcaster.stopEncoder();
});
