/**
 * How well words account for a mailbox or a domain, from 0 to 1. "Amara Okafor" spells
 * "aokafor" and "okaforamara" fully, "ao" by initials alone, and "amaradesign" in part.
 */
export function spells(keys: string[], target: string): number {
  let rest = target;
  let longest = 0;
  const initials: string[] = [];
  for (const key of keys) {
    let length = Math.min(key.length, rest.length);
    while (length > 0 && !rest.includes(key.slice(0, length))) {
      length--;
    }
    const start = key.slice(0, length);
    if (
      length >= 4 ||
      (length >= 2 && length === key.length) ||
      (length === 3 && rest.trimStart().startsWith(start))
    ) {
      rest = rest.replace(start, ' ');
      longest = Math.max(longest, length);
    } else {
      initials.push(key.charAt(0));
    }
  }
  const unexplained = initials
    .reduce((left, initial) => left.replace(initial, ''), rest)
    .replace(/ /g, '');
  const share = 1 - unexplained.length / Math.max(1, target.length);
  if (
    longest >= 4 ||
    (longest >= 2 && share > 0.7 && target.length > 3) ||
    (longest === 3 && share === 1)
  ) {
    return 0.4 + 0.6 * share;
  }
  return target.length >= 2 && share === 1 ? 0.6 : 0;
}

export const spellsAny = (keys: string[], targets: string[]) =>
  Math.max(0, ...targets.map(target => spells(keys, target)));
