import { ModemError, type WifiSettings } from '@modem/core';
import { hasCode, ifGiven, ifSupported } from '../shared/failures';
import { securityToSet } from '../shared/security';
import { toFlag } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { MAX_AGE_MS } from './endpoints';
import type { Session } from './session';
import {
  blockOfRadio,
  channelBlock,
  isSingleNetwork,
  isSteeringExtra,
  readChannels,
  readLayout,
  readRadioSwitches,
  steeredSlots,
  type Layout,
  type Sheet,
  type Slot,
} from './wifi-layout';
import {
  AUTH_MODES,
  disclosed,
  isSecretElement,
  securityChoicesOf,
  securityOf,
} from './wifi-security';
import { plainPayload, type Payload } from './wire';

/** The new values of each block that changes. */
type Edits = Map<XmlElement, XmlElement>;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
};

function securityEdit({ block }: Slot, settings: WifiSettings): XmlElement {
  const { password } = settings;
  const current = securityOf(block);
  const wanted = securityToSet(settings, current);
  if (wanted && !securityChoicesOf(block).includes(wanted)) {
    throw new ModemError('rejected', `this modem does not offer ${wanted} security`);
  }
  if (wanted && current === 'open' && password === undefined) {
    throw new ModemError('rejected', 'an open network needs a password to be secured');
  }
  const edit: XmlElement = {};
  if (wanted && wanted !== current) {
    Object.assign(edit, { WifiAuthmode: AUTH_MODES[wanted], WifiWpaencryptionmodes: 'AES' });
  }
  if (password !== undefined) edit.WifiWpapsk = password;
  if (password !== undefined && 'MixWifiWpapsk' in block) edit.MixWifiWpapsk = password;
  return edit;
}

/** Works out every write before the first is sent, so that a refusal leaves nothing half done. */
async function plan(
  session: Session,
  layout: Layout,
  slot: Slot,
  settings: WifiSettings,
): Promise<{ sheets: Sheet[]; edits: Edits }> {
  const { ssid, enabled, hidden, channel, limitHours } = settings;
  const single = isSingleNetwork(layout);
  const edits: Edits = new Map();
  const edit = (block: XmlElement | undefined, values: XmlElement, what: string): void => {
    if (Object.keys(values).length === 0) return;
    if (!block) throw new ModemError('unsupported', `this modem does not let apps set ${what}`);
    edits.set(block, { ...edits.get(block), ...values });
  };

  const own = single ? layout.names.blocks[0] : slot.block;
  if (ssid !== undefined) edit(own, { WifiSsid: ssid }, 'the name');
  edit(single ? layout.security?.blocks[0] : own, securityEdit(slot, settings), 'the security');
  const steered = steeredSlots(layout);
  if (steered.includes(slot)) {
    for (const { block } of ssid === undefined ? [] : steered) {
      edit(block, { WifiSsid: ssid }, 'the name');
    }
    // Left out, the extra network would go on letting in whoever has the old key.
    for (const other of [...steered, ...layout.slots.filter(isSteeringExtra)]) {
      edit(other.block, securityEdit(other, settings), 'the security');
    }
  }
  if (hidden !== undefined) {
    const flag = ['WifiHide', 'WifiBroadcast'].find((name) => own && name in own);
    edit(flag ? own : undefined, { [flag ?? '']: hidden ? '1' : '0' }, 'a hidden name');
  }
  if (limitHours !== undefined) {
    const timed = slot.guest && 'wifiguestofftime' in slot.block ? own : undefined;
    edit(timed, { wifiguestofftime: `${limitHours}` }, 'a time limit');
  }

  const switches = enabled === undefined || single ? null : await readRadioSwitches(session);
  if (enabled !== undefined) {
    const radio = blockOfRadio(switches, slot.radio);
    const siblings = layout.slots.filter(
      (other) => other !== slot && other.radio === slot.radio && toFlag(other.block.WifiEnable),
    );
    if (!enabled && radio && !slot.guest && siblings.length === 0) {
      // Firmware can refuse to have every network of a running radio off.
      edit(radio, { wifienable: '0' }, 'the radio');
    } else {
      edit(own, { WifiEnable: enabled ? '1' : '0' }, 'the switch');
    }
    if (enabled && toFlag(radio?.wifienable) === false) {
      edit(radio, { wifienable: '1' }, 'the radio');
      // They were off with their radio, and nobody asked for them.
      for (const { block } of siblings) edit(block, { WifiEnable: '0' }, 'the switch');
    }
  }

  const channels = channel === undefined ? null : await readChannels(session, layout);
  if (channel !== undefined) {
    const WifiChannel = channel === 'auto' ? '0' : `${channel}`;
    edit(channelBlock(layout, channels, slot), { WifiChannel }, "this band's channel");
  }

  const sheets = [...new Set([switches, channels, layout.security, layout.names])].filter(
    (sheet): sheet is Sheet => !!sheet?.blocks.some((block) => edits.has(block)),
  );
  return { sheets, edits };
}

