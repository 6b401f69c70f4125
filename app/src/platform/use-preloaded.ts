/** A phone has all of the app's code from the start. */
export const usePreloaded: (loaders: (() => Promise<unknown>)[]) => void = () => undefined;
