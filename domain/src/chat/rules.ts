import { characters } from '../characters';
import { ApiError } from '../errors';
import { DAY_SEC, HOUR_SEC, MINUTE_SEC } from '../time';

export const MAX_MESSAGE_CHARACTERS = 200;
export const MESSAGE_WAIT_SEC = 2;
export const HISTORY_LENGTH = 100;
export const MAX_REPORTS_AN_HOUR = 100;
export const MAX_BLOCKED_VIEWERS = 500;
export const MAX_BLOCKED_WORDS = 5000;
export const MAX_WORD_CHARACTERS = 50;
export const TIME_OUTS_SEC = [10 * MINUTE_SEC, HOUR_SEC, DAY_SEC];

/** Holds 200 of the longest emoji, and still fits into one message between server processes. */
const MAX_MESSAGE_BYTES = 7000;

const messageText = characters(1, MAX_MESSAGE_CHARACTERS).refine(
  (text) => new TextEncoder().encode(text).length <= MAX_MESSAGE_BYTES,
);

/** What was typed, as it is stored and shown. */
export function requireMessageText(typed: string): string {
  const { data } = messageText.safeParse(typed);
  if (!data) throw new ApiError('message_length', { limit: MAX_MESSAGE_CHARACTERS });
  return data;
}
