// How customers write Italy's places, as plain words.

const LOCAL_NAMES = new Map([
  ['florence', 'firenze'],
  ['genoa', 'genova'],
  ['leghorn', 'livorno'],
  ['mantua', 'mantova'],
  ['milan', 'milano'],
  ['naples', 'napoli'],
  ['padua', 'padova'],
  ['rome', 'roma'],
  ['syracuse', 'siracusa'],
  ['turin', 'torino'],
  ['venice', 'venezia'],
]);

const COUNTRY = ['italia', 'italy', 'it'];

export const localName = (word: string): string => LOCAL_NAMES.get(word) ?? word;

export const withoutCountry = (words: string[]): string[] =>
  words.filter((word) => !COUNTRY.includes(word));
