import { ModemError, orNull } from '@modem/core';
import { READ_GAP_MS, type ManagedModem } from '../managed-modem';
import { child, rows, type Branch } from '../tree';

export const isRefusal = (error: unknown): boolean =>
  error instanceof ModemError && error.code !== 'no-answer' && error.code !== 'unreachable';

/**
 * Adds as many of `count` rows as the list has room for. The ACS does not say which rows it added,
 * so they are those that were not there before.
 */
export async function addRows(
  modem: ManagedModem,
  table: Branch,
  count: number,
): Promise<Branch[]> {
  if (count === 0) return [];
  const before = new Set(rows(table, '*').map(({ path }) => path));
  // Unlike `addObject`, this adds them all in one session.
  const adding = modem.run({
    name: 'provisions',
    provisions: [['instances', `${table.path}.*`, `+${count}`]],
    uniqueKey: `add ${table.path}`,
  });
  const hadRoom = await orNull(adding, ({ code }) => code === 'list-full');
  await modem.clock.sleep(READ_GAP_MS);
  const after = rows(child(await modem.refresh([table.path]), table.path), '*');
  const added = after.filter(({ path }) => !before.has(path));
  if (hadRoom ? added.length === count : added.length < count) return added;
  throw new ModemError('busy', "the modem's list changed while a row was being added");
}

/** Last first, since some modems renumber the rows after one that goes. */
export async function deleteRows(modem: ManagedModem, doomed: Branch[]): Promise<void> {
  const paths = doomed.map(({ path }) => path);
  for (const path of paths.sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))) {
    await modem.run({ name: 'deleteObject', objectName: path, uniqueKey: `delete ${path}` });
  }
}
