// The app's real line object, on a simulated home and a backend that answers as a test says.
import { accountRoutes, lineRoutes, systemClock, toSnapshot } from '@modem/core';
import { EMPTY_READING, factsOfPlan } from '@modem/core';
import { connectLan, createHome } from '@modem/simulator';
import { QueryClientProvider } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { AccountContext } from '@/hooks/session/useAccount';
import { LineContext } from '@/hooks/session/useLine';
import { phoneDeps } from '@/services/account/line-deps';
import { queryClient } from '@/services/backend/query';
import { openLine } from '@/services/line/open-line';
import { accountStorage } from '@/services/platform/storage';
import { chooseLine, setSession } from '@/stores/session.store';
import { answerWith, refusal } from './backend';
import { renderScreen } from './render';

const ACCOUNT = { id: 'home', kind: 'residential', displayName: 'Home', lineIds: ['line'] };
const RECORD = {
  id: 'line',
  number: '0655504321',
  addressLabel: 'Via Roma 1',
  technology: 'FTTC',
  hasTv: false,
  hasVoip: false,
  planDownKbps: 100_000,
  planUpKbps: 20_000,
  minDownKbps: null,
  minUpKbps: null,
  timeZone: 'Europe/Rome',
  managed: true,
};

let life;

beforeEach(() => {
  // The line's readings arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  life?.abort();
  queryClient.clear();
  await accountStorage.wipe();
});

/** `spec` is one of the simulator's homes, such as `fttcHome(1)`. */
export const simulate = (spec) => createHome(spec, systemClock);

/** The backend's answer for a reading. */
export function snapshotOf(reading, known = {}, capabilities = []) {
  const facts = { ...factsOfPlan(RECORD), contact: 'answering', ...known };
  return { ...toSnapshot(reading, facts, Date.now()), facts, capabilities };
}

function accessTo(home, lan) {
  const { lan: driver = 'web', serial = null, credential = null } = home?.modem() ?? {};
  const url = lan?.url ?? null;
  return {
    url,
    driver: driver === 'web' ? null : driver,
    credential,
    serial,
    macs: [],
    callerAtHome: !!home,
  };
}

/**
 * Opens a line until the test ends. With a `home` the phone is on its Wi-Fi, and otherwise away.
 * `answers` lists `[route, answer]`: an answer is the data, or a function of the call that gives it
 * or, for a connection that fails, throws. The backend knows no other route.
 */
export function openSimulatedLine({ home, record, answers = [] } = {}) {
  const line = { ...RECORD, ...record };
  const lan = home && connectLan(home);
  const known = [
    ...answers,
    [accountRoutes.lanAccess, accessTo(home, lan)],
    [lineRoutes.snapshot, () => snapshotOf(EMPTY_READING, { contact: 'unmanaged' })],
  ];
  const calls = answerWith(async (call) => {
    const [route, answer] =
      known.find(([{ method, path }]) => {
        const pattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
        return method === call.method && pattern.test(call.path);
      }) ?? [];
    if (!route) return refusal(404, 'not-found');
    try {
      const data = typeof answer === 'function' ? await answer(call) : answer;
      return { status: route.response ? 200 : 204, data };
    } catch {
      return undefined;
    }
  });

  setSession({ account: ACCOUNT, token: 'token', refreshToken: 'refresh' });
  chooseLine(line);
  const deps = phoneDeps(
    line,
    createStore(() => true),
  );
  const network = { ...deps.network, lanHttp: lan?.http, hasLan: async () => !!home };
  life = new AbortController();
  return { line: openLine({ ...deps, network }, life.signal), calls };
}

/** Renders a screen of such a line. `routes` are those of `renderScreen`. */
export function showLine(element, { routes, ...options } = {}) {
  const opened = openSimulatedLine(options);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={ACCOUNT}>
        <LineContext value={opened.line}>{children}</LineContext>
      </AccountContext>
    </QueryClientProvider>
  );
  renderScreen(element, { routes, wrapper });
  return opened;
}
