import type { ErrorCode, ErrorDetails } from '@movietv/domain/errors';

/** Why a file was not imported, as a sentence about it. */
export function refusalOf(
  fileName: string,
  { code, details }: { code: ErrorCode; details: ErrorDetails },
): string {
  const reasons: Partial<Record<ErrorCode, string>> = {
    video_unreadable: 'is not a video.',
    video_is_playlist: 'is a playlist that points to other files, not a video.',
    video_is_sound: 'is an audio file: it has sound but no video.',
    video_is_image: 'is a still image, not a video.',
    video_truncated: 'is truncated: the end of the file is missing. Copy or export it again.',
    video_damaged: 'cannot be decoded: it is damaged, copy-protected or in an unknown codec.',
    video_too_long: `is longer than the limit of ${String(details.maxSeconds)} seconds.`,
    video_source_gone: 'is no longer there.',
    video_disk_full: 'could not be stored, because the disk that holds MEDIA_DIR is full.',
    video_encoder_failed: 'could not be encoded. Check that ffmpeg 5.1 or later, with libx264, is on PATH.',
    subtitle_unreadable: 'is not an SRT, WebVTT, ASS or SMI file.',
    subtitle_empty: 'has no cues.',
    subtitle_bad_time: `has a time that cannot be read on line ${String(details.line)}.`,
  };
  return `${fileName} ${reasons[code] ?? `could not be imported (${code}).`}`;
}
