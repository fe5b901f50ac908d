import { z } from 'zod';
import {
  macSchema,
  RADIO_BANDS,
  radioBandSchema,
  WIFI_BANDS,
  wifiBandSchema,
  type Network,
} from '../modem';
import { hasSoundRange, MAX_SETTING_EDITS, radioEditSchema, settingEditSchema } from '../settings';
import { MAX_HOST_NAME_LENGTH } from '../text';
import { wifiChangeSchema, type WifiChange } from '../wifi';

export const GUEST_HOURS = { min: 1, max: 24 } as const;
const MAX_PAUSE_MINUTES = 24 * 60;
const MAX_BLOCK_ALIASES = 1024;

const changesSchema = z
  .array(wifiChangeSchema)
  .min(1)
  .max(WIFI_BANDS.length)
  .refine((all) => new Set(all.map(({ band }) => band)).size === all.length, 'A band is repeated')
  .refine((all) => all.every((change) => changedFields(change).length > 0), 'A change is empty')
  .refine(
    (all) => all.every(({ band, channel }) => band !== 'guest' || channel === undefined),
    'The guest network has no channel of its own',
  )
  .refine(
    (all) => all.every(({ band, limitHours }) => band === 'guest' || limitHours === undefined),
    'Only the guest network has a time limit',
  );

const wifi = z.object({
  kind: z.literal('wifi'),
  /** Sent in this order, so put the band that the phone uses last. */
  changes: changesSchema,
  /** Switches the guest network off again after this long. */
  guestHours: z.int().min(GUEST_HOURS.min).max(GUEST_HOURS.max).optional(),
});
const restore = z.object({
  kind: z.literal('restore'),
  backupId: z.string().max(64),
  changes: changesSchema,
  skipped: z.array(wifiBandSchema).max(WIFI_BANDS.length),
});
const optimise = z.object({
  kind: z.literal('optimise'),
  /** Default: every band that is on. */
  bands: z.array(radioBandSchema).min(1).max(RADIO_BANDS.length).optional(),
});
const restart = z.object({ kind: z.literal('restart') });
const firmware = z.object({ kind: z.literal('firmware'), version: z.string().min(1).max(128) });
const block = z.object({
  kind: z.literal('block'),
  mac: macSchema,
  /** The device's other addresses, which get the same access. */
  aliases: z.array(macSchema).max(MAX_BLOCK_ALIASES).optional(),
  blocked: z.boolean(),
  /** Unblocks the device again after this long. */
  pauseMinutes: z.int().min(1).max(MAX_PAUSE_MINUTES).optional(),
  /** What the activity list calls the device. */
  name: z.string().max(MAX_HOST_NAME_LENGTH).optional(),
});
const settings = z.object({
  kind: z.literal('settings'),
  /** Made in this order. */
  edits: z.array(settingEditSchema).min(1).max(MAX_SETTING_EDITS),
  /** What the activity list calls the device, if one is concerned. */
  name: z.string().max(MAX_HOST_NAME_LENGTH).optional(),
});
const radio = z.object({ kind: z.literal('radio'), edit: radioEditSchema });
const reconnect = z.object({ kind: z.literal('reconnect') });

export type BlockRequest = z.infer<typeof block>;

export const blockAddresses = ({ mac, aliases = [] }: BlockRequest): string[] => [
  ...new Set([mac, ...aliases]),
];

/** What a customer asks of the modem. It can hold passphrases. */
export const operationRequestSchema = z.discriminatedUnion('kind', [
  wifi.refine(
    ({ changes, guestHours }) =>
      !guestHours || changes.some(({ band, enabled }) => band === 'guest' && enabled),
    'A duration needs the guest network switched on',
  ),
  restore,
  optimise,
  restart,
  radio,
  reconnect,
  settings.refine(
    ({ edits }) => edits.every((edit) => !('add' in edit && edit.add) || hasSoundRange(edit.add)),
    'A range is empty, or runs past the last port',
  ),
  firmware,
  block.refine(({ blocked, pauseMinutes }) => blocked || !pauseMinutes, 'A pause needs a block'),
]);
export type OperationRequest = z.infer<typeof operationRequestSchema>;
export type OperationKind = OperationRequest['kind'];

const changes = z
  .array(wifiChangeSchema.omit({ password: true }).extend({ newPassword: z.boolean() }))
  .max(WIFI_BANDS.length);

/** A request with its passphrases taken out, which is safe to list, cache and log. */
export const requestSummarySchema = z.discriminatedUnion('kind', [
  wifi.extend({ changes }),
  restore.extend({ changes }),
  optimise,
  restart,
  radio,
  reconnect,
  settings,
  firmware,
  block,
]);
export type RequestSummary = z.infer<typeof requestSummarySchema>;

export function summariseRequest(request: OperationRequest): RequestSummary {
  if (!('changes' in request)) return request;
  return {
    ...request,
    changes: request.changes.map(({ password, ...rest }) => ({
      ...rest,
      newPassword: password !== undefined,
    })),
  };
}

const WIFI_FIELDS = [
  'ssid',
  'password',
  'security',
  'enabled',
  'hidden',
  'channel',
  'limitHours',
] as const;
export type WifiField = (typeof WIFI_FIELDS)[number];

export function changedFields(change: WifiChange): WifiField[] {
  return WIFI_FIELDS.filter((field) => change[field] !== undefined);
}

/** Whether a network shows a field as asked; null when it does not show the field at all. */
export function networkShows(
  network: Network | undefined,
  change: WifiChange,
  field: Exclude<WifiField, 'password'>,
): boolean | null {
  if (!network) return null;
  if (field === 'channel' && change.channel === 'auto') return network.autoChannel;
  if (network[field] === null) return null;
  return network[field] === change[field] && !(field === 'channel' && network.autoChannel);
}
