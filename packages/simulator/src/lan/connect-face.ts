import { ModemError } from '@modem/core';
import type { HttpTransport } from '@modem/drivers';
import { deliver, toFaceRequest, type Face, type Link, type LinkOptions } from './face';

export interface FaceConnection extends Link {
  /** Only a name: nothing listens there. */
  url: string;
  http: HttpTransport;
}

/** Joins a driver to a face with no socket between them, for tests on a driven clock. */
export function connectFace(face: Face, options: LinkOptions = {}): FaceConnection {
  const connection: FaceConnection = {
    ...options,
    url: 'http://modem.invalid',
    requests: [],
    async http({ method, url, headers = {}, body = '' }) {
      const request = toFaceRequest(method, url, headers, Buffer.from(body).toString());
      const reply = await deliver(face, connection, request);
      if (reply === 'unreachable') throw new ModemError('unreachable', 'cannot connect');
      if (reply === 'lost') throw new ModemError('no-answer', 'the connection failed');
      const lowerCased = Object.entries(reply.headers ?? {}).map(([name, value]) => [
        name.toLowerCase(),
        String(value),
      ]);
      return {
        status: reply.status ?? 200,
        headers: Object.fromEntries(lowerCased),
        bytes: Buffer.from(reply.body ?? ''),
      };
    },
  };
  return connection;
}
