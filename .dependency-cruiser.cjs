const tests = '\\.test\\.tsx?$';

const wall = (name, from, to) => ({ name, severity: 'error', from: { pathNot: tests, ...from }, to });

/** An app layer may not import the layers named after it. */
const layer = (name, above) =>
  wall(`app-${name}`, { path: `^app/src/${name}/` }, { path: `^app/src/(${above.join('|')})/` });

module.exports = {
  forbidden: [
    wall('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    wall('all-imports-resolve', {}, { couldNotResolve: true, path: '^(@/|@movietv/|\\.)' }),
    wall('domain-does-no-io', { path: '^domain/' }, { dependencyTypes: ['core'] }),
    wall('domain-stands-alone', { path: '^domain/' }, { path: '^(app|server|dev|test|bench)/' }),
    wall('server-stands-alone', { path: '^server/' }, { path: '^(app|dev|test|bench)/' }),
    wall('app-stands-alone', { path: '^app/' }, { path: '^(server|dev|test|bench)/' }),
    wall('infra-knows-no-feature', { path: '^server/src/infra/' }, { path: '^server/src/features/' }),
    ...serverFeatureWalls(),
    wall(
      'app-features-stay-apart',
      { path: '^app/src/features/([^/]+)/' },
      { path: '^app/src/features/', pathNot: '^app/src/features/$1/' },
    ),
    layer('features', ['app']),
    layer('panels', ['app', 'features']),
    layer('player', ['app', 'features', 'panels', 'data']),
    layer('data', ['app', 'features', 'panels', 'player', 'ui']),
    layer('ui', ['app', 'features', 'panels', 'player', 'data']),
    layer('strings', ['app', 'features', 'panels', 'player', 'data', 'ui']),
    layer('platform', ['app', 'features', 'panels', 'player', 'data', 'ui', 'strings']),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};

/** A server feature imports only those listed before it, so features form no cycle. */
function serverFeatureWalls() {
  const order = 'auth media catalog ads billing library clips live chat playback browse search account';
  return order.split(' ').map((name, index, names) =>
    wall(
      `server-${name}`,
      { path: `^server/src/features/${name}/` },
      {
        path: '^server/src/features/',
        pathNot: `^server/src/features/(${names.slice(0, index + 1).join('|')})/`,
      },
    ),
  );
}
