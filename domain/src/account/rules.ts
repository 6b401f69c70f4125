import { DAY_SEC, secondsUntil } from '../time';

export const DELETION_DAYS = 30;

/** A day early, so that an outage of the workers does not carry a request past its promise. */
export const AUTOMATIC_DELETION_DAYS = DELETION_DAYS - 1;

export const deletionDueAt = (requestedAt: Date | string): Date =>
  new Date(+new Date(requestedAt) + DELETION_DAYS * DAY_SEC * 1000);

export const deletionDaysLeft = (requestedAt: Date, now: Date): number =>
  Math.ceil(secondsUntil(deletionDueAt(requestedAt), now) / DAY_SEC);
