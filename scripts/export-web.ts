import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import type { Options } from 'execa';
import { APP_DIR, expo } from './expo';

const SCRIPTS = '/_expo/static/js/web';

/** Builds the web app into `folder`, with the service worker that keeps it in a browser. */
export async function exportWeb(folder: string, options?: Options): Promise<void> {
  await expo(['export', '--platform', 'web', '--output-dir', folder], options);
  await writeServiceWorker(folder);
}

export async function writeServiceWorker(folder: string): Promise<void> {
  await build({
    entryPoints: [join(APP_DIR, 'src/platform/service-worker/worker.web.ts')],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(await filesToKeep(folder)) },
  });
}

/** Scripts are named by their content, and need no revision. Sentry's is large, and of no use offline. */
async function filesToKeep(folder: string): Promise<object[]> {
  const page = await readFile(join(folder, 'index.html'));
  const hash = createHash('sha256').update(page).digest('base64');
  const scripts = (await readdir(join(folder, SCRIPTS))).filter((name) => !name.startsWith('sentry-'));
  return [
    // Halfway through a deploy, another process may send another version's page, whose scripts are not these.
    { url: '/index.html', revision: hash, integrity: `sha256-${hash}` },
    ...scripts.map((name) => ({ url: `${SCRIPTS}/${name}`, revision: null })),
  ];
}
