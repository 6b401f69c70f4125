export const playbackErrors = {
  signature_refused: 403,
  channel_off_air: 409,
  preview_not_ready: 409,
} as const;
