/** On a phone, only one copy of the app runs. */
export const watchOtherTabs: (onStored: (key: string) => void) => () => void = () => () => undefined;
