// The connection to the line's modem at home: finding it, keeping it and noticing its loss.
import {
  isLineOffline,
  MINUTE,
  ModemError,
  SECOND,
  type ModemCredential,
  type ModemReport,
} from '@modem/core';
import type { LanDriver } from '@modem/drivers';
import { createStore } from 'zustand';
import { onChange, type Readable } from '../observable';
import { keepLanMemory, withTyped, type LanMemory } from './lan-memory';
import { createProber, PROBE_TIMEOUT_MS, type Login, type Trust } from './lan-probe';
import { isAtHome, type LanState } from './mode';
import type { Readings } from './readings';
import type { Scope } from './scope';

/** For this long, a modem that is back on the network where it was lost counts as the same. */
const SEEN_LATELY_MS = 15 * MINUTE;
const SEARCH_EVERY_MS = 5 * SECOND;
/** With no sign of being at home, and no other way to the modem. */
const GLANCE_EVERY_MS = 30 * SECOND;
/** A modem with one administrator's seat frees it once its holder has been idle for some minutes. */
const SEAT_EVERY_MS = 2 * MINUTE;

const ignore = (): void => undefined;

export interface LinkState {
  lan: LanState;
  /** When the modem last answered this phone. */
  heardMs: number | null;
  /** When it stopped answering on a network that the phone is still on. */
  lostMs: number | null;
}

export interface LanLink {
  store: Readable<LinkState>;
  memory: Readable<LanMemory | null>;
  /** Each call reconnects if need be, checking whose modem answers, and keeps what it reads. */
  driver: LanDriver;
  /** Looks for the modem again. */
  probe(): Promise<void>;
  /** Resolves when no probe is under way. */
  probed(): Promise<void>;
  /** For a modem that cannot be read here: asks whether it still answers. */
  knock(): Promise<void>;
  /** Asks the driver what it can do, once for each login. */
  learnCapabilities(): Promise<void>;
  /** Makes a modem report. Other calls wait, since some modems have one administrator's seat. */
  record(): Promise<ModemReport>;
  /** The customer says that the modem here is theirs, and may give the password on its label. */
  claim(typed?: ModemCredential): Promise<LanState>;
  /** The customer does not want to be asked for that password. */
  decline(): Promise<void>;
}

