// Simulates received Wi-Fi from distance and walls, after ITU-R P.1238.
import { gradeWifiRssi, type Grade } from '../line/grades';
import type { RadioBand } from '../modem';
import { clamp } from '../numbers';
import { isDrawnRoom, MAX_CORRECTION_DB, PLAN_METRES } from './plan';
import type { CoverageSample, DrawnRoom, FloorPlan, PlanPoint } from './plan';

/** The distance coefficient N of open space. A home's 28 would charge the walls a second time. */
const OPEN_SPACE = 20;

export const indoorPathLossDb = (mhz: number, metres: number, coefficient: number): number =>
  20 * Math.log10(mhz) + coefficient * Math.log10(Math.max(1, metres)) - 28;

const BRICK_DB = 8;
/** A phone's small antenna, held in a hand. */
const PHONE_LOSS_DB = 6;

/** The powers are Europe's indoor limits. */
const RADIOS: Record<RadioBand, { mhz: number; eirpDbm: number; wallDb: number }> = {
  '2.4': { mhz: 2437, eirpDbm: 20, wallDb: BRICK_DB },
  '5': { mhz: 5180, eirpDbm: 23, wallDb: BRICK_DB * 1.5 },
  '6': { mhz: 6135, eirpDbm: 23, wallDb: BRICK_DB * 1.5 },
};

export const bandOfFrequency = (mhz: number): RadioBand | null =>
  mhz >= 5925 ? '6' : mhz >= 4900 ? '5' : mhz >= 2400 ? '2.4' : null;

export interface CoverageModel {
  /** The strongest source's signal at a point in a room, in dBm; null outside or with no source. */
  rssiAt(point: PlanPoint, sources: PlanPoint[]): number | null;
}

/** For each square metre, its room's place in the list plus one, or 0 outside. */
function rasterise(rooms: DrawnRoom[]): Uint8Array {
  const cells = new Uint8Array(PLAN_METRES * PLAN_METRES);
  rooms.forEach(({ x, y, w, h }, index) => {
    for (let row = y; row < y + h; row++) {
      cells.fill(index + 1, row * PLAN_METRES + x, row * PLAN_METRES + x + w);
    }
  });
  return cells;
}

/** Walks the squares under the straight line, so that the cost does not grow with the rooms. */
function wallsBetween(cells: Uint8Array, from: PlanPoint, to: PlanPoint): number {
  const column = Math.floor(from.x);
  const row = Math.floor(from.y);
  const stepX = to.x > from.x ? 1 : -1;
  const stepY = to.y > from.y ? 1 : -1;
  const spanX = 1 / Math.abs(to.x - from.x);
  const spanY = 1 / Math.abs(to.y - from.y);
  let leftX = Math.abs(Math.floor(to.x) - column);
  let leftY = Math.abs(Math.floor(to.y) - row);
  let nextX = (stepX > 0 ? column + 1 - from.x : from.x - column) * spanX;
  let nextY = (stepY > 0 ? row + 1 - from.y : from.y - row) * spanY;
  let cell = row * PLAN_METRES + column;
  let walls = 0;
  while (leftX + leftY > 0) {
    const before = cells[cell];
    if (leftY === 0 || (leftX > 0 && nextX < nextY)) {
      cell += stepX;
      nextX += spanX;
      leftX--;
    } else {
      cell += stepY * PLAN_METRES;
      nextY += spanY;
      leftY--;
    }
    if (cells[cell] !== before) walls++;
  }
  return walls;
}

