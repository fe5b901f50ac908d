import { z } from 'zod';
import { instantSchema } from '../time';
import {
  deviceReadingSchema,
  lineReadingSchema,
  modemInfoSchema,
  networkSchema,
  repeaterSchema,
  trafficSchema,
  usbSchema,
  voiceAccountSchema,
} from './parts';

const partValuesSchema = z.object({
  modem: modemInfoSchema.nullable(),
  line: lineReadingSchema.nullable(),
  traffic: trafficSchema.nullable(),
  /** Each band's main network comes before any other on that band. */
  networks: z.array(networkSchema).nullable(),
  /** Each device once, departed ones included, repeaters never. */
  devices: z.array(deviceReadingSchema).nullable(),
  repeaters: z.array(repeaterSchema).nullable(),
  voice: z.array(voiceAccountSchema).nullable(),
  usb: usbSchema.nullable(),
});
export type PartValues = z.infer<typeof partValuesSchema>;

const partNameSchema = partValuesSchema.keyof();
export type PartName = keyof PartValues;
export const ALL_PARTS: readonly PartName[] = partNameSchema.options;

export const sourceSchema = z.enum(['local', 'remote']);
export type Source = z.infer<typeof sourceSchema>;

const partStatusSchema = z.object({
  source: sourceSchema,
  /** When the modem gave the values, which for the ACS's cache can be long ago. */
  observedAt: instantSchema.nullable(),
  /** Why the part is null. */
  absent: z.enum(['unsupported', 'refused', 'unreachable', 'malformed']).nullable(),
  /** Of the line: when this route last saw its link lost, since few modems give a link's age. */
  linkLostAt: instantSchema.optional(),
});
export type PartStatus = z.infer<typeof partStatusSchema>;

/** What was read from a modem. A part that was not asked for is null and has no status. */
export const readingSchema = partValuesSchema.extend({
  parts: z.partialRecord(partNameSchema, partStatusSchema),
});
export type Reading = z.infer<typeof readingSchema>;

export const EMPTY_READING: Reading = {
  modem: null,
  line: null,
  traffic: null,
  networks: null,
  devices: null,
  repeaters: null,
  voice: null,
  usb: null,
  parts: {},
};

export function partObservedMs(reading: Reading, part: PartName): number | null {
  const observedAt = reading.parts[part]?.observedAt;
  return observedAt ? Date.parse(observedAt) : null;
}

/** When any part was last observed. */
export function latestObservedMs(reading: Reading): number | null {
  const times = ALL_PARTS.flatMap((part) => partObservedMs(reading, part) ?? []);
  return times.length ? Math.max(...times) : null;
}
