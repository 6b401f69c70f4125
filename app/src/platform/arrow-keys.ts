/** A phone's system moves the focus with the arrow keys by itself. */
export const watchArrowKeys = (): (() => void) => () => undefined;
