import { normaliseMac, type Network } from '@modem/core';
import { cbc } from '@noble/ciphers/aes.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { ifGiven } from '../shared/failures';
import { toFlag, toNumber, toText } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { hexField, stretch } from './crypto';
import { exactText, listIn, parseEnvelope } from './reply';
import type { Session } from './session';
import {
  bandOfRadio,
  blockOfRadio,
  channelBlock,
  isSingleNetwork,
  readChannels,
  readLayout,
  readRadioSwitches,
  steeredSlots,
} from './wifi-layout';
import { disclosed, securityChoicesOf, securityOf } from './wifi-security';

export async function readNetworks(session: Session): Promise<Network[]> {
  const layout = await readLayout(session);
  const single = isSingleNetwork(layout);
  const switches = single ? null : await ifGiven(readRadioSwitches(session));
  const channels = await ifGiven(readChannels(session, layout));

  const steered = steeredSlots(layout);
  const bandsSeen = new Set<Network['band']>();
  return layout.slots.map((slot) => {
    const { id, block, radio, guest } = slot;
    const band = guest ? 'guest' : bandOfRadio(radio ?? 0);
    const main = !bandsSeen.has(band);
    bandsSeen.add(band);
    const radioOn = toFlag(blockOfRadio(switches, radio)?.wifienable ?? block.wifitotalswitch);
    const channel = toNumber(channelBlock(layout, channels, slot)?.WifiChannel);
    return {
      id,
      band,
      radio: radio === null ? null : bandOfRadio(radio),
      main,
      ssid: exactText(block.WifiSsid),
      enabled: radioOn === false ? false : toFlag(block.WifiEnable),
      security: securityOf(block),
      securityChoices: securityChoicesOf(block),
      // Despite its name, WifiBroadcast is 1 on a hidden network.
      hidden: toFlag(block.WifiHide) ?? toFlag(block.WifiBroadcast),
      shared: steered.includes(slot) ? ['ssid', 'password', 'security'] : undefined,
      limitHours: (guest ? toNumber(block.wifiguestofftime) : null) ?? undefined,
      channel: channel || null,
      autoChannel: channel === null ? null : channel === 0,
      possibleChannels: null,
      bssid: normaliseMac(toText(block.WifiMac)),
    };
  });
}

/** Newer firmware blanks its passphrases, but sends them under a key that we choose. */
async function readSealedBlocks(session: Session): Promise<XmlElement[]> {
  const path = 'user/pwd';
  const encrypt = await session.encrypter();
  const secret = bytesToHex(session.options.randomBytes(32));
  const salt = session.options.randomBytes(32);
  const nonce = encrypt(secret + bytesToHex(salt));
  const sealed = await session.ask(path, { module: 'wlan', nonce });
  const key = stretch(secret, salt, sealed.iter);
  const iv = concatBytes(key.subarray(16, 24), new Uint8Array(8));
  const cipherText = hexField(sealed.pwd, 'sealed passphrase list');
  let xml: string;
  try {
    xml = new TextDecoder().decode(cbc(key.subarray(0, 16), iv).decrypt(cipherText));
  } catch {
    return [];
  }
  const reply = parseEnvelope(path, xml.slice(xml.indexOf('<response>')));
  return 'Ssids' in reply ? listIn(reply.Ssids, 'Ssid') : [reply];
}

export async function readPassphrases(session: Session): Promise<Record<string, string>> {
  const { slots } = await readLayout(session);
  const inClear = slots.some(({ block }) => disclosed(block.WifiWpapsk));
  const sealed = inClear ? null : await ifGiven(readSealedBlocks(session));
  const found = slots.flatMap(({ id, block }, at): [string, string][] => {
    const twin = sealed?.find(({ Index }, place) => (Index ? toText(Index) === id : place === at));
    const passphrase = disclosed((twin ?? block).WifiWpapsk);
    // An open network still stores its last passphrase.
    return passphrase && securityOf(block) !== 'open' ? [[id, passphrase]] : [];
  });
  return Object.fromEntries(found);
}
