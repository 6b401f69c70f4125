const { join } = require('node:path');
const { buildSync } = require('esbuild');
const usedExports = require('./used-exports.json');

function trim(library, names) {
  const contents =
    library === 'zod'
      ? `import * as zod from 'zod'; export const z = { ${names.map((name) => `${name}: zod.${name}`)} };`
      : `export { ${names} } from '${library}';`;
  const outfile = join(__dirname, '../.expo/trimmed', `${library}.js`);
  buildSync({
    stdin: { contents, resolveDir: __dirname },
    outfile,
    bundle: true,
    platform: 'neutral',
    external: ['react', 'i18next', 'use-sync-external-store'],
  });
  return outfile;
}

/**
 * Metro bundles all that a library exports, such as zod's messages in fifty languages. This has esbuild
 * cut each library of used-exports.json down to the names listed there, and gives the file for each.
 */
exports.trimLibraries = () =>
  new Map(Object.entries(usedExports).map(([library, names]) => [library, trim(library, names)]));
