import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { billingApi } from '@movietv/domain/billing/api';
import { createClient } from '@movietv/domain/client';
import { renewPasses } from '@movietv/server/features/billing/pass/renew';
import { subHours } from 'date-fns/subHours';
import { execa } from 'execa';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/databases';
import { ownServer } from '../support/api-test';
import { checkout } from '../support/billing';
import { publishFilm } from '../support/films';
import { playEpisode } from '../support/playbacks';
import { watch } from '../support/viewing';

test('a backup of a running service restores its sign-ins, passes, billing keys, positions and films', async () => {
  const original = await ownServer({ worker: true });
  const [episode] = (await publishFilm(original, { seconds: 6, rate: 12 })).episodes;
  const viewer = await original.signIn();
  const { billingKey } = await original.standIns.payments.resolve(await checkout(viewer));
  await watch(viewer, episode, 3);

  const { DATABASE_URL, MEDIA_DIR, SIGNING_SECRET } = original.services.settings;
  const backup = await mkdtemp(join(tmpdir(), 'movietv-backup-'));
  const name = `movietv_test_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => Promise.all([rm(backup, { recursive: true }), dropDatabase(name)]));
  await execa`pg_dump --format custom --file ${backup}/database.dump ${DATABASE_URL}`;
  await execa`cp -a ${MEDIA_DIR}/. ${backup}/media`;
  await original.close();

  const env = {
    DATABASE_URL: await createDatabase(name),
    MEDIA_DIR: join(backup, 'media'),
    SIGNING_SECRET: randomBytes(32).toString('base64'),
    FORMER_SIGNING_SECRET: SIGNING_SECRET,
  };
  await execa`pg_restore --no-owner --exit-on-error --dbname ${env.DATABASE_URL} ${backup}/database.dump`;
  const { origin, clock, standIns, runJob } = await ownServer({ env, worker: true });

  const call = createClient({ origin, token: viewer.token });
  const playback = await playEpisode({ call }, episode);
  const { stdout } =
    await execa`ffprobe -v error -count_frames -select_streams v -show_streams -of json ${origin + playback.sources[0].url}`;
  expect(playback.resumeSec).toBe(3);
  expect(JSON.parse(stdout).streams).toMatchObject([{ nb_read_frames: '72' }]);

  const charges = vi.spyOn(standIns.payments, 'renew');
  clock.set(subHours((await call(billingApi.pass)).periodEnd, 1));
  await runJob(renewPasses);
  expect(charges).toHaveBeenCalledExactlyOnceWith(expect.anything(), billingKey);
});
