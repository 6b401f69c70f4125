import { WEB_DIR } from '../../../dev/web-build';
import { test as base } from '../browser-test';
import { LIVE_ENV } from '../live';
import { startTestServer } from '../test-server';
import { createGuide } from './guide';
import { fillWorld } from './world';

/** These tests share one server, which is filled once. */
export const test = base.extend({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer({
        worker: true,
        env: { WEB_DIR, ...LIVE_ENV, HELP_LINE: '02-0000-0000' },
      });
      await use({ server, ...(await fillWorld(server)) });
      await server.close();
    },
    { scope: 'worker' },
  ],
  server: ({ world }, use) => use(world.server),
  guide: ({ page, world }, use) => use(createGuide(page, world)),
});