export function connectLan(scope: Scope, readings: Readings): LanLink {
  const { clock, network, backend, foreground, signal } = scope;
  const memory = keepLanMemory(scope);
  const prober = createProber(scope, memory, () =>
    readings.store.getState().local?.parts.line ? [] : ['traffic', 'line'],
  );
  const store = createStore<LinkState>(() => ({
    lan: { status: 'probing' },
    heardMs: null,
    lostMs: null,
  }));
  let login: Login | undefined;
  let learntFrom: LanDriver | undefined;
  let probing: Promise<void> | undefined;
  let probedMs = clock.now();
  /** The network of the last probe, and the one on which the modem last answered. */
  let here: string | null | undefined;
  let home: string | null | undefined;

  const seenLately = (): boolean =>
    clock.now() - (store.getState().heardMs ?? -Infinity) < SEEN_LATELY_MS;

  /** While its line is down, the backend cannot vouch for a modem that was here a moment ago. */
  function isUnwitnessed(): boolean {
    const line = readings.store.getState().local?.line;
    const lost = store.getState().lostMs !== null;
    return lost || backend.state.getState() === 'down' || (!!line && isLineOffline(line));
  }

  async function runProbe(given: Trust, resuming: boolean): Promise<void> {
    // The phone may be on another network now, where the old login would go to a stranger.
    login = undefined;
    here = await network.identify();
    const justSeen = here === home && seenLately() && (resuming || isUnwitnessed());
    const trust = given ?? (justSeen ? 'just-seen' : null);
    const found = await scope.quietly(prober.probe(trust), 'probe the LAN');
    if (signal.aborted) return prober.logOut();

    const lan = found?.state ?? { status: 'away' };
    const before = store.getState();
    login = found?.login;
    probedMs = clock.now();
    if (found?.reading) readings.noteBrief(found.reading);
    if (isAtHome({ lan })) {
      home = here;
      return store.setState({ lan, heardMs: probedMs, lostMs: null });
    }
    if (lan.status === 'stranger') home = undefined;
    // Losing the modem's Wi-Fi is the first sign of its losing power.
    if (isAtHome(before) && before.lostMs === null) readings.doubt();
    const stayed = here === home && (isAtHome(before) || before.lostMs !== null);
    const lost = lan.status === 'away' && (stayed || found?.onItsWifi);
    store.setState({ lan, lostMs: lost ? (before.lostMs ?? probedMs) : null });
  }

  /** Probes run in turn, so that the last one asked for has the last word. */
  function probe(trust: Trust = null, resuming = false): Promise<void> {
    const turn = (probing ?? Promise.resolve())
      .then(() => (signal.aborted ? undefined : runProbe(trust, resuming)))
      .finally(() => {
        if (probing === turn) probing = undefined;
        search();
      });
    return (probing = turn);
  }

  async function probed(): Promise<void> {
    while (probing) await probing;
  }

  function searchEveryMs(): number {
    const { lan, lostMs } = store.getState();
    if (lan.status === 'no-login' && lan.cause === 'login-taken') return SEAT_EVERY_MS;
    if (lan.status !== 'away' && lan.status !== 'unsure') return Infinity;
    if (lostMs !== null || seenLately()) return SEARCH_EVERY_MS;
    return scope.line.managed && backend.state.getState() === 'up' ? Infinity : GLANCE_EVERY_MS;
  }

  const search = scope.repeat('search the LAN', async () => {
    if (probing || !foreground.getState()) return Infinity;
    const restMs = probedMs + searchEveryMs() - clock.now();
    if (restMs <= 0) await probe();
    return restMs;
  });

  /** Whatever went wrong, nothing read before it still counts, and a probe finds out the rest. */
  async function lose(error: ModemError): Promise<void> {
    const { code } = error;
    const silent = code === 'unreachable' || code === 'no-answer';
    const loggedOut = code.startsWith('login-');
    if (!silent && !loggedOut && code !== 'malformed') return;
    const failed = login;
    login = undefined;
    readings.doubt();
    // Only a time-out is worth a verdict before the probe's, which would wait as long again.
    if (code === 'no-answer') store.setState(({ lostMs }) => ({ lostMs: lostMs ?? clock.now() }));
    if (loggedOut) await failed?.fail(error);
    void probe();
  }

  async function withDriver<T>(call: (driver: LanDriver) => Promise<T>): Promise<T> {
    // Screens read only while Local, so a call after the modem was lost is an operation's.
    if (!login && !probing) void probe(null, store.getState().lan.status !== 'local');
    await probed();
    const used = login;
    if (!used) throw new ModemError('unreachable', 'the modem is not on this network');
    try {
      const result = await call(used.driver);
      store.setState({ heardMs: clock.now() });
      return result;
    } catch (error) {
      if (error instanceof ModemError && login === used) await lose(error);
      throw error;
    }
  }

  function release(): void {
    login = undefined;
    void scope.quietly(prober.logOut(), 'log out of the modem');
  }

  async function followNetwork(): Promise<void> {
    const now = await network.identify();
    if (now === here) return;
    here = now;
    if (now === null) backend.noteNoNetwork();
    else void backend.ping();
    await probe();
  }

  /** The backend may know of another modem, or see the line come back with this phone behind it. */
  function lookIfAway(): void {
    if (store.getState().lan.status !== 'local') void probe();
  }

  scope.onClose(
    release,
    network.onEvent(() => void scope.quietly(followNetwork(), 'follow the network')),
    foreground.subscribe((active) => (active ? void probe() : release())),
    backend.state.subscribe((now, before) => {
      if (now === 'up' && before === 'down') lookIfAway();
      search();
    }),
    onChange(
      readings.store,
      ({ remote }) => remote?.facts.contact,
      (_, before) => before === 'silent' && lookIfAway(),
    ),
    onChange(
      readings.store,
      ({ remote }) => remote?.modem?.serial,
      (now, before) => now && before && void probe(),
    ),
    onChange(
      memory.store,
      (kept) => kept?.access?.driver,
      (_, before) => before === null && void probe(),
    ),
  );
  void probe();

  return {
    store,
    memory: memory.store,
    driver: {
      identify: () => withDriver((driver) => driver.identify()),
      capabilities: () => withDriver((driver) => driver.capabilities()),
      pulse: () => withDriver((driver) => driver.pulse()),
      async read(parts) {
        const reading = await withDriver((driver) => driver.read(parts));
        const before = readings.store.getState().local;
        readings.noteLocal(reading);
        const after = readings.store.getState().local;
        // A modem of another make answers at the same address, with nothing that we can read.
        if (parts.some((part) => before?.[part] && !after?.[part])) {
          readings.doubt();
          void probe();
        }
        return reading;
      },
      readSettings: () => withDriver((driver) => driver.readSettings()),
      readPassphrases: () => withDriver((driver) => driver.readPassphrases()),
      readBlocked: (macs) => withDriver((driver) => driver.readBlocked(macs)),
      firmwareFailure: () => withDriver((driver) => driver.firmwareFailure()),
      execute: (command) => withDriver((driver) => driver.execute(command)),
      close: async () => undefined,
    },
    probe: () => probe(),
    probed,
    async knock() {
      // Nothing else would show that the operator has replaced it with one that can be read.
      if (!scope.line.managed && clock.now() - probedMs >= GLANCE_EVERY_MS) return probe();
      const url = (await memory.recall()).access?.url ?? '';
      try {
        await network.lanHttp({ method: 'GET', url, timeoutMs: PROBE_TIMEOUT_MS });
        store.setState({ heardMs: clock.now() });
      } catch (error) {
        if (!(error instanceof ModemError)) throw error;
        await lose(error);
      }
    },
    async learnCapabilities() {
      const driver = login?.driver;
      if (!driver || driver === learntFrom) return;
      const capabilities = await withDriver((current) => current.capabilities());
      if (login?.driver !== driver) return;
      learntFrom = driver;
      store.setState({ lan: { status: 'local', capabilities } });
      await memory.remember(() => ({ capabilities }));
    },
    async record() {
      await probed();
      if (!login) throw new ModemError('unreachable', 'the modem is not on this network');
      const report = prober.record();
      probing = report.then(ignore, ignore);
      void probe(null, true);
      return report;
    },
    async claim(typed) {
      if (typed) await memory.remember((kept) => withTyped(kept, typed));
      const { status } = store.getState().lan;
      const unrecognised = status === 'unsure' || status === 'stranger';
      await probe(unrecognised || typed ? 'customer-said-so' : null);
      return store.getState().lan;
    },
    decline: () => memory.remember(() => ({ declined: true })),
  };
}
