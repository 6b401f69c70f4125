/** A phone has all of the app's code from the start. */
export const usePreloaded: (loaders: (() => Promise<unknown>)[], when: { afterMs: number }) => void = () =>
  undefined;
