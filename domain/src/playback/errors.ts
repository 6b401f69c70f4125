export const playbackErrors = {
  signature_refused: 403,
  preview_not_ready: 409,
} as const;
