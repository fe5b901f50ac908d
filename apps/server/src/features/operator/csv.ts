import { setImmediate as yieldTurn } from 'node:timers/promises';
import { ApiError } from '@modem/core';
import Papa from 'papaparse';
import { z } from 'zod';

export interface Problem {
  row: number;
  column?: string;
  message: string;
}

/** A row, numbered as a spreadsheet would. An optional column that the file lacks is undefined. */
export type Row<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>> & { row: number };

export interface Table<Shape extends z.ZodRawShape> {
  rows: Row<Shape>[];
  ignoredColumns: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 20;
const SHOWN_PROBLEMS = 20;
const ROWS_PER_TURN = 2000;

/** Refuses the file if it has any problem. Values are never quoted, since some are passwords. */
export function refuseProblems(problems: Problem[]): void {
  if (!problems.length) return;
  const shown = problems
    .toSorted((first, second) => first.row - second.row)
    .slice(0, SHOWN_PROBLEMS)
    .map(
      ({ row, column, message }) => `row ${row}${column ? `, column ${column}` : ''}: ${message}`,
    );
  if (problems.length > shown.length) shown.push(`and ${problems.length - shown.length} more`);
  throw new ApiError('invalid', ['nothing was imported', ...shown].join('\n'));
}

/** A problem for each row that repeats an earlier row's value in `column`. */
export function repeats<R extends { row: number }>(rows: R[], column: keyof R & string): Problem[] {
  const firstRows = new Map<unknown, number>();
  return rows.flatMap(({ row, [column]: value }) => {
    const first = firstRows.get(value);
    if (first) return { row, column, message: `repeats row ${first}` };
    if (value) firstRows.set(value, row);
    return [];
  });
}

/** A cell that holds one of `values`, in any case. */
export const choiceCell = <const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value> =>
  z.preprocess(
    (cell) => values.find((value) => value.toLowerCase() === String(cell).toLowerCase()),
    z.enum(values, `must be one of ${values.join(', ')}`),
  );

const columnName = (heading: string): string =>
  heading
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

function decode(bytes: Uint8Array): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch {
    // Refused below.
  }
  throw new ApiError('invalid', 'the file is not UTF-8 text: save it as "CSV UTF-8"');
}

/** The delimiter and the row that name the most of our columns. A title may stand above it. */
function findHeader(text: string, known: string[]): { delimiter: string; index: number } {
  let best = { delimiter: ',', index: 0, matches: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, 65_536), {
      delimiter,
      preview: HEADER_SEARCH_ROWS,
    });
    data.forEach((cells, index) => {
      const matches = cells.filter((cell) => known.includes(columnName(cell))).length;
      if (matches > best.matches) best = { delimiter, index, matches };
    });
  }
  return best;
}

/** Reads a CSV file whose columns are the keys of `shape`. A blank cell reaches it as null. */
export async function readTable<Shape extends Record<string, z.ZodType>>(
  bytes: Uint8Array,
  shape: Shape,
): Promise<Table<Shape>> {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const known = Object.keys(shape);
  const { delimiter, index: headerIndex } = findHeader(text, known);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const header = (data[headerIndex] ?? []).map(columnName);
  const width = header.findLastIndex(Boolean) + 1;

  refuseProblems(
    known.flatMap((column) => {
      const problem = (message: string): Problem => ({ row: headerIndex + 1, column, message });
      if (header.indexOf(column) !== header.lastIndexOf(column)) return problem('appears twice');
      const isRequired = !(shape[column] instanceof z.ZodOptional);
      return isRequired && !header.includes(column) ? problem('is missing from the header') : [];
    }),
  );
  refuseProblems(
    errors
      .slice(0, 1)
      .map(({ row = 0 }) => ({ row: row + 1, message: 'has a stray or unclosed quote' })),
  );

  const schema = z.object(shape);
  const positions = known
    .map((column) => [column, header.indexOf(column)] as const)
    .filter(([, at]) => at >= 0);
  const rows: Row<Shape>[] = [];
  const problems: Problem[] = [];
  for (let index = headerIndex + 1; index < data.length; index++) {
    if (index % ROWS_PER_TURN === 0) await yieldTurn();
    const cells = data[index]!;
    const row = index + 1;
    const filled = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (filled === 0) continue;
    if (filled > width || cells.length < width) {
      problems.push({ row, message: `has ${cells.length} cells, but the header has ${width}` });
      continue;
    }
    const record = Object.fromEntries(
      positions.map(([column, at]) => {
        const trimmed = cells[at]!.trim();
        return [column, trimmed && column.endsWith('password') ? cells[at] : trimmed || null];
      }),
    );
    const { data: value, error } = schema.safeParse(record);
    if (value) rows.push({ ...value, row });
    for (const { path, message } of error?.issues ?? []) {
      const column = String(path[0]);
      problems.push({ row, column, message: record[column] === null ? 'is empty' : message });
    }
  }
  refuseProblems(problems);
  if (!rows.length) throw new ApiError('invalid', 'the file has no rows below its header');
  return { rows, ignoredColumns: header.filter((column) => column && !known.includes(column)) };
}
