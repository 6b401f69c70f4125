import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const captionOf = ({ language, frame }) => `${language} ${frame.name}`;

export async function writeContactSheet(path, { width, height, step }, shots) {
  const placed = shots.map((shot) => {
    const steps = Number(shot.language !== shots[0].language);
    return { shot, left: shot.frame.left + steps * step.left, top: shot.frame.top + steps * step.top };
  });
  const pictures = placed.map(async ({ shot: { image, frame }, left, top }) => {
    const scaled = sharp(image).resize(Math.round(frame.width * frame.zoom));
    return { input: await scaled.png({ compressionLevel: 0 }).toBuffer(), left, top };
  });
  const captions = placed.map(
    ({ shot, left, top }) => `<text x="${left}" y="${top - 5}">${captionOf(shot)}</text>`,
  );
  const svg = `<svg width="${width}" height="${height}" font-family="sans-serif" font-size="15">${captions.join('')}</svg>`;
  await mkdir(dirname(path), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#b9b9c4' } })
    .composite([...(await Promise.all(pictures)), { input: Buffer.from(svg) }])
    .jpeg({ quality: 88 })
    .toFile(path);
}

/** Each fault once, with the frames that have it. */
export function listFaults(shots) {
  const where = (fault) => shots.filter(({ faults }) => faults.includes(fault)).map(captionOf);
  return [...new Set(shots.flatMap(({ faults }) => faults))].map(
    (fault) => `${fault} (${where(fault).join(', ')})`,
  );
}
