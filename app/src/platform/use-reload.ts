/** A phone has all of the app's code from the start, and never needs to fetch it anew. */
export const useReload: (wanted: boolean) => { failing: boolean; reload: () => void } = () => ({
  failing: true,
  reload: () => undefined,
});
