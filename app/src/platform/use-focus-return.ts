/** On a phone the system looks after the focus. */
export const useFocusReturn = (): void => undefined;
