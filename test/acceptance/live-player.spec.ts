import { guideApi } from '@movietv/domain/live/guide-api';
import { button, expect, openAs, test } from '../support/browser-test';
import { guideOf, insertChannel, LIVE_ENV, startLiveChannel } from '../support/live';
import { signInWithPass } from '../support/rows';
import { chooseOption, expectFramesToAdvance, pressControl, videoOf, videoState } from '../support/video';

test.use({ env: LIVE_ENV });

test('someone without a pass is led to the Pass screen', async ({ page, server }) => {
  const { id } = await insertChannel(server);
  await openAs(page, await server.signIn(), '/live');
  await page.getByRole('link', { name: 'Sports One' }).click();
  await expect(page).toHaveURL(`/pass?next=${encodeURIComponent(`/channel/${id}`)}`);
});

test('a channel plays with its guide, quality, back to live, and chat below or beside', async ({
  page,
  server,
}) => {
  const { id } = await startLiveChannel(server, { format: 'fmp4' });
  const editor = await server.signIn({ role: 'editor' });
  const file = Buffer.from(guideOf(server, { One: ['Cup final', 'Match review'] }));
  await editor.call(guideApi.upload, { params: { id }, query: { fileName: 'epg.xml' }, file });

  await openAs(page, await signInWithPass(server), '/live');
  await page.getByRole('link', { name: 'Cup final' }).click();
  await expectFramesToAdvance(page);
  await expect(page.getByText(/^Sports One · 1 watching · Next .*\d\d:\d\d Match review$/)).toBeVisible();

  await chooseOption(page, 'Quality: Auto', '90p');
  await expect.poll(() => videoState(page)).toMatchObject({ videoHeight: 90 });
  await expectFramesToAdvance(page);
  await pressControl(page, 'Pause');
  await pressControl(page, 'Back to live');
  await expectFramesToAdvance(page);
  await expect(button(page, 'Back to live')).toBeHidden();

  const chat = page.getByRole('region', { name: 'Chat' });
  expect((await chat.boundingBox()).y).toBeGreaterThan((await videoOf(page).boundingBox()).height);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await chat.boundingBox()).y).toBe(0);
  await pressControl(page, 'Hide chat');
  await expect(chat).toBeHidden();
  await expectFramesToAdvance(page);
});

test('a feed whose encoder stops shows as off air, and plays again once it restarts', async ({
  page,
  server,
}) => {
  const { id, broadcaster } = await startLiveChannel(server);
  await openAs(page, await signInWithPass(server), `/channel/${id}`);
  await expectFramesToAdvance(page);

  await broadcaster.stopEncoder();
  const offAir = page.getByText('Off air', { exact: true });
  await expect(offAir).toBeVisible({ timeout: 60_000 });

  await broadcaster.startEncoder();
  await expect(offAir).toBeHidden({ timeout: 60_000 });
  await expectFramesToAdvance(page);
});
