import { isSamePort, ModemError, type PortEdit, type ModemEdit } from '@modem/core';
import { READ_GAP_MS, type ManagedModem } from '../managed-modem';
import { findPlaces, SETTING_PATHS, type Places } from '../mapping/settings';
import { recoded } from '../nbi';
import type { Assignment } from '../tasks';
import { isWritable, mac, number, rows, text, type Branch } from '../tree';
import { assignAll, assignAny } from './assignments';
import { addRows, deleteRows, isRefusal } from './rows';

/** Fills in `row`, or else a new one, which is taken away again if the modem refuses its values. */
async function writeRow(
  modem: ManagedModem,
  table: Branch | undefined,
  row: Branch | undefined,
  valuesOf: (row: Branch) => Assignment[],
): Promise<void> {
  if (row) return modem.write(valuesOf(row));
  if (!isWritable(table)) throw new ModemError('unsupported', 'this modem has no such list');
  const [added] = await addRows(modem, table, 1);
  if (!added) throw new ModemError('list-full', "the modem's list is full");
  try {
    await modem.write(valuesOf(added));
  } catch (error) {
    if (isRefusal(error)) await deleteRows(modem, [added]);
    throw error;
  }
}

function changePort(modem: ManagedModem, places: Places, { remove, add }: PortEdit): Promise<void> {
  const { ports, portRows, portLeaves: leaves, connection } = places;
  const own = portRows.filter(({ rule }) =>
    [remove, add].some((one) => one && rule && isSamePort(rule, one)),
  );
  if (!add)
    return deleteRows(
      modem,
      own.map(({ row }) => row),
    );
  // An attempt that was cut short leaves a blank row.
  const blank = portRows.find(
    ({ row }) => !number(row, leaves.externalPort) && !text(row, leaves.internalClient),
  );
  return writeRow(modem, ports, (own[0] ?? blank)?.row, (row) => [
    ...assignAll(row, {
      [leaves.protocol]: add.protocol,
      [leaves.externalPort]: add.externalPort,
      [leaves.internalPort]: add.internalPort,
      [leaves.internalClient]: add.internalClient,
      [leaves.enabled]: add.enabled,
    }),
    ...assignAny(row, {
      [leaves.name]: add.name ?? '',
      ...(number(row, leaves.externalEndPort) && { [leaves.externalEndPort]: add.externalPort }),
      ...(!text(row, 'Interface') && { Interface: connection?.path ?? '' }),
    }),
  ]);
}

function changeAddress(
  modem: ManagedModem,
  table: Branch | undefined,
  device: string,
  ip: string | null,
): Promise<void> {
  const holding = (wanted: string | null) =>
    rows(table, '*').filter((row) => mac(row, 'Chaddr') === wanted);
  if (!ip) return deleteRows(modem, holding(device));
  return writeRow(modem, table, holding(device)[0] ?? holding(null)[0], (row) =>
    assignAll(row, { Chaddr: device.toUpperCase(), Yiaddr: ip, Enable: true }),
  );
}

async function apply(modem: ManagedModem, places: Places, edit: ModemEdit): Promise<void> {
  if (edit.type === 'port-forwarding') return changePort(modem, places, edit);
  if (edit.type === 'fixed-address')
    return changeAddress(modem, places.addresses, edit.mac, edit.ip);
  if (edit.type !== 'dns') throw new ModemError('unsupported', 'that is never changed remotely');
  return modem.write(assignAll(places.pool, { DNSServers: edit.servers.join() }));
}

export async function changeSetting(modem: ManagedModem, edit: ModemEdit): Promise<void> {
  const places = findPlaces(await modem.prepare(SETTING_PATHS));
  await apply(modem, places, edit).catch((error: unknown) => {
    // This can take several tasks, and an earlier one may have been done.
    throw recoded(error, 'unreachable', 'no-answer');
  });
  // Until then a read would give back what we wrote, not what the modem has.
  await modem.clock.sleep(READ_GAP_MS);
}

/** `Reset` is read first, since the ACS would skip a write that equals its cache. */
export async function reconnect(modem: ManagedModem): Promise<void> {
  const { dialler } = findPlaces(await modem.prepare(SETTING_PATHS));
  await modem.write(assignAll(dialler, { Reset: true }));
}
