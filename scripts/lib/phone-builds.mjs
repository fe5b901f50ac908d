// The two releases as JavaScript, each with the names of the native modules that it would link.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { exportNative, releaseTool } from './native-export.mjs';
import { root } from './run.mjs';
import { buildAppIfChanged } from './source-stamp.mjs';

export const PHONES = ['android', 'ios'];

const app = join(root, 'apps/mobile');
const output = join(app, '.expo/phones');
const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));

const folderOf = (name) =>
  createRequire(join(app, 'package.json'))
    .resolve.paths(name)
    .map((folder) => join(folder, name))
    .find(existsSync);

/** What `pattern` captures in the folder's source files. */
function namesIn(folder, files, pattern) {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true })
    .filter((file) => files.test(file))
    .flatMap((file) => [...readFileSync(join(folder, file), 'utf8').matchAll(pattern)])
    .map((match) => match[1]);
}

/** As their Kotlin or Swift names them. */
function expoModuleNames(os) {
  const resolve = `resolve -p ${os === 'ios' ? 'apple' : os} --json`;
  return JSON.parse(releaseTool(app, 'expo-modules-autolinking', resolve))
    .modules.filter(({ packageName }) => !packageName.startsWith('expo-dev-'))
    .flatMap(({ packageName }) =>
      namesIn(join(folderOf(packageName), os), /\.(kt|swift)$/, /^\s*Name\("(\w+)"/gm),
    );
}

/** Of React Native and of the app's libraries, as their specs name them. */
function turboModuleNames() {
  const lookup = /TurboModuleRegistry\.get(?:Enforcing)?<Spec>\(\s*['"](\w+)/g;
  return Object.keys(readJson(app, 'package.json').dependencies)
    .map(folderOf)
    .filter((folder) => readJson(folder, 'package.json').codegenConfig)
    .flatMap((folder) => namesIn(join(folder, 'src'), /Native\w+\.(js|ts)$/, lookup));
}

export function buildPhones() {
  buildAppIfChanged(output, () => {
    console.error('Building the phone apps…');
    const bundles = exportNative(output, PHONES, { bytecode: false });
    const appConfig = JSON.parse(releaseTool(app, 'expo', 'config --json --type public'));
    const turboNames = turboModuleNames();
    for (const { os, bundle } of bundles) {
      const build = { os, bundle, appConfig, turboNames, expoNames: expoModuleNames(os) };
      writeFileSync(join(output, `${os}.json`), JSON.stringify(build));
    }
  });
}

export function readPhoneBuild(os) {
  const { bundle, ...build } = readJson(output, `${os}.json`);
  const file = join(output, bundle);
  return { ...build, file, code: readFileSync(file, 'utf8') };
}
