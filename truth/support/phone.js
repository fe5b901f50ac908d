// A phone that runs the app's real line object, drivers and backend client, in a simulated world.
import { randomBytes, randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { ModemError, SECOND } from '@modem/core';
import { createStore } from 'zustand';
import { createBackendClient } from '../../apps/mobile/src/services/backend/client';
import { NetworkError } from '../../apps/mobile/src/services/backend/failures';
import { createOutbox } from '../../apps/mobile/src/services/backend/outbox';
import { keepLines } from '../../apps/mobile/src/services/line/keep-lines';

// Node warns of more than 10 listeners on a line's signal.
setMaxListeners(20);

const LAN_LATENCY_MS = 50;
const LAN_TIMEOUT_MS = 8 * SECOND;
const BACKEND_LATENCY_MS = 100;
const SLOW_MS = 3.5 * SECOND;

const copy = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/**
 * `clings`: the phone stays on the Wi-Fi of a dead modem, as behind an access point, and its calls
 * time out. `assisted`: it reaches the backend over mobile data when the Wi-Fi cannot.
 * `aheadMs`: its clock is wrong by so much. `hears`: the server's topics reach it.
 */
export function createPhone(world, line, options = {}) {
  const { clings = false, assisted = false, aheadMs = 0, hears = false } = options;
  const { clock, customer } = world;
  const { home } = line;
  const sealed = new Map();
  const cached = new Map();
  const listeners = new Set();
  const foreground = createStore(() => true);
  let life;
  let lines;

  const phone = {
    /** `home`, `mobile` or `none`. */
    place: 'home',
    /** `normal`, `slow`, `unreachable`, `failing`, or `mute`, which acts and loses its reply. */
    backend: 'normal',
    /** The open line. */
    line: null,
    /** Everything that it has sent, as `{ atMs, what }`. */
    requests: [],
    /** Faults that the app reported, and the ends of operations that it announced. */
    errors: [],
    announced: [],
    aheadMs,
    sealed,
    /** It carries echoes only once a test connects it. */
    socket: createStore(() => ({ connected: false })),
    network: () =>
      phone.place === 'home' && !clings && !home.lanReachable() ? 'mobile' : phone.place,
    open,
    close() {
      life?.abort();
      lines?.closeAll();
    },
    /** Leaves the line for another, or comes back to it. */
    choose(chosen) {
      phone.chosen = chosen;
      lines.choose(chosen ? line.record : null);
      phone.line = lines.store.getState()?.line ?? phone.line;
    },
    signOut() {
      phone.close();
      sealed.clear();
      cached.clear();
    },
    setForeground: (active) => foreground.setState(active),
    /** The system tells of the network. Android does so for every change of signal too. */
    signal: () => listeners.forEach((listener) => listener()),
  };

  const log = (what) => phone.requests.push({ atMs: clock.now(), what });
  const isOnWifi = () => phone.network() === 'home';
  function reachesInternet(byName) {
    if (!isOnWifi()) return phone.network() === 'mobile';
    const { online, dnsWorks } = home.line();
    return home.lanReachable() && online && (dnsWorks || !byName);
  }

  async function lanHttp(request) {
    log(`${request.url} ${request.headers?.SOAPAction ?? ''}`);
    await clock.sleep(LAN_LATENCY_MS);
    if (!isOnWifi()) throw new ModemError('unreachable', 'not on the Wi-Fi');
    if (home.lanReachable()) return line.lan.http(request);
    await clock.sleep(request.timeoutMs ?? LAN_TIMEOUT_MS);
    throw new ModemError('no-answer', 'timed out');
  }

  async function fetch(url) {
    log(url);
    await clock.sleep(BACKEND_LATENCY_MS);
    if (!reachesInternet(url.includes('localhost'))) throw new TypeError('fetch failed');
    return { status: 200 };
  }

  async function echo(timeoutMs) {
    log('echo');
    const reaches = reachesInternet(false);
    await clock.sleep(reaches ? home.line().delayMs : timeoutMs);
    return reaches;
  }

  const reachesBackend = () =>
    (reachesInternet(true) || (assisted && isOnWifi())) && phone.backend !== 'unreachable';

  function watch(lineId, { name }, onData) {
    const deliver = (data) => hears && reachesBackend() && onData(copy(data));
    world.topics.on(`${name} ${lineId}`, deliver);
    return () => world.topics.off(`${name} ${lineId}`, deliver);
  }

  async function send({ method, path, query, body, timeoutMs }) {
    log(path);
    const delayMs = phone.backend === 'slow' ? SLOW_MS : BACKEND_LATENCY_MS;
    await clock.sleep(Math.min(delayMs, timeoutMs));
    if (!reachesBackend()) throw new NetworkError('failed');
    if (phone.backend === 'failing') {
      return { status: 500, data: { code: 'internal', message: 'failing' } };
    }
    const reply = await customer.inject({ method, url: path, query: copy(query), body });
    if (delayMs > timeoutMs || phone.backend === 'mute') throw new NetworkError('timed out');
    return { status: reply.statusCode, data: reply.body && reply.json() };
  }

  /** Starts the app, ending it first if it runs. What it stored stays. */
  function open() {
    phone.close();
    const { signal } = (life = new AbortController());
    const reportError = (error, context) => phone.errors.push({ context, error });
    const storage = {
      get: async (name) => copy(sealed.get(name)) ?? null,
      set: async (name, value) => void (signal.aborted || sealed.set(name, copy(value))),
    };
    const tokens = { token: 'always valid', refreshToken: '' };
    const backend = createBackendClient(send, { tokens: () => tokens });
    const { api } = backend;
    const deps = {
      line: line.record,
      clock: { now: () => clock.now() + aheadMs, sleep: clock.sleep },
      network: {
        lanHttp,
        fetch,
        hasLan: async () => isOnWifi(),
        bssid: async () => null,
        identify: async () => (phone.network() === 'none' ? null : phone.network()),
        onEvent(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      backend,
      outbox: createOutbox({ api, storage, uuid: randomUUID, onDelivered() {}, reportError }),
      socket: { state: phone.socket, watch, echo },
      storage,
      cache: (key) => ({
        get: () => copy(cached.get(JSON.stringify(key))),
        set: (value) => cached.set(JSON.stringify(key), value),
        onStale: () => () => {},
      }),
      random: { bytes: randomBytes, uuid: randomUUID },
      reloadScreens: async () => {},
      keepAwake: async () => {},
      announce: async (operation) => void phone.announced.push(operation),
      reportError,
    };
    lines = keepLines((_, shown) => ({ ...deps, foreground: shown }), foreground);
    phone.choose(true);
    return phone.line;
  }

  return phone;
}
