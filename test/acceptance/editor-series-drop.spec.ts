import iconv from 'iconv-lite';
import { button, expect, openAs, test } from '../support/browser-test';
import { chooseFiles, dropFiles, named, videoRow } from '../support/editor-screens';
import { sampleVideo } from '../support/films';
import { insertTitle } from '../support/rows';

test.use({ viewport: { width: 1280, height: 800 } });

const ENCODED = { timeout: 90_000 };
const srt = (...lines) =>
  lines.map((line, at) => `${at + 1}\n00:00:0${at},000 --> 00:00:0${at},900\n${line}\n`).join('\n');
const zone = (page) => button(page, 'Drop videos and subtitles here');

async function openSeries(page, server) {
  const { id } = await insertTitle(server, { kind: 'series', episodes: 0 });
  await openAs(page, await server.signIn({ role: 'editor' }), `/editor/titles/${id}`);
}

test('dropped files become episodes, each with the number and the subtitles of its name', async ({
  page,
  server,
}) => {
  const film = { path: await sampleVideo({ seconds: 2 }) };
  const korean = srt(
    '배는 새벽 다섯 시에 떠납니다. 늦지 않게 나오세요.',
    '오늘은 안개가 짙어서 섬이 보이지 않는다.',
  );
  await openSeries(page, server);
  await dropFiles(
    zone(page),
    await Promise.all([
      named('Harbor.E10.Fog.mp4', 'Not a video at all.'),
      named('Harbor.E2.Slack.water.mp4', film),
      named('Harbor.E1.Departure.mp4', film),
      named('harbor.e1.departure.KO.srt', iconv.encode(korean, 'cp949')),
      named('notes.txt', 'Call the ferry company.'),
    ]),
  );

  const review = page.getByRole('dialog');
  await expect(review).toContainText('한국어 · 2 cues');
  await expect(review).toContainText('배는 새벽 다섯 시에 떠납니다.');
  await expect(review).toContainText(/Left out.*notes\.txt/);
  await expect(review).toContainText(
    'without a subtitle file: Harbor.E2.Slack.water.mp4, Harbor.E10.Fog.mp4',
  );
  await button(review, 'Upload 3 videos').click();

  await expect(videoRow(page, '10 · Fog')).toContainText('This file is not a video', ENCODED);
  await chooseFiles(button(videoRow(page, '10 · Fog'), 'Replace'), film.path);
  await expect(videoRow(page, '1 · Departure')).toContainText(/한국어 subtitles.*Ready/, ENCODED);
  await expect(videoRow(page, '10 · Fog')).toContainText('Ready', ENCODED);

  await dropFiles(
    zone(page),
    await Promise.all([
      named('Harbor.E1.Departure.mp4', film),
      named('Harbor.E2.Slack.water.en.srt', srt('The tide is turning.')),
    ]),
  );
  await expect(review).toContainText('Already in this title');
  await button(review, 'Save subtitles').click();
  await expect(videoRow(page, '2 · Slack water')).toContainText('English subtitles');
});

test('an upload goes on across screens, and resumes after the page was closed halfway', async ({
  page,
  server,
}) => {
  const path = await sampleVideo({ seconds: 2 });
  const { buffer } = await named('film.mp4', { path });
  const half = Math.floor(buffer.length / 2);
  const offsets = [];
  await page.route('**/api/editor/uploads/*', async (route, request) => {
    if (request.method() !== 'PATCH') return route.continue();
    // The first request delivers half of the file and is never answered.
    await (offsets.length === 0 ? route.fetch({ postData: buffer.subarray(0, half) }) : route.continue());
    offsets.push(Number(request.headers()['upload-offset']));
  });
  page.on('dialog', (leaveQuestion) => leaveQuestion.accept());

  await openSeries(page, server);
  const address = page.url();
  await chooseFiles(zone(page), path);
  await expect.poll(() => offsets).toEqual([0]);
  await page.getByRole('link', { name: 'Titles' }).click();
  await expect(button(page, 'New title')).toBeVisible();
  await expect(page.getByText(/Uploading \d+%/)).toBeVisible();

  await page.goto(address);
  await expect(page.getByText('No video yet')).toBeVisible();
  await chooseFiles(zone(page), path);
  await expect(page.getByRole('group')).toHaveText([/^1 · .*Ready/], ENCODED);
  expect(offsets).toEqual([0, half]);
});

test('in a long series, an episode is found, and its upload is cancelled', async ({ page, server }) => {
  const { id } = await insertTitle(server, { kind: 'series', episodes: 31 });
  await page.route(
    '**/api/editor/uploads/*',
    (route, request) => request.method() === 'PATCH' || route.continue(),
  );
  await openAs(page, await server.signIn({ role: 'editor' }), `/editor/titles/${id}`);
  await expect(page.getByRole('group')).toHaveCount(30);
  await button(page, 'Show earlier episodes').click();
  await expect(page.getByRole('group')).toHaveCount(31);

  const sending = page.waitForRequest((request) => request.method() === 'PATCH');
  await chooseFiles(zone(page), await named('Slack water.mp4', 'It never arrives.'));
  await sending;
  await page.getByLabel('Search episodes').fill('SLACKWATER');
  await expect(page.getByRole('group')).toHaveText([/^32 · Slack water/]);

  const removing = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await button(page, 'Cancel the upload of Slack water.mp4').click();
  expect((await removing).status()).toBe(204);
  await expect(page.getByRole('group')).toContainText('No video yet');
});
