import type * as phone from './request-deadline';

/** A browser gives up by itself. */
export const withDeadline: typeof phone.withDeadline = (signal, send) => send(signal);
