/** A phone has all of the app's code from the start. */
export const usePreloaded: (stages: (() => Promise<unknown>)[][]) => void = () => undefined;
