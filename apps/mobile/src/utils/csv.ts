import Papa from 'papaparse';

export type Cell = string | number | null | undefined;

/** A name that a spreadsheet would turn into a number, a date or a truth value keeps its letters. */
export const asText = (name: string | null | undefined): Cell =>
  name && /^([\d\s.,:/%()e-]*\d[\d\s.,:/%()e-]*|true|false)$/i.test(name) ? `'${name}` : name;

/** The mark at the start has spreadsheets read it as UTF-8. No text is left to run as a formula. */
export const toCsv = (rows: Cell[][]): string =>
  Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ });
