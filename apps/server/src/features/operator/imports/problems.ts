import { ApiError } from '@modem/core';

const SHOWN = 20;

/** What is wrong with a file. Of its cells, quote only those that identify: some are passwords. */
export class Problems {
  readonly #shown: { row: number; text: string }[] = [];
  #count = 0;

  add(row: number, column: string | null, message: string): void {
    if (++this.#count > SHOWN) return;
    this.#shown.push({ row, text: `row ${row}${column ? `, column ${column}` : ''}: ${message}` });
  }

  /** Refuses the file if it has any problem. */
  refuse(): void {
    if (!this.#count) return;
    const texts = this.#shown.toSorted((a, b) => a.row - b.row).map(({ text }) => text);
    if (this.#count > SHOWN) texts.push(`and ${this.#count - SHOWN} more`);
    throw new ApiError('invalid', ['nothing was imported', ...texts].join('\n'));
  }
}
