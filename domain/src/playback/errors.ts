export const playbackErrors = {} as const;
