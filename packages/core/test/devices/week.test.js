import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE, periodsUpTo, usageBytes } from '@modem/core';
import { createHome, createTestClock, ftthHome } from '@modem/simulator';
import { createBooks, reading, ROME } from './support.js';

// Summer time begins on Sunday 29 March, so the week has a day of 23 hours.
const START = Date.UTC(2026, 2, 24, 23);
const DAYS = periodsUpTo('day', 7, START + 6.5 * DAY, ROME);
const at = (day, hour) => DAYS[day].start + hour * HOUR;
const REBOOTS = [at(1, 15.4), at(5, 20.6)];
const OUTAGE = [at(2, 19), at(3, 7)];
const QUIET_DAYS = [4, 6];

function specOf(counterBits, countersRestartOnJoin, downKbps) {
  const spec = ftthHome();
  const modem = { ...spec.modem, counterBits, countersRestartOnJoin };
  const incidents = REBOOTS.map((time) => ({ fault: 'powered-off', at: time, forMs: MINUTE }));
  return { ...spec, modem, downKbps, incidents, startedAt: START - DAY };
}

/** Samples a home every five minutes, by default never on a day's boundary. */
function collect(
  spec,
  { deliver = (add) => add(), stampOf = (time) => time, offsetMs = 97_000, lineCounts } = {},
) {
  const clock = createTestClock(spec.startedAt);
  const home = createHome(spec, clock);
  const books = createBooks(spec.downKbps);
  for (let time = START - HOUR + offsetMs; time < DAYS[6].end + HOUR; time += 5 * MINUTE) {
    clock.advance(time - clock.now());
    if (!home.acsReachable() || (time > OUTAGE[0] && time < OUTAGE[1])) continue;
    const devices = home.devices().map((device) =>
      reading({
        ...device,
        repeaterId: device.repeaterMac,
        counterBits: spec.modem.counterBits,
        // Modems keep a station's counters only while it is connected.
        ...(!device.active && { rxBytes: null, txBytes: null }),
      }),
    );
    const { uptimeS } = home.modem();
    const line = lineCounts && { ...home.traffic(), counterBits: 64 };
    deliver(() => books.add(stampOf(time), uptimeS, devices, line));
  }
  return books;
}

/** Each device's counted and true bytes on each day. */
function compare(spec, books) {
  const clock = createTestClock(spec.startedAt);
  const twin = createHome(spec, clock);
  const totalsAt = (time) => (clock.advance(time - clock.now()), twin.devices());
  return DAYS.flatMap(({ start, end }, day) => {
    const [before, after] = [totalsAt(start), totalsAt(end)];
    const period = books.closed('day').find((candidate) => candidate.start === start);
    return after.map(({ mac, name, trueRxBytes, trueTxBytes }, index) => ({
      day,
      name,
      counted: books.usage(period, mac),
      rx: trueRxBytes - before[index].trueRxBytes,
      tx: trueTxBytes - before[index].trueTxBytes,
    }));
  });
}

function expectHonest(rows) {
  const above = rows.filter(({ counted, rx, tx }) => counted.rxBytes > rx || counted.txBytes > tx);
  expect(above).toEqual([]);
  const claimedWhole = rows.filter(({ counted }) => !counted.atLeast);
  const short = ({ counted, rx, tx }) => usageBytes(counted) < (rx + tx) * 0.99;
  expect(claimedWhole.filter(short)).toEqual([]);
}

const MOVERS = ['Pixel-8', 'Marcos-MacBook-Air'];

describe.each([
  ['64-bit counters', 64, false, 1_000_000],
  ['64-bit counters that restart on reconnection', 64, true, 1_000_000],
  ['32-bit counters that wrap', 32, false, 100_000],
  ['32-bit counters that wrap and restart', 32, true, 100_000],
])('a week of %s', (_, ...modem) => {
  const spec = specOf(...modem);
  const rows = compare(spec, collect(spec));

  it('is never above the truth, and is within 1% unless marked', () => expectHonest(rows));

  it('gives whole figures on undisturbed days, the short one included', () => {
    const steady = rows.filter(
      ({ day, name }) => QUIET_DAYS.includes(day) && !MOVERS.includes(name),
    );
    const whole = steady.filter(({ counted }) => !counted.atLeast);
    expect(whole.length / steady.length).toBeGreaterThan(0.8);
    expect(DAYS[4].end - DAYS[4].start).toBe(23 * HOUR);
  });

  it('is exact to the byte on those days when a sample falls on midnight', () => {
    for (const row of compare(spec, collect(spec, { offsetMs: 0 }))) {
      if (!QUIET_DAYS.includes(row.day) || MOVERS.includes(row.name)) continue;
      expect(row.counted).toEqual({ rxBytes: row.rx, txBytes: row.tx, atLeast: false });
    }
  });

  it('marks the days of the outage', () => {
    const disturbed = rows.filter(({ day }) => day === 2 || day === 3);
    expect(disturbed.filter(({ counted }) => !counted.atLeast)).toEqual([]);
  });

  it("gives whole figures for those that roam or leave too, by the line's own counters", () => {
    const bounded = compare(spec, collect(spec, { lineCounts: true }));
    expectHonest(bounded);
    const movers = bounded.filter(({ day, name }) => day === 6 && MOVERS.includes(name));
    expect(movers.some(({ counted }) => !counted.atLeast)).toBe(true);
  });

  it('loses little to a reboot or a roam', () => {
    for (const { counted, rx, tx } of rows.filter(({ day }) => day !== 2 && day !== 3)) {
      expect(usageBytes(counted)).toBeGreaterThan((rx + tx) * 0.95);
    }
  });
});

