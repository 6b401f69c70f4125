export const liveErrors = {} as const;
