import { normaliseMac, orNull, securityChoiceSchema } from '@modem/core';
import type { ModemError, Network, Security, SecurityChoice } from '@modem/core';
import { ifGiven, ifSupported, isLasting } from '../shared/failures';
import { toFlag, toText } from '../shared/values';
import type { Box } from './box';
import type { Service } from './description';
import { lookUp, toBand, toPositive } from './figures';
import { SETTLED_MS } from './memo';
import type { Fields } from './soap';

export const WLAN = 'WLANConfiguration';

export const BEACON_TYPES: Record<SecurityChoice, string> = {
  WPA2: '11i',
  WPA3: 'WPA3',
  mixed: '11iandWPA3',
};
const SECURITIES: Record<string, Security> = {
  '11i': 'WPA2',
  WPA3: 'WPA3',
  '11iandWPA3': 'mixed',
  WPAand11i: 'legacy',
  WPA: 'legacy',
  Basic: 'legacy',
  None: 'open',
  OWE: 'open',
  OWETrans: 'open',
};

/** Such as `WLANConfiguration:2`. */
export const networkId = (service: Service): string => service.type.split(':service:')[1] ?? '';

const splitList = (text: string | undefined): string[] =>
  (text ?? '').split(',').flatMap((item) => toText(item) ?? []);

export function toChannels(channels: Fields | null): number[] | null {
  const numbers = splitList(channels?.PossibleChannels).flatMap((item) => toPositive(item) ?? []);
  return numbers.length > 0 ? numbers : null;
}

export const toSecurity = (info: Fields): Security | null => lookUp(SECURITIES, info.BeaconType);

/** Firmware that lists no choices is older than WPA3. */
export function toSecurityChoices(info: Fields): SecurityChoice[] {
  const possible = splitList(toText(info.X_PossibleBeaconTypes) ?? `11i,${info.BeaconType}`);
  return securityChoiceSchema.options.filter((choice) => possible.includes(BEACON_TYPES[choice]));
}

/** `Enable` stays 1 while Wi-Fi is off as a whole. */
export function isOnAir(info: Fields): boolean | null {
  const status = toText(info.Status);
  if (toFlag(info.X_WLANGlobalEnable) === false || (status && status !== 'Up')) return false;
  return toFlag(info.Enable);
}

/** Its number depends on how many radios come before it, so the search runs from the end. */
export async function findGuest(box: Box): Promise<Service | null> {
  for (const service of (await box.services(WLAN)).slice(1).reverse()) {
    // Any other failure must stop the read, or the guest network could pass for a main one.
    const extra = await ifSupported(
      box.read(service, 'X_AVM-DE_GetWLANExtInfo', { maxAgeMs: SETTLED_MS }),
    );
    if (toText(extra?.X_APType) === 'guest') return service;
  }
  return null;
}

/** Asked again once the radio has moved, as it does when someone sets a channel. */
async function readChannels(box: Box, service: Service, info: Fields): Promise<Fields> {
  const known = await box.read(service, 'GetChannelInfo', { maxAgeMs: SETTLED_MS });
  const hasMoved = known.Channel !== undefined && known.Channel !== info.Channel;
  return hasMoved ? box.read(service, 'GetChannelInfo') : known;
}

async function readNetwork(box: Box, service: Service, isGuest: boolean): Promise<Network | null> {
  const info = await box.read(service, 'GetInfo');
  const channels = isGuest ? null : await ifGiven(readChannels(box, service, info));
  const beacon = await ifGiven(
    box.read(service, 'GetBeaconAdvertisement', { maxAgeMs: SETTLED_MS }),
  );
  const possibleChannels = toChannels(channels);
  const channel = toPositive(info.Channel);
  const radio = toBand(info.X_FrequencyBand, channel ?? possibleChannels?.[0]);
  const band = isGuest ? 'guest' : radio;
  const shown = toFlag(beacon?.BeaconAdvertisementEnabled);
  return (
    band && {
      id: networkId(service),
      band,
      radio,
      main: false,
      ssid: info.SSID || null,
      enabled: isOnAir(info),
      security: toSecurity(info),
      securityChoices: toSecurityChoices(info),
      hidden: shown === null ? null : !shown,
      channel,
      autoChannel: toFlag(channels?.X_AutoChannelEnabled),
      possibleChannels,
      ssidCharacters: info.AllowedCharsSSID || undefined,
      bssid: normaliseMac(info.BSSID),
    }
  );
}

/**
 * Some firmware has one key and mode for the main bands, and none says whether it does. Writing them
 * together is right on either kind. 6 GHz has WPA3 whatever the others use.
 */
function sharedFields({ band, main }: Network): Network['shared'] {
  if (band === 'guest' || !main) return undefined;
  return band === '6' ? ['password'] : ['password', 'security'];
}

export async function readNetworks(box: Box): Promise<Network[] | null> {
  const services = await box.services(WLAN);
  if (services.length === 0) return null;
  const guest = await findGuest(box);
  const networks: Network[] = [];
  let failure: ModemError | undefined;
  for (const service of services) {
    const network = await orNull(
      readNetwork(box, service, service.type === guest?.type),
      (error) => {
        failure = error;
        return isLasting(error);
      },
    );
    if (!network) continue;
    // After a network that could not be read, one on 5 GHz may be that band's second.
    const isDoubtful = network.band === '5' && !!failure && service !== services[1];
    const main = !isDoubtful && networks.every(({ band }) => band !== network.band);
    networks.push({ ...network, main });
  }
  if (failure && networks.length === 0) throw failure;
  return networks.map((network) => ({ ...network, shared: sharedFields(network) }));
}

export async function readPassphrase(box: Box, service: Service): Promise<string | null> {
  return (await orNull(box.read(service, 'GetSecurityKeys'), isLasting))?.KeyPassphrase || null;
}

export async function readPassphrases(box: Box): Promise<Record<string, string>> {
  const passphrases: Record<string, string> = {};
  for (const service of await box.services(WLAN)) {
    const passphrase = await readPassphrase(box, service);
    if (passphrase) passphrases[networkId(service)] = passphrase;
  }
  return passphrases;
}
