import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { PALETTES, type Palette } from './art/canvas';
import { drawArt, type Art } from './artwork';

const FPS = 24;
const SHOTS = 3;
const SHOT_SEC = 6;

/** Soft notes up a pentatonic scale, so that mute and the sleep timer's fade can be heard. */
const TUNE =
  "aevalsrc='0.12*exp(-4*mod(t,1))*sin(2*PI*mod(t,1)*220*pow(2,floor(mod(floor(t)*2,5)*2.4)/12))':s=48000";

export interface Footage {
  art: Art;
  seconds: number;
  height?: 360 | 720;
  signal?: AbortSignal;
}

/** The scene in its own light first, and then in others. */
export function shotOf(art: Art, index: number): Art {
  const palettes = Object.keys(PALETTES) as Palette[];
  const palette = palettes[(palettes.indexOf(art.palette) + index * 3) % palettes.length] ?? art.palette;
  return { ...art, palette, seed: `${art.seed} ${index}` };
}

/**
 * Hands `use` an MP4 of slow pans over drawn scenes, and removes it afterwards.
 * Only one short reel is encoded: the rest of its length repeats that.
 */
export async function withFootage<Result>(
  { art, seconds, height = 720, signal }: Footage,
  use: (file: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'movietv-footage-'));
  const ffmpeg = (words: string): Promise<unknown> =>
    execa('ffmpeg', ['-nostdin', '-v', 'error', ...words.split(/\s+/)], {
      cwd: folder,
      cancelSignal: signal,
    });
  const width = (height * 16) / 9;
  const frames = SHOT_SEC * FPS;
  try {
    const shots = Array.from({ length: SHOTS }, (_, index) => index);
    for (const shot of shots) {
      await writeFile(
        join(folder, `${shot}.jpg`),
        await drawArt(shotOf(art, shot), width + 2 * frames, height),
      );
    }
    const pan = `scale=out_range=tv:out_color_matrix=bt709,format=yuv420p,loop=${frames - 1}:1,setpts=N/${FPS}/TB,crop=${width}:${height}:2*n:0`;
    await ffmpeg(
      `${shots.map((shot) => `-framerate ${FPS} -i ${shot}.jpg`).join(' ')} -f lavfi -i ${TUNE}
      -filter_complex ${shots.map((shot) => `[${shot}]${pan}[s${shot}];`).join('')}${shots.map((shot) => `[s${shot}]`).join('')}concat=${SHOTS},setsar=1
      -t ${SHOTS * SHOT_SEC} -r ${FPS} -c:v libx264 -preset superfast -crf 25 -bf 0 -g ${2 * FPS} -sc_threshold 0
      -colorspace bt709 -color_primaries bt709 -color_trc bt709 -c:a pcm_s16le reel.mov`,
    );
    await ffmpeg(
      `-stream_loop -1 -i reel.mov -t ${seconds} -c:v copy -c:a aac -aac_coder fast -b:a 48k footage.mp4`,
    );
    return await use(join(folder, 'footage.mp4'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
