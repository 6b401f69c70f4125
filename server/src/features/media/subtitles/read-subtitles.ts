import { ApiError } from '@movietv/domain/errors';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { isAss, readAss } from './ass';
import { BadTimeError, type CueTrack } from './cue';
import { languageOfCues, languageOfFileName } from './language';
import { isSami, readSami } from './sami';
import { isSrtOrVtt, readSrtOrVtt } from './srt-and-vtt';

/** Reads SRT, WebVTT, ASS or SMI. The content decides the format, since files are often misnamed. */
export function readSubtitles(bytes: Buffer, fileName: string): CueTrack[] {
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw new ApiError('subtitle_unreadable', { fileName });

  const tracks = readTracks(iconv.decode(bytes, encoding).replace(/\r{1,2}\n|\r/g, '\n'), fileName)
    .map(({ language, cues }) => ({ language, cues: cues.filter(({ text }) => text) }))
    .filter(({ cues }) => cues.length > 0);
  if (tracks.length === 0) throw new ApiError('subtitle_empty', { fileName });

  const named = tracks.length === 1 ? languageOfFileName(fileName) : null;
  return tracks.map(({ language, cues }) => ({
    language: named ?? language ?? languageOfCues(cues),
    cues: cues.sort((a, b) => a.startMs - b.startMs),
  }));
}

function readTracks(source: string, fileName: string): CueTrack[] {
  try {
    if (isSami(source)) return readSami(source);
    if (isSrtOrVtt(source)) return [{ language: null, cues: readSrtOrVtt(source) }];
    if (isAss(source)) return [{ language: null, cues: readAss(source) }];
  } catch (error) {
    throw error instanceof BadTimeError
      ? new ApiError('subtitle_bad_time', { fileName, line: error.line })
      : error;
  }
  throw new ApiError('subtitle_unreadable', { fileName });
}
