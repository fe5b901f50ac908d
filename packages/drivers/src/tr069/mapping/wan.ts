// Joins the links and the sessions into the one line that the customer is using.
import {
  UNKNOWN_LINE,
  UNKNOWN_TRAFFIC,
  type LineReading,
  type LineSetup,
  type Traffic,
} from '@modem/core';
import type { Branch } from '../tree';
import { readMobileObstacle } from './cellular';
import { readLinks, type Link } from './link';
import { isBridged, readSessions, type Session } from './session';

/** A USB dongle, of which modems report nothing but the session. */
const DONGLE: Link = {
  figures: { access: 'cellular', state: 'up' },
  counters: null,
  unused: false,
};

const isMobile = ({ figures }: Link): boolean => figures.access === 'cellular';

/** A mobile link can be up and idle beside a line, so a live session says which is in use. */
function chooseLink(links: Link[], live: Session | undefined): Link | undefined {
  if (live?.over === 'mobile') return links.find(isMobile) ?? DONGLE;
  const own = live?.over === 'fixed' ? links.filter((link) => !isMobile(link)) : links;
  const inState = (wanted: LineReading['state']) =>
    own.find(({ figures }) => figures.state === wanted);
  return inState('up') ?? inState('training') ?? own.find(({ unused }) => !unused) ?? own[0];
}

/** Mobile routers have a spare Ethernet port, so only beside a dongle is such a port the line. */
const isPassedOver = (other: Link, inUse: Link): boolean =>
  !other.unused && !isMobile(other) && (inUse === DONGLE || other.figures.access !== 'ethernet');

function setupWhileOnline(live: Session, link: Link | undefined, links: Link[]): LineSetup | null {
  if (link && isMobile(link)) {
    return links.some((other) => isPassedOver(other, link)) ? 'fallback' : null;
  }
  const isMobileOnly = links.every((one) => isMobile(one) || one.figures.access === 'ethernet');
  if (isMobileOnly && links.some((one) => isMobile(one) && !one.unused)) return 'ethernet-wan';
  return live.isTunnelled ? 'ds-lite' : null;
}

export function readWan(root: Branch): { line: LineReading | null; traffic: Traffic | null } {
  const links = readLinks(root);
  const sessions = readSessions(root);
  const online = sessions.filter((session) => session.online);
  const live = online.find(({ over }) => over !== 'mobile') ?? online[0];
  const link = chooseLink(links, live);
  const line: LineReading = { ...UNKNOWN_LINE, ...link?.figures };
  // A dongle's session is idle while the line works, so its being down says nothing.
  const own = sessions.filter(({ over }) => over !== 'mobile' || line.access === 'cellular');
  const session = live ?? own.find((one) => one.online === false) ?? own[0];

  if (live) {
    const { wanAddress, sessionUptimeS } = live;
    Object.assign(line, { online: true, wanAddress, sessionUptimeS });
    line.setup = setupWhileOnline(live, link, links);
  } else if (own.every(({ unused }) => unused) && isBridged(root)) {
    line.setup = 'bridge';
  } else {
    line.online = session?.online ?? null;
    if (line.online === null) line.wanAddress = session?.wanAddress ?? null;
    if (line.access === 'cellular' && (line.online === false || line.state === 'down')) {
      line.setup = readMobileObstacle(root);
    }
  }
  // TP-Link's IP interfaces count the wrong way round, so the port comes first.
  const counters = link?.counters ?? session?.counters;
  return {
    line: Object.values(line).some((value) => value !== null) ? line : null,
    traffic: counters ? { ...UNKNOWN_TRAFFIC, ...counters } : null,
  };
}
