import { z } from 'zod';
import { macSchema, radioBandSchema } from '../modem';
import { lineOfText } from '../text';
import { instantSchema } from '../time';

const number = z.number().nullable();

export const deviceTypeSchema = z.enum([
  'phone',
  'tablet',
  'computer',
  'tv',
  'console',
  'speaker',
  'camera',
  'printer',
  'watch',
  'storage',
  'gadget',
  'other',
]);
export type DeviceType = z.infer<typeof deviceTypeSchema>;

export const MAX_GIVEN_NAME_LENGTH = 40;

/** A name that the customer gives to a device or a room. */
export const givenNameSchema = lineOfText(MAX_GIVEN_NAME_LENGTH);

/** What the customer says of a device. Null leaves the name and type to be guessed. */
export const deviceLabelSchema = z.object({
  name: givenNameSchema.nullable(),
  type: deviceTypeSchema.nullable(),
  roomId: z.uuid().nullable(),
});
export type DeviceLabel = z.infer<typeof deviceLabelSchema>;

/** Bytes from the device's side: `rxBytes` is what it downloaded. */
const deviceUsageSchema = z.object({
  rxBytes: z.number(),
  txBytes: z.number(),
  /** More may have passed than the modem's counters can prove. */
  atLeast: z.boolean(),
});
export type DeviceUsage = z.infer<typeof deviceUsageSchema>;

const deviceRateSchema = z.object({
  downBytesPerS: z.number(),
  upBytesPerS: z.number(),
  atLeast: z.boolean(),
});
export type DeviceRate = z.infer<typeof deviceRateSchema>;

/** What the backend remembers of a device, which outlasts any one modem. */
export const deviceRecordSchema = z.object({
  mac: macSchema,
  /** Other addresses that the customer merged into this one. */
  aliases: z.array(macSchema),
  label: deviceLabelSchema,
  hostName: z.string().nullable(),
  maker: z.string().nullable(),
  firstSeenAt: instantSchema.nullable(),
  lastSeenAt: instantSchema.nullable(),
  isNew: z.boolean(),
  /** Null where the modem does not count this device's bytes. */
  rate: deviceRateSchema.nullable(),
  today: deviceUsageSchema.nullable(),
  month: deviceUsageSchema.nullable(),
  /** Every band that it has used, with its best link rate there. */
  bestLinkKbps: z.partialRecord(radioBandSchema, number),
  /** Times in the last 24 hours that it lost the connection and came straight back. */
  drops: z.number(),
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

export const deviceEventSchema = z.object({
  at: instantSchema,
  kind: z.enum(['joined', 'left', 'dropped', 'roamed']),
  /** Where it was connected afterwards. */
  band: radioBandSchema.nullable(),
  repeaterId: z.string().nullable(),
});
export type DeviceEvent = z.infer<typeof deviceEventSchema>;

export const deviceSpanSchema = z.enum(['raw', 'hour', 'day', 'month']);
export type DeviceSpan = z.infer<typeof deviceSpanSchema>;

/** One period of a device's history. Null is a gap, never zero. */
export const devicePointSchema = z.object({
  startAt: instantSchema,
  endAt: instantSchema,
  usage: deviceUsageSchema.nullable(),
  rssiDbm: number,
  signalPercent: number,
});
export type DevicePoint = z.infer<typeof devicePointSchema>;

export const dayPartSchema = z.enum(['night', 'morning', 'afternoon', 'evening']);

/** A time of day at which the signal is weak on most days. */
export const weakSpellSchema = z.object({
  when: z.union([dayPartSchema, z.literal('always')]),
  /** On how many of the last seven days. */
  days: z.number(),
});
export type WeakSpell = z.infer<typeof weakSpellSchema>;
