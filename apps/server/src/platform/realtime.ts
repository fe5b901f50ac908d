import type { Server as HttpServer } from 'node:http';
import {
  ApiError,
  ECHO_EVENT,
  PUSH_EVENT,
  SECOND,
  topicWatchSchema,
  type PushMessage,
  type Topic,
  type TopicMessage,
  type TopicWatch,
} from '@modem/core';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import type { Database } from './database/database';
import type { Guard } from './guard';
import { shareSockets } from './socket-adapter';

export type SessionPush = [sessionId: string, message: PushMessage];

export interface Realtime {
  io: Server;
  /** Starts to take sockets, and on PostgreSQL to share their messages with other instances. */
  attach(server: HttpServer, origin: (string | RegExp)[]): void;
  /** Reaches the topic's watchers on every instance. */
  publish<Payload>(topic: Topic<Payload>, lineId: string, data: Payload): void;
  /** Whether a phone on this instance watches the line's topic. */
  isWatched(topic: Topic, lineId: string): boolean;
  /** Calls `listener` each time that a phone on this instance starts to watch the topic. */
  onWatch(topic: Topic, listener: (lineId: string) => void): void;
  /** However many there are, they cross to the other instances as one message. */
  sendPushes(pushes: SessionPush[]): void;
  /** Closes these sockets on every instance. Phones reconnect, and are checked again. */
  evict(who: { sessionId: string } | { accountId: string }): void;
  close(): Promise<void>;
}

const MAX_ROOMS = 64;
const MAX_MESSAGE_BYTES = 4096;
const MAX_EVENTS_PER_CHECK = 300;
const CHECK_INTERVAL_MS = 30 * SECOND;
const EVICT_EVENT = 'evict';
const PUSHES_EVENT = 'pushes';

const topicRoom = ({ topic, lineId }: TopicWatch): string => `topic:${topic}\n${lineId}`;
// Unlike `disconnect()`, this makes the client connect again by itself.
const drop = (socket: Socket): void => void socket.conn.close();

export function createRealtime(guard: Guard, { kind, pool }: Database, log: Logger): Realtime {
  const io = new Server({ serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES });
  let stopSharing: (() => Promise<void>) | undefined;
  const watchListeners: { name: string; listener(lineId: string): void }[] = [];
  const callerOf = (socket: Socket) => guard.identify(socket.handshake.auth.token);

  async function watch(socket: Socket, request: unknown): Promise<void> {
    const asked = topicWatchSchema.parse(request);
    await guard.admitToLine(callerOf(socket), asked.lineId);
    if (socket.rooms.size >= MAX_ROOMS) throw new ApiError('throttled', 'too many topics');
    if (!socket.connected) return;
    await socket.join(topicRoom(asked));
    for (const { name, listener } of watchListeners) {
      if (name === asked.topic) listener(asked.lineId);
    }
  }

  io.use(async (socket, next) => {
    try {
      const caller = callerOf(socket);
      await guard.admit(caller);
      await socket.join([`session:${caller.sessionId}`, `account:${caller.accountId}`]);
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'unavailable'));
    }
  });

  io.on('connection', (socket) => {
    let events = 0;
    // In turn, so that an `unwatch` cannot overtake the `watch` before it.
    let queue: Promise<unknown> = Promise.resolve();
    const check = setInterval(async () => {
      events = 0;
      try {
        await guard.admit(callerOf(socket));
      } catch (error) {
        if (error instanceof ApiError) drop(socket);
      }
    }, CHECK_INTERVAL_MS);

    socket.use((_, next) => (++events > MAX_EVENTS_PER_CHECK ? drop(socket) : next()));
    socket.on('disconnect', () => clearInterval(check));
    socket.on('watch', (request: unknown, acknowledge: unknown) => {
      const answer = typeof acknowledge === 'function' ? acknowledge : () => {};
      queue = queue
        .then(() => watch(socket, request))
        .then(
          () => answer({ ok: true }),
          (error: unknown) => {
            answer({ ok: false });
            if (error instanceof ApiError && error.code === 'unauthenticated') drop(socket);
          },
        );
    });
    socket.on(
      ECHO_EVENT,
      (acknowledge: unknown) => typeof acknowledge === 'function' && acknowledge(),
    );
    socket.on('unwatch', (request: unknown) => {
      const asked = topicWatchSchema.safeParse(request).data;
      if (asked) queue = queue.then(() => socket.leave(topicRoom(asked)));
    });
  });

  const localRooms = (): Map<string, Set<string>> => io.sockets.adapter.rooms;
  function evictHere(room: string): void {
    for (const id of localRooms().get(room) ?? []) drop(io.sockets.sockets.get(id)!);
  }
  io.on(EVICT_EVENT, evictHere);
  function pushHere(pushes: SessionPush[]): void {
    for (const [sessionId, message] of pushes) {
      for (const id of localRooms().get(`session:${sessionId}`) ?? []) {
        io.sockets.sockets.get(id)?.emit(PUSH_EVENT, message);
      }
    }
  }
  io.on(PUSHES_EVENT, pushHere);

  return {
    io,
    attach(server, origin) {
      if (kind === 'postgres') stopSharing = shareSockets(io, pool, log);
      io.attach(server, { cors: { origin } });
    },
    publish({ name }, lineId, data) {
      const message: TopicMessage = { lineId, topic: name, data };
      io.to(topicRoom(message)).emit('topic', message);
    },
    isWatched: ({ name }, lineId) => localRooms().has(topicRoom({ topic: name, lineId })),
    onWatch: ({ name }, listener) => void watchListeners.push({ name, listener }),
    sendPushes(pushes) {
      if (stopSharing && pushes.length) io.serverSideEmit(PUSHES_EVENT, pushes);
      pushHere(pushes);
    },
    evict(who) {
      const room = 'sessionId' in who ? `session:${who.sessionId}` : `account:${who.accountId}`;
      evictHere(room);
      if (stopSharing) io.serverSideEmit(EVICT_EVENT, room);
    },
    async close() {
      io.engine?.close();
      await stopSharing?.();
    },
  };
}
