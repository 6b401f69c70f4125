export const MINUTE_SEC = 60;
export const HOUR_SEC = 60 * MINUTE_SEC;
export const DAY_SEC = 24 * HOUR_SEC;

/** Whole seconds left, rounded up, and 0 once the deadline has passed. */
export const secondsUntil = (deadline: Date | number, now: Date | number): number =>
  Math.max(0, Math.ceil((+deadline - +now) / 1000));
