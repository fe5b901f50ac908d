import type {
  Capability,
  Clock,
  Command,
  ModemCredential,
  ModemIdentity,
  ModemSettings,
  Neighbour,
  PartName,
  Reading,
} from '@modem/core';
import type { HttpTransport } from './shared/http';

/** Talks to one modem. Every failure is a `ModemError`, and every call ends by a timeout. */
export interface ModemDriver {
  /**
   * Sends no credential. Fails as `malformed` if what answers is not of this family. `brief` may
   * leave out the model, where that saves a request before a login.
   */
  identify(options?: { brief?: boolean }): Promise<ModemIdentity>;
  capabilities(): Promise<Capability[]>;
  /**
   * Reads from the modem itself. A part that it refuses is absent and does not fail the rest; the
   * call fails only when the modem cannot be reached or logged in to. `brief` may leave out, as
   * null, details that cost requests of their own.
   */
  read(parts: readonly PartName[], options?: { brief?: boolean }): Promise<Reading>;
  /** Ports, fixed addresses and DNS servers, and which of them can be changed. */
  readSettings(): Promise<ModemSettings>;
  /** Passphrases by network id, for the networks whose passphrase the modem discloses. */
  readPassphrases(): Promise<Record<string, string>>;
  /** Whether a device is blocked right now, which host lists can be slow to show. */
  readBlocked(mac: string): Promise<boolean>;
  /** Every blocked address. Present where one `block` command can take many. */
  readBlockList?(): Promise<string[]>;
  /** Resolves once the modem has accepted the command. Never sends it twice. */
  execute(command: Command): Promise<void>;
  /** Why the last firmware update failed, which the modem reports long after accepting it. */
  firmwareFailure(): Promise<string | null>;
  /** Present where the family can have the `neighbour-scan` capability. */
  scanNeighbours?(): Promise<Neighbour[]>;
  /** Logs out, since some modems allow one administrator at a time. */
  close(): Promise<void>;
}

export interface LanDriver extends ModemDriver {
  /**
   * A token that changes when the link or the Internet session goes down or comes up. It costs one
   * request while the line is online, and fails as `read` does.
   */
  pulse(): Promise<string>;
}

export interface LanDriverOptions {
  /** Such as `http://192.168.8.1`. */
  url: string;
  /** After a refusal the driver never tries it again: make a new driver for a new password. */
  credential: ModemCredential | null;
  http: HttpTransport;
  clock: Clock;
  randomBytes(length: number): Uint8Array;
}
