import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

export type Stop = () => void;

/** A store that only its owner can change. */
export type Readable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** Calls back when the selected value changes. */
export const onChange = <State, Value>(
  store: Readable<State>,
  select: (state: State) => Value,
  listener: (now: Value, before: Value) => void,
): Stop =>
  store.subscribe((now, before) => {
    if (select(now) !== select(before)) listener(select(now), select(before));
  });

/** A value worked out from other stores. Its parts keep their identity while they stay the same. */
export function derive<State>(
  sources: { subscribe(listener: () => void): Stop }[],
  compute: () => State,
  signal: AbortSignal,
): Readable<State> & { update(): void } {
  const store = createStore(compute);
  const update = (): void => store.setState(replaceEqualDeep(store.getState(), compute()), true);
  const stops = sources.map((source) => source.subscribe(update));
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  return { ...store, update };
}
