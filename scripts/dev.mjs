// The demo's backend and the app, each reloading as its source changes.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { install } from './lib/install.mjs';
import { root, toolEnv } from './lib/run.mjs';

install();

const port = process.env.PORT ?? '3000';
const start = (command, args, cwd, env) =>
  spawn(command, args, {
    cwd,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...toolEnv, ...env },
  });

const backend = ['watch', '--clear-screen=false', 'apps/server/src/cli/main.ts', 'demo'];
const children = [
  start('tsx', [...backend, ...process.argv.slice(2)], root, { PORT: port }),
  start('expo', ['start', '--localhost'], join(root, 'apps/mobile'), {
    APP_ENV: 'development',
    EXPO_PUBLIC_DEMO: '1',
    EXPO_PUBLIC_API_URL: `http://127.0.0.1:${port}`,
  }),
];
const stop = () => children.forEach((child) => child.kill());
children.forEach((child) => child.on('exit', stop));
process.on('SIGTERM', stop);
