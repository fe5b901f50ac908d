import { Counter, Registry } from 'prom-client';

/** What features count, and the registry that `/operator/metrics` serves. */
export interface Metrics {
  registry: Registry;
  unreadableModems: Counter;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const unreadableModems = new Counter({
    name: 'modem_collect_failures_total',
    help: 'Times that one modem could not be collected while the ACS worked',
    registers: [registry],
  });
  return { registry, unreadableModems };
}
