import {
  check,
  emailSchema,
  lineSchema,
  nameSchema,
  phoneSchema,
  fold,
  type GuestRow,
  type RowProblem,
} from '@anteroom/contract';
import type { GenericSchema } from 'valibot';
import { excerpt, type Listed } from './list-people';

const companySchema = lineSchema();

const wordsOf = (name: string) => fold(name).split(/[\s,]+/);

/** The first or the last name, where a row has just one of them. */
export const loneHalfOf = ({ first_name, last_name }: Listed) =>
  first_name && last_name ? undefined : (first_name ?? last_name);

/** Beside only a first or only a last name, a column called "Name" may hold the other half. */
export function nameOf(listed: Listed) {
  const { full_name, first_name, last_name } = listed;
  const half = loneHalfOf(listed);
  const words = new Set(half && full_name ? wordsOf(full_name) : []);
  const isWhole =
    full_name && (!half || wordsOf(half).some(word => words.has(word)));
  return isWhole
    ? full_name
    : [first_name, full_name, last_name].filter(Boolean).join(' ');
}

/** Out of `Ann Lee <ann@example.com>` or a `mailto:` link. */
const addressIn = (cell = '') =>
  (/<([^<>]+)>$/.exec(cell)?.[1] ?? cell).replace(/^mailto:/i, '');

/** Whether two rows with one address mean one person, by the words of their names. */
export type IsSamePerson = (name: string[], other: string[]) => boolean;

/** Makes the check for one list's rows, which remembers the addresses that it has met. */
export function createPersonCheck(isSamePerson: IsSamePerson = () => true) {
  const met = new Map<string, { line: number; words: string[] }[]>();

  return function checkPerson(listed: Listed): GuestRow {
    const problems: RowProblem[] = [];
    function read(
      field: RowProblem['field'],
      schema: GenericSchema<string>,
      cell: string,
    ) {
      const checked = check(schema, cell);
      for (const problem of Object.values(checked.problems ?? {})) {
        problems.push({ field, problem, value: excerpt(cell) });
      }
      return checked.value ?? null;
    }

    const name = nameOf(listed);
    const full_name = read('full_name', nameSchema, name) ?? excerpt(name);
    const email =
      read('email', emailSchema, addressIn(listed.email)) ??
      excerpt(listed.email);
    const words = wordsOf(full_name);
    const earlier = met.get(email) ?? [];
    const firstLine = earlier.find(row => isSamePerson(row.words, words))?.line;
    if (firstLine) {
      problems.push({
        field: 'email',
        problem: `repeats_line:${firstLine}`,
        value: email,
      });
    }
    const usable = problems.length === 0;
    if (usable) met.set(email, [...earlier, { line: listed.line, words }]);

    return {
      line: listed.line,
      full_name,
      email,
      phone: listed.phone ? read('phone', phoneSchema, listed.phone) : null,
      company: listed.company
        ? read('company', companySchema, listed.company)
        : null,
      problems,
      usable,
    };
  };
}
