import { searchWords, type Location, type Problem } from '@anteroom/contract';

const plain = (name: string) => searchWords(name).join(' ');

/** Makes the reader of a Locations column, whose cells name one location or several. */
export function createLocationReader(
  locations: Location[],
  defaultId?: string,
) {
  const idByName = new Map(
    locations
      .filter(location => !location.archived)
      .map(({ name, id }) => [plain(name), id]),
  );

  return function readLocations(
    cell = '',
    present: string[] = [],
  ): { value: string[]; problem?: Problem } {
    const names = idByName.has(plain(cell)) ? [cell] : cell.split(/[,;|/\n]/);
    const found = names
      .map(plain)
      .filter(Boolean)
      .map(name => idByName.get(name));
    const isPartial = found.includes(undefined);
    // A misspelt name must not take a location away.
    const kept = isPartial || found.length === 0 ? present : [];
    const ids = new Set([...kept, ...found.filter(id => id !== undefined)]);
    if (ids.size === 0 && defaultId) ids.add(defaultId);

    const isSame =
      ids.size === present.length && present.every(id => ids.has(id));
    return {
      value: isSame ? present : [...ids],
      problem: isPartial ? 'unknown_location' : undefined,
    };
  };
}
