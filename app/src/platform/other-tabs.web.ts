/** Tells of each key that another tab of this browser saves or removes. */
export function watchOtherTabs(onStored: (key: string) => void): () => void {
  const listener = ({ key }: StorageEvent): void => void (key && onStored(key));
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
