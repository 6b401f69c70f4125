/**
 * Takes the browser offline, and gives the function that reconnects it. The server hangs up as well, because
 * the first requests of a page that loads meanwhile slip past the browser's emulation.
 */
export async function goOffline(context, { http }) {
  const hangUp = (socket) => socket.destroy();
  await context.setOffline(true);
  http.server.on('connection', hangUp).closeAllConnections();
  return () => {
    http.server.off('connection', hangUp);
    return context.setOffline(false);
  };
}

/** Cuts the page off from the API. The app's own files stay reachable, as a phone's do. */
export const disconnect = (page) =>
  page.route(/\/(api\/|auth\/|health)/, (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.abort(),
  );
