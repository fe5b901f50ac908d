import { z } from 'zod';
import { contentIdSchema } from '../content';
import type { DeviceReading } from '../modem';
import { lineOfText } from '../text';

export const tvModelDraftSchema = z
  .object({
    name: lineOfText(80),
    /** How the host name that the box gives the modem begins, in any case. */
    hostPrefixes: z.array(lineOfText(64).min(3)).max(50).default([]),
    /** Such as `a8:23:fe`, or longer. */
    macPrefixes: z
      .array(z.string().regex(/^[\da-f]{2}(:[\da-f]{2}){2}(:[\da-f]{1,2}){0,3}$/i))
      .max(200)
      .default([]),
  })
  .refine(
    ({ hostPrefixes, macPrefixes }) => hostPrefixes.length + macPrefixes.length > 0,
    'needs a host name prefix or a MAC prefix',
  );
export const tvModelSchema = tvModelDraftSchema.safeExtend({ id: contentIdSchema });
export type TvModel = z.infer<typeof tvModelSchema>;

export interface TvBox {
  model: string;
  device: DeviceReading;
}

const longestPrefix = (prefixes: string[], text: string | null): number =>
  Math.max(
    0,
    ...prefixes.map((prefix) =>
      text?.toLowerCase().startsWith(prefix.toLowerCase()) ? prefix.length : 0,
    ),
  );

/** Models of one maker share addresses, so a host name outranks a MAC. Then the longest wins. */
export function findTvBoxes(devices: DeviceReading[], models: TvModel[]): TvBox[] {
  return devices.flatMap((device) => {
    const [best] = models
      .map(({ name, hostPrefixes, macPrefixes }) => ({
        name,
        host: longestPrefix(hostPrefixes, device.name),
        mac: longestPrefix(macPrefixes, device.mac),
      }))
      .filter(({ host, mac }) => host + mac > 0)
      .sort((a, b) => b.host - a.host || b.mac - a.mac);
    return best ? [{ model: best.name, device }] : [];
  });
}
