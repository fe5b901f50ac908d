// What a driver reads from a modem, in one set of units. Null always means "not reported".
import { z } from 'zod';
import { macSchema } from './mac';

const text = z.string().nullable();
const number = z.number().nullable();
const flag = z.boolean().nullable();

/** Lowest first. A schema's own `options` put the names that look like integers first. */
export const RADIO_BANDS = ['2.4', '5', '6'] as const;
export const WIFI_BANDS = [...RADIO_BANDS, 'guest'] as const;

export const radioBandSchema = z.enum(RADIO_BANDS);
export type RadioBand = z.infer<typeof radioBandSchema>;

export const wifiBandSchema = z.enum(WIFI_BANDS);
export type WifiBand = z.infer<typeof wifiBandSchema>;

/** What a customer may choose. `mixed` is WPA2 with WPA3. */
export const securityChoiceSchema = z.enum(['WPA2', 'WPA3', 'mixed']);
export type SecurityChoice = z.infer<typeof securityChoiceSchema>;

/** What a modem may be found using. `legacy` still admits WPA or WEP. */
export const securitySchema = z.enum([...securityChoiceSchema.options, 'legacy', 'open']);
export type Security = z.infer<typeof securitySchema>;

export const modemInfoSchema = z.object({
  manufacturer: text,
  model: text,
  serial: text,
  firmware: text,
  uptimeS: number,
  mac: macSchema.nullable(),
  /** A newer version that the modem itself has found. */
  offeredFirmware: text,
});
export type ModemInfo = z.infer<typeof modemInfoSchema>;

const cellSignalSchema = z.object({
  rsrpDbm: number,
  rsrqDb: number,
  sinrDb: number,
  /** Such as `B3` or `N78`. */
  bands: z.array(z.string()),
  /** Readings that are at or past an end of the modem's scale. */
  bounds: z.partialRecord(
    z.enum(['rsrpDbm', 'rsrqDb', 'sinrDb']),
    z.enum(['upper-end', 'lower-end']),
  ),
});
export type CellSignal = z.infer<typeof cellSignalSchema>;

/** How a modem is set up, where it is not simply the router on its own line. */
const lineSetupSchema = z.enum([
  /** Another router has the line, of which this box sees nothing. */
  'access-point',
  /** It has the link, and another router has the Internet session. */
  'bridge',
  /** A mobile modem that is online through its network port instead. */
  'ethernet-wan',
  /** Online over mobile while its fixed line is dead. The figures are the mobile link's. */
  'fallback',
  /** It has IPv6, and no IPv4 address of its own. */
  'ds-lite',
  'data-off',
  'no-sim',
  'sim-locked',
]);
export type LineSetup = z.infer<typeof lineSetupSchema>;

export const lineReadingSchema = z.object({
  access: z.enum(['dsl', 'fibre', 'cellular', 'cable', 'ethernet']).nullable(),
  /** The physical link. */
  state: z.enum(['up', 'training', 'down']).nullable(),
  /** The Internet session on the link. */
  online: flag,
  /** Missing from readings that 0.1.0 stored or sends. */
  setup: lineSetupSchema.nullish(),
  /** Sync or link rates, never traffic. On fibre they are nominal, not the customer's speed. */
  downKbps: number,
  upKbps: number,
  linkUptimeS: number,
  sessionUptimeS: number,
  wanAddress: text,
  /** Whether the modem can resolve names, where it says so or was tested. */
  dnsWorks: flag,
  attainableDownKbps: number,
  attainableUpKbps: number,
  snrDownDb: number,
  snrUpDb: number,
  attenuationDownDb: number,
  attenuationUpDb: number,
  /** Running totals: grade their differences. */
  crcErrors: number,
  resyncs: number,
  rxPowerDbm: number,
  txPowerDbm: number,
  /** The serving cell: 5G's figures where there are any, otherwise 4G's. */
  rsrpDbm: number,
  rsrqDb: number,
  sinrDb: number,
  /** Every band in use, such as `B3+N78`. */
  band: text,
  lte: cellSignalSchema.nullable(),
  nr: cellSignalSchema.nullable(),
  antenna: z.enum(['internal', 'external']).nullable(),
});
export type LineReading = z.infer<typeof lineReadingSchema>;

const counterBits = z.literal([32, 64]).nullable();

