/** Lower case with no accents, so that "forli" finds "Forlì". */
export const foldForSearch = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
