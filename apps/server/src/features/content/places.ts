// How customers write Italy's places, as plain words.

/** The few cities that English names differently. A gazetteer would add megabytes for these. */
const LOCAL_NAMES = new Map([
  ['florence', 'firenze'],
  ['genoa', 'genova'],
  ['leghorn', 'livorno'],
  ['mantua', 'mantova'],
  ['milan', 'milano'],
  ['naples', 'napoli'],
  ['padua', 'padova'],
  ['rome', 'roma'],
  ['sienna', 'siena'],
  ['syracuse', 'siracusa'],
  ['turin', 'torino'],
  ['venice', 'venezia'],
]);

const COUNTRY = ['italia', 'italy', 'it'];

export const localName = (word: string): string => LOCAL_NAMES.get(word) ?? word;

/** What a word that may be half typed stands for: itself, or a city's English name. */
export const readingsOf = (start: string): string[] => [
  start,
  ...[...LOCAL_NAMES.keys()].filter((name) => name.startsWith(start)).map(localName),
];

export const withoutCountry = (words: string[]): string[] =>
  words.filter((word) => !COUNTRY.includes(word));
