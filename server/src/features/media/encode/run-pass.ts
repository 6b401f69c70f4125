import type { Rung } from '@movietv/domain/media/video';
import { ffmpeg, flags, type RunOptions } from '../ffmpeg';
import { audioName, headerFile, playlistFile, rungName } from '../hls/files';
import { inputArgs } from '../source/input';
import type { Source } from '../source/inspect';
import { cutsOf, SEGMENT_SEC, soundSegmentSec } from './cuts';
import { pictureGraph } from './picture-filters';
import type { Pass } from './plan';
import { x264 } from './x264';

const AT_EVERY_KEYFRAME = 0.001;
const H264_SEI = 6;

/** Writes a pass's renditions into the working folder, and tells what share of it is done. */
export async function runPass(
  source: Source,
  pass: Pass,
  options: RunOptions,
  onProgress: (share: number) => void,
): Promise<void> {
  const pictures =
    pass.method === 'copy' ? pass.rungs.flatMap((rung) => copied(source, rung)) : encoded(source, pass);
  const sounds = pass.sounds.flatMap((sound, position) => stereo(source, sound, audioName(position)));
  await ffmpeg(['-progress', 'pipe:1', ...inputArgs(source.path), ...pictures, ...sounds, ...clock(source)], {
    ...options,
    onLine(line) {
      const [, frames] = /^frame=(\d+)/.exec(line) ?? [];
      if (frames) onProgress(Math.min(1, Number(frames) / source.frameRate / source.seconds));
    },
  });
}

function encoded(source: Source, pass: Pass): string[] {
  const outputs = pass.rungs.flatMap((rung) => [
    ...flags({ map: `[${rungName(rung)}]`, t: source.seconds.toFixed(3), fps_mode: 'cfr' }),
    ...x264(rung, source.frameRate, cutsOf(source, pass)),
    ...rendition(rungName(rung), AT_EVERY_KEYFRAME),
  ]);
  return ['-filter_complex', pictureGraph(source, pass), ...outputs];
}

/** Cameras write their make and position into SEI messages, which no player needs. */
const copied = ({ picture }: Source, rung: Rung): string[] => [
  ...flags({
    map: `0:${picture.index}`,
    c: 'copy',
    tag: 'avc1',
    bsf: `filter_units=remove_types=${H264_SEI}`,
  }),
  ...rendition(rungName(rung), SEGMENT_SEC),
];

/** Sound without gaps, from the video's first moment to its last. */
function stereo({ seconds }: Source, sound: Source['sounds'][number], name: string): string[] {
  const isStudioLayout = sound.channels > 8 && !sound.channel_layout;
  const filters = [
    // Unnamed channels cannot be mixed down. By custom, the first two are the stereo mix.
    ...(isStudioLayout ? ['pan=stereo|c0=c0|c1=c1'] : []),
    // Not aresample's first_pts, which pads from zero anew whenever a broadcast changes its channels.
    `asetpts='if(eq(N,0)*lt(T,${(sound.start + 0.1).toFixed(3)}),0,PTS)'`,
    'aresample=48000:async=1:min_hard_comp=0.04:rematrix_maxval=1',
    'aformat=channel_layouts=stereo',
    `apad=whole_dur=${seconds.toFixed(3)}`,
  ];
  return [
    ...flags({ map: `0:${sound.index}`, t: seconds.toFixed(3), af: filters.join(',') }),
    ...flags({ c: 'aac', aac_coder: 'fast', 'b:a': '128k' }),
    ...rendition(name, soundSegmentSec(seconds)),
  ];
}

/** ffmpeg times a broadcast stream by the tracks that it reads, so every pass reads the same ones. */
const clock = ({ sounds }: Source): string[] =>
  sounds.flatMap(({ index }) => [...flags({ map: `0:${index}`, c: 'copy', f: 'null' }), '-']);

const rendition = (name: string, segmentSec: number): string[] => [
  ...flags({
    map_metadata: -1,
    map_chapters: -1,
    // Otherwise each rendition is shifted by its own codec's delay, away from the others and the subtitles.
    avoid_negative_ts: 'disabled',
    f: 'hls',
    hls_time: segmentSec,
    hls_playlist_type: 'vod',
    hls_segment_type: 'fmp4',
    hls_segment_options: 'movflags=+skip_sidx',
    hls_fmp4_init_filename: headerFile(name),
    hls_segment_filename: `${name}-%d.m4s`,
  }),
  playlistFile(name),
];
