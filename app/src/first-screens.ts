/** Where a viewer goes from Home. A browser fetches their code ahead, so that they open at once. */
export const loadFirstScreens = (): Promise<unknown> =>
  Promise.all([
    import('./app/(viewer)/title/[titleId]'),
    import('./app/(viewer)/watch/[episodeId]'),
    import('./app/(viewer)/browse/[kind]'),
    import('./app/(viewer)/(tabs)/live'),
    import('./app/(viewer)/(tabs)/search'),
    import('./app/(viewer)/(tabs)/my'),
  ]);
