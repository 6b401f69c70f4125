import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportWeb } from '../scripts/export-web';

const ROOT = join(import.meta.dirname, '..');
const FOLDERS = ['app/src', 'app/bundler', 'app/public', 'app/assets', 'domain/src', 'scripts'];
const FILES = ['app/app.json', 'app/app.config.js', 'app/metro.config.js', 'package-lock.json'];

export const WEB_DIR = join(ROOT, '.data/web');

/** Exports the web app for browser tests and benchmarks, unless it was last exported from the same sources. */
export default async function buildWeb(): Promise<void> {
  const stamp = join(WEB_DIR, `.${sourcesHash()}`);
  if (existsSync(stamp)) return;
  await exportWeb(WEB_DIR);
  writeFileSync(stamp, '');
}

function sourcesHash(): string {
  const sources = FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .map((entry) => join(entry.parentPath, entry.name));
  const hash = createHash('sha1');
  for (const path of [...sources, ...FILES.map((file) => join(ROOT, file))])
    hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}
