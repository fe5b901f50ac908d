// A real TCP path of a chosen speed, so that a speed test over loopback has something to measure.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export interface LinkShape {
  /** 0: the link is down, and cuts its connections. */
  downKbps: number;
  upKbps: number;
  roundTripMs: number;
}

export interface ShapedLink {
  /** Opens a loopback port whose connections reach `targetPort` through the link. */
  forward(targetPort: number): Promise<number>;
  close(): void;
}

/** Each connection may have this much waiting for the link, which is its delay under load. */
const QUEUE_MS = 12;
/** A link may catch up on this much time that it lost to a late timer. */
const CATCH_UP_MS = 60;
const SLICE_MS = 4;
const PACKET_BYTES = 1460;

/** One direction, shared by every connection. */
function createLane(kbps: () => number, oneWayMs: () => number) {
  let freeAt = 0;

  return async function carry(from: Socket, to: Socket): Promise<void> {
    let delivered: Promise<unknown> = Promise.resolve();
    for await (const chunk of from.iterator({ destroyOnReturn: false })) {
      for (let offset = 0; offset < chunk.length;) {
        const bytesPerMs = kbps() / 8;
        if (bytesPerMs === 0 || to.destroyed) throw new Error('the link is down');
        const size = Math.max(PACKET_BYTES, Math.floor(bytesPerMs * SLICE_MS));
        const slice: Buffer = chunk.subarray(offset, (offset += size));
        const now = performance.now();
        freeAt = Math.max(freeAt, now - CATCH_UP_MS) + slice.length / bytesPerMs;
        const arrival = delay(Math.max(freeAt, now) + oneWayMs() - now);
        delivered = Promise.all([delivered, arrival]).then(() => to.write(slice));
        if (freeAt - now > QUEUE_MS) await delay(freeAt - now - QUEUE_MS / 2);
        while (to.writableNeedDrain && !to.destroyed) await delay(1);
      }
    }
    await delivered;
    to.end();
  };
}

/** `shape` is asked as bytes pass, so the link can change under a transfer. */
export function createShapedLink(shape: () => LinkShape): ShapedLink {
  const oneWayMs = (): number => shape().roundTripMs / 2;
  const down = createLane(() => shape().downKbps, oneWayMs);
  const up = createLane(() => shape().upKbps, oneWayMs);
  const servers: Server[] = [];
  const cuts = new Set<() => void>();

  function relay(near: Socket, port: number): void {
    const far = connect({ host: '127.0.0.1', port, noDelay: true });
    const cut = (): void => {
      near.destroy();
      far.destroy();
      cuts.delete(cut);
    };
    cuts.add(cut);
    near.on('error', cut).on('close', cut);
    far.on('error', cut);
    up(near, far).catch(cut);
    down(far, near).catch(cut);
  }

  return {
    async forward(targetPort) {
      const server = createServer({ noDelay: true }, (near) => relay(near, targetPort));
      servers.push(server);
      await once(server.listen(0, '127.0.0.1'), 'listening');
      return (server.address() as AddressInfo).port;
    },
    close() {
      for (const server of servers) server.close();
      for (const cut of cuts) cut();
    },
  };
}
