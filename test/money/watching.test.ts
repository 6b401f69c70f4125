import { billingApi } from '@movietv/domain/billing/api';
import { renewPasses } from '@movietv/server/features/billing/pass/renew';
import { videoFile } from '@movietv/server/features/media/hls/files';
import { addMinutes } from 'date-fns/addMinutes';
import { expect } from 'vitest';
import { outcomeOf, test } from '../support/api-test';
import { checkout } from '../support/billing';
import { beside, playEpisode, renew as renewLease, statusOf } from '../support/playbacks';
import { insertTitle } from '../support/rows';

async function subscribeAndWatch(server) {
  const viewer = await server.signIn();
  const { orderId } = await checkout(viewer);
  const [episode] = (await insertTitle(server)).episodes;
  await server.services.storage.put(videoFile(episode.videoKey, '360p-0.m4s'), Buffer.from('video'));
  const playback = await playEpisode(viewer, episode);
  return {
    viewer,
    orderId,
    lease: () => outcomeOf(renewLease(viewer, playback)),
    segment: () => statusOf(server, beside(playback.sources[0].url, '360p-0.m4s')),
  };
}

test('a subscriber watching across a renewal is never interrupted, while one who cancelled is', async ({
  server,
}) => {
  const [staying, leaving] = [await subscribeAndWatch(server), await subscribeAndWatch(server)];
  const { periodEnd } = await leaving.viewer.call(billingApi.cancelPass);

  server.clock.set(addMinutes(periodEnd, -9));
  for (let step = 0; step < 9; step++) {
    const [lease] = await Promise.all([staying.lease(), leaving.lease(), server.runJob(renewPasses)]);
    server.clock.advance(120);
    expect([lease, await staying.segment()]).toEqual(['ok', 200]);
  }
  expect([await leaving.lease(), await leaving.segment()]).toEqual(['pass_required', 403]);
});

test('a refund of the pass stops a playback before its lease is out', async ({ server }) => {
  const { orderId, segment } = await subscribeAndWatch(server);
  expect(await segment()).toBe(200);
  await server.standIns.payments.refund(orderId);
  await expect.poll(segment).toBe(403);
});
