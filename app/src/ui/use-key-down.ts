/** Only a browser has keyboard shortcuts. */
export const useKeyDown: (onKey: (event: KeyboardEvent) => void) => void = () => undefined;
