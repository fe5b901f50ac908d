import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { serialsDiffer } from '@modem/core';
import type { Services } from '../../../platform';
import type { LineRecord } from '../../../platform/customers/schema';
import type { LineRow } from './line-rows';

export interface LineChange {
  kind: 'added' | 'changed' | 'new-modem' | 'new-owner' | 'none';
  old?: LineRecord;
  next: LineRecord;
}

/** A blank cell clears its value, and a column that the file lacks leaves it as it is. */
export const cellOr = <Value>(cell: Value | undefined, stored: Value | undefined): Value | null =>
  (cell === undefined ? stored : cell) ?? null;

export function planLine(
  { secrets, clock }: Services,
  row: LineRow,
  accountId: string,
  old: LineRecord | undefined,
): LineChange {
  const sameOwner = old?.accountId === accountId;
  const acsId = cellOr(row.acs_id, old?.acsId);
  const sameModem = old?.acsId === acsId && !serialsDiffer(old.modemSerial, row.modem_serial);
  const oldSecret = sameOwner ? old.sealedLanPassword : null;
  const sameSecret =
    row.lan_password === undefined || (oldSecret && secrets.open(oldSecret) === row.lan_password);

  const next: LineRecord = {
    // Under a new id, nothing that the last owner's phones still hold can reach the line.
    id: sameOwner ? old.id : randomUUID(),
    accountId,
    number: row.line_number,
    addressLabel: row.address,
    technology: row.technology,
    hasTv: cellOr(row.has_tv, old?.hasTv) ?? false,
    hasVoip: cellOr(row.has_voip, old?.hasVoip) ?? false,
    planDownKbps: cellOr(row.plan_down_kbps, old?.planDownKbps),
    planUpKbps: cellOr(row.plan_up_kbps, old?.planUpKbps),
    minDownKbps: cellOr(row.min_down_kbps, old?.minDownKbps),
    minUpKbps: cellOr(row.min_up_kbps, old?.minUpKbps),
    area: cellOr(row.area, old?.area),
    timeZone: row.time_zone,
    acsId,
    // By the old modem's serial, phones would take the new one for a stranger's.
    modemSerial: cellOr(row.modem_serial, sameModem ? old.modemSerial : null),
    lanUrl: cellOr(row.lan_url, old?.lanUrl),
    lanDriver: cellOr(row.lan_driver, old?.lanDriver),
    lanUsername: cellOr(row.lan_username, old?.lanUsername),
    sealedLanPassword:
      (sameSecret ? oldSecret : row.lan_password && secrets.seal(row.lan_password)) ?? null,
    modemSince: sameOwner && sameModem ? old.modemSince : new Date(clock.now()),
  };

  if (!old) return { kind: 'added', next };
  if (!sameOwner) return { kind: 'new-owner', old, next };
  if (!sameModem) return { kind: 'new-modem', old, next };
  return { kind: isDeepStrictEqual(old, next) ? 'none' : 'changed', old, next };
}
