import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, expect as expectOnScreen } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { startDeployedNginx } from '../../bench/support/nginx';
import { chromiumOptions } from '../../dev/chromium';
import buildWeb, { WEB_DIR } from '../../dev/web-build';
import { outcomeOf, ownServer } from '../support/api-test';
import { button, openAs } from '../support/browser-test';
import { chooseFiles, videoRow } from '../support/editor-screens';
import { madeByFfmpeg } from '../support/films';
import { countFrames, playEpisode } from '../support/playbacks';
import { insertTitle, signInWithPass } from '../support/rows';
import { startUpload } from '../support/tus';
import { mountSmallDisk } from './small-disk';

/** Uncompressed, so that most of its 41 MB are still on their way when the disk fills. */
const FILM = '-f lavfi -i testsrc2=640x360:r=12:d=10 -c:v rawvideo';

async function openEditor(server, title) {
  const browser = await chromium.launch(chromiumOptions());
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ baseURL: server.origin, locale: 'en-GB' });
  await openAs(page, await server.signIn({ role: 'editor' }), `/editor/titles/${title.id}`);
  return page;
}

test('a full disk stops an upload and then its encode with a reason, publishes nothing, and Retry goes on', async () => {
  await buildWeb();
  const film = await madeByFfmpeg(FILM, 'avi');
  const { size } = await stat(film);
  const disk = await mountSmallDisk(size / 10);
  const server = await ownServer({
    worker: true,
    env: { WEB_DIR, MEDIA_DIR: disk.path, LOG_LEVEL: 'silent' },
  });
  const page = await openEditor(server, await insertTitle(server, { episodes: 0 }));
  const row = videoRow(page, '1 · Harbor Lights');
  const rowSays = (text) => expectOnScreen(row).toContainText(text, { timeout: 60_000 });
  const viewer = await signInWithPass(server);
  const play = async () =>
    playEpisode(viewer, await server.db.selectFrom('episodes').select('id').executeTakeFirst());

  await chooseFiles(button(page, 'Drop videos and subtitles here'), film);
  await rowSays('The server has run out of disk space.');
  expect(await outcomeOf(play())).toBe('not_found');

  await disk.resize(size + 200_000);
  await button(row, 'Retry').click();
  await rowSays('The server’s disk is full. Try again once space has been freed.');
  expect(await outcomeOf(play())).toBe('not_found');
  expect(await readdir(join(disk.path, 'scratch'))).toEqual([]);

  await disk.resize(2 * size);
  await button(row, 'Retry').click();
  await rowSays('Ready');
  await expect.poll(() => outcomeOf(play()), { timeout: 30_000 }).toBe('ok');
  expect(await countFrames(server, (await play()).sources[0].url)).toBe(120);
}, 600_000);

test('the reason gets through nginx every time, though most of the body is still to come', async () => {
  const disk = await mountSmallDisk(4e6);
  const server = await ownServer({ env: { MEDIA_DIR: disk.path, LOG_LEVEL: 'silent' } });
  const nginx = await startDeployedNginx([server.origin], disk.path);
  onTestFinished(() => nginx.stop());
  const upload = await startUpload(nginx, await server.signIn({ role: 'editor' }), Buffer.alloc(40e6));

  for (let turn = 0; turn < 12; turn++)
    expect(await upload.send(nginx, await upload.offset(nginx))).toBe(507);
});
