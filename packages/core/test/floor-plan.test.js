import {
  bandOfFrequency,
  coverageByRoom,
  coverageHeatmap,
  coverageModel,
  freeRect,
  gradeWifiRssi,
  indoorPathLossDb,
  overlapsRoom,
  planExtent,
  readingCorrectionDb,
  rectCentre,
  roomDraftSchema,
  typicalRoomRssi,
} from '@modem/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const room = (id, x, y, w, h) => ({ id, name: id, x, y, w, h, revision: 0 });
const hall = [room('hall', 0, 0, 12, 12)];
const nine = Array.from({ length: 9 }, (_, i) =>
  room(`r${i}`, 4 * (i % 3), 4 * Math.floor(i / 3), 4, 4),
);
// Never on a wall, nor a whole number of squares apart along a diagonal.
const along = (shift) => fc.integer({ min: 0, max: 119 }).map((n) => n / 10 + shift);
const point = fc.record({ x: along(0.013), y: along(0.047) });
const rssi = (rooms, band, at, ...sources) => coverageModel(rooms, band).rssiAt(at, sources);

describe('the simulation', () => {
  test('2437 MHz over 10 m on one floor of a home loses 67.7 dB', () => {
    expect(indoorPathLossDb(2437, 10, 28)).toBeCloseTo(67.7, 1);
  });

  test('open space loses 20 dB for ten times the distance, and nothing more within a metre', () => {
    const levels = [0, 1, 10].map((d) => rssi(hall, '2.4', { x: 1 + d, y: 1 }, { x: 1, y: 1 }));
    expect(levels).toEqual([-26, -26, -46]);
  });

  test.each([
    ['2.4', 8],
    ['5', 12],
    ['6', 12],
  ])('at %s GHz each wall on the way costs %d dB, once', (band, wallDb) => {
    const apart = (a, b) => Math.abs(Math.floor(a / 4) - Math.floor(b / 4));
    fc.assert(
      fc.property(point, point, (from, to) => {
        const walls = apart(from.x, to.x) + apart(from.y, to.y);
        expect(rssi(hall, band, to, from) - rssi(nine, band, to, from)).toBe(walls * wallDb);
      }),
    );
  });

  test('a gap between rooms is two walls, also for a source that stands on a grid line', () => {
    const rooms = [room('a', 0, 0, 4, 4), room('b', 6, 0, 4, 4)];
    const [from, to] = [rectCentre(rooms[1]), rectCentre(rooms[0])];
    expect(rssi(hall, '2.4', to, from) - rssi(rooms, '2.4', to, from)).toBe(16);
  });

  test('the strongest source wins', () => {
    fc.assert(
      fc.property(point, point, point, (at, a, b) => {
        const best = Math.max(rssi(nine, '5', at, a), rssi(nine, '5', at, b));
        expect(rssi(nine, '5', at, a, b)).toBe(best);
      }),
    );
  });

  test('nothing is simulated outside the rooms, or with no source', () => {
    expect(rssi(hall, '5', { x: 20, y: 20 }, { x: 1, y: 1 })).toBeNull();
    expect(rssi(hall, '5', { x: 1, y: 1 })).toBeNull();
  });

  test('a reading corrects its own room and band, which still answer to a new repeater', () => {
    const [modem, repeater] = [nine[0], nine[1]].map(rectCentre);
    const typical = (band, samples, room, ...sources) =>
      typicalRoomRssi(coverageModel(nine, band, samples), room, sources);
    const reading = { rssiDbm: typical('5', [], nine[2], modem) - 9, band: '5' };
    const correctionDb = readingCorrectionDb(reading, nine[2], nine, [modem]);
    const samples = [{ ...reading, roomId: 'r2', correctionDb }];
    const shift = (band, ...rest) => typical(band, samples, ...rest) - typical(band, [], ...rest);
    expect(typical('5', samples, nine[2], modem)).toBe(reading.rssiDbm);
    expect(shift('5', nine[2], modem, repeater)).toBe(-9);
    expect(shift('5', nine[1], modem)).toBe(0);
    expect(shift('2.4', nine[2], modem)).toBe(0);
  });

  test('a room that was measured weak is weak, however well the model says that it is reached', () => {
    const samples = [{ roomId: nine[0].id, rssiDbm: -85, band: '5', correctionDb: -15 }];
    for (const band of ['2.4', '5']) {
      const model = coverageModel(nine, band, samples);
      const [room] = coverageByRoom({ rooms: nine, samples }, model, [rectCentre(nine[0])]);
      expect(room.simulated).toBeGreaterThan(-60);
      expect(room.grade).toBe('poor');
    }
  });

  test('a correction is bounded, and needs a band and a source', () => {
    const correct = (reading, sources) => readingCorrectionDb(reading, hall[0], hall, sources);
    expect(correct({ rssiDbm: -95, band: '5' }, [{ x: 6, y: 6 }])).toBe(-15);
    expect(correct({ rssiDbm: -60, band: null }, [{ x: 6, y: 6 }])).toBeNull();
    expect(correct({ rssiDbm: -60, band: '5' }, [])).toBeNull();
  });

  test("the heatmap covers the rooms exactly, each cell in its signal's grade", () => {
    const model = coverageModel(nine, '5');
    const sources = [{ x: 1, y: 1 }];
    const { cellsPerMetre, runs } = coverageHeatmap(model, sources, planExtent(nine));
    expect(runs.reduce((sum, { length }) => sum + length, 0)).toBe(144 * cellsPerMetre ** 2);
    expect(new Set(runs.map(({ grade }) => grade)).size).toBe(3);
    for (const { grade, column, row, length } of runs) {
      const last = { x: (column + length - 0.5) / cellsPerMetre, y: (row + 0.5) / cellsPerMetre };
      expect(gradeWifiRssi(model.rssiAt(last, sources))).toBe(grade);
    }
  });

  test('a frequency gives its band', () => {
    expect([2437, 5180, 5885, 5955, -1].map(bandOfFrequency)).toEqual(['2.4', '5', '5', '6', null]);
  });
});

test('thirty rooms added by form all find a free place on the grid', () => {
  const rooms = [];
  while (rooms.length < 30) {
    const rect = freeRect(rooms);
    expect(overlapsRoom(rooms, rect)).toBe(false);
    rooms.push({ id: `r${rooms.length}`, ...roomDraftSchema.parse({ name: 'Room', ...rect }) });
  }
});
