import type { Listing, MatchGround, VisitorDetails } from '@anteroom/contract';
import { isSpelledIn, keysOf } from './slips';
import {
  listedSpellingsOf,
  plainIdNumber,
  spellingsOf,
  type Spelling,
} from './spellings';

type Listed = Omit<Listing, 'reason'>;

export interface Match<Entry> {
  entry: Entry;
  ground: MatchGround;
}

interface Clue<Entry> {
  entry: Entry;
  /** The words that must also agree. None for an e-mail address or an ID number. */
  spelling: Spelling;
}

const exactKeysOf = ({ email, id_number }: VisitorDetails) =>
  (
    [
      ['email', email],
      ['id_number', id_number && plainIdNumber(id_number)],
    ] as const
  ).flatMap(([ground, value]) =>
    value ? { ground, key: `${ground}:${value}` } : [],
  );

/** A name is filed under its last word: every match needs it, and family names are the most varied. */
const filingOf = (entry: Listed) => [
  ...exactKeysOf(entry).map(({ key }) => ({ key, spelling: [] })),
  ...[entry.full_name, ...entry.aliases]
    .flatMap(listedSpellingsOf)
    .flatMap(spelling =>
      keysOf(spelling.at(-1)!).map(key => ({ key, spelling })),
    ),
];

/** Finds the entries that name a visitor by a few look-ups, however long the list. */
export class Matcher<Entry extends Listed> {
  readonly #clues = new Map<string, Clue<Entry>[]>();

  #under(key: string) {
    return this.#clues.get(key) ?? [];
  }

  add(entry: Entry) {
    for (const { key, spelling } of filingOf(entry)) {
      const clues = this.#under(key);
      clues.push({ entry, spelling });
      this.#clues.set(key, clues);
    }
  }

  remove(entry: Entry) {
    for (const { key } of filingOf(entry)) {
      const others = this.#under(key).filter(clue => clue.entry !== entry);
      if (others.length > 0) this.#clues.set(key, others);
      else this.#clues.delete(key);
    }
  }

  find(visitor: VisitorDetails): Match<Entry>[] {
    const named = spellingsOf(visitor.full_name).flatMap(typed =>
      typed
        .flatMap(keysOf)
        .flatMap(key => this.#under(key))
        .filter(clue => isSpelledIn(clue.spelling, typed))
        .map(clue => clue.entry),
    );
    return [
      ...[...new Set(named)].map(
        entry => ({ entry, ground: 'full_name' }) as const,
      ),
      ...exactKeysOf(visitor).flatMap(({ ground, key }) =>
        this.#under(key).map(({ entry }) => ({ entry, ground })),
      ),
    ];
  }
}
