import { setImmediate as yieldTurn } from 'node:timers/promises';
import { ApiError } from '@modem/core';
import Papa from 'papaparse';
import type { Problems } from './problems';

export type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** One row of cells, numbered as a spreadsheet would. */
export interface CsvRecord {
  row: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 20;
/** The header lies within the first piece, and no row is longer than one. */
const PIECE_CHARACTERS = 65_536;

export const columnName = (heading: string): string =>
  heading
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

function createDecoder(): (bytes?: Uint8Array) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (bytes) => {
    try {
      const text = decoder.decode(bytes, { stream: bytes !== undefined });
      if (!text.includes('\0')) return text;
    } catch {
      // Refused below.
    }
    throw new ApiError('invalid', 'the file is not UTF-8 text: save it as "CSV UTF-8"');
  };
}

/** The text, with every line ending as `\n`. */
async function* pieces(bytes: Bytes): AsyncGenerator<{ text: string; isLast: boolean }> {
  const decode = createDecoder();
  const unified = (text: string): string => text.replace(/\r\n?/g, '\n');
  let held = '';
  for await (const chunk of bytes) {
    held += decode(chunk);
    while (held.length > PIECE_CHARACTERS) {
      const end = PIECE_CHARACTERS + Number(held.startsWith('\r\n', PIECE_CHARACTERS - 1));
      yield { text: unified(held.slice(0, end)), isLast: false };
      held = held.slice(end);
      await yieldTurn();
    }
  }
  yield { text: unified(held + decode()), isLast: true };
}

/** The delimiter and the row that name the most of our columns. A title may stand above it. */
function findHeader(text: string, known: string[]): { delimiter: string; row: number } {
  let best = { delimiter: ',', row: 1, matches: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS });
    data.forEach((cells, index) => {
      const matches = cells.filter((cell) => known.includes(columnName(cell))).length;
      if (matches > best.matches) best = { delimiter, row: index + 1, matches };
    });
  }
  return best;
}

/** The header and then the rows of a CSV file, as they arrive. A bad quote ends the reading. */
export async function* readRecords(
  bytes: Bytes,
  known: string[],
  problems: Problems,
): AsyncGenerator<CsvRecord[]> {
  let header: ReturnType<typeof findHeader> | undefined;
  let rest = '';
  let row = 0;
  for await (const piece of pieces(bytes)) {
    const text = rest + piece.text;
    header ??= findHeader(text, known);
    const steps: Papa.ParseStepResult<string[]>[] = [];
    const { delimiter } = header;
    Papa.parse<string[]>(text, { delimiter, newline: '\n', step: (step) => steps.push(step) });
    // The last row may go on in the next piece.
    const unfinished = piece.isLast ? undefined : steps.pop();
    rest = text.slice(steps.at(-1)?.meta.cursor ?? 0);
    if (unfinished && rest.length > PIECE_CHARACTERS) {
      const cause = unfinished.errors.length ? 'has a stray or unclosed quote' : 'is too long';
      problems.add(row + steps.length + 1, null, cause);
      problems.refuse();
    }

    const records: CsvRecord[] = [];
    for (const { data: cells, errors } of steps) {
      if (++row < header.row) continue;
      if (errors.length) {
        problems.add(row, null, 'has a stray or unclosed quote');
        problems.refuse();
      }
      records.push({ row, cells });
    }
    yield records;
  }
}
