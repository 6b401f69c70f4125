import type { Topic } from '../../infra/bus';

/**
 * A viewer has lost a sign-in or an entitlement. Whatever a process holds open for them
 * (playbacks, sockets) must be checked against the database again.
 */
export const accessEnded: Topic<{ userId: string }> = { name: 'access-ended' };
