const ANSWER_MS = 60_000;

type Signal = AbortSignal | undefined;

/** Expo's `fetch` has no time limit on either phone, so on a connection that has gone silent it would never end. */
export function withDeadline<Answer>(
  signal: Signal,
  send: (signal: Signal) => Promise<Answer>,
): Promise<Answer> {
  const overdue = new AbortController();
  const timer = setTimeout(() => overdue.abort(), ANSWER_MS);
  return send(signal ? AbortSignal.any([signal, overdue.signal]) : overdue.signal).finally(() =>
    clearTimeout(timer),
  );
}
