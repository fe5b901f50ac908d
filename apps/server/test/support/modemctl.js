import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { accountRoutes } from '@modem/core';
import { SHORT_LIVED } from '../../../../test-support/short-lived';
import { createApiClient } from '../../src/platform/http/client';
import { connectSocket } from './server';

const PROGRAM = resolve('dist/modemctl.js');

export const KEYS = {
  SECRET_KEY: 'a-secret-key-that-only-the-tests-use',
  OPERATOR_TOKEN: 'an-operator-token-that-only-tests-use',
};

/** A scratch folder in which to run the built `modemctl`, with none of the caller's settings. */
export function createSandbox(sharedEnv = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'modemctl-'));
  const children = new Set();

  function launch(args, env) {
    const child = spawn(process.execPath, [...SHORT_LIVED, PROGRAM, ...args], {
      cwd: folder,
      env: { PATH: process.env.PATH, ...sharedEnv, ...env },
    });
    const output = { stdout: '', stderr: '' };
    for (const name of Object.keys(output))
      child[name].on('data', (text) => (output[name] += text));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
    children.add(stop);
    return { child, output, ended, stop };
  }

  return {
    path: (...names) => join(folder, ...names),
    /** Gives `{ code, stdout, stderr }`. */
    run: (args, env) => launch(args, env).ended,
    async serve(args = [], env = {}) {
      const { child, output, ended, stop } = launch(['serve', '--port', '0', ...args], env);
      const url = await new Promise((resolve, reject) => {
        child.stderr.on('data', () => {
          const match = /Serving (\S+)/.exec(output.stderr);
          if (match) resolve(match[1]);
        });
        ended.then(({ stderr }) => reject(new Error(stderr)));
      });
      return { url, output, stop, pid: child.pid };
    },
    async remove() {
      await Promise.all([...children].map((stop) => stop('SIGKILL')));
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** A phone signed in to the server at `url`. Calls concern its first line unless they name one. */
export async function signInAt(url, username, password) {
  const body = { kind: 'residential', username, password };
  const session = await createApiClient(url, null)(accountRoutes.login, { body });
  const at = (address) => ({
    session,
    lineId: session.account.lineIds[0],
    call: (route, input = {}) =>
      createApiClient(address, session.token)(route, {
        ...input,
        params: { id: session.account.lineIds[0], ...input.params },
      }),
    connect: () => connectSocket(address, session.token),
    /** The same phone, talking to another instance. */
    at,
  });
  return at(url);
}
