import { fold } from '../core';

/** Two people may share an address, so only the same name at the same address is a repeat. */
export function withoutRepeats<
  Guest extends { full_name: string; email: string },
>(guests: Guest[]) {
  const seen = new Set<string>();
  return guests.filter(({ email, full_name }) => {
    const key = fold(`${email} ${full_name}`);
    return !seen.has(key) && seen.add(key);
  });
}
