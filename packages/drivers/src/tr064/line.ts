import { isLinkLost, ModemError, UNKNOWN_LINE, type LineReading } from '@modem/core';
import { firstOf, ifGiven } from '../shared/failures';
import { toText } from '../shared/values';
import type { Box } from './box';
import { readCell, readMobileObstacle } from './cell';
import { isDslDead, readLink, readLinkProperties } from './link';
import { IP, PPP, readAddresses, readSession, toSession, type Session } from './session';

async function whileOnline(
  box: Box,
  link: LineReading,
  { service, uptimeS, info }: Extract<Session, { state: 'online' }>,
): Promise<LineReading> {
  const { wanAddress, onlyIpv6 } = await readAddresses(box, info);
  const session = { online: true, sessionUptimeS: uptimeS, wanAddress };
  // Early in an outage the box still calls its link DSL, while a mobile stick has the session.
  if (link.access === 'dsl' && isLinkLost(link) && service === IP) {
    const mobile = { access: 'cellular', state: 'up', ...(await readCell(box)) } as const;
    return { ...UNKNOWN_LINE, ...mobile, ...session, setup: 'fallback' };
  }
  if (link.access === 'cellular' && (await isDslDead(box))) {
    return { ...link, ...session, state: 'up', setup: 'fallback' };
  }
  return { ...link, ...session, setup: onlyIpv6 ? 'ds-lite' : null };
}

async function toLine(box: Box, link: LineReading, session: Session): Promise<LineReading> {
  if (session.state === 'online') return whileOnline(box, link, session);
  const obstacle = link.access === 'cellular' ? await readMobileObstacle(box) : null;
  if (obstacle) return { ...link, online: false, setup: obstacle };
  if (session.state === 'unused') {
    const hasLine = link.state === 'up' && link.access !== 'ethernet';
    return hasLine ? { ...link, setup: 'bridge' } : { ...UNKNOWN_LINE, setup: 'access-point' };
  }
  return { ...link, online: session.state === 'offline' || isLinkLost(link) ? false : null };
}

export interface LineReader {
  read(): Promise<LineReading>;
  pulse(): Promise<string>;
}

export function createLineReader(box: Box): LineReader {
  // What the last reading found, and so what the next one tries first.
  let access: LineReading['access'] = null;
  let connection = PPP;
  let lastUptimeS = 0;
  let redials = 0;

  async function findSession(): Promise<Session> {
    const session = await readSession(box, connection);
    if (session.state === 'online') connection = session.service;
    return session;
  }

  async function readWithLink(): Promise<LineReading> {
    const link = { ...UNKNOWN_LINE, ...(await readLink(box, access)) };
    access = link.access;
    return toLine(box, link, await findSession());
  }

  async function readSessionAlone(): Promise<LineReading> {
    const session = await findSession();
    if (session.state === 'unknown') throw new ModemError('unsupported', 'it reports no session');
    return toLine(box, UNKNOWN_LINE, session);
  }

  async function pulse(): Promise<string> {
    const usual = toSession(connection, await ifGiven(box.poll(connection, 'GetInfo')));
    const session = usual.state === 'online' ? usual : await findSession();
    // A session proves the link under it.
    if (session.state !== 'online') {
      return `${session.state} ${toText((await ifGiven(readLinkProperties(box)))?.PhysicalLinkStatus)}`;
    }
    if ((session.uptimeS ?? 0) < lastUptimeS) redials++;
    lastUptimeS = session.uptimeS ?? 0;
    return `online ${connection} ${redials}`;
  }

  return { read: () => firstOf(readWithLink, readSessionAlone), pulse };
}
