import { ApiError } from '@movietv/domain/errors';
import { MAX_IMAGE_MEGAPIXELS } from '@movietv/domain/media/rules';
import sharp, { type Sharp } from 'sharp';
import { decodeHeic } from './decode-heic';

const FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];
const MAX_HEIGHT_TO_WIDTH = 4;

/** An image's bare pixels: upright, in sRGB, and at most `width` across. */
export async function decodeImage(bytes: Buffer, width: number): Promise<Sharp> {
  try {
    const { data, info } = await (
      await open(bytes)
    )
      .resize(width, width * MAX_HEIGHT_TO_WIDTH, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  } catch (cause) {
    throw cause instanceof ApiError ? cause : new ApiError('image_unreadable', {}, { cause });
  }
}

async function open(bytes: Buffer): Promise<Sharp> {
  const { format, compression, icc, width, height } = await sharp(bytes, {
    limitInputPixels: false,
  }).metadata();
  if (!FORMATS.includes(format)) throw new ApiError('image_unreadable');
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new ApiError('image_too_many_pixels', { width, height, megapixels: MAX_IMAGE_MEGAPIXELS });
  }
  return compression === 'hevc'
    ? decodeHeic(bytes, icc)
    : sharp(bytes, { autoOrient: true, failOn: 'error' });
}
