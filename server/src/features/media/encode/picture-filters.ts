import { rungName } from '../hls/files';
import type { Size, Source } from '../source/inspect';
import { isHdr, isInterlaced, type Stream } from '../source/probe';
import type { Pass } from './plan';

/** The brightness of white paper in an HDR picture (ITU-R BT.2408), which becomes white in ours. */
const HDR_WHITE_NITS = 203;

/** A graph with one output for each rung, labelled with its name. ffmpeg turns the picture upright itself. */
export function pictureGraph(source: Source, { rungs, method }: Pass): string {
  const chains = rungs.map((rung, step) => {
    const input = step === 0 ? `[0:${source.picture.index}]` : `[step${step}]`;
    const filters =
      step === 0 ? [...timing(source, method), ...colours(source.picture, rung)] : [scale(rung)];
    const output = `[${rungName(rung)}]`;
    const outputs = step === rungs.length - 1 ? output : `,split${output}[step${step + 1}]`;
    return `${input}${filters.join(',')},setsar=1${outputs}`;
  });
  return chains.join(';');
}

const scale = ({ width, height }: Size): string => `scale=${width}:${height}:flags=bicubic`;

/** Whole frames at a steady rate, the last one held for as long as the video lasts. */
function timing({ picture, frameRate, seconds }: Source, method: Pass['method']): string[] {
  if (method === 'match') return ['setpts=PTS-STARTPTS', `fps=${frameRate}`];
  const lastFrame = picture.frameTimes.reduce((latest, time) => Math.max(latest, time));
  return [
    `bwdif=mode=send_frame:deint=${isInterlaced(picture) ? 'all' : 'interlaced'}`,
    `fps=${frameRate}`,
    `tpad=stop_mode=clone:stop=${Math.max(0, Math.ceil((seconds - lastFrame) * frameRate))}`,
  ];
}

/** Scales to 8-bit, limited-range SDR that says which colours it means. */
function colours(picture: Stream, size: Size): string[] {
  if (isHdr(picture) || picture.color_primaries === 'bt2020') return [scale(size), ...narrowGamut(picture)];
  const matrix = matrixOf(picture);
  return [
    `${scale(size)}:in_color_matrix=${matrix}:out_color_matrix=${matrix}:out_range=tv`,
    'format=yuv420p',
    `setparams=range=tv:colorspace=${matrix}:color_primaries=${matrix}:color_trc=bt709`,
  ];
}

/** Where a file does not say, players go by its size. A rung has another size, so it must say. */
function matrixOf({ color_space, width, height }: Stream): string {
  if (['bt470bg', 'smpte170m'].includes(color_space)) return 'smpte170m';
  return color_space === 'bt709' || width >= 1024 || height > 576 ? 'bt709' : 'smpte170m';
}

function narrowGamut(picture: Stream): string[] {
  const transfer = isHdr(picture) ? picture.color_transfer : 'bt709';
  return [
    `zscale=tin=${transfer}:pin=bt2020:min=bt2020nc:t=linear:p=bt709:m=gbr:npl=${HDR_WHITE_NITS}`,
    'format=gbrpf32le',
    ...(isHdr(picture) ? ['tonemap=mobius:desat=0'] : []),
    'zscale=t=bt709:m=bt709:r=tv:dither=ordered',
    'format=yuv420p',
    'sidedata=delete',
  ];
}
