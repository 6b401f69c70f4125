/** For a query whose answer says what is on now, so that it moves on with the guide. */
export const FOLLOW_GUIDE = { refetchInterval: 60_000 };
