// The line's people and rules as the backend last gave them, kept fresh while a screen shows them.
import { blockAddresses, peopleRoutes, SECOND, type Household, type Operation } from '@modem/core';
import { createStore } from 'zustand';
import { derive, type Readable, type Stop } from '../observable';
import type { OperationLog } from './operation-log';
import type { Scope } from './scope';

const EVERY_MS = 20 * SECOND;
const WHILE_CHANGING_MS = 2 * SECOND;
const CURRENT_FOR_MS = 30 * SECOND;

interface Answer {
  household: Household;
  /** By this phone's clock. */
  heardMs: number;
}

export interface HouseholdView {
  /** Null until the backend has given one. */
  answer: Answer | null;
  /** The answer describes the rules as they are now. */
  current: boolean;
  error: Error | null;
}

export interface HouseholdLink {
  view: Readable<HouseholdView>;
  watch(): Stop;
  refresh(): Promise<void>;
  /** Takes the backend's reply to a change, which outranks any question still under way. */
  take(household: Household): void;
}

/** Asks again sooner while the modem is catching up, and when a pause is due to begin or end. */
function restAfter({ at, addresses, people, byReport }: Household): number {
  const behind = addresses.some(({ hold, blocked, problem }) => !problem && blocked !== !!hold);
  if (behind && !byReport) return WHILE_CHANGING_MS;
  const turns = [
    ...addresses.map(({ hold }) => hold?.until),
    ...people.map(({ bedtime }) => bedtime?.from),
  ].map((turn) => Date.parse(turn ?? '') - Date.parse(at));
  return Math.min(EVERY_MS, ...turns.filter((inMs) => inMs > 0));
}

/** A block or unblock on the LAN is done before the backend hears of it, if it ever does. */
function lessOvertaken({ household, heardMs }: Answer, operations: Operation[]): Answer {
  const overtaken = operations.flatMap(({ request, route, state, finishedAt }) => {
    const since = route === 'local' && state === 'done' && (finishedAt ?? '') > household.at;
    return since && request.kind === 'block' ? blockAddresses(request) : [];
  });
  const addresses = household.addresses.filter(({ mac }) => !overtaken.includes(mac));
  return { household: { ...household, addresses }, heardMs };
}

export function followHousehold(scope: Scope, log: OperationLog): HouseholdLink {
  const { clock, backend, foreground, outbox, params, signal, quietly } = scope;
  const kept = scope.cache([peopleRoutes.household.path, params.id]);
  const store = createStore<Omit<HouseholdView, 'current'>>(() => ({
    answer: (kept.get() as Answer | undefined) ?? null,
    error: null,
  }));
  let watchers = 0;
  let turn = 0;
  let dueMs = -Infinity;
  let currentUntilMs = -Infinity;
  const isShown = (): boolean => watchers > 0 && foreground.getState();

  const view = derive(
    [store, log.store, backend.state, foreground],
    (): HouseholdView => {
      const { answer, error } = store.getState();
      const current = !error && backend.state.getState() === 'up' && clock.now() < currentUntilMs;
      return { answer: answer && lessOvertaken(answer, log.all()), current, error };
    },
    signal,
  );

  function take(household: Household): void {
    if (signal.aborted) return;
    const answer = { household, heardMs: clock.now() };
    turn++;
    dueMs = answer.heardMs + restAfter(household);
    currentUntilMs = answer.heardMs + CURRENT_FOR_MS;
    store.setState({ answer, error: null });
    kept.set(answer);
    poll();
    age();
  }

  async function ask(): Promise<void> {
    const own = ++turn;
    dueMs = clock.now() + EVERY_MS;
    try {
      const household = await backend.api(peopleRoutes.household, { params });
      if (own === turn) take(household);
    } catch (error) {
      if (own === turn) store.setState({ error: error as Error });
      throw error;
    }
  }
  const refresh = (): Promise<void> => quietly(ask(), 'read the people');

  const poll = scope.repeat('follow the people', () => {
    if (!isShown()) return Infinity;
    if (dueMs <= clock.now()) void refresh();
    return dueMs - clock.now();
  });
  const age = scope.repeat('age the people', () => {
    view.update();
    return isShown() && view.getState().current ? currentUntilMs - clock.now() : Infinity;
  });
  function askAgain(): void {
    dueMs = -Infinity;
    poll();
  }

  scope.onClose(
    kept.onStale(askAgain),
    foreground.subscribe(poll),
    foreground.subscribe(age),
    backend.state.subscribe((_, before) => before === 'down' && askAgain()),
    log.onEnded(({ request }) => {
      if (request.kind === 'block') void quietly(outbox.flush(), 'outbox').then(askAgain);
    }),
  );
  return {
    view,
    refresh,
    take,
    watch() {
      watchers++;
      view.update();
      poll();
      age();
      return () => void watchers--;
    },
  };
}
