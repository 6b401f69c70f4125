import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import server from '@movietv/server/package.json' with { type: 'json' };
import { build } from 'esbuild';
import { expo } from './expo';

const SERVER_DIR = join(import.meta.dirname, '../server');
const WEB_DIR = join(SERVER_DIR, 'dist/web');

await build({
  entryPoints: [join(SERVER_DIR, 'src/main.ts')],
  outdir: join(SERVER_DIR, 'dist'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(server.dependencies).filter((name) => !name.startsWith('@movietv/')),
});

await expo(['export', '--platform', 'web', '--output-dir', WEB_DIR], { stdio: 'inherit' });

for (const name of await readdir(WEB_DIR, { recursive: true })) {
  if (!/\.(js|html|css)$/.test(name)) continue;
  const path = join(WEB_DIR, name);
  const content = await readFile(path);
  await writeFile(`${path}.br`, brotliCompressSync(content));
  await writeFile(`${path}.gz`, gzipSync(content, { level: 9 }));
}
