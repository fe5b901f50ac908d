import { SECOND } from '@modem/core';
import type { Stop } from '../observable';
import { isExpected } from '../backend/failures';
import type { LineDeps } from './deps';

const AFTER_FAULT_MS = 10 * SECOND;

/** An open line's dependencies and lifetime, which each of its parts is given. */
export interface Scope extends LineDeps {
  signal: AbortSignal;
  /** The line's id, as a route's parameters. */
  params: { id: string };
  onClose(...stops: Stop[]): void;
  /** Swallows an expected failure, which shows through the line's state, and reports any other. */
  quietly<T>(work: Promise<T>, context: string): Promise<T | undefined>;
  /**
   * Runs `step` until the line closes. A step gives the milliseconds to rest, and the function
   * returned cuts a rest short.
   */
  repeat(context: string, step: () => Promise<number> | number): () => void;
}

export function createScope(deps: LineDeps, signal: AbortSignal): Scope {
  const atClose: Stop[] = [];
  signal.addEventListener('abort', () => atClose.forEach((stop) => stop()));
  const onClose = (...stops: Stop[]): void =>
    stops.forEach((stop) => (signal.aborted ? stop() : atClose.push(stop)));

  const quietly: Scope['quietly'] = (work, context) =>
    work.catch((error: unknown) => {
      if (!isExpected(error)) deps.reportError(error, context);
      return undefined;
    });

  const repeat: Scope['repeat'] = (context, step) => {
    let wake = (): void => undefined;
    async function run(): Promise<void> {
      while (!signal.aborted) {
        const woken = new Promise<void>((resolve) => (wake = resolve));
        const restMs = (await quietly(Promise.resolve().then(step), context)) ?? AFTER_FAULT_MS;
        if (restMs === Infinity) await woken;
        else if (restMs > 0) await Promise.race([woken, deps.clock.sleep(restMs)]);
      }
    }
    void run();
    return () => wake();
  };

  return { ...deps, signal, params: { id: deps.line.id }, onClose, quietly, repeat };
}
