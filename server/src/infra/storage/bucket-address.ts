import { z } from 'zod';

const ADDRESS = /^(?:s3:\/|(?<endpoint>https?:\/\/[^/@]+))\/(?<name>[\w.-]+)\/?$/i;

export interface BucketAddress {
  name: string;
  /** Left out for Amazon's own S3. */
  endpoint?: string;
}

export const bucketAddress = z
  .string()
  .trim()
  .regex(ADDRESS, 'It must be s3://BUCKET or https://HOST/BUCKET, with no folder or password')
  .transform((text): BucketAddress => {
    const { name = '', endpoint } = ADDRESS.exec(text)?.groups ?? {};
    return { name, endpoint };
  });
