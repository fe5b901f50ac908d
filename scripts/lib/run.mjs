import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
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

const spawnOptions = ({ env, ...options } = {}) => ({
  cwd: root,
  stdio: 'inherit',
  shell: process.platform === 'win32',
  env: { ...toolEnv, ...env },
  ...options,
});

/** Runs a command to its end and tells whether it succeeded. */
export const attempt = (command, args, options) =>
  spawnSync(command, args, spawnOptions(options)).status === 0;

/** The same, beside other commands: what it prints is held back until it ends. */
export async function attemptQuietly(command, args, options) {
  const child = spawn(
    command,
    args,
    spawnOptions({ ...options, stdio: ['ignore', 'pipe', 'pipe'] }),
  );
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  const [status] = await once(child, 'close');
  process.stdout.write(Buffer.concat(output));
  return status === 0;
}

/** For set-up steps, whose output must stay out of a command's own. */
export const TO_STDERR = { stdio: ['ignore', 2, 2] };

export function run(command, args, options) {
  if (!attempt(command, args, options)) fail(`Failed: ${command} ${args.join(' ')}`);
}
