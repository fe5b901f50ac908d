import { OVERDUE_AFTER_MS } from '@modem/core';
import { sql } from 'drizzle-orm';
import type { Services } from '../../platform';
import { arrayOf } from '../../platform/database/bulk';
import { hearing, quietLines } from './schema';

/**
 * Notes when the ACS last heard from each modem. Only what the ACS has just said makes a modem
 * overdue, so none is while the ACS or the collector is away.
 */
export async function noteReports(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  modems: { lineId: string; lastInformAt: string | null }[],
): Promise<void> {
  const nowMs = clock.now();
  const reports = modems.flatMap(({ lineId, lastInformAt }) =>
    lastInformAt ? { lineId, at: Math.min(Date.parse(lastInformAt), nowMs) } : [],
  );
  if (!reports.length) return;
  const newest = Math.max(...reports.map(({ at }) => at));
  const dueBy = nowMs - OVERDUE_AFTER_MS;
  await db.execute(sql`
    with reports as (
      select * from unnest(
        ${arrayOf(reports, 'text', ({ lineId }) => lineId)},
        ${arrayOf(reports, 'bigint', ({ at }) => at)}
      ) as report(line_id, at)
    ), back as (
      update ${quietLines} as quiet set back_at = reports.at from reports
      where quiet.line_id = reports.line_id and quiet.back_at is null
        and reports.at > quiet.last_report_at
    ), overdue as (
      insert into ${quietLines} as quiet (line_id, last_report_at, checked_at)
      select line_id, at, ${nowMs} from reports
      where at < ${dueBy} and exists (select from lines where id = reports.line_id)
      on conflict (line_id) do update set checked_at = excluded.checked_at
      where quiet.last_report_at = excluded.last_report_at
    )
    insert into ${hearing} as old (id, since, until) values (1, ${newest}, ${newest})
    on conflict (id) do update set until = excluded.until,
      since = case when excluded.until - old.until > ${OVERDUE_AFTER_MS}
        then excluded.since else old.since end
    where excluded.until > old.until`);
}
