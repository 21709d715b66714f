import moment from 'moment-timezone';
import * as v from 'valibot';
import { LIMITS } from './limits';

export const LANGUAGES = ['en', 'es', 'hi', 'bn'] as const;
export type Language = (typeof LANGUAGES)[number];
export const languageSchema = v.picklist(LANGUAGES);

// PostgreSQL stores neither NUL nor half of a surrogate pair, and XLSX no control character.
const isStorable = (value: string) =>
  !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(value);

/** Trimmed text, which may be empty and may hold line breaks. */
export const textSchema = (limit: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(limit, `too_long:${limit}`),
    v.check(isStorable, 'invalid_characters'),
  );

/** Trimmed text on one line, which may be empty. */
export const lineSchema = (limit: number = LIMITS.name) =>
  v.pipe(
    textSchema(limit),
    v.transform(value => value.replace(/\s+/g, ' ')),
  );

export const nameSchema = v.pipe(lineSchema(), v.nonEmpty('required'));

const EMAIL =
  /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+(\.[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+)*@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('required'),
  v.maxLength(LIMITS.email, `too_long:${LIMITS.email}`),
  v.toLowerCase(),
  v.check(value => EMAIL.test(value), 'invalid_email'),
);

export const phoneSchema = v.pipe(
  v.string(),
  // Numbers copied from a phone's contacts carry invisible direction marks.
  v.transform(value => value.replace(/[\s.()[\]\p{Pd}\p{Cf}]/gu, '')),
  v.regex(/^\+?\d{7,15}$/, 'invalid_phone'),
);

/** A value that may be left out, or cleared with `null` or a blank, both of which read as `null`. */
export const clearable = <Output>(schema: v.GenericSchema<string, Output>) =>
  v.optional(
    v.pipe(
      v.nullable(v.string()),
      v.transform(value => value?.trim() || null),
      v.nullable(schema),
    ),
  );

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const idParams = v.object({ id: idSchema });

export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(value => !Number.isNaN(Date.parse(value))),
);

export const dateSchema = v.pipe(
  v.string(),
  v.isoDate('invalid_date'),
  v.check(
    value => value >= '1900' && moment.utc(value, 'YYYY-MM-DD', true).isValid(),
    'invalid_date',
  ),
);

export const clockTimeSchema = v.pipe(v.string(), v.isoTime('invalid_time'));

export const timezoneSchema = v.pipe(
  lineSchema(),
  v.nonEmpty('required'),
  v.check(name => moment.tz.names().includes(name), 'invalid_timezone'),
);

/** The query parameters of every list. */
export const pageQuery = {
  cursor: v.optional(lineSchema(1000)),
  limit: v.optional(
    v.pipe(
      v.union([v.string(), v.number()]),
      v.transform(Number),
      v.integer(),
      v.minValue(1),
      v.transform(limit => Math.min(limit, LIMITS.page)),
    ),
    50,
  ),
};

export const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), next_cursor: v.nullable(v.string()) });
