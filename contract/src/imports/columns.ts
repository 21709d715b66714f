import * as v from 'valibot';

const PERSON_COLUMNS = [
  'full_name',
  'first_name',
  'last_name',
  'email',
  'phone',
] as const;
export const STAFF_COLUMNS = [...PERSON_COLUMNS, 'role', 'locations'] as const;
export const GUEST_COLUMNS = [...PERSON_COLUMNS, 'company'] as const;

const columnKeySchema = v.picklist([...STAFF_COLUMNS, 'company']);
/** What a column of a list of people holds. */
export type ColumnKey = v.InferOutput<typeof columnKeySchema>;

export const listColumnSchema = v.object({
  /** Empty if the list has no headings. */
  heading: v.string(),
  /** The column's first value. */
  example: v.string(),
  /** Null for a column that is not read. */
  key: v.nullable(columnKeySchema),
});
export type ListColumn = v.InferOutput<typeof listColumnSchema>;

/** A corrected match: each column's key from left to right, such as `email,,full_name`. */
export const chosenColumnsSchema = (keys: readonly ColumnKey[]) =>
  v.optional(
    v.pipe(
      v.string(),
      v.maxLength(5_000),
      v.transform(list => list.split(',').map(key => key || null)),
      v.array(v.nullable(v.picklist(keys))),
    ),
  );
