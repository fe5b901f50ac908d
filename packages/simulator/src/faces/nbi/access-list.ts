import { normaliseMac } from '@modem/core';
import type { Home } from '../../home/home';
import { EditableTable, stored, writable, type Leaf, type Parameters } from './parameters';

type Entry = { mac: string; policy: string; enabled: boolean };

const denied = ({ mac, policy, enabled }: Entry): string | null =>
  enabled && policy === 'Deny' ? normaliseMac(mac) : null;

/** The modem's rows of blocked devices, kept in step with blocks made through other faces. */
export class AccessList {
  readonly #entries = new Map<number, Entry>();
  #lastInstance = 0;

  constructor(private readonly home: Home) {}

  get size(): number {
    return this.#entries.size;
  }

  add(entry: Entry): void {
    this.#entries.set((this.#lastInstance += 1), entry);
  }

  delete(instance: number): void {
    const entry = this.#entries.get(instance);
    const mac = entry && denied(entry);
    this.#entries.delete(instance);
    if (mac) this.home.setBlocked(mac, false);
  }

  /** Blocks whatever a write has just made a row deny. */
  enforce(): void {
    const blocked = this.home.blockedMacs();
    for (const mac of [...this.#entries.values()].map(denied)) {
      if (mac && !blocked.includes(mac)) this.home.setBlocked(mac, true);
    }
  }

  table(toRow: (leaves: Record<keyof Entry, Leaf>) => Parameters): EditableTable {
    const unlisted = new Set(this.home.blockedMacs());
    for (const [instance, entry] of this.#entries) {
      const mac = denied(entry);
      if (mac && !unlisted.delete(mac)) this.#entries.delete(instance);
    }
    for (const mac of unlisted) this.add({ mac: mac.toUpperCase(), policy: 'Deny', enabled: true });
    const rows = [...this.#entries].map(([instance, entry]) => {
      const mac = writable(entry.mac, (value, { steps }) => {
        steps.push(() => (entry.mac = `${value}`));
        return normaliseMac(`${value}`) !== null;
      });
      const leaves = { mac, policy: stored(entry, 'policy'), enabled: stored(entry, 'enabled') };
      return [instance, toRow(leaves)];
    });
    return new EditableTable(Object.fromEntries(rows));
  }
}
