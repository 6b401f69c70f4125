export const clipsErrors = {} as const;
