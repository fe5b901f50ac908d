// All that an open line knows of the world. The app passes the phone's, and tests a simulator's.
import type { Clock, Line, Operation, OperationRequest, TestFetch, Topic } from '@modem/core';
import type { HttpTransport } from '@modem/drivers';
import type { Readable, Stop } from '../observable';
import type { BackendClient } from '../backend/client';
import type { CacheEntry } from '../backend/offline-cache';
import type { Outbox, SealedStorage } from '../backend/outbox';

export interface PhoneNetwork {
  /** Reaches the LAN, even where the system would prefer mobile data. */
  lanHttp: HttpTransport;
  /** Reaches the operator's test targets. */
  fetch: TestFetch;
  hasLan(): Promise<boolean>;
  bssid(): Promise<string | null>;
  /** Names the network that the phone is on, as far as the system tells. Null: it is on none. */
  identify(): Promise<string | null>;
  /** Also fires for changes that leave the phone where it was, such as one of signal. */
  onEvent(listener: () => void): Stop;
}

export interface LineDeps {
  line: Line;
  clock: Clock;
  network: PhoneNetwork;
  foreground: Readable<boolean>;
  backend: BackendClient;
  outbox: Outbox;
  socket: {
    state: Readable<{ connected: boolean }>;
    watch<Payload>(lineId: string, topic: Topic<Payload>, onData: (data: Payload) => void): Stop;
    /** Whether the backend answered an empty message in time. */
    echo(timeoutMs: number): Promise<boolean>;
  };
  storage: SealedStorage;
  cache(key: unknown[]): CacheEntry;
  random: { bytes(length: number): Uint8Array; uuid(): string };
  /** Reloads what the screens have asked the backend about this line. */
  reloadScreens(): Promise<void>;
  /** Keeps the app running in the background for an operation of this kind, until given null. */
  keepAwake(kind: OperationRequest['kind'] | null): Promise<void>;
  /** Tells the customer how a restart or an update ended. */
  announce(operation: Operation): Promise<void>;
  reportError(error: unknown, context: string): void;
}
