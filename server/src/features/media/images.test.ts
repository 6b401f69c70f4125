import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { imagePlaceholder, imageUrl, sizedImageUrl } from '@movietv/domain/media/image-address';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect } from 'vitest';
import { outcomeOf, test } from '../../../../test/support/api-test';
import { storeImage } from './images';

const red = (width, height, alpha = 1) =>
  sharp({ create: { width, height, channels: 4, background: { r: 220, g: 30, b: 40, alpha } } });

async function served(server, bytes, width = 1280) {
  const url = sizedImageUrl(imageUrl(await storeImage(server.services, bytes)), width);
  const response = await fetch(server.origin + url);
  return { url, headers: response.headers, image: sharp(await response.arrayBuffer()) };
}

test('a photo comes out upright and without EXIF, at an address that caches keep', async ({ server }) => {
  const photo = red(900, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'Camera' } });
  const { url, headers, image } = await served(server, await photo.jpeg().toBuffer(), 300);
  const { format, width, height, exif } = await image.metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'webp', width: 320, height: 480 });
  expect(headers.get('cache-control')).toContain('immutable');
  expect(thumbHashToAverageRGBA(Buffer.from(imagePlaceholder(url), 'base64')).r).toBeCloseTo(220 / 255, 1);
});

test.for([
  ['CMYK', () => red(64, 64).withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer()],
  ['Display P3', () => red(64, 64).withIccProfile('p3').webp({ lossless: true }).toBuffer()],
  ['Display P3 HEIC', () => readFile('test/fixtures/red-in-display-p3.heic')],
  ['16-bit', () => red(64, 64).toColourspace('rgb16').png().toBuffer()],
])('a %s image keeps its colour in sRGB, and is not enlarged', async ([, bytes], { server }) => {
  const { image } = await served(server, await bytes());
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  expect([...data.subarray(0, 3)]).toEqual([220, 30, 40].map((value) => expect.closeTo(value, -1.4)));
  expect(info.width).toBe(64);
});

test('transparency is kept, also in a grey image', async ({ server }) => {
  const { image } = await served(server, await red(40, 30, 0.5).toColourspace('b-w').png().toBuffer());
  expect((await image.raw().toBuffer())[3]).toBe(128);
});

test('an image of 30,000 pixels square is refused by its header', async ({ server }) => {
  const png = await red(1, 1).png().toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await expect(storeImage(server.services, png)).rejects.toMatchObject({
    code: 'image_too_many_pixels',
    details: { width: 30_000, height: 30_000 },
  });
});

test('what is not a whole photo is refused', async ({ server }) => {
  const jpeg = await red(900, 600).jpeg().toBuffer();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const content of ['', 'plain words', drawing, jpeg.subarray(0, jpeg.length / 2)]) {
    expect(await outcomeOf(storeImage(server.services, Buffer.from(content)))).toBe('image_unreadable');
  }
});

test('the public route serves nothing but images', async ({ server }) => {
  await server.services.storage.put('videos/film/master.m3u8', Buffer.from('#EXTM3U'));
  for (const path of ['/images/unknown/160.webp', '/images/..%2Fvideos%2Ffilm/master.m3u8']) {
    expect((await fetch(server.origin + path)).status).toBe(404);
  }
});
