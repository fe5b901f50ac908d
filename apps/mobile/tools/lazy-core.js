// `export *` runs every module behind it, so one constant from core would build all of its schemas
// at launch. This writes an index with the same names, each of which runs only its own module.
const { mkdirSync, readdirSync, readFileSync, writeFileSync, existsSync } = require('node:fs');
const { dirname, join, relative, resolve } = require('node:path');
const { buildSync } = require('esbuild');

const source = resolve(__dirname, '../../../packages/core/src');
const lazyIndex = join(source, '../dist/lazy-index.cjs');

/** Each file's own exports, without types and without those of its `export *`. */
function ownExports() {
  const files = readdirSync(source, { recursive: true }).filter((name) => name.endsWith('.ts'));
  const { metafile } = buildSync({
    absWorkingDir: source,
    entryPoints: files,
    outdir: 'unwritten',
    format: 'esm',
    metafile: true,
    write: false,
  });
  const outputs = Object.values(metafile.outputs);
  return new Map(outputs.map(({ entryPoint, exports }) => [join(source, entryPoint), exports]));
}

/** Writes the lazy index. Gives the function that puts it in place of any index that it covers. */
module.exports = function lazyCore() {
  const exportsOf = ownExports();
  const indexes = new Set();
  const getters = [];

  (function visit(file) {
    const path = JSON.stringify(relative(dirname(lazyIndex), file).replaceAll('\\', '/'));
    for (const name of exportsOf.get(file)) {
      getters.push(`get ${name}() { return require(${path}).${name}; },`);
    }
    for (const [, name] of readFileSync(file, 'utf8').matchAll(/^export \* from '(.+)';$/gm)) {
      indexes.add(file);
      const target = resolve(dirname(file), name);
      visit(existsSync(`${target}.ts`) ? `${target}.ts` : join(target, 'index.ts'));
    }
  })(join(source, 'index.ts'));

  mkdirSync(dirname(lazyIndex), { recursive: true });
  writeFileSync(lazyIndex, `module.exports = {\n__esModule: true,\n${getters.join('\n')}\n};\n`);
  return (file, importer) => (indexes.has(file) && importer !== lazyIndex ? lazyIndex : file);
};
