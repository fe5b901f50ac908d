import { z } from 'zod';
import type { CellSignal, LineReading } from '../modem';
import type { LineFacts } from './facts';
import {
  gradeAdslAttenuation,
  gradeCrcRate,
  gradeDslMargin,
  gradePlanShare,
  gradeRsrp,
  gradeRsrq,
  gradeRxPower,
  gradeSchema,
  gradeSinr,
  MAX_RX_POWER_DBM,
  type Grader,
} from './grades';

/** Every figure that the line screen or the verdict's evidence can show, with its unit. */
export const FIGURE_UNITS = {
  syncDown: 'kbps',
  syncUp: 'kbps',
  portRate: 'kbps',
  planDown: 'kbps',
  attainableDown: 'kbps',
  attainableUp: 'kbps',
  marginDown: 'dB',
  marginUp: 'dB',
  attenuationDown: 'dB',
  attenuationUp: 'dB',
  crcRate: 'count',
  resyncs: 'count',
  drops: 'count',
  rxPower: 'dBm',
  txPower: 'dBm',
  rsrp: 'dBm',
  rsrq: 'dB',
  sinr: 'dB',
  wifiRssi: 'dBm',
  wifiPercent: '%',
  wifiRetries: '%',
  backhaulRssi: 'dBm',
  backhaulPercent: '%',
  delay: 'ms',
  loss: '%',
  phoneDelay: 'ms',
  phoneLoss: '%',
  lineUse: '%',
  deviceRate: 'kbps',
} as const;
export type FigureId = keyof typeof FIGURE_UNITS;

export const lineFigureSchema = z.object({
  id: z.enum(Object.keys(FIGURE_UNITS) as [FigureId]),
  value: z.number(),
  /** Null: no grade applies to this figure. */
  grade: gradeSchema.exclude(['unknown']).nullable(),
  /** The reading is at or past an end of the modem's scale. */
  bound: z.enum(['upper-end', 'lower-end']).optional(),
});
export type LineFigure = z.infer<typeof lineFigureSchema>;

/** A list of one, or none where the modem did not report the value: spread it. */
export function figureOf(id: FigureId, value: number | null, grader?: Grader): LineFigure[] {
  if (value === null) return [];
  const grade = grader?.(value) ?? 'unknown';
  return [{ id, value, grade: grade === 'unknown' ? null : grade }];
}

const againstPlan =
  (planKbps: number | null): Grader =>
  (kbps) =>
    gradePlanShare(kbps !== null && planKbps ? (100 * kbps) / planKbps : null);

export const isLinkLost = ({ state }: LineReading): boolean =>
  state === 'down' || state === 'training';

export const isLineOffline = (line: LineReading): boolean =>
  line.online === false || isLinkLost(line);

/** Whether the link's rate is what it can carry. Fibre's is nominal, and a cell's is shared. */
export function hasSyncRate(line: LineReading, facts: LineFacts): boolean {
  if (line.access) return line.access === 'dsl' || line.access === 'cable';
  return facts.technology === 'ADSL' || facts.technology === 'FTTC';
}

/** A lost link has no rates or margins, whatever zeros or last values the modem still holds. */
export function copperFigures(line: LineReading, facts: LineFacts): LineFigure[] {
  if (isLinkLost(line)) return [];
  const synced = hasSyncRate(line, facts);
  return [
    ...figureOf('syncDown', (synced && line.downKbps) || null, againstPlan(facts.planDownKbps)),
    ...figureOf('syncUp', (synced && line.upKbps) || null, againstPlan(facts.planUpKbps)),
    ...figureOf('attainableDown', line.attainableDownKbps),
    ...figureOf('attainableUp', line.attainableUpKbps),
    ...figureOf('marginDown', line.snrDownDb, gradeDslMargin),
    ...figureOf('marginUp', line.snrUpDb, gradeDslMargin),
    ...figureOf(
      'attenuationDown',
      line.attenuationDownDb,
      facts.technology === 'ADSL' ? gradeAdslAttenuation : undefined,
    ),
    ...figureOf('attenuationUp', line.attenuationUpDb),
    ...figureOf('crcRate', facts.crcPer15Min, gradeCrcRate),
    ...figureOf('resyncs', line.resyncs),
  ];
}

export function lightFigures(line: LineReading): LineFigure[] {
  // Light stronger than the range does no harm on a line that works.
  const gradeLight: Grader = (dbm) =>
    dbm !== null && dbm > MAX_RX_POWER_DBM && !isLinkLost(line) ? 'fair' : gradeRxPower(dbm);
  return [
    ...figureOf('rxPower', line.rxPowerDbm, gradeLight),
    ...figureOf('txPower', line.txPowerDbm),
  ];
}

const CELL_FIGURES = [
  ['rsrp', 'rsrpDbm', gradeRsrp],
  ['sinr', 'sinrDb', gradeSinr],
  ['rsrq', 'rsrqDb', gradeRsrq],
] as const;

export interface CellLeg {
  /** Null: the modem does not say which. */
  generation: '4G' | '5G' | null;
  bands: string[];
  figures: LineFigure[];
}

function cellLeg(generation: CellLeg['generation'], signal: CellSignal | null): CellLeg[] {
  if (!signal) return [];
  const figures = CELL_FIGURES.flatMap(([id, field, grader]) => {
    const bound = signal.bounds[field];
    return figureOf(id, signal[field], grader).map((one) => (bound ? { ...one, bound } : one));
  });
  return figures.length ? [{ generation, bands: signal.bands, figures }] : [];
}

/** The radio connections that have a reading: 5G, then the 4G that may anchor it. */
export function cellLegs(line: LineReading): CellLeg[] {
  const legs = [...cellLeg('5G', line.nr), ...cellLeg('4G', line.lte)];
  if (legs.length || CELL_FIGURES.every(([, field]) => line[field] === null)) return legs;
  return cellLeg(null, { ...line, bands: line.band?.split('+') ?? [], bounds: {} });
}

export const pickFigures = (figures: LineFigure[], ...ids: FigureId[]): LineFigure[] =>
  figures.filter(({ id }) => ids.includes(id));

export const hasGrade = (figures: LineFigure[], grade: LineFigure['grade']): boolean =>
  figures.some((figure) => figure.grade === grade);

/** The few figures that say how healthy the link is, whatever its technology. */
export function linkHealthFigures(line: LineReading, facts: LineFacts): LineFigure[] {
  return pickFigures(
    [...copperFigures(line, facts), ...lightFigures(line), ...(cellLegs(line)[0]?.figures ?? [])],
    ...(['syncDown', 'marginDown', 'rxPower', 'rsrp', 'sinr'] as const),
  );
}
