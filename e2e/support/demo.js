import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { SHORT_LIVED } from '../../test-support/short-lived.js';

const KINDS = { office: 'business', company: 'company' };

function demoAt(url) {
  /** Calls the API and gives the answer's JSON. */
  async function call(method, path, { token, body } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  /** A customer's line, to flip its switches and call its routes from outside the app. */
  async function line(username, technology) {
    const body = { kind: KINDS[username] ?? 'residential', username, password: 'demo' };
    const { token } = await call('POST', '/auth/login', { body });
    const lines = await call('GET', '/lines', { token });
    const record = lines.find((each) => !technology || each.technology === technology);
    return {
      ...record,
      flip: (switchId, value) =>
        call('PUT', `/demo/lines/${record.id}/switches/${switchId}`, {
          body: { value: String(value) },
        }),
      call: (method, path, body) => call(method, `/lines/${record.id}${path}`, { token, body }),
    };
  }

  return { url, call, line };
}

/** Starts the built demo on a free port. */
export async function startDemo(
  args = [],
  { root = '.', clockOffsetMs = 0, nodeFlags = SHORT_LIVED } = {},
) {
  const child = spawn(
    process.execPath,
    [...nodeFlags, 'scripts/modemctl.mjs', 'demo', '--port', '0', ...args],
    {
      cwd: root,
      env: { ...process.env, DEMO_CLOCK_OFFSET_MS: String(clockOffsetMs) },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const exited = once(child, 'exit');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const printed = output.match(/http:\/\/127\.0\.0\.1:\d+(?=\s)/);
      if (printed) resolve(printed[0]);
    });
    exited.then(() => reject(new Error(`The demo stopped:\n${output}`)));
  });

  async function stop() {
    child.kill('SIGKILL');
    await exited;
  }

  return { ...demoAt(url), stop };
}

/** Starts `demo-host.js`, whose `start` gives a fresh demo. It runs one at a time. */
export function startDemoHost() {
  const child = fork('e2e/support/demo-host.js', { execArgv: ['--import', 'tsx'] });
  const gone = new AbortController();
  child.on('exit', () => gone.abort(new Error('The demo host stopped.')));

  async function ask(name, input) {
    child.send([name, input]);
    const [[answer]] = await once(child, 'message', gone);
    return answer;
  }

  return {
    start: async (options) => ({
      ...demoAt(await ask('start', options)),
      /** What was sent by SMS. */
      texts: () => ask('texts'),
      stop: () => ask('stop'),
    }),
    stop: () => child.kill('SIGKILL'),
  };
}
