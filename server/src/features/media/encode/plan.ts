import type { Rung } from '@movietv/domain/media/video';
import type { Size, Source } from '../source/inspect';
import { canCopy } from './can-copy';
import { ladderFor, previewRung } from './ladder';

/** Decoding a picture, against encoding one of the same size. */
const DECODING_WORK = 0.3;
const COPYING_WORK = 0.03;

/** One run of ffmpeg. It decodes the source once, however many rungs it makes. */
export interface Pass {
  /** Largest first, since each is scaled from the one before. */
  rungs: Rung[];
  /** `match` encodes frame for frame with a copied rung, and cuts where that one is cut. */
  method: 'encode' | 'copy' | 'match';
  sounds: Source['sounds'];
}

/** The first pass is the quickest way to something that an editor can watch. The second makes any other rungs. */
export function planPasses(source: Source): [preview: Pass, rest: Pass] {
  const ladder = ladderFor(source.size);
  const copies = canCopy(source, ladder[0]);
  const first = copies ? ladder[0] : previewRung(ladder);
  return [
    { rungs: [first], method: copies ? 'copy' : 'encode', sounds: source.sounds },
    { rungs: ladder.filter((rung) => rung !== first), method: copies ? 'match' : 'encode', sounds: [] },
  ];
}

const pixels = ({ width, height }: Size): number => width * height;

/** A guess at how long a pass takes beside the others, for the progress bar. */
export function workOf({ rungs, method }: Pass, source: Source): number {
  if (rungs.length === 0) return 0;
  if (method === 'copy') return pixels(source.size) * COPYING_WORK;
  return rungs.reduce((work, rung) => work + pixels(rung), pixels(source.size) * DECODING_WORK);
}
