import { addSubtitleTracks } from '@movietv/server/features/media/subtitle-tracks';
import sharp from 'sharp';
import { button, expect, openAs, test } from '../support/browser-test';
import { madeByFfmpeg, publishFilm } from '../support/films';
import { expectGlimpse } from '../support/glimpse';
import { insertTitle, signInWithPass } from '../support/rows';
import {
  chooseOption,
  expectFramesToAdvance,
  pressControl,
  seekToShare,
  videoOf,
  videoState,
} from '../support/video';
import { savedProgress, watch } from '../support/watching';

const expectVideo = (page) => expect.poll(() => videoState(page));
const at = (second) => ({ currentTime: expect.closeTo(second, 0) });

test('quality, speed, keys, double tap and the lock keep the place, and tracks are remembered', async ({
  page,
  server,
}) => {
  const path = await madeByFfmpeg(
    `-f lavfi -i testsrc2=size=640x360:rate=6 -f lavfi -i sine=sample_rate=8000 -map 0 -map 1 -map 1 -t 60
     -metadata:s:a:0 language=kor -metadata:s:a:1 language=eng -preset ultrafast -crf 35 -g 12 -pix_fmt yuv420p`,
    'mp4',
  );
  const [episode] = (await publishFilm(server, { path })).episodes;
  const cues = [{ startMs: 0, endMs: 60_000, text: '안녕하세요' }];
  await addSubtitleTracks(server.services, episode.videoKey, [{ language: 'ko', cues }]);
  const viewer = await signInWithPass(server);
  await watch(page, viewer, episode);

  await page.keyboard.press('Space');
  await expectVideo(page).toMatchObject({ paused: true });
  await seekToShare(page, 0.25);
  for (const [from, height] of [
    ['Auto', 360],
    ['360p', 240],
  ]) {
    await chooseOption(page, `Quality: ${from}`, `${height}p`);
    await expectVideo(page).toMatchObject({ ...at(15), videoHeight: height, paused: true });
  }
  await page.keyboard.press('ArrowLeft');
  await expectVideo(page).toMatchObject(at(5));
  await page.mouse.dblclick(350, 200);
  await expectVideo(page).toMatchObject(at(15));

  await pressControl(page, 'Lock screen');
  await page.mouse.dblclick(350, 200);
  // Once it has faded, a tap only brings it back.
  while (await button(page, 'Unlock screen').isVisible()) await button(page, 'Unlock screen').click();
  await chooseOption(page, 'Speed: 1×', '1.5×');
  await expectVideo(page).toMatchObject({ ...at(15), playbackRate: 1.5 });

  server.clock.advance(3600);
  await expect(button(page, 'Speed: 1.5×')).toBeFocused();
  await page.keyboard.press('Space');
  await expectVideo(page).toMatchObject({ paused: false });
  await pressControl(page, 'Audio & subtitles');
  await page.getByRole('radiogroup', { name: 'Audio' }).getByRole('radio', { name: 'English' }).click();
  await page.getByRole('radiogroup', { name: 'Subtitles' }).getByRole('radio', { name: '한국어' }).click();
  const subtitle = () =>
    videoOf(page).evaluate(
      (video) => [...video.textTracks].find((track) => track.mode === 'showing')?.activeCues[0]?.text,
    );
  await expect.poll(subtitle).toBe('안녕하세요');
  await expectFramesToAdvance(page);

  await Promise.all([page.waitForRequest(/audio1-\d+\.m4s/), watch(page, viewer, episode)]);
  await expect.poll(subtitle).toBe('안녕하세요');

  await pressControl(page, 'Pause');
  // The foot of the picture, where only the subtitle escapes the controls' shade.
  const foot = await page.screenshot({ clip: { x: 0, y: 490, width: 390, height: 40 } });
  expect((await sharp(foot).stats()).channels[0].max).toBeGreaterThan(220);
});

test('a series skips its intro, counts down to the next episode, and stops at "End of episode"', async ({
  page,
  server,
}) => {
  const { episodes } = await publishFilm(server, { kind: 'series', episodes: 2, seconds: 60 });
  await server.db.updateTable('episodes').set({ introStartSec: 0, introEndSec: 56 }).execute();
  await watch(page, await signInWithPass(server), episodes[0]);
  await chooseOption(page, 'Sleep timer', '30 min');
  await expectGlimpse(page, /Next episode in \d/, () => button(page, 'Skip intro').click());
  await expect(page).toHaveURL(`/watch/${episodes[1].id}`);
  await expect(page.getByText('E2 · Part 2')).toBeVisible();
  await expectFramesToAdvance(page);
  await expect(page.getByRole('timer')).toHaveText(/^2[89]:/);
  await expect.poll(async () => (await savedProgress(server))[0]).toMatchObject({ completed: true });

  await pressControl(page, 'Episodes');
  await page.getByRole('button', { name: 'E1 · Part 1' }).click();
  await expect(page).toHaveURL(`/watch/${episodes[0].id}`);
  await chooseOption(page, 'Sleep timer', 'End of episode');
  await button(page, 'Skip intro').click();
  await expect(page.getByText('The sleep timer stopped playback')).toBeVisible();
  await expect(button(page, 'Next episode')).toBeVisible();
  await expect(page).toHaveURL(`/watch/${episodes[0].id}`);
});

test("a mouse sets the volume and sees ahead, and a film's credits and its end lead to similar titles", async ({
  page,
  server,
}) => {
  const { id } = await publishFilm(server, { seconds: 60 });
  await server.db.updateTable('episodes').set({ creditsStartSec: 20 }).execute();
  const similar = await insertTitle(server, { name: 'Noon Train' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, await signInWithPass(server), `/title/${id}`);
  await button(page, 'Play').click();
  await expectFramesToAdvance(page);
  await pressControl(page, 'Pause');

  await page.getByRole('slider', { name: 'Volume' }).click();
  await expectVideo(page).toMatchObject({ volume: expect.closeTo(0.5, 1) });
  const timeline = page.getByRole('slider', { name: 'Position' });
  await timeline.hover();
  await expect(timeline).toHaveText(/^0:(29|30)$/);

  await timeline.click();
  await button(page, 'More like this').click();
  await button(page, 'Watch credits').click();
  expect(await expectFramesToAdvance(page)).toBeGreaterThan(29);
  await seekToShare(page, 0.99);
  await expect(button(page, 'Play again')).toBeVisible();
  await page.getByRole('button', { name: 'Noon Train' }).click();
  await expect(page).toHaveURL(`/title/${similar.id}`);
  await page.goBack();
  await expect(page).toHaveURL(`/title/${id}`);
});
