import { cp, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WEB_DIR } from '../../dev/web-build';
import { writeServiceWorker } from '../../scripts/export-web';
import { test as base, button, expect, openAs } from '../support/browser-test';
import { goOffline } from '../support/outage';
import { appIsKept, keptPaths } from '../support/service-worker';

const recursive = { recursive: true };

/** The same app, whose first script has another name. */
async function buildNextVersion(folder) {
  await cp(WEB_DIR, folder, recursive);
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  const [entry] = /[^"]+\/entry-\w+\.js/.exec(page);
  const renamed = entry.replace('entry-', 'entry-next-');
  await rename(join(folder, entry), join(folder, renamed));
  await writeFile(join(folder, 'index.html'), page.replace(entry, renamed));
  await writeServiceWorker(folder);
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async folders({}, use, testInfo) {
    const [served, next] = [testInfo.outputPath('served'), testInfo.outputPath('next')];
    await buildNextVersion(next);
    // The server lists its files when it starts.
    for (const version of [next, WEB_DIR]) await cp(version, served, recursive);
    await use({ served, next });
  },
  env: ({ folders }, use) => use({ WEB_DIR: folders.served }),
});

test.use({ serviceWorkers: 'allow' });

/** Gives the state in which the server's worker ends up. */
const installUpdate = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting;
    if (worker?.state === 'installing') await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker?.state ?? 'redundant';
  });

test('a new version is kept only whole, starts at the next load, and takes over once the tab has closed', async ({
  page,
  context,
  server,
  folders: { served, next },
}) => {
  const nextVersion = page.locator('script[src*="entry-next-"]');
  const keptEntries = async () => (await keptPaths(page)).filter((path) => path.includes('/entry-'));
  await openAs(page, await server.signIn(), '/profile');
  await appIsKept(page);

  // Halfway through a deploy, a new process sends the worker and an old one the page.
  await cp(join(next, 'service-worker.js'), join(served, 'service-worker.js'));
  expect(await installUpdate(page)).toBe('redundant');

  await rename(join(next, 'index.html'), join(served, 'index.html'));
  await expect.poll(() => installUpdate(page)).toBe('installed');
  expect(await keptEntries()).toHaveLength(2);
  await page.reload();
  await expect(nextVersion).toBeAttached();

  await page.goto('about:blank');
  const newest = context.serviceWorkers().at(-1);
  await expect.poll(() => newest.evaluate(() => self.serviceWorker.state)).toBe('activated');
  await goOffline(context, server);
  await page.goto('/profile');
  await expect(nextVersion).toBeAttached();
  await expect(button(page, 'Sign out')).toBeVisible();
  expect(await keptEntries()).toEqual([expect.stringContaining('entry-next-')]);
});
