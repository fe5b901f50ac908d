// Where a modem keeps its Wi-Fi settings, which differs between generations of firmware.
import type { RadioBand } from '@modem/core';
import { firstOffered, ifGiven, ifSupported } from '../shared/failures';
import { toFlag, toNumber, toText } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { MAX_AGE_MS, type Endpoint } from './endpoints';
import { listIn } from './reply';
import type { Session } from './session';
import { isEnterprise } from './wifi-security';

/** A reply and the blocks in it. Writing means changing a block and sending the whole back. */
export interface Sheet {
  path: Endpoint;
  blocks: XmlElement[];
  /** The reply with other blocks in place of its own. */
  rebuild(blocks: XmlElement[]): XmlElement;
}

/** One network. Its radio is counted from 0, and is null where the modem does not say. */
export interface Slot {
  id: string;
  block: XmlElement;
  radio: number | null;
  guest: boolean;
}

export interface Layout {
  names: Sheet;
  /** Firmware with a single network keeps its security apart from its name. */
  security: Sheet | null;
  slots: Slot[];
}

export const bandOfRadio = (radio: number): RadioBand => (radio === 0 ? '2.4' : '5');

async function listSheet(
  session: Session,
  path: Endpoint,
  wrapper: string,
  item: string,
): Promise<Sheet> {
  const reply = await session.get(path);
  const rebuild = (blocks: XmlElement[]): XmlElement => ({
    ...reply,
    [wrapper]: { [item]: blocks },
  });
  return { path, blocks: listIn(reply[wrapper], item), rebuild };
}

async function flatSheet(session: Session, path: Endpoint): Promise<Sheet> {
  return { path, blocks: [await session.get(path)], rebuild: ([block = {}]) => block };
}

function radioInId({ ID }: XmlElement): number | null {
  const number = toNumber(/\.Radio\.([1-9])\./.exec(toText(ID) ?? '')?.[1]);
  return number === null ? null : number - 1;
}

/** The block of a sheet that has one for each radio. */
export const blockOfRadio = (sheet: Sheet | null, radio: number | null): XmlElement | undefined =>
  sheet?.blocks.find((block, at) => (radioInId(block) ?? at) === (radio ?? 0));

/** Without IDs, a box with two radios lists the 2.4 GHz networks and then as many on 5 GHz. */
async function radiosOf(session: Session, blocks: XmlElement[]): Promise<(number | null)[]> {
  const stated = blocks.map(radioInId);
  const half = blocks.length / 2;
  if (!stated.includes(null) || !Number.isInteger(half)) return stated;
  const features = await ifGiven(session.get('wlan/wifi-feature-switch', Infinity));
  const named5G = (at: number): boolean => /5G(Hz)?$/i.test(toText(blocks[at]?.WifiSsid) ?? '');
  const twoRadios = toFlag(features?.isdoublechip) ?? (named5G(half) && !named5G(0));
  return twoRadios ? blocks.map((_, at) => (at < half ? 0 : 1)) : stated;
}

export function readLayout(session: Session): Promise<Layout> {
  return firstOffered<Layout>(
    async () => {
      const names = await listSheet(session, 'wlan/multi-basic-settings', 'Ssids', 'Ssid');
      const radios = await radiosOf(session, names.blocks);
      const slots = names.blocks.map((block, at) => ({
        id: toText(block.Index) ?? `${at}`,
        block,
        radio: radios[at] ?? null,
        guest: toFlag(block.wifiisguestnetwork) === true,
      }));
      return { names, security: null, slots: slots.filter(({ block }) => !isEnterprise(block)) };
    },
    async () => {
      const names = await flatSheet(session, 'wlan/basic-settings');
      const security = await ifGiven(flatSheet(session, 'wlan/security-settings'));
      const block = { ...names.blocks[0], ...security?.blocks[0] };
      // A pocket router has one radio, and says in its status which band that is on.
      const status = await ifGiven(session.get('monitoring/status', MAX_AGE_MS.setting));
      const radio = toText(status?.wififrequence) === '1' ? 1 : 0;
      return { names, security, slots: [{ id: '0', block, radio, guest: false }] };
    },
  );
}

/** With band steering, each radio's main network has the same name, key and mode. */
export function steeredSlots({ names, slots }: Layout): Slot[] {
  if (!toFlag(names.rebuild([]).DbhoEnable)) return [];
  const mains = [0, 1].flatMap(
    (radio) => slots.find((slot) => slot.radio === radio && !slot.guest) ?? [],
  );
  return mains.length > 1 ? mains : [];
}

/** Band steering's extra 5 GHz network, which has a name of its own and the main networks' key. */
export const isSteeringExtra = ({ block }: Slot): boolean =>
  toFlag(block.wifiisdbhospecial) === true;

export const isSingleNetwork = ({ names }: Layout): boolean => names.path === 'wlan/basic-settings';

/** Null on firmware that has no switch for its radios. */
export const readRadioSwitches = (session: Session): Promise<Sheet | null> =>
  ifSupported(listSheet(session, 'wlan/status-switch-settings', 'radios', 'radio'));

export async function readChannels(session: Session, layout: Layout): Promise<Sheet | null> {
  if (isSingleNetwork(layout)) return layout.names;
  return ifSupported(
    firstOffered(
      () => listSheet(session, 'wlan/multi-security-settings-ex', 'ssids', 'ssid'),
      () => flatSheet(session, 'wlan/basic-settings'),
    ),
  );
}

/** The block that holds a network's channel, if the modem has one. */
export function channelBlock(
  layout: Layout,
  channels: Sheet | null,
  slot: Slot,
): XmlElement | undefined {
  const block = blockOfRadio(channels, isSingleNetwork(layout) ? 0 : slot.radio);
  return block && 'WifiChannel' in block ? block : undefined;
}
