/** A phone has no window to name. */
export const usePageTitle: (title: string | undefined) => void = () => undefined;
