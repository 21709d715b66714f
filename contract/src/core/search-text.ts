// Letters that Unicode does not split into a base and an accent, and the apostrophes of phone keyboards.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without case or accents, as every search compares it. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNSPLIT, letter => PLAIN[letter] ?? letter)
    .normalize('NFC');

export const searchWords = (query: string) =>
  fold(query).split(/\s+/).filter(Boolean);

/** Whether every word of the query stands in one of the texts, in any order. */
export function matchesSearch(
  query: string,
  ...texts: (string | null | undefined)[]
) {
  const folded = fold(texts.join(' '));
  return searchWords(query).every(word => folded.includes(word));
}
