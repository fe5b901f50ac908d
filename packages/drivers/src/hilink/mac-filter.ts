// Blocking: each Wi-Fi network has a list of addresses that it denies, or the only ones it allows.
import { ModemError, normaliseMac } from '@modem/core';
import { firstOf, ifGiven, ifSupported } from '../shared/failures';
import { toFlag, toHostName, toNumber, toText } from '../shared/values';
import { xmlList, type XmlElement } from '../shared/xml';
import { listIn } from './reply';
import type { Session } from './session';
import { plainPayload } from './wire';

const PATH = 'wlan/multi-macfilter-settings';
const [OFF, ALLOW, DENY] = ['0', '1', '2'];
const USUAL_SLOTS = 10;
const MOST_SLOTS = 256;

interface Entry {
  mac: string;
  name: string | null;
}

export interface MacFilter {
  block: XmlElement;
  mode: string;
  slots: number;
  entries: Entry[];
  /** What a list that is off still holds. It may be an old allow list. */
  dormant: Entry[];
}

function toFilter(block: XmlElement): MacFilter {
  const slots = Object.keys(block).flatMap((key) => /^WifiMacFilterMac(\d+)$/.exec(key)?.[1] ?? []);
  const mode = toText(block.WifiMacFilterStatus) ?? OFF;
  const entries = slots.flatMap((slot) => {
    const mac = normaliseMac(toText(block[`WifiMacFilterMac${slot}`]));
    return mac ? [{ mac, name: toHostName(block[`wifihostname${slot}`]) }] : [];
  });
  const inForce = mode === ALLOW || mode === DENY;
  return {
    block,
    mode: inForce ? mode : OFF,
    slots: Math.max(slots.length, USUAL_SLOTS),
    entries: inForce ? entries : [],
    dormant: inForce ? [] : entries,
  };
}

/** Newer firmware keeps both lists side by side, under one switch for all networks. */
function blocksInForce(reply: XmlElement): XmlElement[] {
  const mode = toFlag(reply.enable) ? (toText(reply.wifimacfilterstatus) ?? DENY) : OFF;
  return listIn(reply.Ssids, 'Ssid').map((ssid) => ({
    Index: ssid.Index,
    WifiMacFilterStatus: mode,
    ...xmlList(mode === ALLOW ? ssid.wifimacwhitelist : ssid.wifimacblacklist)[0],
  }));
}

export async function readFilters(session: Session, maxAgeMs = 0): Promise<MacFilter[]> {
  const blocks = await firstOf(
    async () => listIn((await session.get(PATH, maxAgeMs)).Ssids, 'Ssid'),
    async () => blocksInForce(await session.get(`${PATH}-ex`, maxAgeMs)),
  );
  if (blocks.length === 0) throw new ModemError('unsupported', `${PATH}: not on this model`);
  return blocks.map(toFilter);
}

export const deniedEntries = (filters: MacFilter[]): Entry[] =>
  filters.flatMap(({ mode, entries }) => (mode === DENY ? entries : []));

export function isBlocked(filters: MacFilter[], mac: string): boolean {
  const listed = (entries: Entry[]): boolean => entries.some((entry) => entry.mac === mac);
  const [main] = filters;
  return listed(deniedEntries(filters)) || (main?.mode === ALLOW && !listed(main.entries));
}

/** Never turns a filter into an allow list, which would throw every other device off. */
function rewrite(filter: MacFilter, device: Entry, blocked: boolean, isMain: boolean): XmlElement {
  const others = filter.entries.filter(({ mac }) => mac !== device.mac);
  const wasListed = others.length < filter.entries.length;
  const listed = filter.mode === ALLOW ? !blocked && (isMain || wasListed) : blocked;
  if (listed === wasListed) return filter.block;

  if (filter.dormant.some(({ mac }) => mac !== device.mac)) {
    throw new ModemError('list-dormant', "the modem's filter is off, and lists other devices");
  }
  const entries = listed ? [...others, device] : others;
  if (entries.length > filter.slots) {
    throw new ModemError('list-full', `the modem's list holds only ${filter.slots} devices`);
  }
  const block: XmlElement = {
    ...filter.block,
    WifiMacFilterStatus: filter.mode === ALLOW ? ALLOW : DENY,
  };
  for (let slot = 0; slot < filter.slots; slot++) {
    block[`WifiMacFilterMac${slot}`] = entries[slot]?.mac.toUpperCase() ?? '';
    block[`wifihostname${slot}`] = entries[slot]?.name ?? '';
  }
  return block;
}

/** The filters as a write needs them: with the deny list's own entries, and its real size. */
async function filtersToWrite(session: Session): Promise<MacFilter[]> {
  const filters = await readFilters(session);
  // Where the two lists are kept apart, an old allow list is in nobody's way.
  const apart =
    filters.some(({ dormant }) => dormant.length) && (await ifSupported(session.get(`${PATH}-ex`)));
  const features = await ifGiven(session.get('wlan/wifi-feature-switch', Infinity));
  const size = toNumber(features?.wifimaxmacfilternum);
  return (apart ? blocksInForce(apart).map(toFilter) : filters).map((filter) => ({
    ...filter,
    slots: Math.min(size || filter.slots, MOST_SLOTS),
  }));
}

/** A write replaces every list, so the device is merged into what the modem holds now. */
export async function writeBlocked(
  session: Session,
  device: Entry,
  blocked: boolean,
): Promise<void> {
  const filters = await filtersToWrite(session);
  const Ssid = filters.map((filter, at) => rewrite(filter, device, blocked, at === 0));
  if (Ssid.every((block, at) => block === filters[at]?.block)) return;
  await session.change(PATH, plainPayload({ Ssids: { Ssid } }));
}
