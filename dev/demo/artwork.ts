import sharp from 'sharp';
import { createCanvas, toSvg, type Palette } from './art/canvas';
import { SCENES } from './art/scenes';

export interface Art {
  scene: keyof typeof SCENES;
  palette: Palette;
  /** Another seed gives another view of the same scene. */
  seed: string;
}

/** A JPEG drawn in code. It has no lettering, so it needs no font. */
export function drawArt({ scene, palette, seed }: Art, width: number, height: number): Promise<Buffer> {
  const canvas = createCanvas(palette, seed, Math.round((1000 * width) / height));
  const svg = toSvg(canvas, SCENES[scene](canvas).join(''));
  return sharp(Buffer.from(svg)).resize(width, height).jpeg({ quality: 92 }).toBuffer();
}

export const drawPoster = (art: Art): Promise<Buffer> => drawArt(art, 1000, 1500);
export const drawStill = (art: Art): Promise<Buffer> => drawArt(art, 1600, 900);
