import { MAX_HOST_NAME_LENGTH } from '../text';
import type { DeviceType } from './schemas';

/** Phones and laptops invent an address for each network, which names no maker and can change. */
export const isPrivateMac = (mac: string): boolean => (parseInt(mac.slice(0, 2), 16) & 2) !== 0;

/** A device picks its own name, and a database refuses text with a NUL or half a character. */
export const storableName = (text: string | null | undefined): string | null =>
  text?.slice(0, MAX_HOST_NAME_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '') ?? null;

const LOCAL_DOMAIN = /\.(local|lan|home|localdomain|fritz\.box|home\.arpa)\.?$/i;
const MEANINGLESS = [
  /^(unknown.*|localhost|\*|n\/a|null|none|wlan\d|espressif|)$/i,
  /^(pc-|host-?)?([0-9a-f]{2}[:-]?){6}$/i,
  /^(pc-|host-?)?\d{1,3}([.-]\d{1,3}){3}$/i,
  /^[0-9a-f]{8}-[0-9a-f-]{27}$/i,
  /^(android|amazon|esp|esp32|esp8266)[-_][0-9a-f]{6,}$/i,
];

/** A host name as a person would write it, or null if it is only a serial or an address. */
export function readableHostName(hostName: string | null): string | null {
  const bare = storableName(hostName)?.trim().replace(LOCAL_DOMAIN, '') ?? '';
  if (MEANINGLESS.some((pattern) => pattern.test(bare))) return null;
  return bare.replace(/[-_\s]+/g, ' ').trim() || null;
}

// The first match wins, so a Galaxy Tab is a tablet and an Android TV is a TV.
const TYPE_BY_HOST_NAME: [DeviceType, RegExp][] = [
  ['tv', /tv\b|\btv|bravia|chromecast|roku|fire ?stick|\bshield|\bstb\b|decoder|set top|sky ?q/],
  ['watch', /watch|fitbit|garmin/],
  ['tablet', /ipad|tablet|\btab\b|kindle|matepad|kobo/],
  ['console', /playstation|\bps[345]\b|xbox|nintendo|steam ?deck|console/],
  ['camera', /\bcam\b|cam$|camera (?!da)|camera$|doorbell|\barlo/],
  ['printer', /printer|stampante|(laser|desk|office)jet|epson|\bbr[nw][0-9a-f]{12}|\bnpi/],
  ['speaker', /sonos|\becho\b|alexa|homepod|speaker|soundbar|(nest|home) (mini|audio|hub)/],
  ['storage', /\bnas\b|diskstation|synology|qnap|server/],
  [
    'computer',
    /macbook|\bimac|mac mini|\bmbp|laptop|desktop|notebook|\bpc\b|thinkpad|book\b|workstation|surface/,
  ],
  ['phone', /phone|galaxy|pixel|android|redmi|oneplus|\boppo|\bmoto\b|telefono|\bsm [agsn]\d/],
  [
    'gadget',
    /\besp|shelly|tasmota|plug|bulb|lamp\b|thermostat|sensor|\bhue\b|roomba|vacuum|fridge|washer|\btado/,
  ],
];

// Only makers of one kind of thing: Apple or Samsung says nothing of the type.
const TYPE_BY_MAKER: [DeviceType, RegExp][] = [
  ['console', /nintendo|sony interactive|valve/i],
  ['speaker', /sonos|bose/i],
  ['tv', /roku|vizio|vestel|hisense|tp vision/i],
  ['printer', /brother|epson|lexmark|kyocera|xerox/i],
  ['camera', /hikvision|dahua|arlo|^ring\b|reolink|axis comm/i],
  ['storage', /synology|qnap/i],
  ['gadget', /espressif|tuya|signify|philips lighting|shelly|irobot|tado|nest labs|ecobee/i],
  ['computer', /^(intel|dell|lenovo|raspberry|micro-star)\b/i],
];

export function guessDeviceType(hostName: string | null, maker: string | null): DeviceType {
  // A FRITZ!Box calls every nameless device "PC-" and its address.
  const own = hostName?.slice(0, MAX_HOST_NAME_LENGTH).replace(/^PC-(?=[0-9a-f]+-)/i, '') ?? '';
  const words = own.toLowerCase().replace(/[-_.]/g, ' ');
  const match =
    TYPE_BY_HOST_NAME.find(([, pattern]) => pattern.test(words)) ??
    TYPE_BY_MAKER.find(([, pattern]) => pattern.test(maker ?? ''));
  return match?.[0] ?? 'other';
}

const COMPANY_FORM =
  /[\s,]+(inc|corp|corporat(e|ion)|co|company|ltd|limited|llc|gmbh|ag|b\.?v|s\.?p\.?a|s\.?a|pte|technolog(y|ies)|electronics|industries|communications?)\b.*/i;

/** A maker's registered name without its legal form: "Samsung", not "Samsung Electronics Co.,Ltd". */
export const shortMakerName = (registered: string): string =>
  registered.replace(COMPANY_FORM, '').trim();
