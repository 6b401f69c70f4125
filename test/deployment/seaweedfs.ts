import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import { vi } from 'vitest';
import which from 'which';
import { freePort } from '../support/free-port';

const HOST = '127.0.0.1';

/** An S3-compatible store on loopback. Its credentials go into the environment, where the AWS SDK looks. */
export async function startSeaweedFs() {
  if (!which.sync('weed', { nothrow: true })) {
    throw new Error("These tests need SeaweedFS's `weed` on PATH. conda-forge has it, as seaweedfs.");
  }
  Object.assign(process.env, {
    AWS_ACCESS_KEY_ID: 'movietv',
    AWS_SECRET_ACCESS_KEY: randomUUID(),
    AWS_REGION: 'us-east-1',
    AWS_PROFILE: '',
    AWS_EC2_METADATA_DISABLED: 'true',
  });
  const dir = await mkdtemp(join(tmpdir(), 'movietv-s3-'));
  const options = {
    dir,
    ip: HOST,
    'ip.bind': HOST,
    'master.telemetry': false,
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 500,
    'filer.localSocket': join(dir, 'filer.sock'),
    s3: true,
    's3.localSocket': join(dir, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    options[`${part}.port`] = await freePort();
    options[`${part}.port.grpc`] = await freePort();
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const weed = execa('weed', [`-logdir=${dir}`, 'server', ...flags], {
    cwd: dir,
    stdio: 'ignore',
    reject: false,
  });
  async function stop() {
    weed.kill('SIGKILL');
    await weed;
    await rm(dir, { recursive: true });
  }

  const endpoint = `http://${HOST}:${options['s3.port']}`;
  const client = new S3({ endpoint, forcePathStyle: true });
  async function createBucket() {
    const Bucket = randomUUID();
    await client.createBucket({ Bucket });
    await client.putObject({ Bucket, Key: 'ready', Body: 'Its volumes take writes.' });
    await client.deleteObject({ Bucket, Key: 'ready' });
    return {
      address: `${endpoint}/${Bucket}`,
      /** The keys of its objects, and of its unfinished multipart uploads. */
      async stored() {
        const { Contents = [] } = await client.listObjectsV2({ Bucket });
        const { Uploads = [] } = await client.listMultipartUploads({ Bucket });
        return [...Contents, ...Uploads].map(({ Key }) => Key);
      },
    };
  }

  try {
    await vi.waitFor(createBucket, { timeout: 90_000, interval: 250 });
  } catch (error) {
    await stop();
    throw error;
  }
  return { createBucket, stop };
}
