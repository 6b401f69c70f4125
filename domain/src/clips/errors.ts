export const clipsErrors = {
  clip_too_short: 400,
  clip_too_long: 400,
  clip_outside_video: 400,
  too_many_clips: 409,
} as const;
