import {
  check,
  listingSchema,
  type Listing,
  type WatchlistEntry,
} from '@anteroom/contract';
import * as v from 'valibot';
import { useSchemaForm } from '../../../hooks/forms';

const linesOf = (text: string) => text.split('\n').filter(line => line.trim());

const schema = v.omit(listingSchema, ['aliases']);

export function useListingForm(
  entry: WatchlistEntry | undefined,
  onSubmit: (listing: Listing) => Promise<unknown>,
) {
  return useSchemaForm({
    schema,
    initialValues: {
      full_name: entry?.full_name ?? '',
      aliases: entry?.aliases.join('\n') ?? '',
      email: entry?.email ?? '',
      // A stored number comes masked, so it is left out until it is replaced.
      id_number: entry?.id_number ? undefined : '',
      reason: entry?.reason ?? '',
    },
    validate({ aliases }) {
      const checked = check(listingSchema.entries.aliases, linesOf(aliases));
      const [problem] = Object.values(checked.problems ?? {});
      return problem ? { aliases: problem } : undefined;
    },
    onSubmit: (listing, { aliases }) =>
      onSubmit({ ...listing, aliases: linesOf(aliases) }),
  });
}
