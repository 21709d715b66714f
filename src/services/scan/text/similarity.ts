function sharedPrefixLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) {
    length++;
  }
  return length;
}

/** Equal but for at most one changed, added or dropped character. */
export function nearlyEqual(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) {
    return false;
  }
  const same = sharedPrefixLength(a, b);
  return (
    a.slice(same + (a.length >= b.length ? 1 : 0)) ===
    b.slice(same + (b.length >= a.length ? 1 : 0))
  );
}
