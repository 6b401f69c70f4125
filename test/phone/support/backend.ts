import * as rows from '../../support/rows';
import { startTestServer } from '../../support/test-server';

/** What a phone test needs from Node: the server, ways to fill it, and a `fetch` that is not jest-expo's stub. */
export async function startBackend() {
  return {
    ...rows,
    fetch,
    server: await startTestServer({ env: { HELP_LINE: '02-0000-0000' } }),
  };
}
