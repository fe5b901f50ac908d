// Where an operator plugs in a push vendor. Ours rides the socket.
import type { PushMessage } from '@modem/core';
import type { Realtime } from '../realtime';

export interface Delivery {
  sessionId: string;
  /** What the phone registered: with a vendor, the vendor's token for it. */
  token: string;
  message: PushMessage;
}

/** Tries once and must not throw. A message stays stored until its phone acknowledges it. */
export function deliverPushes(realtime: Realtime, deliveries: Delivery[]): void {
  realtime.sendPushes(deliveries.map(({ sessionId, message }) => [sessionId, message]));
}
