import { portMappingSchema, type PortMapping, type SettingFeature } from '@modem/core';
import { toAddress, toFlag, toNumber, toText } from './values';

/** Null where the modem gave no list at all. */
export const toAddresses = (...lists: unknown[]): string[] | null =>
  lists.every((list) => typeof list !== 'string')
    ? null
    : [
        ...new Set(
          lists.flatMap((list) =>
            (toText(list) ?? '').split(/[\s,;]+/).flatMap((one) => toAddress(one) ?? []),
          ),
        ),
      ];

const PROTOCOLS: [RegExp, PortMapping['protocol']][] = [
  [/^(tcp|6)$/i, 'TCP'],
  [/^(udp|17)$/i, 'UDP'],
  [/^(both|all|0|tcp.+udp)$/i, 'both'],
];

/** Null for a row that is blank, or that forwards something other than TCP or UDP ports. */
export function toPortMapping(raw: Record<keyof PortMapping, unknown>): PortMapping | null {
  const [externalPort, end] = [toNumber(raw.externalPort) ?? 0, toNumber(raw.externalEndPort) ?? 0];
  const rule = portMappingSchema.safeParse({
    protocol: PROTOCOLS.find(([words]) => words.test(toText(raw.protocol) ?? ''))?.[1],
    externalPort,
    externalEndPort: end > externalPort ? end : null,
    internalPort: toNumber(raw.internalPort) || externalPort,
    internalClient: toAddress(raw.internalClient),
    enabled: toFlag(raw.enabled) ?? true,
    name: toText(raw.name)?.slice(0, 256) ?? null,
  });
  return rule.data ?? null;
}

export const featuresOf = (found: Partial<Record<SettingFeature, unknown>>): SettingFeature[] =>
  (Object.keys(found) as SettingFeature[]).filter((feature) => found[feature]);
