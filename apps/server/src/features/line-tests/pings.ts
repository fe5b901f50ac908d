// Delay and loss: each modem's routine pings, and what phones measure at home.
import {
  FULL_LINE_CODES,
  lineTestRoutes,
  MINUTE,
  pingRoundSchema,
  PINGS_EVERY_MS,
  toInstant,
  withRound,
  type Pinger,
  type PingRound,
} from '@modem/core';
import type { AcsClient } from '@modem/drivers/tr069';
import { eq, sql } from 'drizzle-orm';
import type { Feature, Services } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { changeFacts } from '../line-state/facts';
import { lineStates } from '../line-state/schema';
import { dnsCheckHost } from './dns-check';
import { isTestRunning } from './modem-tests';
import { modemTests, pingTurns } from './schema';

/** One report starts the pings and the next brings their result. */
const RESULT_AFTER_MS = 11 * MINUTE;
const BATCH_LINES = 50;

type Turn = { lineId: string; acsId: string; asked: number | null; isFree: boolean };

function noteRounds(
  { db, clock }: Services,
  by: Pinger,
  rounds: Map<string, PingRound>,
): Promise<void> {
  return changeFacts(db, [...rounds.keys()], (held) => {
    const { facts, line } = held;
    const underLoad = FULL_LINE_CODES.some((code) => facts.since[code]);
    const round = { ...rounds.get(line.id)!, by, at: toInstant(clock.now()), underLoad };
    facts.pings = withRound(facts.pings ?? [], round);
    held.changed = true;
  });
}

/** New lines get their first turn at some time in the next half hour, to spread the load. */
const enrolNewLines = ({ db, clock }: Services): Promise<unknown> =>
  db.execute(sql`
    insert into ${pingTurns} (line_id, due_at)
    select id, ${clock.now()}::bigint + abs(hashtext(id) % ${PINGS_EVERY_MS.modem}) from ${lines}
    where acs_id is not null and not exists (select from ${pingTurns} where line_id = ${lines.id})
    order by id on conflict do nothing`);

/** A line's turns alternate: one asks for pings, and the next reads them. */
async function claimTurns(services: Services): Promise<Turn[]> {
  const nowMs = services.clock.now();
  const { rows } = await services.db.execute<Turn>(sql`
    with due as materialized (
      select line_id, asked from ${pingTurns} where due_at <= ${nowMs}
      order by due_at limit ${BATCH_LINES} for update skip locked
    )
    update ${pingTurns} as turn set asked = null, due_at = ${nowMs + PINGS_EVERY_MS.modem}::bigint
      - case when due.asked is null then 0 else ${RESULT_AFTER_MS}::bigint end
    from due where turn.line_id = due.line_id
    returning turn.line_id as "lineId", due.asked,
      (select acs_id from ${lines} where id = due.line_id) as "acsId",
      exists (select from ${lineStates} where line_id = due.line_id
        and facts ->> 'contact' = 'answering' and capabilities::jsonb @> '"ping-test"')
      and not exists (select from ${modemTests} where line_id = due.line_id
        and ${isTestRunning(services)}) as "isFree"`);
  return rows;
}

const acsIdsOf = (turns: Turn[]): string[] => turns.map(({ acsId }) => acsId);

async function ask(
  { db, clock }: Services,
  acs: AcsClient,
  turns: Turn[],
  host: string,
): Promise<void> {
  const counts = await acs.askForPings(acsIdsOf(turns), host);
  for (const { lineId, acsId } of turns.filter((turn) => counts.has(turn.acsId))) {
    await db
      .update(pingTurns)
      .set({ asked: counts.get(acsId), dueAt: clock.now() + RESULT_AFTER_MS })
      .where(eq(pingTurns.lineId, lineId));
  }
}

async function read(services: Services, acs: AcsClient, turns: Turn[]): Promise<void> {
  const found = await acs.readPings(acsIdsOf(turns));
  const rounds = turns.flatMap(({ lineId, acsId, asked }): [string, PingRound][] => {
    const round = pingRoundSchema.safeParse(found.get(acsId)).data;
    return round?.sent === asked ? [[lineId, round]] : [];
  });
  if (rounds.length) await noteRounds(services, 'modem', new Map(rounds));
}

async function takeDueTurns(services: Services, acs: AcsClient, host: string): Promise<void> {
  await enrolNewLines(services);
  while (!services.jobs.stopping.aborted) {
    const claimed = await claimTurns(services);
    if (!claimed.length) return;
    const turns = claimed.filter(({ acsId }) => acsId);
    const toRead = turns.filter(({ asked }) => asked !== null);
    const toAsk = turns.filter(({ asked, isFree }) => asked === null && isFree);
    if (toRead.length) await read(services, acs, toRead);
    if (toAsk.length) await ask(services, acs, toAsk, host);
  }
}

export const servePings: Feature = (api, services) => {
  const { acs, jobs } = services;
  const host = dnsCheckHost(services);

  api.handle(lineTestRoutes.savePings, ({ line, body }) =>
    noteRounds(services, 'phone', new Map([[line.id, body]])),
  );
  if (acs && host) jobs.every('routine-pings', MINUTE, () => takeDueTurns(services, acs, host));
};
