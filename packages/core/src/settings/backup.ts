// Ports, fixed addresses and DNS servers in a backup. Addresses change with the modem, so a port is
// kept by its device's MAC address.
import { z } from 'zod';
import { isDeviceOnline, macSchema, type DeviceReading } from '../modem';
import {
  addressScope,
  chosenDns,
  hasSoundRange,
  isSamePort,
  portEdits,
  settingProblem,
  settingsShow,
  type SettingProblem,
} from './rules';
import {
  dnsServersSchema,
  hostAddressSchema,
  MAX_PORT_NAME_LENGTH,
  portMappingSchema,
  type ModemSettings,
  type SettingEdit,
} from '../modem/settings';

/** The most that one operation takes. A longer restore is made in several. */
export const MAX_SETTING_EDITS = 32;

const savedPortSchema = portMappingSchema.omit({ internalClient: true }).extend({
  /** Null: no one device was known to have its address, so it is never restored. */
  mac: macSchema.nullable(),
});
export type SavedPort = z.infer<typeof savedPortSchema>;

/** Null: the modem did not report it. */
export const savedSettingsSchema = z.object({
  dnsServers: dnsServersSchema.nullable(),
  fixedAddresses: z.array(z.object({ mac: macSchema, ip: z.string() })).nullable(),
  ports: z.array(savedPortSchema).nullable(),
});
export type SavedSettings = z.infer<typeof savedSettingsSchema>;

export const holdsSettings = (saved: SavedSettings | undefined): saved is SavedSettings =>
  Object.values(saved ?? {}).some((list) => list?.length);

function holderOf(
  ip: string,
  { fixedAddresses }: ModemSettings,
  devices: readonly DeviceReading[],
): string | null {
  const fixed = fixedAddresses?.filter((one) => one.ip === ip) ?? [];
  const listed = devices.filter((device) => device.ip === ip);
  const holders = [fixed, listed.filter(isDeviceOnline), listed].find(({ length }) => length > 0);
  return holders?.length === 1 ? holders[0]!.mac : null;
}

export const toSavedSettings = (
  settings: ModemSettings,
  devices: readonly DeviceReading[],
): SavedSettings => ({
  dnsServers: dnsServersSchema.safeParse(chosenDns(settings)).data ?? null,
  fixedAddresses: settings.fixedAddresses,
  ports:
    settings.portMappings?.map(({ internalClient, ...rule }) => ({
      ...rule,
      mac: holderOf(internalClient, settings, devices),
    })) ?? null,
});

/** One thing in a backup that the modem lacks: the edits that bring it back, or why none can. */
export type RestoreItem = (
  | { type: 'dns'; servers: string[] }
  | { type: 'fixed-address'; mac: string; ip: string }
  | { type: 'port-forwarding'; port: SavedPort }
) & {
  edits: SettingEdit[];
  problem: SettingProblem | 'device-away' | 'device-unknown' | 'other-network' | null;
};

const networkOf = (ip: string | null | undefined): string | undefined => ip?.replace(/\d+$/, '');

/** How to bring saved settings onto a modem, which may be another. Its own rules all stay. */
export function planSettingsRestore(
  saved: SavedSettings,
  modem: ModemSettings,
  devices: readonly DeviceReading[],
): RestoreItem[] {
  const items: RestoreItem[] = [];
  const fixedAddresses = [...(modem.fixedAddresses ?? [])];
  const portMappings = [...(modem.portMappings ?? [])];
  const planned = { ...modem, fixedAddresses, portMappings };
  const here = devices.filter(
    (device) =>
      isDeviceOnline(device) && !device.guest && hostAddressSchema.safeParse(device.ip).success,
  );
  const isOnLan = (ip: string): boolean =>
    networkOf(ip) === networkOf(modem.lanAddress ?? here[0]?.ip);
  const addressIn = (list: readonly { mac: string; ip: string | null }[], mac: string | null) =>
    list.find((one) => one.mac === mac)?.ip;
  const checked = (edits: SettingEdit[]) => {
    const problem = settingProblem(planned, edits);
    return { edits: problem ? [] : edits, problem };
  };

  for (const { mac, ip: old } of saved.fixedAddresses ?? []) {
    if (addressIn(fixedAddresses, mac)) continue;
    const isFree =
      old !== modem.lanAddress &&
      ![...devices, ...fixedAddresses].some((one) => one.ip === old && one.mac !== mac);
    const ip = isOnLan(old) && isFree ? old : addressIn(here, mac);
    const edit = { type: 'fixed-address', mac, ip: ip ?? old } as const;
    const outcome = ip ? checked([edit]) : { edits: [], problem: 'device-away' as const };
    if (!outcome.problem) fixedAddresses.push(edit);
    items.push({ ...edit, ...outcome });
  }

  for (const port of saved.ports ?? []) {
    const { mac, ...rule } = port;
    const item = { type: 'port-forwarding', port } as const;
    const internalClient = addressIn(fixedAddresses, mac) ?? addressIn(here, mac);
    if (!internalClient) {
      items.push({ ...item, edits: [], problem: mac ? 'device-away' : 'device-unknown' });
      continue;
    }
    const name =
      rule.name
        ?.normalize('NFD')
        .replace(/[^ -~]/g, '')
        .slice(0, MAX_PORT_NAME_LENGTH) || null;
    const wanted = { ...rule, name, internalClient };
    const lacking = portEdits(wanted, null).filter((edit) => !settingsShow(planned, edit));
    if (lacking.length === 0 || portMappings.some((one) => isSamePort(one, wanted))) continue;
    const outcome = hasSoundRange(wanted)
      ? checked(lacking)
      : { edits: [], problem: 'no-ranges' as const };
    if (!outcome.problem) portMappings.push(wanted);
    items.push({ ...item, ...outcome });
  }

  const dns = saved.dnsServers && ({ type: 'dns', servers: saved.dnsServers } as const);
  if (dns && !(settingsShow(planned, dns) ?? dns.servers.length === 0)) {
    // A server at home, such as an ad blocker, cannot keep its address on another network.
    const isLost = dns.servers.some((ip) => addressScope(ip) === 'private' && !isOnLan(ip));
    const was = dnsServersSchema.safeParse(chosenDns(modem)).data;
    items.push({
      ...dns,
      ...(isLost ? { edits: [], problem: 'other-network' } : checked([{ ...dns, was }])),
    });
  }
  return items;
}
