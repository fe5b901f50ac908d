import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { root, toolEnv } from './run.mjs';

/** Hermes's compiler is not published for Linux on Arm. */
export const makesBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const releaseEnv = { ...toolEnv, CI: '1', APP_ENV: undefined, EXPO_PUBLIC_DEMO: undefined };

/** Runs a tool as for a release, and gives what it printed. */
export const releaseTool = (cwd, command, line, ...more) =>
  execFileSync(command, [...line.split(' '), ...more], {
    cwd,
    env: releaseEnv,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });

/** A store build gives Hermes code that is not minified. */
const HERMES_INPUT = ['--no-bytecode', '--no-minify'];

/**
 * Exports a release into `output`, and gives each platform's bundle there and its sizes. As in a
 * store build, source maps move the debug tables out of the bytecode.
 */
export function exportNative(output, platforms, { bytecode = makesBytecode } = {}) {
  const flags = [...platforms.flatMap((os) => ['-p', os]), ...(bytecode ? [] : HERMES_INPUT)];
  releaseTool(
    join(root, 'apps/mobile'),
    'expo',
    'export --source-maps --output-dir',
    output,
    ...flags,
  );
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  const sizeOf = (path) => statSync(join(output, path)).size;
  return platforms.map((os) => {
    const { bundle, assets } = fileMetadata[os];
    const assetBytes = assets.reduce((sum, { path }) => sum + sizeOf(path), 0);
    return { os, bundle, codeBytes: sizeOf(bundle), bytes: sizeOf(bundle) + assetBytes };
  });
}
