import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  changeLedgersModem,
  DAY,
  HOUR,
  MINUTE,
  periodAround,
  periodsUpTo,
  toDeviceRecords,
} from '@modem/core';
import { createBooks, MAC, reading, ROME } from './support.js';

const NOON = Date.UTC(2026, 0, 14, 11);
const STEP = 5 * MINUTE;

/** Samples one device every five minutes. Null leaves it out of the modem's list. */
function sampled(steps, { start = NOON, lineKbps } = {}) {
  const books = createBooks(lineKbps);
  steps.forEach((fields, index) => {
    const steady = { txBytes: 1, counterBits: 64, connectedS: 9000 + index * 300, band: '5' };
    const devices = fields ? [reading({ ...steady, ...fields })] : [];
    books.add(start + index * STEP, 90_000 + index * 300, devices);
  });
  return books;
}
const counted = (...values) => sampled(values.map((rxBytes) => ({ rxBytes })));
const recordOf = (books, now = books.ledger.at) =>
  toDeviceRecords(books.ledger, [], () => null, now)[0];

describe('the ledger', () => {
  it('does not take the first reading for traffic', () => {
    expect(counted(5e10, 5e10 + 700).today()).toEqual({ rxBytes: 700, txBytes: 0, atLeast: true });
  });

  it('makes no spike of counters that read zero for a moment', () => {
    const books = sampled([{ rxBytes: 5e9 }, { rxBytes: 0, txBytes: 0 }, { rxBytes: 5e9 + 40 }]);
    expect(books.today().rxBytes).toBe(40);
  });

  it('makes no spike of a counter that leaps', () => {
    expect(counted(100, 9e15, 9e15 + 50).today().rxBytes).toBe(50);
  });

  it('does not take a reconnection for a wrap', () => {
    const books = sampled([
      { rxBytes: 4e9, counterBits: 32 },
      { rxBytes: 5000, counterBits: 32, connectedS: 20 },
    ]);
    expect(books.today().rxBytes).toBe(5000);
    expect(books.events).toMatchObject([{ kind: 'dropped' }]);
    expect(recordOf(books).drops).toBe(1);
    expect(recordOf(books, NOON + 2 * DAY).drops).toBe(0);
  });

  it('shows a stuck counter as an unknown rate, not an idle one', () => {
    const stuck = { rxBytes: 2 ** 32 - 1, counterBits: 32 };
    expect(recordOf(sampled([stuck, stuck, stuck])).rate).toBeNull();
  });

  it('keeps the signal of a device that has no counters, and invents no traffic', () => {
    const uncounted = { rxBytes: null, txBytes: null };
    const books = sampled([
      { ...uncounted, rssiDbm: -60 },
      { ...uncounted, rssiDbm: -70 },
    ]);
    expect(books.ledger.open.hour.tallies[MAC]).toEqual({ dbm: [-130, 2] });
    expect(recordOf(books)).toMatchObject({ today: null, month: null, rate: null });
  });

  it('keeps in the month what an outage over midnight keeps from both days', () => {
    const books = createBooks();
    books.add(NOON, 1000, [reading({ rxBytes: 10, txBytes: 10, counterBits: 64 })]);
    books.add(NOON + DAY, 87_400, [reading({ rxBytes: 9010, txBytes: 10, counterBits: 64 })]);
    expect(books.usage(books.closed('day')[0])).toMatchObject({ rxBytes: 0, atLeast: true });
    expect(recordOf(books)).toMatchObject({
      today: { rxBytes: 0, atLeast: true },
      month: { rxBytes: 9000 },
      rate: null,
    });
  });

  it('calls a device new only if it came after counting began, and for a day', () => {
    expect(recordOf(counted(1, 2)).isNew).toBe(false);
    const books = sampled([null, { rxBytes: 1 }, null]);
    expect(recordOf(books)).toMatchObject({ isNew: true, lastSeenAt: '2026-01-14T11:05:00.000Z' });
    expect(recordOf(books, NOON + 2 * DAY).isNew).toBe(false);
  });

  it('names strangers, but not the first reading, guests, or those of a replaced modem', () => {
    const device = (n, fields) => reading({ mac: `02:00:00:00:00:0${n}`, ...fields });
    const books = createBooks();
    const sample = (step, ...devices) => books.add(NOON + step * STEP, null, devices);
    sample(0, device(1, { name: 'Pixel' }));
    sample(1, device(2), device(3, { guest: true }), device(4, { active: false }));
    changeLedgersModem(books.ledger);
    sample(2);
    sample(3, device(5));
    sample(4, device(6, { name: 'Pixel' }), device(7, { name: 'Intruder' }));
    expect(books.strangers).toEqual([device(2).mac, device(7).mac]);
  });

  it('gives no live rate from an old sample', () => {
    const books = counted(0, 3000);
    expect(recordOf(books).rate).toEqual({ downBytesPerS: 10, upBytesPerS: 0, atLeast: false });
    expect(recordOf(books, NOON + HOUR).rate).toBeNull();
  });

  it('forgets a device after three months away', () => {
    const books = sampled([{ rxBytes: 1 }, null]);
    books.add(NOON + 91 * DAY, null, []);
    expect(books.ledger.tracks).toEqual({});
  });

  it('never counts more than passed, whenever a device leaves, reconnects or is missed', () => {
    const step = fc.record({
      bytes: fc.integer({ min: 0, max: 3e9 }),
      event: fc.constantFrom('none', 'none', 'reconnect', 'away', 'unread'),
    });
    const modem = fc.record({
      bits: fc.constantFrom(32, 64),
      restarts: fc.boolean(),
      ages: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.array(step, { minLength: 2, maxLength: 40 }),
        modem,
        (steps, { bits, restarts, ages }) => {
          let [truth, counter, age] = [0, 4e9, 9000];
          const readings = steps.map(({ bytes, event }) => {
            if (event === 'reconnect' || event === 'away')
              [counter, age] = [restarts ? 0 : counter, -200];
            if (event === 'away') return null;
            [truth, counter, age] = [truth + bytes, counter + bytes, age + 300];
            const rxBytes = event === 'unread' ? null : counter % 2 ** bits;
            return { rxBytes, counterBits: bits, connectedS: ages ? age : null };
          });
          const { rxBytes } = sampled(readings).today() ?? { rxBytes: 0 };
          expect(rxBytes).toBeGreaterThanOrEqual(0);
          expect(rxBytes).toBeLessThanOrEqual(truth);
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('periods', () => {
  it('follow the zone', () => {
    expect(periodAround('day', Date.UTC(2026, 9, 25, 12), ROME)).toEqual({
      start: Date.UTC(2026, 9, 24, 22),
      end: Date.UTC(2026, 9, 25, 23),
    });
    expect(periodAround('hour', NOON, 'Asia/Kolkata').start).toBe(NOON - 30 * MINUTE);
  });

  it('meet end to end', () => {
    const zone = fc.constantFrom(ROME, 'America/Santiago', 'America/Havana', 'Asia/Kathmandu');
    const time = fc.integer({ min: NOON, max: NOON + 400 * DAY });
    fc.assert(
      fc.property(fc.constantFrom('hour', 'day', 'month'), time, zone, (span, ms, timeZone) => {
        const periods = periodsUpTo(span, 30, ms, timeZone);
        expect(periods.slice(1).map(({ start }) => start)).toEqual(
          periods.slice(0, -1).map(({ end }) => end),
        );
        expect(ms >= periods[29].start && ms < periods[29].end).toBe(true);
      }),
    );
  });
});
