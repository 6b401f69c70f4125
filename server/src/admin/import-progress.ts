import { requireVideo } from '../features/media/find-videos';
import type { Database } from '../infra/database';

/** Shows an encode's progress on stderr while `work` runs: on one line in a terminal, and line by line in a log. */
export async function withProgress<Result>(
  db: Database,
  key: string,
  label: string,
  work: Promise<Result>,
): Promise<Result> {
  const { isTTY } = process.stderr;
  const clearLine = isTTY ? '\r\x1b[K' : '';
  let working = true;

  async function show(): Promise<void> {
    const { progress, secondsLeft, rungs } = await requireVideo(db, key);
    const facts = [
      `${Math.floor(progress * 100)}%`,
      secondsLeft &&
        `about ${secondsLeft < 90 ? `${secondsLeft} s` : `${Math.round(secondsLeft / 60)} min`} left`,
      rungs.length > 0 && 'can be previewed',
    ];
    if (working)
      process.stderr.write(`${clearLine}${label}: ${facts.filter(Boolean).join(', ')}${isTTY ? '' : '\n'}`);
  }

  // If the database is out of reach, the work itself says so.
  const tryToShow = (): void => void show().catch(() => {});
  const timer = setInterval(tryToShow, isTTY ? 1000 : 3000);
  tryToShow();
  try {
    return await work;
  } finally {
    working = false;
    clearInterval(timer);
    process.stderr.write(clearLine);
  }
}
