/** Whether the `next` of a link names a screen of this app, and so is safe to go on to. */
export const isOwnPath = (path: unknown): path is string =>
  typeof path === 'string' && /^(\/[\w-]+)+(\?.*)?$/.test(path);
