// GenieACS's northbound interface. It checks little and dies on a malformed call, so every call is
// made here.
import { ModemError, SECOND, type Clock, type ModemErrorCode } from '@modem/core';
import pLimit from 'p-limit';
import { hasCode } from '../shared/failures';
import { bodyText, type HttpRequest, type HttpResponse, type HttpTransport } from '../shared/http';
import { describeMarkup, parseJson } from '../shared/json';
import { isNode, type ParameterNode } from './tree';

export interface AcsOptions {
  /** Such as `http://127.0.0.1:7557`. */
  url: string;
  http: HttpTransport;
  clock: Clock;
}

/** The ACS itself failed, which says nothing about the modem. */
export class AcsError extends ModemError {}

/** The ACS works, and the modem did not answer it. */
export const isModemSilent = (error: unknown): boolean =>
  hasCode(error, 'unreachable') && !(error instanceof AcsError);

/** Whether a change may have been sent depends on the step that failed, not only on how. */
export function recoded(error: unknown, from: ModemErrorCode, to: ModemErrorCode): unknown {
  if (!(error instanceof ModemError) || error.code !== from) return error;
  return new (error instanceof AcsError ? AcsError : ModemError)(to, error.message);
}

const TIMEOUT_MS = 15 * SECOND;
/** Thousands of bedtimes fall on the same minute. */
const CALLS_AT_ONCE = 64;
const MAX_REPLY_BYTES = 64 * 1024 * 1024;

type Call = Omit<HttpRequest, 'url'> & { path: string; accept: number[] };
type Filter = Record<string, string | { $in: readonly string[] } | { $regex: string }>;

export class Nbi {
  readonly clock: Clock;
  readonly #base: string;
  readonly #http: HttpTransport;

  constructor({ url, http, clock }: AcsOptions) {
    this.clock = clock;
    this.#base = url.replace(/\/$/, '');
    const limit = pLimit(CALLS_AT_ONCE);
    this.#http = (request) => limit(http, request);
  }

  /** Fails unless the status is one of `accept`. */
  async call({ path, accept, ...request }: Call): Promise<HttpResponse> {
    const defaults = { timeoutMs: TIMEOUT_MS, maxBytes: MAX_REPLY_BYTES };
    const response = await this.#http({ ...defaults, ...request, url: this.#base + path }).catch(
      asAcsError,
    );
    if (accept.includes(response.status)) return response;
    const markup = describeMarkup(bodyText(response));
    throw new AcsError(
      response.status >= 500 ? 'no-answer' : 'malformed',
      `the ACS answered HTTP ${response.status}${markup ? ` with ${markup}` : ''}`,
    );
  }

  /** The filter is MongoDB's, so only our own constants are ever patterns. */
  async find(
    collection: 'devices' | 'tasks' | 'faults' | 'files',
    filter: Filter,
    projection: readonly string[],
  ): Promise<ParameterNode[]> {
    const query = new URLSearchParams({
      query: JSON.stringify(filter),
      projection: projection.join(','),
    });
    const found = replyJson(
      await this.call({ method: 'GET', path: `/${collection}?${query}`, accept: [200] }),
    );
    if (Array.isArray(found) && found.every((item) => isNode(item) && '_id' in item)) return found;
    throw new AcsError('malformed', `the ACS's reply is JSON, but not a list of ${collection}`);
  }
}

function asAcsError(error: unknown): never {
  throw error instanceof ModemError ? new AcsError(error.code, error.message) : error;
}

export function replyJson(response: HttpResponse): unknown {
  try {
    return parseJson(bodyText(response), "the ACS's reply");
  } catch (error) {
    return asAcsError(error);
  }
}

/** Ids hold `%`, which must be encoded again. GenieACS's routes refuse a bare `.` or `~` too. */
export const pathSegment = (name: string): string =>
  encodeURIComponent(name).replace(
    /[.~!*'()]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

export const unknownDevice = (id: string): ModemError =>
  new ModemError('unreachable', `the ACS has no device with the id ${JSON.stringify(id)}`);
