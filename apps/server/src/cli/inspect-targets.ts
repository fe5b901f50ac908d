import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { unescape } from 'node:querystring';
import { buffer } from 'node:stream/consumers';
import {
  ALL_PARTS,
  lanDriverKindSchema,
  ModemError,
  modemReportSchema,
  orNull,
  SILENT_AFTER_MS,
  systemClock,
  UNKNOWN_FACTS,
  type LanDriverKind,
  type LineFacts,
  type ModemReport,
  type ModemSettings,
  type Reading,
} from '@modem/core';
import { createHttpTransport, recordLan, replayLan } from '@modem/drivers';
import {
  createAcsClient,
  isModemSilent,
  mapDevice,
  mapSettings,
  MAX_DUMP_BYTES,
  parseDump,
  rootOf,
  toDeviceReport,
  type ParameterNode,
} from '@modem/drivers/tr069';

export interface Inspection {
  reading: Reading;
  settings: ModemSettings | null;
  facts?: LineFacts;
  notice?: string;
}

/** Takes the target's report, which is made only when asked for. */
export type KeepReport = (report: ModemReport) => Promise<void>;

const DEFAULT_PORTS = { tr064: 49000, hilink: 80, genieacs: 7557 };
const USAGE =
  'give tr064://HOST:PORT, hilink://HOST:PORT, genieacs://HOST:PORT/DEVICE_ID or a file';
const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

async function readDumpFile(path: string): Promise<string> {
  // One byte past the limit is enough to refuse it.
  const bytes = await buffer(createReadStream(path, { end: MAX_DUMP_BYTES })).catch(
    ({ code = '' }: NodeJS.ErrnoException) => {
      throw new Error(`cannot read ${path}: ${FILE_ERRORS[code] ?? code}`);
    },
  );
  if (bytes.length <= MAX_DUMP_BYTES) return bytes.toString();
  throw new Error(`the dump is too large (over ${MAX_DUMP_BYTES / 2 ** 20} MiB)`);
}

async function readDevice(device: ParameterNode, keep?: KeepReport): Promise<Inspection> {
  await keep?.(toDeviceReport(device));
  return { reading: mapDevice(device).reading, settings: mapSettings(rootOf(device)) };
}

function parseReport(text: string): ModemReport {
  try {
    return modemReportSchema.parse(JSON.parse(text));
  } catch {
    throw new Error('the modem report is damaged, or was made by a later release');
  }
}

async function readFile(path: string, keep?: KeepReport): Promise<Inspection> {
  const text = await readDumpFile(path);
  if (!/^\s*\{\s*"modemReport"/.test(text)) return readDevice(parseDump(text), keep);
  const report = parseReport(text);
  if (report.driver === 'tr069') return readDevice(parseDump(JSON.stringify(report.device)), keep);
  await keep?.(report);
  return replayLan(report);
}

async function readLan(kind: LanDriverKind, url: string, keep?: KeepReport): Promise<Inspection> {
  const { MODEM_USER, MODEM_PASSWORD: password } = process.env;
  const { report, outcome } = await recordLan(kind, {
    url,
    credential: password ? { username: MODEM_USER || null, password } : null,
    http: createHttpTransport(),
    clock: systemClock,
    randomBytes,
  });
  await keep?.(report);
  if (!(outcome instanceof ModemError)) return outcome;
  if (/^login-(required|refused)$/.test(outcome.code)) {
    outcome.message += ': the login comes from MODEM_USER and MODEM_PASSWORD';
  }
  throw outcome;
}

/** Like the app, falls back on what the ACS last heard when the modem cannot be read now. */
async function readRemote(url: string, typedId: string, keep?: KeepReport): Promise<Inspection> {
  const acs = createAcsClient({ url, http: createHttpTransport(), clock: systemClock });
  // An id has `%` in it, so it may have been typed as it is or encoded as part of an address.
  const cachedAs = async (id: string) => (await acs.readCached([id]))[0];
  const decodedId = unescape(typedId);
  const cached = (await cachedAs(typedId)) ?? (await cachedAs(decodedId));
  if (!cached) throw new Error(`the ACS has no device with the id ${typedId}`);
  try {
    const driver = acs.driver(cached.id);
    return { reading: await driver.read(ALL_PARTS), settings: await orNull(driver.readSettings()) };
  } catch (error) {
    if (!(error instanceof ModemError)) throw error;
    const { reading, lastInformAt: lastContactAt } = cached;
    // One that still reports may only be behind carrier NAT.
    const quietMs = systemClock.now() - (Date.parse(lastContactAt ?? '') || 0);
    const silent = isModemSilent(error) && quietMs > SILENT_AFTER_MS;
    return {
      reading,
      settings: null,
      facts: silent ? { ...UNKNOWN_FACTS, contact: 'silent', lastContactAt } : undefined,
      notice: `${error.message}, so this is what the ACS last heard (${lastContactAt ?? 'undated'})`,
    };
  } finally {
    await keep?.(toDeviceReport(await acs.readTree(cached.id)));
  }
}

export async function readTarget(target: string, keep?: KeepReport): Promise<Inspection> {
  const [, scheme, authority = '', id = ''] =
    /^(\w[\w+-]*):\/\/([^/]*)\/?(.*)$/s.exec(target) ?? [];
  if (!scheme) return readFile(target, keep);
  if (target.includes('@')) {
    throw new Error('the target takes no login: set MODEM_USER and MODEM_PASSWORD');
  }
  const kind =
    scheme.toLowerCase() === 'genieacs'
      ? 'genieacs'
      : lanDriverKindSchema.safeParse(scheme.toLowerCase()).data;
  if (!kind) throw new Error(`${scheme}:// is not a kind of target: ${USAGE}`);
  const address = `http://${authority}${/:\d+$/.test(authority) ? '' : `:${DEFAULT_PORTS[kind]}`}`;
  if (!URL.canParse(address)) throw new Error(`the target has no valid host and port: ${USAGE}`);
  const { origin } = new URL(address);
  if (kind !== 'genieacs') return readLan(kind, origin, keep);
  if (!id) throw new Error('the target has no device id: give genieacs://HOST:PORT/DEVICE_ID');
  return readRemote(origin, id, keep);
}
