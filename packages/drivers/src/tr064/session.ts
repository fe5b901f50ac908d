// The Internet session. A box has both kinds of connection and uses one.
import { MINUTE, orNull } from '@modem/core';
import { firstOf, ifGiven, isIsolated } from '../shared/failures';
import { toFlag, toNumber, toText, toWanAddress } from '../shared/values';
import type { Box } from './box';
import type { Fields } from './soap';

export const [PPP, IP] = ['WANPPPConnection', 'WANIPConnection'];

export type Session =
  | { state: 'online'; service: string; uptimeS: number | null; info: Fields }
  /** `unused`: the box is set up to make no connection of its own. */
  | { state: 'offline' | 'unused' | 'unknown' };

export function toSession(service: string, info: Fields | null): Session {
  const status = toText(info?.ConnectionStatus);
  const isBridge = /bridge/i.test(info?.ConnectionType ?? '');
  if (info && status === 'Connected' && !isBridge) {
    return { state: 'online', service, uptimeS: toNumber(info.Uptime), info };
  }
  if (isBridge || toFlag(info?.Enable) === false) return { state: 'unused' };
  return { state: status === null || status === 'Unconfigured' ? 'unknown' : 'offline' };
}

const askGateway = (box: Box, action: string, maxAgeMs = 0): Promise<Fields | null> =>
  ifGiven(box.gatewayService(IP).then((ip) => box.read(ip, action, { maxAgeMs })));

/** `likely` is the connection to try first. */
export async function readSession(box: Box, likely: string): Promise<Session> {
  const states = new Set<Session['state'] | 'unread'>();
  for (const service of new Set([likely, PPP, IP])) {
    const asked = firstOf(
      () => box.read(service, 'GetInfo'),
      () => box.read(service, 'GetStatusInfo'),
    );
    const info = await orNull(asked, (error) => {
      if (error.code !== 'unsupported') states.add('unread');
      return isIsolated(error);
    });
    const session = toSession(service, info);
    if (session.state === 'online') return session;
    states.add(session.state);
  }
  if (states.has('offline') && !states.has('unread')) return { state: 'offline' };
  if (states.has('unused') && !states.has('unread')) return { state: 'unused' };
  const told = toSession(likely, await askGateway(box, 'GetStatusInfo'));
  return told.state === 'unknown' && states.has('offline') ? { state: 'offline' } : told;
}

export const readIpv6 = async (box: Box): Promise<string | null> =>
  toWanAddress(
    (await askGateway(box, 'X_AVM_DE_GetExternalIPv6Address', MINUTE))?.ExternalIPv6Address,
  );

export interface Addresses {
  wanAddress: string | null;
  /** The box says that it has no IPv4 address, and gives an IPv6 one. */
  onlyIpv6: boolean;
}

export async function readAddresses(box: Box, info: Fields): Promise<Addresses> {
  const stated =
    toWanAddress(info.ExternalIPAddress) ??
    (await askGateway(box, 'GetExternalIPAddress', MINUTE))?.ExternalIPAddress ??
    info.ExternalIPAddress;
  const ipv4 = toWanAddress(stated);
  if (ipv4) return { wanAddress: ipv4, onlyIpv6: false };
  const ipv6 = await readIpv6(box);
  return { wanAddress: ipv6, onlyIpv6: ipv6 !== null && stated !== undefined };
}
