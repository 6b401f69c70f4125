import { randomBytes } from 'node:crypto';
import { ApiError } from '@movietv/domain/errors';
import { IMAGE_WIDTHS } from '@movietv/domain/media/image-address';
import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { Core } from '../../infra/core';
import type { Database } from '../../infra/database';
import { enqueue } from '../../infra/jobs';
import { removeFiles } from '../../infra/storage/remove-files';
import { decodeImage } from './decode-image';

/** Stores an image upright, in sRGB and without metadata, in every width that screens need. Gives its key. */
export async function storeImage({ storage }: Pick<Core, 'storage'>, bytes: Buffer): Promise<string> {
  const image = await decodeImage(bytes, Math.max(...IMAGE_WIDTHS));
  const key = `images/${randomBytes(16).toString('hex')}.${await placeholderOf(image)}`;
  try {
    for (const width of IMAGE_WIDTHS) {
      const sized = image.clone().resize({ width, withoutEnlargement: true });
      await storage.put(`${key}/${width}.webp`, await sized.webp({ effort: 2 }).toBuffer());
    }
  } catch (error) {
    await storage.remove(key);
    throw error;
  }
  return key;
}

/** Stores an image for `attach` to point a row at. If that is refused, no file is left behind. */
export async function attachImage<Result>(
  core: Pick<Core, 'db' | 'storage'>,
  bytes: Buffer,
  attach: (transaction: Database, key: string) => Promise<Result>,
): Promise<Result> {
  const key = await storeImage(core, bytes);
  try {
    return await core.db.transaction().execute((transaction) => attach(transaction, key));
  } catch (error) {
    // After any other failure, such as a lost connection, the row may have been saved.
    if (error instanceof ApiError) await core.storage.remove(key);
    throw error;
  }
}

/** Call it in the transaction that stops pointing to these images. */
export async function releaseImages(transaction: Database, images: (string | null)[]): Promise<void> {
  const keys = images.filter((key) => key !== null);
  if (keys.length > 0) await enqueue(transaction, removeFiles, { keys });
}

async function placeholderOf(image: Sharp): Promise<string> {
  const small = image.clone().resize(64, 64, { fit: 'inside' }).ensureAlpha();
  const { data, info } = await small.raw().toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64url');
}
