import type { Track } from '@movietv/domain/media/video';
import type { BitRates, VideoRow } from '../tables';
import { audioName, playlistFile, rungName, subtitleName } from './files';

const AAC_CODEC = 'mp4a.40.2';

type Renditions = Pick<VideoRow, 'rungs' | 'audioTracks' | 'subtitleTracks'>;

/**
 * The lightest rung is listed first, since players start on that one.
 * With a `quality` that the video has, only that rung is listed.
 */
export function masterPlaylist({ rungs, audioTracks, subtitleTracks }: Renditions, quality?: number): string {
  const chosen = rungs.find((rung) => rung.quality === quality);
  const hasAudio = audioTracks.length > 0;
  const audioRate = (rate: keyof BitRates): number => Math.max(0, ...audioTracks.map((track) => track[rate]));

  const audio = audioTracks.map((track, position) =>
    tag('MEDIA', [
      'TYPE=AUDIO,GROUP-ID="audio",CHANNELS="2"',
      position === 0 && 'DEFAULT=YES',
      ...trackAttributes(track, audioTracks, audioName(position)),
    ]),
  );
  const subtitles = subtitleTracks.map((track) =>
    tag('MEDIA', [
      'TYPE=SUBTITLES,GROUP-ID="subtitles"',
      ...trackAttributes(track, subtitleTracks, subtitleName(track)),
    ]),
  );
  const variants = (chosen ? [chosen] : rungs).flatMap((rung) => [
    tag('STREAM-INF', [
      `BANDWIDTH=${rung.peakRate + audioRate('peakRate')}`,
      `AVERAGE-BANDWIDTH=${rung.averageRate + audioRate('averageRate')}`,
      `CODECS="${hasAudio ? `${rung.codec},${AAC_CODEC}` : rung.codec}"`,
      `RESOLUTION=${rung.width}x${rung.height}`,
      `FRAME-RATE=${rung.frameRate.toFixed(3)}`,
      hasAudio && 'AUDIO="audio"',
      subtitles.length > 0 && 'SUBTITLES="subtitles"',
      'CLOSED-CAPTIONS=NONE',
    ]),
    playlistFile(rungName(rung)),
  ]);
  const head = ['#EXTM3U', '#EXT-X-VERSION:7', '#EXT-X-INDEPENDENT-SEGMENTS'];
  return [...head, ...audio, ...subtitles, ...variants, ''].join('\n');
}

type Attribute = string | false | null;

const tag = (name: string, attributes: Attribute[]): string =>
  `#EXT-X-${name}:${attributes.filter(Boolean).join(',')}`;

function trackAttributes(track: Track, group: Track[], rendition: string): Attribute[] {
  const isFirstOfLanguage = group.find(({ language }) => language === track.language) === track;
  return [
    `NAME="${track.name}"`,
    track.language && `LANGUAGE="${track.language}"`,
    isFirstOfLanguage && 'AUTOSELECT=YES',
    `URI="${playlistFile(rendition)}"`,
  ];
}
