import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ffmpeg, flags } from '../ffmpeg';
import { labelTrack } from '../hls/track-label';
import { inputArgs } from '../source/input';
import type { Source } from '../source/inspect';
import { addSubtitleTracks, type NewSubtitleTrack } from '../subtitle-tracks';
import { readAss } from '../subtitles/ass';
import { readSrtOrVtt } from '../subtitles/srt-and-vtt';
import type { Packaging } from './package-video';
import type { Workspace } from './workspace';

const SRT = { format: 'srt', read: readSrtOrVtt };

/** The text codecs. They are copied out wherever we can read them, since ffmpeg's decoders drop cues. */
const EXTRACTIONS = new Map([
  ['subrip', { codec: 'copy', ...SRT }],
  ['ass', { codec: 'copy', format: 'ass', read: readAss }],
  ['webvtt', { codec: 'copy', format: 'webvtt', read: readSrtOrVtt }],
  ['mov_text', { codec: 'srt', ...SRT }],
  ['text', { codec: 'srt', ...SRT }],
]);

/** What editors call the usual codecs that cannot become WebVTT. */
const FORMAT_NAMES = new Map([
  ['dvb_teletext', 'teletext'],
  ['dvb_subtitle', 'DVB'],
  ['dvd_subtitle', 'VobSub'],
  ['hdmv_pgs_subtitle', 'PGS'],
  ['eia_608', 'CEA-608'],
]);

export async function publishEmbeddedSubtitles({
  core,
  attempt,
  source,
  workspace,
}: Packaging): Promise<void> {
  if (attempt.video.subtitleTracks.some(({ embedded }) => embedded)) return;
  const tracks = await extract(source, workspace);
  await attempt.save({ leftOutSubtitles: leftOutOf(source) }, async (db, { key }) => {
    if (tracks.length > 0) await addSubtitleTracks({ ...core, db }, key, tracks);
  });
}

function leftOutOf({ subtitles, picture }: Source): string[] {
  const names = subtitles
    .filter(({ codec_name }) => !EXTRACTIONS.has(codec_name))
    .map(({ codec_name, codec_tag_string, tags }) => {
      const format = FORMAT_NAMES.get(codec_name) ?? (codec_name || codec_tag_string);
      const { name } = labelTrack({ name: tags.title, language: tags.language }, '', []);
      return name ? `${name} (${format})` : format;
    });
  return picture.closed_captions ? [...names, 'CEA-608/708'] : names;
}

async function extract(source: Source, workspace: Workspace): Promise<NewSubtitleTrack[]> {
  const streams = source.subtitles.flatMap(({ index, codec_name, tags }) => {
    const extraction = EXTRACTIONS.get(codec_name);
    return extraction ? [{ ...extraction, index, tags, file: `embedded-${index}` }] : [];
  });
  if (streams.length === 0) return [];

  const outputs = streams.flatMap(({ index, codec, format, file }) => [
    ...flags({ map: `0:${index}`, c: codec, f: format }),
    file,
  ]);
  await ffmpeg([...inputArgs(source.path), ...outputs], workspace);

  const tracks: NewSubtitleTrack[] = [];
  for (const { file, read, tags } of streams) {
    const path = join(workspace.cwd, file);
    const cues = read((await readFile(path, 'utf8')).replaceAll('\r', '')).filter(({ text }) => text);
    if (cues.length > 0) tracks.push({ name: tags.title, language: tags.language, cues, embedded: true });
  }
  return tracks;
}
