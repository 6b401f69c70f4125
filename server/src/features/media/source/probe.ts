import { ApiError } from '@movietv/domain/errors';
import { z } from 'zod';
import { FfmpegError, ffprobe } from '../ffmpeg';
import { inputArgs, whyUnopened } from './input';

/** `30000/1001` or `4:3` as a number, and 0 for what ffprobe does not know. */
const ratio = z
  .string()
  .default('')
  .transform((text) => {
    const [above = 0, below = 0] = text.split(/[/:]/).map(Number);
    return below > 0 ? above / below : 0;
  });

const figure = z.coerce.number().default(0);

const stream = z.object({
  index: z.number(),
  codec_type: z.string().default(''),
  codec_name: z.string().default(''),
  codec_tag_string: z.string().default(''),
  profile: z.string().default(''),
  level: z.number().default(0),
  width: z.number().default(0),
  height: z.number().default(0),
  sample_aspect_ratio: ratio.transform((value) => value || 1),
  pix_fmt: z.string().default(''),
  field_order: z.string().default(''),
  color_range: z.string().default(''),
  color_space: z.string().default(''),
  color_transfer: z.string().default(''),
  color_primaries: z.string().default(''),
  r_frame_rate: ratio,
  avg_frame_rate: ratio,
  time_base: ratio,
  nb_frames: figure,
  duration: figure,
  closed_captions: z.number().default(0),
  channels: z.number().default(0),
  channel_layout: z.string().default(''),
  disposition: z.record(z.string(), z.number()).default({}),
  tags: z.record(z.string(), z.string()).default({}),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});
export type Stream = z.output<typeof stream>;

const headers = z.object({
  format: z.object({ format_name: z.string(), start_time: figure, duration: figure, size: figure }),
  streams: z.array(stream),
});
export type Headers = z.output<typeof headers>;

/** What a file says about itself. */
export async function probe(path: string, signal: AbortSignal): Promise<Headers> {
  let json = '';
  try {
    await ffprobe(['-show_format', '-show_streams', '-of', 'json', ...inputArgs(path)], {
      signal,
      onLine: (line) => (json += line),
    });
  } catch (cause) {
    if (!(cause instanceof FfmpegError && cause.gaveUp)) throw cause;
    throw new ApiError(await whyUnopened(path, cause.log), {}, { cause });
  }
  return headers.parse(JSON.parse(json));
}

export const isInterlaced = (picture: Stream): boolean => /^[tb]{2}$/.test(picture.field_order);

export const isHdr = (picture: Stream): boolean =>
  ['smpte2084', 'arib-std-b67'].includes(picture.color_transfer);

/** Undefined if the file asks for no turning or mirroring at all. */
export const rotationOf = (picture: Stream): number | undefined =>
  picture.side_data_list.find(({ rotation }) => rotation !== undefined)?.rotation;
