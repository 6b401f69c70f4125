import { S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import { SettingsError } from '../../settings';
import type { BucketAddress } from './bucket-address';

/** With the SDK's 50 sockets, 50 slow viewers would hold up everybody else. */
const AGENT = { maxSockets: Infinity };

export interface Bucket {
  name: string;
  client: S3;
  /** For a library that makes its own client, which then shares the connections and credentials. */
  clientConfig: S3ClientConfig;
}

/** The region and the credentials are found the AWS SDK's usual way. */
export async function openBucket({ name, endpoint }: BucketAddress): Promise<Bucket> {
  const config: S3ClientConfig = {
    endpoint,
    forcePathStyle: endpoint !== undefined,
    // Not every compatible store reads the checksums that the SDK would append to a stream.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 90_000, httpAgent: AGENT, httpsAgent: AGENT },
  };
  const client = new S3(config);
  try {
    await client.listObjectsV2({ Bucket: name, MaxKeys: 1 });
  } catch (cause) {
    throw new SettingsError(`MEDIA_BUCKET is not usable. ${String(cause)}`, { cause });
  }
  const { credentials, region, requestHandler } = client.config;
  return { name, client, clientConfig: { ...config, credentials, region, requestHandler } };
}

export function undefinedIfAbsent(error: Error): undefined {
  if (!['NotFound', 'NoSuchKey', 'NoSuchUpload'].includes(error.name)) throw error;
}
