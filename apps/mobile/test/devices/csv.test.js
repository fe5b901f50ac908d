import Papa from 'papaparse';
import { asText, toCsv } from '@/utils/csv';

test('names stay text in a spreadsheet, and figures stay figures', () => {
  const names = ['=cmd()\nx', '+39 TV', '@home', '007', '1-2', 'Ann\'s "TV", 家'];
  const [row] = Papa.parse(toCsv([[...names.map(asText), -62, null]])).data;
  expect(row).toEqual([...names.slice(0, -1).map((name) => `'${name}`), names.at(-1), '-62', '']);
});
