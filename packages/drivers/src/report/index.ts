// A modem report: a modem's raw replies with nothing in them that identifies its owner. Replaying
// one gives the reading that the modem gave, which is how a modem that we lack becomes a test.
import {
  ALL_PARTS,
  ModemError,
  orNull,
  toInstant,
  type LanDriverKind,
  type ModemReport,
  type ModemSettings,
  type Reading,
  type RecordedReply,
} from '@modem/core';
import type { LanDriverOptions } from '../driver';
import { lanDrivers } from '../lan-drivers';
import { bodyText, type HttpRequest, type HttpTransport } from '../shared/http';
import { redactReply } from './redact';
import { createStandIns } from './stand-ins';

type LanReport = Extract<ModemReport, { replies: unknown }>;

/** Without its query, which holds a session id. Calls of one name are answered in their order. */
function nameOf({ method, url, headers }: HttpRequest): string {
  const action = headers?.SOAPACTION?.replace(/^.*:service:|"/g, '');
  return [method, new URL(url).pathname, action].filter(Boolean).join(' ');
}

/** With its secrets replaced a login cannot work, so a replay is of a modem that asks for none. */
const isOfLogin = ({ request, body = '' }: RecordedReply): boolean =>
  /^\w+ \/(api\/(user|webserver)\/|$)/.test(request) || /<(\w+:)?Challenge[\s>]/.test(body);

interface Findings {
  reading: Reading;
  settings: ModemSettings | null;
}

async function readAll(kind: LanDriverKind, options: LanDriverOptions): Promise<Findings> {
  const driver = lanDrivers[kind](options);
  try {
    return { reading: await driver.read(ALL_PARTS), settings: await orNull(driver.readSettings()) };
  } finally {
    await driver.close();
  }
}

export interface Recording {
  /** Made even of a modem that could not be read, of which it is most wanted. */
  report: ModemReport;
  outcome: Findings | ModemError;
}

/** Reads every part through a driver of its own, so that nothing is answered from memory. */
export async function recordLan(
  kind: LanDriverKind,
  options: LanDriverOptions,
): Promise<Recording> {
  const standIns = createStandIns();
  const replies: RecordedReply[] = [];
  let now = options.clock.now();

  const http: HttpTransport = async (sent) => {
    const request = nameOf(sent);
    const note = (reply: Omit<RecordedReply, 'request' | 'at'>): void =>
      void replies.push({ request, at: toInstant((now = options.clock.now())), ...reply });
    const response = await options.http(sent).catch((error: unknown) => {
      if (error instanceof ModemError) note({ failure: error.code });
      throw error;
    });
    const body = redactReply(bodyText(response), new URL(sent.url).pathname, standIns);
    note({ status: response.status, body });
    return response;
  };

  // Time moves only with the replies, as it will in a replay.
  const clock = { now: () => now, sleep: (ms: number) => options.clock.sleep(ms) };
  const outcome = await readAll(kind, { ...options, http, clock }).catch((error: unknown) => {
    if (error instanceof ModemError) return error;
    throw error;
  });
  const failure = outcome instanceof ModemError ? outcome.code : null;
  return { report: { modemReport: 1, driver: kind, failure, replies }, outcome };
}

export function replayLan({ driver, failure, replies }: LanReport): Promise<Findings> {
  if (failure?.startsWith('login-')) {
    return Promise.reject(new ModemError(failure, `the modem was not read: ${failure}`));
  }
  const waiting = new Map<string, RecordedReply[]>();
  for (const reply of replies.filter((one) => !isOfLogin(one))) {
    if (!waiting.get(reply.request)?.push(reply)) waiting.set(reply.request, [reply]);
  }
  let now = 0;

  const http: HttpTransport = async (sent) => {
    const queue = waiting.get(nameOf(sent)) ?? [];
    // A later driver may ask more often, or for what was never recorded.
    const reply = queue.length > 1 ? queue.shift() : queue[0];
    if (reply) now = Math.max(now, Date.parse(reply.at));
    if (reply?.failure) throw new ModemError(reply.failure, `${reply.request}: ${reply.failure}`);
    return {
      status: reply?.status ?? 404,
      headers: {},
      bytes: new TextEncoder().encode(reply?.body),
    };
  };

  return readAll(driver, {
    url: 'http://modem.invalid',
    credential: null,
    http,
    clock: { now: () => now, sleep: () => Promise.resolve() },
    randomBytes: (length) => new Uint8Array(length),
  });
}
