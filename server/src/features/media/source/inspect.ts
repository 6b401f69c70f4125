import { ApiError } from '@movietv/domain/errors';
import { steadyFrameRate } from './frame-rate';
import { missesBytes } from './missing-bytes';
import { probe, rotationOf, type Stream } from './probe';
import { emptySpan, scan, type Scan, type Span } from './scan';
import { isTruncated } from './truncation';

/** Sound may outlast the picture by this much before the last frame is held for it. */
const SOUND_OVERHANG_SEC = 0.5;

/** Playlists and rows count in whole seconds. */
const MIN_SEC = 1;

export interface Size {
  width: number;
  height: number;
}

/** All that encoding needs to know about an editor's file. */
export interface Source {
  path: string;
  container: string;
  /** Reading it raised complaints. ffmpeg's decoder hides such damage, while a player's may stop at it. */
  hasFlaws: boolean;
  seconds: number;
  frameRate: number;
  /** As it is shown: upright, in square pixels. */
  size: Size;
  picture: Stream & Span & Pick<Scan, 'frameTimes' | 'keyframes' | 'idrFrames'>;
  /** The one that the file plays by default comes first. */
  sounds: (Stream & Span)[];
  subtitles: Stream[];
}

/** Reads a file through, and refuses one that is not a whole video. */
export async function inspect(path: string, signal: AbortSignal): Promise<Source> {
  const { format, streams } = await probe(path, signal);
  const ofType = (type: string): Stream[] => streams.filter((stream) => stream.codec_type === type);
  const soundStreams = ofType('audio')
    .filter(({ codec_name, channels }) => codec_name && channels > 0)
    .sort((a, b) => (b.disposition.default ?? 0) - (a.disposition.default ?? 0));
  const [pictureStream] = ofType('video')
    .filter(({ disposition }) => !disposition.attached_pic)
    .sort((a, b) => b.width * b.height - a.width * a.height);
  if (!pictureStream) throw new ApiError(soundStreams.length > 0 ? 'video_is_sound' : 'video_unreadable');
  if (!pictureStream.pix_fmt || !pictureStream.width) throw new ApiError('video_damaged');
  if (await missesBytes(path, format)) throw new ApiError('video_truncated');

  const { spans, log, ...frames } = await scan(path, pictureStream, soundStreams, signal);
  const spanAt = (position: number): Span => spans[position] ?? emptySpan();
  const picture = { ...pictureStream, ...spanAt(0), ...frames };
  const sounds = soundStreams
    .map((stream, position) => ({ ...stream, ...spanAt(position + 1) }))
    .filter(({ packets }) => packets > 0);

  const end = Math.max(picture.end, ...sounds.map((sound) => sound.end));
  if (isTruncated(format, picture, end, log)) throw new ApiError('video_truncated');
  if (picture.packets === 0) throw new ApiError('video_damaged');
  if (picture.packets === 1 && sounds.length === 0) throw new ApiError('video_is_image');

  return {
    path,
    container: format.format_name,
    hasFlaws: log !== '',
    seconds: Math.max(MIN_SEC, end > picture.end + SOUND_OVERHANG_SEC ? end : picture.end),
    frameRate: steadyFrameRate(picture, picture.frameTimes),
    size: shownSize(picture),
    picture,
    sounds,
    subtitles: ofType('subtitle'),
  };
}

function shownSize(picture: Stream): Size {
  const [width, height] = [picture.width * picture.sample_aspect_ratio, picture.height];
  const isSideways = Math.abs(rotationOf(picture) ?? 0) % 180 === 90;
  return isSideways ? { width: height, height: width } : { width, height };
}
