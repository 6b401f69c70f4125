import { WEB_DIR } from '../../../dev/web-build';
import { test as base, expect, openAs } from '../browser-test';
import { LIVE_ENV } from '../live';
import { startTestServer } from '../test-server';
import { expectFramesToAdvance } from '../video';
import { fillWorld } from './world';

/** These tests share one server, which is filled once. */
export const test = base.extend({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer({ worker: true, env: { WEB_DIR, ...LIVE_ENV } });
      await use({ server, ...(await fillWorld(server)) });
      await server.close();
    },
    { scope: 'worker' },
  ],
  server: ({ world }, use) => use(world.server),
  /** The last control whose name holds these words. */
  control: ({ page }, use) => use((name, role = 'button') => page.getByRole(role, { name }).last()),
  guide: ({ page, world, control }, use) => use(createGuide(page, world, control)),
});

function createGuide(page, world, control) {
  const loaded = () => expect(control('Loading', 'progressbar')).toBeHidden();

  /** A player is paused, so that its controls stay. */
  async function open({ as, path, plays }) {
    await (as ? openAs(page, world.people[as], path(world)) : page.goto(path(world)));
    if (plays) {
      await expectFramesToAdvance(page);
      await control('Pause').press('Enter');
    }
    await page.getByRole('heading').first().waitFor();
    await loaded();
  }

  return { page, control, loaded, open };
}
