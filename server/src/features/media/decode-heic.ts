import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

/** The decoder is synchronous WebAssembly, which would hold up every request for a second or more. */
const THREAD = `
  const { parentPort, workerData: { library, buffer } } = require('node:worker_threads');
  require(library)({ buffer }).then((image) => parentPort.postMessage(image, [image.data.buffer]));
`;

interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** A photo takes hundreds of megabytes to decode, so they take turns. */
const inTurn = pLimit(1);

/** sharp reads a HEIC's header and its colour `profile`, but has no HEVC decoder. */
export async function decodeHeic(buffer: Buffer, profile: Buffer | undefined): Promise<Sharp> {
  const { data, width, height } = await inTurn(decodeInThread, buffer);
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return profile ? withProfile(image, profile) : image;
}

async function decodeInThread(buffer: Buffer): Promise<Pixels> {
  const library = createRequire(import.meta.url).resolve('heic-decode');
  const thread = new Worker(THREAD, { eval: true, execArgv: [], workerData: { library, buffer } });
  const [pixels] = (await once(thread, 'message')) as [Pixels];
  return pixels;
}

/** iPhones shoot in Display P3. sharp takes a source's profile only from a file, here a JPEG's APP2 segment. */
async function withProfile(image: Sharp, profile: Buffer): Promise<Sharp> {
  const segment = Buffer.concat([Buffer.from('\xff\xe2..ICC_PROFILE\0\x01\x01', 'latin1'), profile]);
  if (segment.length > 0xffff) return image;
  segment.writeUInt16BE(segment.length - 2, 2);
  const jpeg = await image.jpeg({ quality: 98, chromaSubsampling: '4:4:4' }).toBuffer();
  return sharp(Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]));
}
