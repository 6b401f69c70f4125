/** Empty for a web build that the server itself serves. A phone build must set it. */
export const SERVER_ORIGIN = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/$/, '');

/** The server gives addresses of media as paths. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? SERVER_ORIGIN + path : path);
