import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { bucketAddress } from '@movietv/server/infra/storage/bucket-address';
import { openStorage } from '@movietv/server/infra/storage/open-storage';
import { execa } from 'execa';
import { beforeAll, describe, expect, test } from 'vitest';
import { ownServer } from '../support/api-test';
import { testFilm } from '../support/film-contract';
import { sampleVideo } from '../support/films';
import { playSegment, statusOf } from '../support/playbacks';
import { testStorage } from '../support/storage-contract';
import { startUpload } from '../support/tus';
import { testUploads } from '../support/upload-contract';
import { startOutage } from './s3-outage';
import { startSeaweedFs } from './seaweedfs';

const MIB = 2 ** 20;

let s3;
beforeAll(async () => {
  s3 = await startSeaweedFs();
  return s3.stop;
}, 120_000);

const storageAt = async (address) =>
  (await openStorage({ MEDIA_BUCKET: bucketAddress.parse(address) })).storage;

/** No two of its processes share a MEDIA_DIR. */
async function startService() {
  const { address, stored } = await s3.createBucket();
  const first = await ownServer({ env: { MEDIA_BUCKET: address } });
  const startSibling = (options) =>
    first.startSibling({
      ...options,
      env: { MEDIA_DIR: join(first.services.settings.MEDIA_DIR, randomUUID()) },
    });
  return { server: { ...first, startSibling }, address, stored };
}

testStorage(async () => storageAt((await s3.createBucket()).address));
testUploads(startService);
testFilm(startService);

test('a bucket that is not there stops the start, and is named', async () => {
  const { address } = await s3.createBucket();
  await expect(storageAt(`${address}-typo`)).rejects.toThrow('MEDIA_BUCKET is not usable. NoSuchBucket');
});

test('the server sends a segment itself, even when nginx offers to', async () => {
  const { server } = await startService();
  const { path, bytes } = await playSegment(server);

  const response = await fetch(server.origin + path, { headers: { 'x-sendfile-type': 'X-Accel-Redirect' } });

  expect(response.headers.has('x-accel-redirect')).toBe(false);
  expect(bytes.equals(await buffer(response.body))).toBe(true);
});

test('readers that take nothing do not hold up the others', async () => {
  const { server } = await startService();
  const { storage } = server.services;
  const { path } = await playSegment(server);
  await storage.put('large', randomBytes(MIB));

  const stalled = await Promise.all(Array.from({ length: 60 }, () => storage.stream('large')));

  expect(await statusOf(server, path)).toBe(200);
  for (const stream of stalled) stream.destroy();
});

test('`admin import` puts its package in the bucket, and keeps nothing on disk', async () => {
  const { server, address, stored } = await startService();
  const { DATABASE_URL, MEDIA_DIR } = server.services.settings;
  const env = { DATABASE_URL, MEDIA_DIR, MEDIA_BUCKET: address };

  const { stdout } = await execa({ env })`npm run -s admin -- import ${await sampleVideo()} --json`;

  expect(await stored()).toContain(JSON.parse(stdout).master);
  expect(await readdir(MEDIA_DIR, { recursive: true })).toEqual(['scratch']);
});

describe('an upload stays intact when the bucket fails', () => {
  async function uploadThroughOutage() {
    const outage = await startOutage((await s3.createBucket()).address);
    const server = await ownServer({ env: { MEDIA_BUCKET: outage.address, LOG_LEVEL: 'silent' } });
    const upload = await startUpload(server, await server.signIn({ role: 'editor' }), randomBytes(20 * MIB));
    return { outage, server, upload };
  }

  test('altogether, and is not called missing meanwhile', async () => {
    const { outage, server, upload } = await uploadThroughOutage();
    await upload.send(server, 0, 9 * MIB);

    outage.hits = () => true;
    expect((await upload.ask(server, 'HEAD')).status).toBe(500);
    outage.hits = () => false;

    expect(await upload.send(server, 9 * MIB)).toBe(204);
    expect(await upload.isIntact(server)).toBe(true);
  });

  test('to store a part in the middle', async () => {
    const { outage, server, upload } = await uploadThroughOutage();

    outage.hits = ({ url }) => url.includes('partNumber=2');
    expect(await upload.send(server, 0)).toBe(500);
    outage.hits = () => false;

    expect(await upload.offset(server)).toBe(8 * MIB);
    await upload.send(server, 8 * MIB);
    expect(await upload.isIntact(server)).toBe(true);
  });

  test('to join the parts', async () => {
    const { outage, server, upload } = await uploadThroughOutage();

    outage.hits = ({ method }) => method === 'POST';
    expect(await upload.send(server, 0)).toBe(500);
    outage.hits = () => false;

    expect(await upload.offset(server)).toBe(20 * MIB);
    expect(await upload.isIntact(server)).toBe(true);
  });
});
