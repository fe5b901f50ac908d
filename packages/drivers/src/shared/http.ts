import { ModemError } from '@modem/core';
import axios, { isAxiosError, type CreateAxiosDefaults } from 'axios';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  timeoutMs?: number;
  maxBytes?: number;
}

export interface HttpResponse {
  status: number;
  /** Lower-case names; repeated headers are joined by commas. */
  headers: Record<string, string>;
  bytes: Uint8Array;
}

/** Resolves for any HTTP status, and fails with a `ModemError` otherwise. */
export type HttpTransport = (request: HttpRequest) => Promise<HttpResponse>;

const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_MAX_BYTES = 8 * 1024 * 1024;
const NEVER_CONNECTED = new Set(['ECONNREFUSED', 'ENOTFOUND', 'EHOSTUNREACH', 'ENETUNREACH']);

export const bodyText = ({ bytes }: HttpResponse): string => new TextDecoder().decode(bytes);

export function createHttpTransport(defaults: CreateAxiosDefaults = {}): HttpTransport {
  const client = axios.create({
    responseType: 'arraybuffer',
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
    ...defaults,
  });

  return async (request) => {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = DEFAULT_MAX_BYTES } = request;
    const { host } = new URL(request.url);
    const tooLarge = () =>
      new ModemError('malformed', `the reply from ${host} is too large (over ${maxBytes} bytes)`);
    // Axios's own timeout lets a reply that trickles in run for ever.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const response = await client.request<ArrayBuffer>({
        method: request.method,
        url: request.url,
        headers: request.headers,
        data: request.body,
        maxContentLength: maxBytes,
        signal: deadline.signal,
      });
      if (response.data.byteLength > maxBytes) throw tooLarge();
      const headers = Object.entries(response.headers).map(([name, value]) => [
        name.toLowerCase(),
        String(value),
      ]);
      return {
        status: response.status,
        headers: Object.fromEntries(headers),
        bytes: new Uint8Array(response.data),
      };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      if (error.message.includes('maxContentLength')) throw tooLarge();
      if (NEVER_CONNECTED.has(error.code ?? '')) {
        throw new ModemError('unreachable', `cannot connect to ${host} (${error.code})`);
      }
      const cause = deadline.signal.aborted
        ? `no answer within ${timeoutMs / 1000} s`
        : error.response
          ? 'the reply was truncated'
          : 'the connection failed';
      throw new ModemError('no-answer', `${host}: ${cause}`);
    } finally {
      clearTimeout(timer);
    }
  };
}
