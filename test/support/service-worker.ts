/** Waits until the service worker holds all of the app, and answers for this page. */
export const appIsKept = (page) =>
  page.evaluate(async () => {
    const { serviceWorker } = navigator;
    if (!serviceWorker.controller)
      await new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
  });

/** The paths of everything that the worker keeps. */
export const keptPaths = (page) =>
  page.evaluate(async () => {
    const requests = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(requests)).flat().map(({ url }) => new URL(url).pathname);
  });
