import {
  DAY,
  episodesOf,
  latestObservedMs,
  MAX_EPISODES,
  OVERDUE_AFTER_MS,
  overlaps,
  PATTERN_DAYS,
  stretchOf,
  type Episode,
  type LinePast,
} from '@modem/core';
import { and, eq, lte } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { readInterruptions } from '../history/read-history';
import { readLineState } from '../line-state';
import { outages } from '../line-state/schema';
import { hearing, lineSpells, suspectedOutages } from './schema';
import { readSpells } from './spells';

/** An episode that reaches into a range may be made of rows from this far outside it. */
const MARGIN_MS = DAY;

async function readOutages(db: Db, area: string | null): Promise<LinePast['outages']> {
  if (area === null) return [];
  const declared = await db.select().from(outages).where(eq(outages.area, area));
  const suspected = await db.select().from(suspectedOutages).where(eq(suspectedOutages.area, area));
  return [
    ...declared.map(({ startedAt, resolvedAt }) => ({
      code: 'area-outage' as const,
      start: startedAt.getTime(),
      end: resolvedAt?.getTime() ?? null,
    })),
    ...suspected.map(({ start, end }) => ({ code: 'area-down' as const, start, end })),
  ];
}

/** The episodes that touch a range, newest first. */
export async function readEpisodes(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  line: Pick<LineRecord, 'id' | 'area'>,
  { from, to }: { from: number; to: number },
): Promise<Episode[]> {
  const wide = { from: from - MARGIN_MS, to: to + MARGIN_MS };
  const { reading, facts } = await readLineState(db, line.id);
  const [heard] = await db.select().from(hearing);
  const readAt = latestObservedMs(reading);
  const begun = and(lte(lineSpells.start, wide.to), eq(lineSpells.confirmed, true));
  const past: LinePast = {
    interruptions: await readInterruptions(db, line.id, wide),
    spells: await readSpells(db, [line.id], wide.from, begun),
    outages: await readOutages(db, line.area),
    readAt,
    silent: facts.contact === 'silent' && (heard?.until ?? 0) - (readAt ?? 0) > OVERDUE_AFTER_MS,
  };
  return episodesOf(past, clock.now())
    .filter((episode) => overlaps(stretchOf(episode), { start: from, end: to }))
    .slice(0, MAX_EPISODES);
}

const REPORTED_EPISODES = 100;

/** Technicians get the latest episodes, without the names of the customer's devices. */
export async function readTimelineForReport(
  services: Services,
  line: LineRecord,
): Promise<Episode[]> {
  const to = services.clock.now();
  const episodes = await readEpisodes(services, line, { from: to - PATTERN_DAYS * DAY, to });
  return episodes.slice(0, REPORTED_EPISODES).map((episode) => ({ ...episode, name: null }));
}
