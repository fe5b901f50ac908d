// The phone's way out. It reaches the demo, and over Wi-Fi the simulated modems that the demo names.
import { request } from 'node:http';
import WebSocket from 'ws';

/** `device.networkType` is 'WIFI', 'CELLULAR' or 'NONE'. */
export function createNetwork(demoUrl, device) {
  const backend = new URL(demoUrl).host;
  const requests = [];
  const sockets = [];

  function reaches(url) {
    const host = URL.canParse(url) && new URL(url).host;
    if (host === backend) return device.networkType !== 'NONE';
    return device.networkType === 'WIFI' && device.lanHosts.has(host);
  }

  async function exchange({ method, url, headers, body }) {
    if (!reaches(url)) throw new Error(`Cannot connect to ${url}`);
    const response = await new Promise((answered, failed) =>
      request(url, { method, headers, agent: false }, answered).on('error', failed).end(body),
    );
    const bytes = Buffer.concat(await response.toArray());
    if (url.startsWith(`${demoUrl}/`) && /json/.test(response.headers['content-type'])) {
      for (const [host] of String(bytes).matchAll(/127\.0\.0\.1:\d+/g)) device.lanHosts.add(host);
    }
    const joined = Object.entries(response.headers).map(([k, v]) => [k, [v].flat().join(', ')]);
    return { status: response.statusCode, headers: Object.fromEntries(joined), bytes };
  }

  return {
    requests,

    /** Keeps no cookies. Gives `{ status, headers, bytes }` or `{ error }`. */
    async http(sent) {
      const record = { method: sent.method, url: sent.url, headers: sent.headers, pending: true };
      requests.push(record);
      const answer = await exchange(sent).catch(({ message }) => ({ error: message }));
      Object.assign(record, { pending: false, status: answer.status });
      return answer;
    },

    openSocket(url, hear) {
      if (!reaches(url) || device.blocksSockets) {
        return void setImmediate(hear, 'Failed', { message: `Cannot connect to ${url}` });
      }
      const socket = new WebSocket(url)
        .on('open', () => hear('Open', {}))
        .on('message', (data) => hear('Message', { type: 'text', data: String(data) }))
        .on('close', (code) => hear('Closed', { code, reason: '' }))
        .on('error', ({ message }) => hear('Failed', { message }));
      sockets.push(socket);
      return socket;
    },

    dropSockets: () => sockets.splice(0).forEach((socket) => socket.terminate()),
  };
}
