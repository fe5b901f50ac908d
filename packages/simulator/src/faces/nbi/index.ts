import type { Clock } from '@modem/core';
import type { HttpTransport } from '@modem/drivers';
import { isNode, parseDump, TAG } from '@modem/drivers/tr069';
import type { Home } from '../../home/home';
import { connectFace } from '../../lan/connect-face';
import type { Face } from '../../lan/face';
import { serveFace, type FaceServer } from '../../lan/serve-face';
import type { Cpe } from './cpe';
import { createDumpCpe } from './dump-cpe';
import { createHomeCpe } from './home-cpe';
import { ManagedDevice } from './managed-device';
import { createNbiFace, type AcsState } from './routes';

export interface HomeOnAcs {
  /** The modem's own by default. */
  dataModel?: 'TR-181' | 'TR-098';
  id?: string;
  /** Default: ours, without which its reports are not collected. */
  tags?: string[];
}

/** A GenieACS with our preset installed. Both `add` calls give the modem's id on it. */
export interface SimulatedAcs {
  addHome(home: Home, options?: HomeOnAcs): string;
  /** Takes the text of a CSV or JSON export. Writes change the dump's values. */
  addDump(text: string): string;
  remove(id: string): void;
  /** Keeps the modem in a session for so long, during which it refuses calls. */
  holdSession(id: string, ms: number): void;
  /** For `connectFace` or `serveFace`, to count requests or drop them. */
  face: Face;
  /** Reaches it with no socket, at any address. */
  transport: HttpTransport;
  listen(port?: number): Promise<FaceServer>;
}

/** GenieACS escapes all but letters, digits and `_` in each third of an id. */
function deviceId({ _OUI, _ProductClass, _SerialNumber }: Record<string, unknown>): string {
  const escape = (part: unknown): string =>
    encodeURIComponent(String(part ?? 'unknown')).replace(
      /[^\w%]/g,
      (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
    );
  return [_OUI, _ProductClass, _SerialNumber].map(escape).join('-');
}

/** `saveMs` is how long its database takes to store what a woken modem said. */
export function createSimulatedAcs(clock: Clock, saveMs: number = 0): SimulatedAcs {
  const state: AcsState = {
    clock,
    saveMs,
    devices: new Map(),
    stored: { files: new Map(), presets: new Map(), provisions: new Map() },
  };
  const face = createNbiFace(state);

  function versionOf(file: string): string | undefined {
    const metadata = state.stored.files.get(file)?.metadata;
    return isNode(metadata) ? String(metadata.version) : undefined;
  }

  function add(cpe: Cpe, id: string = deviceId(cpe.identity()), tags: string[] = [TAG]): string {
    state.devices.set(id, new ManagedDevice(id, cpe, clock, versionOf, new Set(tags)));
    return id;
  }

  return {
    addHome: (home, { dataModel, id, tags } = {}) => add(createHomeCpe(home, dataModel), id, tags),
    addDump: (text) => add(createDumpCpe(parseDump(text), clock)),
    remove: (id) => void state.devices.delete(id),
    holdSession: (id, ms) => state.devices.get(id)?.holdSession(ms),
    face,
    transport: connectFace(face).http,
    listen: (port) => serveFace(face, { port }),
  };
}
