import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** The environment of every tool that the scripts start. */
export const toolEnv = {
  ...process.env,
  PATH: [join(root, 'node_modules', '.bin'), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo downloads its debugger, and sends DHCP and Bonjour to the LAN.
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a command to its end and tells whether it succeeded. */
export function attempt(command, args, { env, ...options } = {}) {
  const { status } = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...toolEnv, ...env },
    ...options,
  });
  return status === 0;
}

/** For set-up steps, whose output must stay out of a command's own. */
export const TO_STDERR = { stdio: ['ignore', 2, 2] };

export function run(command, args, options) {
  if (!attempt(command, args, options)) fail(`Failed: ${command} ${args.join(' ')}`);
}
