// The manual's first steps, as written, from an empty folder.
import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { POSTGRES_URL } from './support/database';
import { createSandbox, signInAt } from './support/modemctl';

const box = createSandbox();
afterAll(() => box.remove());

async function shell(script) {
  const command = `modemctl() { "${process.execPath}" "${resolve('dist/modemctl.js')}" "$@"; }`;
  const options = { cwd: box.path(), env: { PATH: process.env.PATH } };
  return (await promisify(exec)(`set -e; ${command}\n${script}`, options)).stdout;
}

test.skipIf(POSTGRES_URL)('lead to a customer who signs in, and to a call of the API', async () => {
  const [, section] = readFileSync('docs/operators.md', 'utf8').split('## First steps');
  const [first, second] = [...section.matchAll(/```sh\n([^]*?)```/g)].map(([, steps]) => steps);
  const [beforeServing] = first.split(/^modemctl serve\b/m);
  const [, password] = /The password is (\S+)/.exec(await shell(beforeServing));

  const { url } = await box.serve();
  expect((await signInAt(url, 'a.conti', password)).session.account.lineIds).toHaveLength(2);
  const answer = await shell(second.replace('http://127.0.0.1:3000', url));
  expect(JSON.parse(answer).account.username).toBe('a.conti');
});
