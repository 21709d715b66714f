const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Whether every word typed is part of one of the texts, in any case or order. */
export function matchesWords(
  typed: string,
  texts: readonly (string | null | undefined)[],
): boolean {
  const haystack = fold(texts.join(' '));
  return fold(typed)
    .split(/\s+/)
    .every(word => haystack.includes(word));
}
