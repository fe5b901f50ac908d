import type { Repeater } from '../modem';
import { localHour, periodAround } from '../periods';
import type { DeviceEntry } from './list';
import { gradeBackhaul, gradeDeviceSignal, type QualityReason } from './quality';
import { dayPartSchema, type DevicePoint, type WeakSpell } from './schemas';

export type DeviceAdvice =
  | { code: 'weak-spell'; spell: WeakSpell }
  | { code: 'drops'; count: number }
  | { code: 'interference'; retryPercent: number }
  | { code: 'middling' | 'slow-link' | 'repeater-offline' }
  | { code: 'weak' | 'weak-on-repeater' | 'weak-backhaul' | 'move-to-5' | 'try-2.4' | 'use-cable' };

const MIN_WEAK_DAYS = 3;
const MIN_WEAK_HOURS = 2;

/** Finds, in a week of hours, the time of day at which a device is weak on most days. */
export function findWeakSpell(hours: DevicePoint[], timeZone: string): WeakSpell | null {
  const parts = dayPartSchema.options.map((when) => ({
    when,
    weakHoursByDay: new Map<number, number>(),
  }));
  for (const hour of hours) {
    const grade = gradeDeviceSignal(hour);
    if (grade === 'unknown') continue;
    const at = Date.parse(hour.startAt);
    const byDay = parts[Math.floor(localHour(at, timeZone) / 6)]?.weakHoursByDay;
    const day = periodAround('day', at, timeZone).start;
    byDay?.set(day, (byDay.get(day) ?? 0) + (grade === 'poor' ? 1 : 0));
  }

  const spells = parts.flatMap(({ when, weakHoursByDay }) => {
    // A week of hours can touch eight dates.
    const week = [...weakHoursByDay.values()].slice(-7);
    const days = week.filter((count) => count >= MIN_WEAK_HOURS).length;
    return days >= MIN_WEAK_DAYS && days * 2 > week.length ? { when, days } : [];
  });
  // On a tie the later part of the day wins, since that is when people notice.
  const worst = spells.reverse().sort((a, b) => b.days - a.days)[0];
  return worst && spells.length >= 3 ? { when: 'always', days: worst.days } : (worst ?? null);
}

/** The repeaters that a device's traffic goes through, nearest first. A modem may report a loop. */
function repeatersOnPath(id: string | null, repeaters: Repeater[]): Repeater[] {
  const next = repeaters.find((repeater) => repeater.id === id);
  const rest = repeaters.filter((repeater) => repeater !== next);
  return next ? [next, ...repeatersOnPath(next.parentId, rest)] : [];
}

/** What would help a device's Wi-Fi, most useful first. */
export function adviseDevice(
  { reading, record, quality, type }: DeviceEntry,
  repeaters: Repeater[],
  spell: WeakSpell | null,
): DeviceAdvice[] {
  if (reading?.link === 'cable') return [];
  const advice: DeviceAdvice[] = spell ? [{ code: 'weak-spell', spell }] : [];
  if (!reading || !quality) return advice;

  const faulty = (factor: QualityReason['factor']): QualityReason | undefined =>
    quality.reasons.find((reason) => reason.factor === factor && reason.grade !== 'good');
  const signal = gradeDeviceSignal(reading);
  const seenOn = record?.bestLinkKbps ?? {};
  const path = repeatersOnPath(reading.repeaterId, repeaters);

  // No reading says whom a dead repeater served, so it goes before any advice to move or buy things.
  const isFaint = signal === 'poor' || signal === 'fair';
  if (isFaint && repeaters.some(({ online }) => online === false))
    return [{ code: 'repeater-offline' }];

  if (signal === 'poor') {
    if (path.length > 0) advice.push({ code: 'weak-on-repeater' });
    else if (!spell) advice.push({ code: 'weak' });
    if (reading.band === '5' || reading.band === '6') advice.push({ code: 'try-2.4' });
    if (type === 'tv' || type === 'console') advice.push({ code: 'use-cable' });
  }
  if (signal === 'fair') advice.push({ code: 'middling' });
  if (signal === 'good' && reading.band === '2.4' && ('5' in seenOn || '6' in seenOn)) {
    advice.push({ code: 'move-to-5' });
  }
  if (path.some((repeater) => gradeBackhaul(repeater) === 'poor'))
    advice.push({ code: 'weak-backhaul' });
  const [retries, drops] = [faulty('retries'), faulty('drops')];
  if (retries && signal !== 'poor')
    advice.push({ code: 'interference', retryPercent: retries.value });
  if (faulty('rate') && advice.length === 0) advice.push({ code: 'slow-link' });
  if (drops) advice.push({ code: 'drops', count: drops.value });
  return advice;
}
