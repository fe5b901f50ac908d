// Installs the package outside the checkout and tries its commands. With `--git`, installs the last
// commit from a git URL instead, which takes minutes because npm builds it from nothing.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { attempt, root, TO_STDERR } from './lib/run.mjs';

const folder = mkdtempSync(join(tmpdir(), 'modem-package-'));
const modemctl = join(folder, 'node_modules/.bin/modemctl');
const inFolder = { cwd: folder, env: { PATH: process.env.PATH, XDG_CACHE_HOME: folder } };
const npm = (args, cwd) =>
  assert(attempt('npm', [...args, '--loglevel=error'], { cwd, ...TO_STDERR }));

function pack() {
  npm(['pack', '--pack-destination', folder], root);
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.tgz')),
  );
}

async function whileRunning(args, use) {
  const child = spawn(modemctl, [...args, '--port', '0'], inFolder);
  const ended = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        const printed = /(?:demo is at|Serving) (http:\S+)\s/.exec(output);
        if (printed) resolve(printed[1]);
      });
    }
    ended.then(() => reject(new Error(output)));
  });
  try {
    await use(url);
  } finally {
    child.kill();
    await ended;
  }
}

async function checkWebApp(url, isDemo) {
  const page = await (await fetch(url)).text();
  assert.equal(page.includes('modem-demo'), isDemo);
  const script = await fetch(new URL(/<script[^>]* src="([^"]+)"/.exec(page)[1], url));
  assert.equal(script.headers.get('content-encoding'), 'gzip');
  await script.arrayBuffer();
}

async function checkDemo(url) {
  await checkWebApp(url, true);
  const login = await fetch(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ kind: 'residential', username: 'home', password: 'demo' }),
  });
  const headers = { authorization: `Bearer ${(await login.json()).token}` };
  const read = async (path) => (await fetch(`${url}/lines/home-ftth/${path}`, { headers })).json();
  assert(
    (await read('devices')).devices.some(({ maker }) => maker),
    'no device has a maker',
  );

  const lan = await read('lan');
  const env = {
    ...inFolder.env,
    MODEM_USER: lan.credential.username,
    MODEM_PASSWORD: lan.credential.password,
  };
  const target = lan.url.replace('http', lan.driver);
  const inspected = execFileSync(modemctl, ['inspect', target, '--json'], { ...inFolder, env });
  assert.equal(JSON.parse(inspected).modem.serial, lan.serial);
}

try {
  writeFileSync(join(folder, 'package.json'), '{}');
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(root)}` : pack();
  npm(['install', '--no-audit', '--no-fund', source], folder);
  await whileRunning(['demo', '--no-history'], checkDemo);
  await whileRunning(['serve'], (url) => checkWebApp(url, false));
  console.log('The installed package runs demo, inspect and serve.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