/** Each room's reading on this band corrects that room. */
export function coverageModel(
  rooms: DrawnRoom[],
  band: RadioBand,
  samples: CoverageSample[] = [],
): CoverageModel {
  const { mhz, eirpDbm, wallDb } = RADIOS[band];
  const cells = rasterise(rooms);
  const corrections = rooms.map(
    ({ id }) => samples.find((each) => each.roomId === id && each.band === band)?.correctionDb ?? 0,
  );
  return {
    rssiAt(point, sources) {
      const room = cells[Math.floor(point.y) * PLAN_METRES + Math.floor(point.x)];
      if (!room || sources.length === 0) return null;
      let leastLoss = Infinity;
      for (const source of sources) {
        const metres = Math.sqrt((point.x - source.x) ** 2 + (point.y - source.y) ** 2);
        const loss = indoorPathLossDb(mhz, metres, OPEN_SPACE);
        if (loss >= leastLoss) continue;
        leastLoss = Math.min(leastLoss, loss + wallDb * wallsBetween(cells, source, point));
      }
      return Math.round(eirpDbm - PHONE_LOSS_DB - leastLoss + corrections[room - 1]!);
    },
  };
}

/** The median over a room's square metres, since its middle can be its only good spot. */
export function typicalRoomRssi(
  model: CoverageModel,
  { x, y, w, h }: DrawnRoom,
  sources: PlanPoint[],
): number | null {
  const levels = Array.from({ length: w * h }, (_, index) => ({
    x: x + (index % w) + 0.5,
    y: y + Math.floor(index / w) + 0.5,
  })).flatMap((point) => model.rssiAt(point, sources) ?? []);
  return levels.sort((a, b) => a - b)[(levels.length - 1) >> 1] ?? null;
}

interface RoomCoverage {
  room: FloorPlan['rooms'][number];
  sample: CoverageSample | undefined;
  simulated: number | null;
  grade: Grade;
}

/** Each room's signal. A measurement beats the model, whose correction is bounded and for one band. */
export function coverageByRoom(
  { rooms, samples }: Pick<FloorPlan, 'rooms' | 'samples'>,
  model: CoverageModel,
  sources: PlanPoint[],
): RoomCoverage[] {
  return rooms.map((room) => {
    const sample = samples.find(({ roomId }) => roomId === room.id);
    const simulated = isDrawnRoom(room) ? typicalRoomRssi(model, room, sources) : null;
    return { room, sample, simulated, grade: gradeWifiRssi(sample?.rssiDbm ?? simulated) };
  });
}

/** Kept with a reading, so that the map still answers to sources that are moved afterwards. */
export function readingCorrectionDb(
  { rssiDbm, band }: { rssiDbm: number; band: RadioBand | null },
  room: DrawnRoom,
  rooms: DrawnRoom[],
  sources: PlanPoint[],
): number | null {
  const expected = band && typicalRoomRssi(coverageModel(rooms, band), room, sources);
  if (expected === null) return null;
  return clamp(rssiDbm - expected, -MAX_CORRECTION_DB, MAX_CORRECTION_DB);
}

/** Neighbouring cells of one grade in one row, counted in cells. */
export interface HeatRun {
  grade: Exclude<Grade, 'unknown'>;
  column: number;
  row: number;
  length: number;
}

/** About this many cells across, whatever the plan's size, bounds the cost of a frame. */
const CELLS_ACROSS = 64;

export function coverageHeatmap(
  model: CoverageModel,
  sources: PlanPoint[],
  { columns, rows }: { columns: number; rows: number },
): { cellsPerMetre: number; runs: HeatRun[] } {
  const cellsPerMetre = Math.floor(CELLS_ACROSS / columns);
  const runs: HeatRun[] = [];
  for (let row = 0; row < rows * cellsPerMetre; row++) {
    let run: HeatRun | undefined;
    for (let column = 0; column < columns * cellsPerMetre; column++) {
      const point = { x: (column + 0.5) / cellsPerMetre, y: (row + 0.5) / cellsPerMetre };
      const grade = gradeWifiRssi(model.rssiAt(point, sources));
      if (grade === 'unknown') run = undefined;
      else if (run?.grade === grade) run.length++;
      else runs.push((run = { grade, column, row, length: 1 }));
    }
  }
  return { cellsPerMetre, runs };
}
