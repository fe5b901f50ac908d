// One sitting of the signal test: what has been heard, the best so far, and the spots measured.
import type { LineReading, SignalLevel } from '../modem';
import { foldForSearch } from '../text';
import { MAX_SIGNAL_SPOTS, type SignalSpot } from './results';
import { bestSignal, rankSpots, signalLevelOf, STEADY_READINGS, steadySignal } from './signal';

const KEPT_READINGS = 80;

export interface SignalSurvey {
  /** `no-signal`: the modem answers, and hears no mast. `silent`: it does not answer. */
  state: 'waiting' | 'live' | 'no-signal' | 'silent';
  /** For the chart. Null is a gap. */
  trace: { at: number; value: number | null }[];
  /** The readings since the last gap. */
  levels: SignalLevel[];
  antenna: LineReading['antenna'];
  best: SignalLevel | null;
  /** The best first. */
  spots: SignalSpot[];
  measuring: { name: string; levels: SignalLevel[] } | null;
}

export const NEW_SIGNAL_SURVEY: SignalSurvey = {
  state: 'waiting',
  trace: [],
  levels: [],
  antenna: null,
  best: null,
  spots: [],
  measuring: null,
};

export type SignalSurveyEvent =
  | { type: 'reading'; atMs: number; line: LineReading | null }
  | { type: 'measure'; name: string }
  | { type: 'stop-measuring' }
  | { type: 'forget-spot'; name: string }
  | { type: 'forget-best' };

const otherSpots = (spots: SignalSpot[], name: string): SignalSpot[] =>
  spots.filter((spot) => foldForSearch(spot.name) !== foldForSearch(name));

/** Measuring a name again replaces its spot, so that needs no room. */
export const hasRoomForSpot = ({ spots }: SignalSurvey, name: string): boolean =>
  otherSpots(spots, name).length < MAX_SIGNAL_SPOTS;

/** Only readings taken after the tap count, and a gap starts them again. */
function measure(
  { spots, measuring }: SignalSurvey,
  level: SignalLevel | null,
): Pick<SignalSurvey, 'spots' | 'measuring'> {
  if (!measuring) return { spots, measuring };
  const { name } = measuring;
  const levels = level ? [...measuring.levels, level] : [];
  if (levels.length < STEADY_READINGS) return { spots, measuring: { name, levels } };
  const spot = { ...steadySignal(levels)!, name };
  return { spots: rankSpots([...otherSpots(spots, name), spot]), measuring: null };
}

function hear(survey: SignalSurvey, atMs: number, line: LineReading | null): SignalSurvey {
  const level = signalLevelOf(line);
  const levels = level ? [...survey.levels, level].slice(-KEPT_READINGS) : [];
  const lost = line ? 'no-signal' : 'silent';
  return {
    state: level ? 'live' : lost,
    trace: [...survey.trace, { at: atMs, value: level && level.rsrp }].slice(-KEPT_READINGS),
    levels,
    antenna: line?.antenna ?? survey.antenna,
    best: bestSignal(survey.best, levels),
    ...measure(survey, level),
  };
}

export function advanceSignalSurvey(survey: SignalSurvey, event: SignalSurveyEvent): SignalSurvey {
  switch (event.type) {
    case 'reading':
      return hear(survey, event.atMs, event.line);
    case 'measure':
      if (!hasRoomForSpot(survey, event.name)) return survey;
      return { ...survey, measuring: { name: event.name, levels: [] } };
    case 'stop-measuring':
      return { ...survey, measuring: null };
    case 'forget-spot':
      return { ...survey, spots: otherSpots(survey.spots, event.name) };
    case 'forget-best':
      return { ...survey, best: null, levels: survey.levels.slice(-1) };
  }
}
