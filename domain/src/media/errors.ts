import { subtitleErrors } from './subtitle-errors';

/** Why an encode failed. */
export const videoFailures = {
  video_unreadable: 422,
  video_is_playlist: 422,
  video_is_sound: 422,
  video_is_image: 422,
  video_truncated: 422,
  video_damaged: 422,
  video_too_long: 422,
  video_source_gone: 410,
  video_disk_full: 507,
  video_encoder_failed: 500,
} as const;

export const mediaErrors = {
  ...videoFailures,
  ...subtitleErrors,
  upload_incomplete: 409,
  image_unreadable: 422,
  image_too_many_pixels: 422,
} as const;

/** Why an image can be refused. */
export const IMAGE_ERRORS = ['too_large', 'image_unreadable', 'image_too_many_pixels'] as const;
