import { spawn } from 'node:child_process';
import { once } from 'node:events';

const KINDS = { office: 'business', company: 'company' };

/** Optimising PGlite's code is a third of a demo's start, and no test runs long enough to gain. */
const SHORT_LIVED = ['--liftoff-only'];

/** Starts the built demo on a free port. */
export async function startDemo(
  args = [],
  { root = '.', clockOffsetMs = 0, env = {}, nodeFlags = SHORT_LIVED } = {},
) {
  const child = spawn(
    process.execPath,
    [...nodeFlags, 'scripts/modemctl.mjs', 'demo', '--port', '0', ...args],
    {
      cwd: root,
      env: { ...process.env, ...env, DEMO_CLOCK_OFFSET_MS: String(clockOffsetMs) },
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

  async function stop() {
    child.kill('SIGKILL');
    await exited;
  }

  return { url, call, line, stop, printed: () => output };
}