it('counts nothing twice when two collectors deliver every sample, one of them late', () => {
  const spec = specOf(32, true, 100_000);
  let late = () => {};
  const twice = collect(spec, {
    deliver(add) {
      [add, late, add].forEach((deliver) => deliver());
      late = add;
    },
  });
  const once = collect(spec);
  expect(twice.periods).toEqual(once.periods);
  expect(twice.events).toEqual(once.events);
});

it.each([
  ['forward', HOUR],
  ['back', -HOUR],
])('takes a clock that is set %s for neither a reboot nor traffic', (_, shift) => {
  const spec = specOf(64, true, 1_000_000);
  const stampOf = (time) => time + (time > at(6, 10) && time < at(6, 16) ? shift : 0);
  const rows = compare(spec, collect(spec, { stampOf }));
  expectHonest(rows);
  expect(rows.find(({ day, name }) => day === 6 && name === 'Philips-Hue').counted.atLeast).toBe(
    false,
  );
});

it('shows and ranks the users of a gigabit line with 32-bit counters', () => {
  const spec = specOf(32, false, 1_000_000);
  const rows = compare(spec, collect(spec));
  expectHonest(rows);
  expect(rows.every(({ counted }) => counted.atLeast)).toBe(true);

  const lastDay = rows.filter(({ day }) => day === 6);
  const top = (bytesOf) => lastDay.toSorted((a, b) => bytesOf(b) - bytesOf(a)).slice(0, 5);
  expect(top(({ counted }) => usageBytes(counted))).toEqual(top(({ rx, tx }) => rx + tx));
  for (const { counted, rx } of lastDay) expect(counted.rxBytes).toBeGreaterThan(rx * 0.85);
});

it('records comings, goings and roaming, and blames no device for a reboot', () => {
  const spec = specOf(64, true, 1_000_000);
  const { events } = collect(spec);
  const onLastDay = (name) => {
    const { mac } = spec.devices.find((device) => device.name === name);
    return events.filter((event) => event.mac === mac && Date.parse(event.at) > DAYS[6].start);
  };
  expect(onLastDay('Pixel-8').map(({ kind }) => kind)).toEqual(['left', 'joined']);
  expect(onLastDay('Marcos-MacBook-Air')).toMatchObject([
    { kind: 'roamed', repeaterId: spec.repeaters[0].mac },
    { kind: 'roamed', repeaterId: null },
  ]);
  expect(events.filter(({ kind }) => kind === 'dropped')).toEqual([]);
});

it('marks few monthly figures, through a restart, a power cut and devices that come and go', () => {
  const [start, end] = [Date.UTC(2026, 0, 31, 23), Date.UTC(2026, 1, 21, 12)];
  const incidents = [
    [4.6, MINUTE],
    [13.8, 3 * HOUR],
  ].map(([day, forMs]) => ({
    fault: 'powered-off',
    at: start + day * DAY,
    forMs,
  }));
  const spec = { ...specOf(64, true, 1_000_000), incidents, startedAt: start - 3 * DAY };
  const clock = createTestClock(spec.startedAt);
  const home = createHome(spec, clock);
  const books = createBooks(spec.downKbps);
  let before;
  for (let time = spec.startedAt + HOUR; time <= end; time += 5 * MINUTE) {
    clock.advance(time - clock.now());
    if (time === start) before = home.devices();
    if (!home.acsReachable()) continue;
    const devices = home.devices().map((device) => reading({ ...device, counterBits: 64 }));
    books.add(time, home.modem().uptimeS, devices, { ...home.traffic(), counterBits: 64 });
  }
  const rows = home.devices().map(({ mac, trueRxBytes, trueTxBytes }, index) => ({
    counted: books.usage(books.ledger.open.month, mac),
    rx: trueRxBytes - before[index].trueRxBytes,
    tx: trueTxBytes - before[index].trueTxBytes,
  }));
  expectHonest(rows);
  expect(rows.filter(({ counted }) => counted.atLeast).length).toBeLessThanOrEqual(2);
});
