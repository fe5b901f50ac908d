import { isDeviceOnline, type LineReading } from '../../modem';
import { BYTES_PER_KBIT } from '../../numbers';
import { STALE_AFTER_MS, type LineFacts } from '../facts';
import { figureOf, hasSyncRate, isLineOffline } from '../figures';
import type { Finding } from '../verdict';
import { fault, note, type Situation } from './rule';

/** Framing takes about a tenth of a link, so this share of its rate is a full link. */
const FULL_SHARE = 0.85;
/** One device is to blame when it alone takes this share of the link. */
const HOG_SHARE = 0.6;

const DIRECTIONS = {
  down: { rate: 'downBytesPerS', link: 'downKbps', plan: 'planDownKbps' },
  up: { rate: 'upBytesPerS', link: 'upKbps', plan: 'planUpKbps' },
} as const;
type Direction = keyof typeof DIRECTIONS;

/** The most that the line can carry one way, or null where nothing says. */
export function lineCapacityKbps(
  line: LineReading,
  facts: LineFacts,
  direction: Direction,
): number | null {
  const { link, plan } = DIRECTIONS[direction];
  const linkIsLimit = hasSyncRate(line, facts) || line.access === 'ethernet';
  const limits = [linkIsLimit ? line[link] : null, facts[plan]].flatMap((kbps) => kbps || []);
  return limits.length ? Math.min(...limits) : null;
}

function saturationOf(situation: Situation, direction: Direction): Finding[] {
  const { line, traffic, devices, facts, nowMs } = situation;
  if (!line || isLineOffline(line)) return [];
  const capacity = lineCapacityKbps(line, facts, direction);
  const { rate } = DIRECTIONS[direction];
  const load =
    facts.load && nowMs - Date.parse(facts.load.at) <= STALE_AFTER_MS ? facts.load : null;
  const busiest = (load?.busiest ?? [])
    .flatMap(({ mac, [rate]: bytesPerS }) => (bytesPerS === null ? [] : { mac, bytesPerS }))
    .sort((a, b) => b.bytesPerS - a.bytesPerS)[0];
  // Devices' counters also count copies within the home, so only the line's own can show it full.
  const bytesPerS = traffic?.[rate] ?? load?.[rate] ?? null;
  if (!capacity || bytesPerS === null) return [];

  const share = bytesPerS / BYTES_PER_KBIT / capacity;
  if (share < FULL_SHARE) return [];
  const use = figureOf('lineUse', Math.min(100, Math.round(100 * share)), () => 'poor');
  const active = (devices ?? []).filter(isDeviceOnline);
  const blame = (mac: string, kbps: number | null): Finding[] => {
    const name = devices?.find((device) => device.mac === mac)?.name ?? null;
    return fault('device-saturating', [...use, ...figureOf('deviceRate', kbps)], {
      subject: { id: mac, name, others: 0 },
    });
  };

  if (busiest && busiest.bytesPerS / BYTES_PER_KBIT >= HOG_SHARE * capacity) {
    return blame(busiest.mac, Math.round(busiest.bytesPerS / BYTES_PER_KBIT));
  }
  if (active[0] && active.length === 1) return blame(active[0].mac, null);
  // The devices' means clear each of them only if they cover this spell and every device.
  const spread =
    busiest &&
    (load?.[rate] ?? 0) / BYTES_PER_KBIT >= FULL_SHARE * capacity &&
    active.every(({ rxBytes }) => rxBytes !== null);
  return spread ? note('line-busy', use) : fault('line-full', use);
}

export function saturation(situation: Situation): Finding[] {
  const found = [...saturationOf(situation, 'down'), ...saturationOf(situation, 'up')];
  const named = found.filter(({ subject }) => subject);
  return (named.length ? named : found).slice(0, 1);
}