/** The whole line's traffic. Modems without live rates give only the counters. */
export const trafficSchema = z.object({
  downBytesPerS: number,
  upBytesPerS: number,
  rxBytes: number,
  txBytes: number,
  counterBits,
});
export type Traffic = z.infer<typeof trafficSchema>;

const sharedFieldSchema = z.enum(['ssid', 'password', 'security']);
export type SharedField = z.infer<typeof sharedFieldSchema>;

export const networkSchema = z.object({
  /** The driver's own name for the network. It differs between the local and remote routes. */
  id: z.string(),
  band: wifiBandSchema,
  /** The radio that carries it, which `band` hides for a guest network. */
  radio: radioBandSchema.nullable(),
  /** The first network of its band: the one that the customer manages. */
  main: z.boolean(),
  ssid: text,
  /** On the air: false while its radio is off, whatever its own switch says. */
  enabled: flag,
  security: securitySchema.nullable(),
  securityChoices: z.array(securityChoiceSchema),
  hidden: flag,
  /** Settings that the modem keeps once for all the networks that list them here. */
  shared: z.array(sharedFieldSchema).optional(),
  /** A guest network that the modem itself switches off after this long. 0 is no limit. */
  limitHours: z.number().optional(),
  /** The channel in use. */
  channel: number,
  autoChannel: flag,
  possibleChannels: z.array(z.number()).nullable(),
  /** The only characters that the modem takes in a name, where it says. */
  ssidCharacters: z.string().optional(),
  bssid: macSchema.nullable(),
});
export type Network = z.infer<typeof networkSchema>;

export const deviceReadingSchema = z.object({
  mac: macSchema,
  /** The host name that the modem knows. */
  name: text,
  ip: text,
  active: flag,
  link: z.enum(['wifi', 'cable']).nullable(),
  band: radioBandSchema.nullable(),
  guest: flag,
  rssiDbm: number,
  /** For modems that give 0-100 instead of dBm. Never converted. */
  signalPercent: number,
  /** The link rate towards the device, and from it. */
  linkDownKbps: number,
  linkUpKbps: number,
  /** Retries as a share of all attempts, 0-100. */
  retryPercent: number,
  /** Counters from the device's side: `rxBytes` is what it downloaded. */
  rxBytes: number,
  txBytes: number,
  counterBits,
  connectedS: number,
  blocked: flag,
  /** The repeater that it uses; null when it uses the modem or this is unknown. */
  repeaterId: text,
  /** The modem says that this is the device that is asking. */
  isCaller: flag,
});
export type DeviceReading = z.infer<typeof deviceReadingSchema>;

export const repeaterSchema = z.object({
  /** Its MAC address where known, so that both routes agree. */
  id: z.string(),
  name: text,
  model: text,
  /** Null when it hangs off the modem. */
  parentId: text,
  online: flag,
  backhaul: z.enum(['wifi', 'cable']).nullable(),
  backhaulRssiDbm: number,
  backhaulPercent: number,
  backhaulKbps: number,
  /** All its addresses, none of which is listed as a device. */
  macs: z.array(macSchema),
});
export type Repeater = z.infer<typeof repeaterSchema>;

export const voiceAccountSchema = z.object({
  state: z.enum(['registered', 'registering', 'unregistered', 'disabled']).nullable(),
  registrar: text,
  userName: text,
  number: text,
});
export type VoiceAccount = z.infer<typeof voiceAccountSchema>;

export const usbSchema = z.object({
  storageAttached: flag,
  fileSharing: flag,
  ftpSharing: flag,
  printerSharing: flag,
});
export type Usb = z.infer<typeof usbSchema>;

function allNull<T>(schema: z.ZodObject & z.ZodType<T>): T {
  return Object.fromEntries(Object.keys(schema.shape).map((key) => [key, null])) as T;
}

// Drivers spread these and fill in what the modem reported.
export const UNKNOWN_MODEM: ModemInfo = allNull(modemInfoSchema);
export const UNKNOWN_LINE: LineReading = allNull(lineReadingSchema);
export const UNKNOWN_TRAFFIC: Traffic = allNull(trafficSchema);
export const UNKNOWN_DEVICE: Omit<DeviceReading, 'mac'> = allNull(deviceReadingSchema);
