import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';
import * as chat from '../../support/chat';
import * as films from '../../support/films';
import { insertChannel, LIVE_ENV, startLiveChannel } from '../../support/live';
import * as rows from '../../support/rows';
import { startTestServer } from '../../support/test-server';

/** Waits until `check` stops throwing, without the app's timers. */
async function eventually(check) {
  for (const deadline = Date.now() + 30_000; ; await sleep(20)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** What a phone test needs from Node: the server, ways to fill it, and what the native stand-ins are made of. */
export async function startBackend() {
  return {
    ...chat,
    ...films,
    ...rows,
    insertChannel,
    startLiveChannel,
    eventually,
    node: { fetch, readFile, setInterval, clearInterval, WebSocket },
    server: await startTestServer({ env: { ...LIVE_ENV, HELP_LINE: '02-0000-0000' } }),
  };
}
