import { create } from 'zustand';

interface LaunchState {
  /** What the phone has stored is loaded. */
  booted: boolean;
  /** False while a stored reading waits to be drawn, which goes before the network. */
  connecting: boolean;
  /** The first screen has had its turn, so that what it does not need may start. */
  settled: boolean;
}

export const useLaunchStore = create<LaunchState>(() => ({
  booted: false,
  connecting: true,
  settled: false,
}));

export const useSettled = (): boolean => useLaunchStore((state) => state.settled);

export const startConnecting = (): void => useLaunchStore.setState({ connecting: true });

export const settleLaunch = (): void =>
  useLaunchStore.setState({ connecting: true, settled: true });

/** Calls back once, now or when the launch has settled. Returns the function that cancels. */
export function whenSettled(callback: () => void): () => void {
  if (useLaunchStore.getState().settled) callback();
  return useLaunchStore.subscribe((now, before) => {
    if (now.settled && !before.settled) callback();
  });
}

/** Starts work once the launch has settled. Returns the function that stops it, begun or not. */
export function startWhenSettled(start: () => (() => void)[]): () => void {
  const stops: (() => void)[] = [];
  stops.push(whenSettled(() => stops.push(...start())));
  return () => stops.forEach((stop) => stop());
}
