export const adsErrors = {} as const;
