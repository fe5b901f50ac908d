import { sameSerial, type Capability, type LanAccess, type ModemCredential } from '@modem/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import type { Readable } from '../observable';
import type { Scope } from './scope';

/** What the phone keeps of a line's modem, so that a cold start works with no backend. */
export interface LanMemory {
  access: Omit<LanAccess, 'callerAtHome'> | null;
  /** The login that the customer typed. */
  typed: ModemCredential | null;
  /** Logins that were refused, by network. Modems lock out, so none is tried there again. */
  refused: Record<string, ModemCredential[]>;
  /** Addresses that a login has shown to be this modem's: its own, and access points before it. */
  provenMacs: string[];
  /** For a modem with no driver: the network on which it was last known to be this line's. */
  homeNetwork?: string | null;
  /** What the driver could do when last asked, which takes many calls to learn. */
  capabilities: Capability[];
  /** The customer has answered "not now" to the question about the modem's password. */
  declined: boolean;
}

const BLANK: LanMemory = {
  access: null,
  typed: null,
  refused: {},
  provenMacs: [],
  capabilities: [],
  declined: false,
};

export interface LanMemoryKeeper {
  /** Null until it is loaded. */
  store: Readable<LanMemory | null>;
  recall(): Promise<LanMemory>;
  remember(change: (memory: LanMemory) => Partial<LanMemory>): Promise<void>;
}

export function keepLanMemory({ line, storage }: Scope): LanMemoryKeeper {
  const name = `lan.${line.id}`;
  const store = createStore<LanMemory | null>(() => null);
  const inTurn = pLimit(1);

  async function load(): Promise<LanMemory> {
    const memory = store.getState() ?? (await storage.get<LanMemory>(name)) ?? BLANK;
    store.setState(memory, true);
    return memory;
  }

  return {
    store,
    recall: () => inTurn(load),
    remember: (change) =>
      inTurn(async () => {
        const memory = await load();
        const next = replaceEqualDeep(memory, { ...memory, ...change(memory) });
        if (next === memory) return;
        await storage.set(name, next);
        store.setState(next);
      }),
  };
}

/** Takes in the backend's record. What was learnt of a modem does not carry over to the next. */
export function withAccess(memory: LanMemory, { callerAtHome, ...access }: LanAccess): LanMemory {
  const replaced = memory.access?.serial && !sameSerial(memory.access.serial, access.serial);
  return { ...(replaced ? BLANK : memory), access };
}

/** The first login that this network has not refused. */
export function usableCredential(memory: LanMemory, network: string): ModemCredential | null {
  const refused = memory.refused[network] ?? [];
  const untried = (login?: ModemCredential | null) =>
    login &&
    !refused.some((no) => no.username === login.username && no.password === login.password);
  return [memory.typed, memory.access?.credential].find(untried) ?? null;
}

export function withRefusal(memory: LanMemory, network: string, login: ModemCredential): LanMemory {
  const refused = [...(memory.refused[network] ?? []), login];
  return { ...memory, refused: { ...memory.refused, [network]: refused } };
}

/** A password that the customer types is tried once more, even where it was refused. */
export function withTyped(memory: LanMemory, typed: ModemCredential): LanMemory {
  const refused = Object.entries(memory.refused).map(([network, logins]) => [
    network,
    logins.filter(({ password }) => password !== typed.password),
  ]);
  return { ...memory, typed, refused: Object.fromEntries(refused) };
}