/** The forms in which this modem may take a request that holds a new passphrase, best first. */
async function secretForms(
  session: Session,
  sheet: Sheet,
  build: (seal?: (secret: string) => string) => XmlElement,
): Promise<Payload[]> {
  const plain = plainPayload(build());
  const modules = await ifGiven(session.get('global/module-switch', MAX_AGE_MS.rare));
  const hidesSecrets = !sheet.blocks.some((block) => disclosed(block.WifiWpapsk));
  const wanted = toFlag(modules?.encrypt_enabled) ?? hidesSecrets;
  const encrypt = wanted ? await ifSupported(session.encrypter()) : null;
  if (!encrypt) return [plain];
  // The modem puts the decrypted text into the XML before parsing it.
  const seal = (secret: string): string =>
    encrypt(secret.replace(/[&<>"']/g, (character) => ENTITIES[character]!));
  return [
    { ...plainPayload(build(seal)), encryption: 'enp' },
    { body: encrypt(plain.body), encryption: 'enc' },
  ];
}

async function send(
  session: Session,
  sheet: Sheet,
  edits: Edits,
  extras: XmlElement,
): Promise<void> {
  const build = (seal?: (secret: string) => string): XmlElement => {
    const blocks = sheet.blocks.map((block) => {
      const changed = edits.get(block) ?? {};
      const elements = Object.entries({ ...block, ...changed }).flatMap(([name, value]) => {
        if (!isSecretElement(name)) return [[name, value]];
        if (name in changed) return [[name, seal ? seal(value as string) : value]];
        // Sending a blanked secret back would erase it.
        return !seal && disclosed(value) ? [[name, value]] : [];
      });
      return Object.fromEntries(elements) as XmlElement;
    });
    return { ...sheet.rebuild(blocks), ...extras };
  };

  const hasSecret = sheet.blocks.some((block) => edits.get(block)?.WifiWpapsk !== undefined);
  const [first, second] = hasSecret
    ? await secretForms(session, sheet, build)
    : [plainPayload(build())];
  try {
    await session.change(sheet.path, first!);
  } catch (error) {
    // Nothing tells which encryption a model wants but its refusal of the other.
    if (!second || !hasCode(error, 'rejected')) throw error;
    await session.change(sheet.path, second);
  }
}

export async function writeWifi(
  session: Session,
  networkId: string,
  settings: WifiSettings,
): Promise<void> {
  const layout = await readLayout(session);
  const slot = layout.slots.find(({ id }) => id === networkId);
  if (!slot) throw new ModemError('unsupported', 'this modem has no such Wi-Fi network');
  const { sheets, edits } = await plan(session, layout, slot, settings);
  for (const sheet of sheets) {
    // Restarting the Wi-Fi drops the phone, so only the last write asks for it.
    const extras: XmlElement = { WifiRestart: sheet === sheets.at(-1) ? '1' : '0' };
    if (slot.guest && 'modify_guest_ssid' in sheet.rebuild([])) extras.modify_guest_ssid = '1';
    await send(session, sheet, edits, extras);
  }
}
