import { searchWords } from '@anteroom/contract';
import type { Cipher } from '../../platform/crypto';

/** The blind index of a visitor: keyed hashes of the trigrams and word starts of their name and company. */
export function searchTermsOf(
  cipher: Cipher,
  visitor: { full_name: string; company?: string | null },
) {
  const fragments = searchWords(
    `${visitor.full_name} ${visitor.company ?? ''}`,
  ).flatMap(word => [
    word.slice(0, 1),
    word.slice(0, 2),
    ...Array.from(word.slice(2), (_, at) => word.slice(at, at + 3)),
  ]);
  return [...new Set(fragments)].map(fragment =>
    cipher.hash('search', fragment).readInt32BE(),
  );
}
