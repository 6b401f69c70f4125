/** Only a browser has one. */
export const useBrowserBack: (onBack: (() => void) | null) => void = () => undefined;
