/** The first letters of a name's first and last words. */
export function initials(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  const ends = letters.filter(
    (_, index) => index === 0 || index === letters.length - 1,
  );
  return ends.join('').toUpperCase();
}
