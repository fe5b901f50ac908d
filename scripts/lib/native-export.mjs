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

/**
 * Exports a release into `output`, and gives each platform's code and its size with the assets.
 * As in a store build, source maps move the debug tables out of the bytecode.
 */
export function exportNative(output, platforms, { sourceMaps = true } = {}) {
  const flags = [
    ...platforms.flatMap((platform) => ['-p', platform]),
    ...(sourceMaps ? ['--source-maps'] : []),
    ...(makesBytecode ? [] : ['--no-bytecode']),
  ];
  releaseTool(join(root, 'apps/mobile'), 'expo', 'export --output-dir', output, ...flags);
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  return platforms.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const code = readFileSync(join(output, bundle));
    const assetBytes = assets.reduce((sum, { path }) => sum + statSync(join(output, path)).size, 0);
    return { platform, code, bytes: code.length + assetBytes };
  });
}
