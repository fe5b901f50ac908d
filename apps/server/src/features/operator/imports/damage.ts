// What spreadsheets do to text that they take for a number, or read in the wrong encoding.

export const FORMAT_AS_TEXT = 'format the column as text, and export it again from its source';

const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
/** UTF-8 read as Windows-1252 or Mac Roman, or anything else read as UTF-8. */
const GARBLED = /\p{Ll}Ã|[ÂÃ][\u0080-\u00BF€‚„…†‡ˆ‰Š‹ŒŽ™š›œžŸ]|â€|√[†®©¨≤π]|\uFFFD/u;
const DIGITS_KEPT = 15;

/** The damage that shows in a cell by itself, if any. */
export function cellDamage(cell: string): string | null {
  if (ROUNDED.test(cell.trim())) return `was rounded by a spreadsheet: ${FORMAT_AS_TEXT}`;
  if (GARBLED.test(cell)) return 'has garbled accents: open the source as UTF-8, and save it again';
  return null;
}

/** Whether `cell` is what a spreadsheet would make of the digits in `stored`. */
export function isMangled(cell: string | null | undefined, stored: string | null): boolean {
  if (!cell || !stored || cell === stored || !/^\d+$/.test(stored)) return false;
  const digits = stored.replace(/^0+/, '');
  return cell.replace(/[.,]0+$/, '') === digits.slice(0, DIGITS_KEPT).padEnd(digits.length, '0');
}
