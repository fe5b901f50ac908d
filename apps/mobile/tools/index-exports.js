// Follows a library's re-exports to the file that defines each name.
const { readFileSync, statSync } = require('node:fs');
const { dirname, join, resolve, sep } = require('node:path');
const { parseSync, types } = require('@babel/core');

const installed = (name) => dirname(require.resolve(`${name}/package.json`));
const workspace = (name) => resolve(__dirname, '../../../packages', name, 'src');

/** The libraries' indexes, by the name that imports them. None has side effects. */
const INDEXES = {
  '@modem/core': join(workspace('core'), 'index.ts'),
  '@modem/drivers': join(workspace('drivers'), 'index.ts'),
  '@modem/operations': join(workspace('operations'), 'index.ts'),
  zod: join(installed('zod'), 'index.js'),
  'zod/v4/core': join(installed('zod'), 'v4/core/index.js'),
  'react-native-web/dist/index': join(installed('react-native-web'), 'dist/index.js'),
};

const isFile = (path) => statSync(path, { throwIfNoEntry: false })?.isFile();

const FOLDERS = Object.values(INDEXES).map((index) => dirname(index) + sep);
const BESIDE_WEB = dirname(installed('react-native-web'));

function libraryPath(source, importer) {
  if (source.startsWith('react-native-web/dist/')) return join(BESIDE_WEB, source);
  if (!source.startsWith('.')) return INDEXES[source];
  const inLibrary = FOLDERS.some((folder) => importer.startsWith(folder));
  return inLibrary ? resolve(dirname(importer), source) : undefined;
}

/** The file that `importer` means by `source`, if it belongs to one of those libraries. */
function libraryFile(source, importer) {
  const path = libraryPath(source, importer);
  if (!path) return undefined;
  const files = ['', '.ts', '.js', '/index.ts', '/index.js'].map((end) => resolve(path + end));
  return files.find((file) => /\.[jt]s$/.test(file) && isFile(file));
}

function readExports(file) {
  const plugins = file.endsWith('.ts') ? ['typescript'] : [];
  const options = { configFile: false, babelrc: false, parserOpts: { plugins } };
  const { body } = parseSync(readFileSync(file, 'utf8'), options).program;
  const found = new Map();
  const own = (name) => found.set(name, { file, name });

  for (const node of body.filter(({ exportKind }) => exportKind !== 'type')) {
    const target = node.source && libraryFile(node.source.value, file);
    if (node.type === 'ExportAllDeclaration') {
      for (const [name, origin] of exportsOf(target)) {
        if (name !== 'default' && !found.has(name)) found.set(name, origin);
      }
    }
    if (node.type === 'ExportDefaultDeclaration') own('default');
    if (node.type !== 'ExportNamedDeclaration') continue;
    Object.keys(types.getOuterBindingIdentifiers(node)).forEach(own);
    for (const { exported, local } of node.specifiers) {
      const origin = local ? target && exportsOf(target).get(local.name) : { file: target };
      if (origin) found.set(exported.name, origin);
      else if (target) found.set(exported.name, { file: target, name: local.name });
      else own(exported.name);
    }
  }
  return found;
}

const known = new Map();

/** Each name that a file exports, with its `file` and `name` there. A namespace has no `name`. */
function exportsOf(file) {
  if (!known.has(file)) known.set(file, readExports(file));
  return known.get(file);
}

/** The file that a request of the form `source#name` asks for. Undefined for any other. */
function definingFile(request, importer) {
  const [, source, name] = /^(.+)#([\w$]+)$/.exec(request) ?? [];
  if (!name) return undefined;
  const origin = exportsOf(libraryFile(source, importer)).get(name);
  if (!origin) throw new Error(`${source} does not export ${name}, which ${importer} imports`);
  return origin.file;
}

module.exports = { definingFile, exportsOf, libraryFile };
