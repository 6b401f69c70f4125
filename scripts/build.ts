import { join } from 'node:path';
import server from '@movietv/server/package.json' with { type: 'json' };
import { build } from 'esbuild';
import { compressWeb } from './compress-web';
import { exportWeb } from './export-web';

const SERVER_DIR = join(import.meta.dirname, '../server');
const WEB_DIR = join(SERVER_DIR, 'dist/web');

await build({
  entryPoints: [join(SERVER_DIR, 'src/main.ts')],
  outdir: join(SERVER_DIR, 'dist'),
  bundle: true,
  // In a single file, the packages of a module that is imported on demand would load at start.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(server.dependencies).filter((name) => !name.startsWith('@movietv/')),
});

await exportWeb(WEB_DIR, { stdio: 'inherit' });
await compressWeb(WEB_DIR);
