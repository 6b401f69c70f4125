import { randomBytes } from 'node:crypto';
import { IMAGE_WIDTHS } from '@movietv/domain/media/image-address';
import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { Core } from '../../infra/core';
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

async function placeholderOf(image: Sharp): Promise<string> {
  const small = image.clone().resize(64, 64, { fit: 'inside' }).ensureAlpha();
  const { data, info } = await small.raw().toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64url');
}
