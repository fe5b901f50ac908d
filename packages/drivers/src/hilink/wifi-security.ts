import { securityChoiceSchema, type Security, type SecurityChoice } from '@modem/core';
import { toText } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { exactText } from './reply';

export const AUTH_MODES: Record<SecurityChoice, string> = {
  WPA2: 'WPA2-PSK',
  WPA3: 'WPA3-SAE',
  mixed: 'WPA2/WPA3-PSK',
};

export const isSecretElement = (name: string): boolean =>
  /^(Mix)?WifiWpapsk$|^WifiWep(128)?Key\d$|^WifiRadiusKey$/.test(name);

/** A secret's value, unless the modem has blanked or masked it. */
export function disclosed(value: XmlElement[string]): string | null {
  const secret = exactText(value);
  return secret && !/^\*+$/.test(secret) ? secret : null;
}

const ENTERPRISE = /enterprise|802|EAP/i;

/** Such a network's users are on someone's login server, so it is not ours to show or change. */
export const isEnterprise = (block: XmlElement): boolean =>
  ENTERPRISE.test(toText(block.WifiAuthmode) ?? '');

function securityOfMode(mode: string): Security | null {
  if (ENTERPRISE.test(mode)) return null;
  if (/WPA3|SAE/i.test(mode)) return /WPA2/i.test(mode) ? 'mixed' : 'WPA3';
  if (/WPA(?!2)|^SHARE$/i.test(mode)) return 'legacy';
  return /WPA2/i.test(mode) ? 'WPA2' : null;
}

export function securityOf(block: XmlElement): Security | null {
  const mode = toText(block.WifiAuthmode) ?? '';
  if (mode !== 'OPEN' && mode !== 'AUTO') return securityOfMode(mode);
  return toText(block.WifiBasicencryptionmodes)?.startsWith('WEP') ? 'legacy' : 'open';
}

/** Every HiLink box has WPA2; WPA3 is offered only where the box lists it or is using it. */
export function securityChoicesOf(block: XmlElement): SecurityChoice[] {
  const listed = toText(block.wifisupportsecmodelist)?.split(/[\s;,]+/) ?? [];
  const offered = new Set(['WPA2', securityOf(block), ...listed.map(securityOfMode)]);
  return securityChoiceSchema.options.filter((choice) => offered.has(choice));
}
