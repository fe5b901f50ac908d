// What is set on a modem beyond its Wi-Fi. It is read on demand, not in each report.
import { z } from 'zod';
import { macSchema } from './mac';

/** What a customer can change, where the modem's settings show that it can be. */
export const settingFeatureSchema = z.enum([
  'port-forwarding',
  'fixed-address',
  'dns',
  'reconnect',
  'mobile-data',
  'network-mode',
  'antenna',
  'band-lock',
]);
export type SettingFeature = z.infer<typeof settingFeatureSchema>;

/** What an operator can switch off. */
export const operatorSwitchSchema = z.enum([
  ...settingFeatureSchema.options,
  'hidden-name',
  'data-allowance',
]);
export type OperatorSwitch = z.infer<typeof operatorSwitchSchema>;

export const MAX_PORT = 65_535;
export const MAX_PORT_NAME_LENGTH = 30;
const MAX_DNS_SERVERS = 2;
const port = z.int().min(1).max(MAX_PORT);

export const portMappingSchema = z.object({
  protocol: z.enum(['TCP', 'UDP', 'both']),
  externalPort: port,
  /** The last port of a range; null for a single one. */
  externalEndPort: port.nullable(),
  internalPort: port,
  internalClient: z.string().max(256),
  enabled: z.boolean(),
  name: z.string().max(256).nullable(),
});
export type PortMapping = z.infer<typeof portMappingSchema>;

/** The generations that a mobile modem may use, best liked first. None leaves it to the modem. */
const networkModeSchema = z.array(z.enum(['2G', '3G', '4G', '5G'])).max(4);
export type NetworkMode = z.infer<typeof networkModeSchema>;

/** `mixed`: one external, and one of the modem's own. */
const antennaSchema = z.enum(['auto', 'internal', 'external', 'mixed']);
export type AntennaChoice = z.infer<typeof antennaSchema>;

export const MAX_LTE_BAND = 128;
const lteBandsSchema = z.array(z.int().min(1).max(MAX_LTE_BAND)).max(MAX_LTE_BAND);

const addresses = z.array(z.string()).nullable();

/** Null: the modem does not report it. */
export const modemSettingsSchema = z.object({
  /** Those that devices are given. Empty, or the modem's own address, means the operator's. */
  dnsServers: addresses,
  /** Those that the modem itself asks. */
  lineDnsServers: addresses,
  /** The modem's address at home. */
  lanAddress: z.string().nullable(),
  ipv6Address: z.string().nullable(),
  fixedAddresses: z.array(z.object({ mac: macSchema, ip: z.string() })).nullable(),
  portMappings: z.array(portMappingSchema).nullable(),
  /** The switch for mobile data, on a modem that has one. */
  mobileData: z.boolean().nullable(),
  cellId: z.string().nullable(),
  networkMode: z
    .object({ value: networkModeSchema, choices: z.array(networkModeSchema) })
    .nullable(),
  antenna: antennaSchema.nullable(),
  /** The 4G bands that it is held to, of those that it has. None means no lock. */
  bandLock: z.object({ value: lteBandsSchema, choices: lteBandsSchema }).nullable(),
  /** Ranges of ports that this modem says it needs for itself. */
  reservedPorts: z.array(z.tuple([z.number(), z.number()])),
  takesPortRanges: z.boolean(),
  /** What can be changed by the route that read this. */
  features: z.array(settingFeatureSchema),
});
export type ModemSettings = z.infer<typeof modemSettingsSchema>;

export const UNKNOWN_SETTINGS: ModemSettings = {
  dnsServers: null,
  lineDnsServers: null,
  lanAddress: null,
  ipv6Address: null,
  fixedAddresses: null,
  portMappings: null,
  mobileData: null,
  cellId: null,
  networkMode: null,
  antenna: null,
  bandLock: null,
  reservedPorts: [],
  takesPortRanges: false,
  features: [],
};

/** One that a host can have: not this network, loopback, self-assigned, multicast or reserved. */
export const hostAddressSchema = z
  .ipv4()
  .refine((ip) => !/^(0|127|169\.254|22[4-9]|2[3-5]\d)\./.test(ip), 'Not the address of a host');

/** Few modems have a rule for both protocols, so a new one is for one of them. */
const newPortSchema = portMappingSchema.extend({
  protocol: z.enum(['TCP', 'UDP']),
  internalClient: hostAddressSchema,
  name: z
    .string()
    .regex(/^[ -~]*$/)
    .max(MAX_PORT_NAME_LENGTH)
    .nullable(),
});

export const dnsServersSchema = z.array(hostAddressSchema).max(MAX_DNS_SERVERS);

export const settingEditSchema = z.discriminatedUnion('type', [
  /** With both, the new rule takes the old one's place. */
  z
    .object({
      type: z.literal('port-forwarding'),
      remove: portMappingSchema.nullable(),
      add: newPortSchema.nullable(),
    })
    .refine(({ remove, add }) => remove ?? add, 'There is nothing to change'),
  /** A null address frees it again. */
  z.object({ type: z.literal('fixed-address'), mac: macSchema, ip: hostAddressSchema.nullable() }),
  /** It can cut the line, so only LAN drivers offer it. */
  z.object({ type: z.literal('mobile-data'), enabled: z.boolean() }),
  z.object({
    type: z.literal('dns'),
    /** None means the operator's. */
    servers: dnsServersSchema,
    /** What Undo goes back to. */
    was: dnsServersSchema.optional(),
  }),
]);

/** These can leave a mobile modem with no network, so their operation knows how to undo them. */
export const radioEditSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('network-mode'), value: networkModeSchema }),
  z.object({ type: z.literal('antenna'), value: antennaSchema }),
  z.object({ type: z.literal('band-lock'), value: lteBandsSchema }),
]);
export type RadioEdit = z.infer<typeof radioEditSchema>;

export type SettingEdit = z.infer<typeof settingEditSchema>;
export type ModemEdit = SettingEdit | RadioEdit;
export type PortEdit = Extract<SettingEdit, { type: 'port-forwarding' }>;
