import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { ApiError } from '@modem/core';
import { z } from 'zod';
import { columnName, readRecords, type Bytes, type CsvRecord } from './csv';
import { cellDamage } from './damage';
import { Problems } from './problems';

type Columns = Record<string, z.ZodType>;

/** A row, numbered as a spreadsheet would. An optional column that the file lacks is undefined. */
export type Row<Shape extends Columns> = z.output<z.ZodObject<Shape>> & { row: number };

/** A file whose rows are each sound. They are held compressed, in about a tenth of its size. */
export interface Sheet<R> {
  ignoredColumns: string[];
  /** Can be gone through any number of times. */
  batches(): Generator<R[]>;
}

/** Few enough that a batch is garbage before the collector would move it to the old heap. */
const BATCH_ROWS = 200;

/** A cell that holds one of `values`, in any case. */
export const choiceCell = <const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value> =>
  z.preprocess(
    (cell) => values.find((value) => value.toLowerCase() === String(cell).toLowerCase()),
    z.enum(values, `must be one of ${values.join(', ')}`),
  );

interface RowReader<R> {
  ignoredColumns: string[];
  /** Null: the row is blank or faulty. */
  read(record: CsvRecord): R | null;
}

function createRowReader<Shape extends Columns>(
  { row: headerRow, cells: headings }: CsvRecord,
  shape: Shape,
  problems: Problems,
): RowReader<Row<Shape>> {
  const header = headings.map(columnName);
  for (const [column, schema] of Object.entries(shape)) {
    if (header.indexOf(column) !== header.lastIndexOf(column)) {
      problems.add(headerRow, column, 'appears twice');
    } else if (!header.includes(column) && !(schema instanceof z.ZodOptional)) {
      problems.add(headerRow, column, 'is missing from the header');
    }
  }
  problems.refuse();

  const isKnown = (column: string): boolean => Object.hasOwn(shape, column);
  const positions = [...header.entries()].filter(([, column]) => isKnown(column));
  const width = header.findLastIndex(Boolean) + 1;
  const schema = z.object(shape);

  function read({ row, cells }: CsvRecord): Row<Shape> | null {
    const filled = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (filled === 0) return null;
    if (filled > width || cells.length < width) {
      problems.add(row, null, `has ${cells.length} cells, but the header has ${width}`);
      return null;
    }
    const record: Record<string, string | null> = {};
    for (const [at, column] of positions) {
      const cell = cells[at]!;
      const damage = cellDamage(cell);
      if (damage) {
        problems.add(row, column, damage);
        return null;
      }
      const trimmed = cell.trim().normalize().replaceAll('\u00a0', ' ');
      record[column] = trimmed && column.endsWith('password') ? cell : trimmed || null;
    }
    const { data, error } = schema.safeParse(record);
    for (const { path, message } of error?.issues ?? []) {
      const column = String(path[0]);
      problems.add(row, column, record[column] === null ? 'is empty' : message);
    }
    return data ? Object.assign(data, { row }) : null;
  }

  return { read, ignoredColumns: header.filter((column) => column && !isKnown(column)) };
}

/**
 * Reads a CSV file whose columns are the keys of `shape`, which gets a blank cell as null.
 * `finish` checks each row's cells against each other, and gives the row to keep.
 */
export async function readSheet<Shape extends Columns, R>(
  bytes: Bytes,
  shape: Shape,
  finish: (row: Row<Shape>, problems: Problems) => R,
): Promise<Sheet<R>> {
  const problems = new Problems();
  const packed: Uint8Array[] = [];
  const rows: R[] = [];
  // Copied, since each of zlib's buffers keeps a far larger block alive.
  const pack = (): void =>
    void packed.push(new Uint8Array(deflateRawSync(JSON.stringify(rows.splice(0)), { level: 1 })));
  let reader: RowReader<Row<Shape>> | undefined;

  for await (const records of readRecords(bytes, Object.keys(shape), problems)) {
    reader ??= createRowReader(records.shift() ?? { row: 1, cells: [] }, shape, problems);
    for (const record of records) {
      const row = reader.read(record);
      if (row && rows.push(finish(row, problems)) === BATCH_ROWS) pack();
    }
  }
  problems.refuse();
  if (rows.length) pack();
  if (!packed.length) throw new ApiError('invalid', 'the file has no rows below its header');

  return {
    ignoredColumns: reader!.ignoredColumns,
    *batches() {
      for (const batch of packed) {
        yield JSON.parse(inflateRawSync(batch).toString());
      }
    },
  };
}
