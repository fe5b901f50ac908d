// What may import what. docs/architecture.md says the same in words.
const SERVER = '^apps/server/src';
const APP = '^apps/mobile/src';
const SERVICES = `${APP}/services`;

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** A folder imports none of those that are listed before it. */
const layers = (name, root, folders) =>
  folders
    .slice(1)
    .map((folder, index) =>
      forbid(
        `${name}-${folder}-imports-downward`,
        { path: `${root}/${folder}/` },
        { path: `${root}/(${folders.slice(0, index + 1).join('|')})/` },
      ),
    );

/** No two folders in `root` need each other, directly or through others. */
const noCycles = (name, root) => ({
  ...forbid(
    `no-cycle-in-${name}`,
    { path: `${root}/[^/]+$` },
    { path: `${root}/[^/]+$`, circular: true },
  ),
  scope: 'folder',
});

const everywhere = [
  // An import that is not followed would escape every other rule.
  forbid('imports-resolve', {}, { couldNotResolve: true, path: '^(\\.|@/|@modem/)' }),
  // Files that need each other at run time work or fail by the order in which they are loaded.
  forbid(
    'no-cycle-between-files',
    {},
    { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  ),
];

const workspaces = [
  ...layers('package', '^packages', ['simulator', 'operations', 'drivers', 'core']),
  forbid('nothing-imports-an-app', { path: '^([^/]+/[^/]+/)' }, { path: '^apps/', pathNot: '^$1' }),
  forbid(
    'only-the-demo-simulates',
    { path: '^apps/', pathNot: `${SERVER}/demo/` },
    { path: '^packages/simulator/' },
  ),
  forbid(
    'a-package-is-entered-by-its-index',
    { path: '^([^/]+/[^/]+/)' },
    { path: '^packages/', pathNot: ['^$1', '/src/index.ts$', '/src/tr069/index.ts$'] },
  ),
  forbid(
    'a-phone-has-no-node-built-ins',
    { path: [APP, '^packages/(core|drivers|operations)/'] },
    { dependencyTypes: ['core'] },
  ),
  noCycles('a-package', '^packages/[^/]+/src'),
];

const server = [
  noCycles('features', `${SERVER}/features`),
  forbid(
    'the-platform-knows-no-feature',
    { path: `${SERVER}/platform/` },
    { path: SERVER, pathNot: `${SERVER}/platform/` },
  ),
  forbid(
    'features-use-only-features-and-the-platform',
    { path: `${SERVER}/features/` },
    { path: SERVER, pathNot: `${SERVER}/(features|platform)/` },
  ),
];

const app = [
  ...layers('app', APP, ['app', 'components', 'hooks', 'services', 'stores']),
  ...layers('service', SERVICES, ['account', 'line', 'backend', 'platform']),
  forbid(
    'only-the-line-talks-to-a-modem',
    { path: APP, pathNot: `${SERVICES}/line/` },
    { path: '^packages/(drivers|operations)/' },
  ),
];

export default {
  forbidden: [...everywhere, ...workspaces, ...server, ...app],
  options: {
    doNotFollow: { path: 'node_modules' },
    // A type that is imported ties two folders together as much as a value does.
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.boundaries.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.native.ts', '.native.tsx', '.ts', '.tsx', '.js', '.json'],
    },
  },
};
