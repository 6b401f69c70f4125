import { playbackApi } from '@movietv/domain/playback/api';
import { screen } from '@testing-library/react-native';
import { connect } from '@/data/chat/connection';
import { videos } from './stand-ins/video';
import { fill, openApp, openSheets, tap } from './support/phone';
import { playingVideo, whileLocked } from './support/playing';

const { server, publishFilm, signInWithPass, joinRoom, eventually } = backend;

let show, episode;
beforeAll(async () => {
  show = await publishFilm(server, { kind: 'entertainment', seconds: 120, rate: 2, sound: false });
  [episode] = show.episodes;
});

test('the sleep timer fades, pauses and saves while no timer runs, and the title resumes there', async () => {
  await openApp(await signInWithPass(server), `/title/${show.id}`);
  await tap('Play');
  const video = await playingVideo();
  expect(video).toMatchObject({ staysActiveInBackground: true, showNowPlayingNotification: true });
  await tap('Forward 10 seconds');
  await playingVideo();
  await tap('Sleep timer');
  const setAt = Date.now();
  const now = jest.spyOn(Date, 'now').mockReturnValue(setAt);
  await tap('15 min', 'radio');

  await whileLocked(async () => {
    now.mockReturnValue(setAt + 15 * 60_000 + 2500);
    await eventually(() => expect(video).toMatchObject({ volume: 0.5, playing: true }));
    now.mockReturnValue(setAt + 15 * 60_000 + 5000);
    await eventually(async () => {
      expect(video).toMatchObject({ volume: 1, playing: false });
      const { positionSec } = await server.db
        .selectFrom('watchProgress')
        .selectAll()
        .executeTakeFirstOrThrow();
      expect(Math.abs(positionSec - video.currentTime)).toBeLessThan(1.2);
    });
  }).finally(() => now.mockRestore());

  await screen.findByText('The sleep timer stopped playback');
  await tap('Back');
  await tap(/^Resume/);
  expect((await playingVideo()).currentTime).toBeGreaterThan(10);
  expect(videos).not.toContain(video);
});

test('the player follows the lock screen, and offers to play again at the end', async () => {
  await openApp(await signInWithPass(server), `/watch/${episode.id}`);
  const video = await playingVideo();
  video.pause();
  await screen.findByRole('button', { name: 'Play' });
  video.play();
  await screen.findByRole('button', { name: 'Pause' });
  for (let skips = 0; skips < 12 && screen.queryByLabelText('Forward 10 seconds'); skips++)
    await tap('Forward 10 seconds');
  await tap('Play again');
  expect((await playingVideo()).currentTime).toBeLessThan(60);
});

test('a clip is saved and plays from My Clips, and its sheet asks about a typed name in place', async () => {
  await openApp(await signInWithPass(server), `/watch/${episode.id}`);
  await playingVideo();
  await tap('Forward 10 seconds');
  await tap('Clip');
  await fill('Clip name', '앵콜 무대');
  await tap('Save');
  await screen.findByText('Saved to My Clips');

  await tap('Back');
  await tap(/^My/, /tab|button/);
  await tap('My Clips', 'tab');
  await tap('Options for 앵콜 무대');
  await tap('Rename');
  await fill('Name', 'Encore');
  await tap('Close');
  expect(openSheets()).toHaveLength(1);
  await tap('Discard');

  await tap(/^앵콜 무대/);
  const video = await playingVideo();
  expect(video.currentTime).toBeGreaterThan(10);

  // The lock screen's scrubber spans the whole episode.
  video.pause();
  video.currentTime = 0;
  await eventually(() => expect(video.currentTime).toBeGreaterThanOrEqual(10));
});

test("chat goes both ways over the phone's socket", async () => {
  const viewer = await signInWithPass(server);
  const { chatRoom } = await viewer.call(playbackApi.playEpisode, { params: { id: episode.id } });
  const jun = await joinRoom(server, chatRoom, await signInWithPass(server, { nickname: 'Jun' }));
  await openApp(viewer, `/watch/${episode.id}`);
  await screen.findByText(/No messages yet/);

  await jun.say('골!! ⚽');
  await screen.findByText('Jun 골!! ⚽');
  await fill('Message', '이겼다 👨‍👩‍👧‍👦');
  await tap('Send');
  await jun.heardText('이겼다 👨‍👩‍👧‍👦');
});

test("the server's reason for refusing a socket reaches the app", async () => {
  const { chatRoom } = await backend.insertChannel(server);
  const { token } = await server.signIn();
  const refusal = await new Promise((onLost) =>
    connect({ origin: server.origin, token }, chatRoom, { onLost }),
  );
  expect(refusal.code).toBe('pass_required');
});
