import { foldInPlace, isCapitals, wordsOf } from '../text/fold';
import { gapBetween, type Line, lineAbove, lineBelow } from '../text/layout';
import { asLetters } from '../text/look-alikes';
import { givenNameFirst, isParticle, joinName } from '../text/name-case';
import { namesIssuer } from './issuers';
import { type Found, labelled, says } from './labelled-values';
import {
  BIRTH,
  FAMILY_NAME,
  FORM_WORDS,
  GIVEN_NAME,
  NAME,
  NUMBERED_FIELD,
  OFFICIAL_TITLE,
  OTHER_NAME,
} from './labels';

const NOT_A_NAME = [
  FORM_WORDS,
  FAMILY_NAME,
  GIVEN_NAME,
  NAME,
  BIRTH,
  OFFICIAL_TITLE,
  /\b(?:father|mother|husband)|\b[sdw]\/[odw]/,
];
const DATE = /\d\d[ ./-]\d\d[ ./-]\d\d/;
const STREET_ADDRESS =
  /^(?:8\.? ?)?\d{1,6}(?:[-/]\d+)?[A-Z]? (?:[NSEW]\.? )?\w{2,}.* [A-Z]{2}|^P\.? ?O\.? BOX/i;

// Licences number their fields alike the world over: 1 is the family name, and 2 the given names.
const FIELD_1 = /^(?:\S{1,2} )?(?:1[.,]?|[il|][.,])(?= ?[a-z]|$)/;
const FIELD_2 = /^(?:\S{1,2} )?(?:2[.,]?|z[.,])(?= ?[a-z]|$)/;
const FIELDS_1_AND_2 = /^1[., /]{1,2}2\b/;

/** The name with which a text opens, up to the next label, number or speck. */
function nameIn(text: string): string | undefined {
  const folded = foldInPlace(text);
  const end = Math.min(
    ...NOT_A_NAME.map(label => label.exec(folded)?.index ?? text.length),
  );
  const words = wordsOf(
    text.slice(0, end).replace(/^(?:MRS?|MS|MISS|MX|DR|SHRI|SMT)\b\.? /i, ''),
  ).map(word => (/^[A-Z]+[015][A-Z]+,?$/.test(word) ? asLetters(word) : word));
  const inCapitals =
    isCapitals(words[0] ?? '') &&
    (words[0] ?? '').replace(/\./g, '').length > 2;
  const stop = words.findIndex(
    word =>
      (!/^\p{Lu}[\p{L}\p{M}.,'-]*$/u.test(word) && !isParticle(word)) ||
      (inCapitals && word.length < 3 && !isCapitals(word)),
  );
  const name = words.slice(0, stop < 0 ? undefined : stop).join(' ');
  return /\p{Lu}\p{L}/u.test(name) ? name : undefined;
}

/** The line's text, if it is a name and nothing else. */
function wholeName(line: Line | undefined): string | undefined {
  const text = line?.text.replace(/^(?:[^\p{L}\d]+|[12]\.? ?)/u, '') ?? '';
  const name = nameIn(text);
  const isWhole =
    name &&
    name.length > 2 &&
    text.length - text.indexOf(name) - name.length < 3;
  return isWhole && !namesIssuer(name) ? name : undefined;
}

/** A family name, with its second line if one stands between it and the given names. */
function familyNameFrom(
  lines: Line[],
  family: Found<string>,
  given?: Found<string>,
): string {
  const next = lineBelow(lines, family.line);
  const runsOn =
    next &&
    given &&
    next.top < given.line.top - next.height / 2 &&
    isCapitals(next.text) === isCapitals(family.value);
  return joinName(
    family.value,
    runsOn && !/^GEB\b/i.test(next.text) ? wholeName(next) : '',
  );
}

/** Both parts, taking an unlabelled one from the line next to the other. */
function fromPair(
  lines: Line[],
  family?: Found<string>,
  given?: Found<string>,
): string | undefined {
  const familyName = family
    ? familyNameFrom(lines, family, given)
    : given && wholeName(lineAbove(lines, given.line));
  const givenName =
    given?.value ?? (family && wholeName(lineBelow(lines, family.line)));
  return familyName && givenName && familyName !== givenName
    ? joinName(givenName, familyName)
    : undefined;
}

/** A whole name, which after "FAMILY," may go on in the next line. */
const inOrder = (lines: Line[], { value, line }: Found<string>) =>
  givenNameFirst(
    value.endsWith(',')
      ? `${value}${wholeName(lineBelow(lines, line)) ?? ''}`
      : value,
  );

function fromParts(lines: Line[]): string | undefined {
  const find = (label: RegExp, unless = OTHER_NAME) =>
    labelled(lines, label, nameIn, unless);
  const family = find(FAMILY_NAME);
  const given = find(GIVEN_NAME);
  if (!family && !given) {
    return undefined;
  }
  const other = find(
    NAME,
    new RegExp(
      [OTHER_NAME, FAMILY_NAME, GIVEN_NAME, /middle/]
        .map(label => label.source)
        .join('|'),
    ),
  );
  if (
    family &&
    (family.value === (given ?? other)?.value ||
      (/,./.test(family.value) && !given))
  ) {
    return inOrder(lines, family);
  }
  // Half a name would pass for a whole one, so the empty text ends the search.
  return fromPair(lines, family ?? other, given ?? other) ?? '';
}

const fromNumberedFields = (lines: Line[]) =>
  fromPair(
    lines,
    labelled(lines, FIELD_1, nameIn),
    labelled(lines, FIELD_2, nameIn),
  );

function fromOneLabel(lines: Line[]): string | undefined {
  const found =
    labelled(lines, NAME, nameIn, OTHER_NAME) ??
    labelled(lines, FIELDS_1_AND_2, nameIn);
  return found && inOrder(lines, found);
}

/** Licences print the name over the address, or in Europe the birth date; on two lines, the family name first. */
function fromAbove(lines: Line[], anchor: RegExp): string | undefined {
  for (const below of lines.filter(line => anchor.test(line.text))) {
    const lower = lineAbove(lines, below);
    const name = wholeName(lower);
    if (lower && name) {
      const upper = lineAbove(lines, lower);
      const isPair =
        upper &&
        gapBetween(upper, lower) < 1.2 &&
        Math.abs(upper.left - lower.left) < 2 * lower.height;
      const family = isPair ? wholeName(upper) : undefined;
      return family ? joinName(name, family) : givenNameFirst(name);
    }
  }
  return undefined;
}

/** With no label at all, the holder's name comes before a parent's, and before any date. */
function fromFirstName(lines: Line[]): string | undefined {
  const names = lines.flatMap(line => {
    const value = wholeName(line) ?? '';
    const above = lineAbove(lines, line);
    const isHolders =
      /\p{L}{4}/u.test(value) &&
      /[ ,]/.test(value) &&
      !(above && says(above, OTHER_NAME));
    return isHolders && !/^\d/.test(line.text) ? { value, line } : [];
  });
  const firstDate = lines.find(line => DATE.test(line.text));
  const found =
    names.find(({ value }) => /^\S+,/.test(value)) ??
    names.find(({ line }) => !firstDate || line.top < firstDate.top);
  return found && inOrder(lines, found);
}

export const labelledName = (lines: Line[]) =>
  fromParts(lines) ?? fromOneLabel(lines);

/** The holder of a licence, ID card or passport. */
export function holderName(lines: Line[]): string | undefined {
  const name = fromNumberedFields(lines) ?? labelledName(lines);
  if (name !== undefined) {
    return name;
  }
  const isNumbered = lines.some(line => says(line, NUMBERED_FIELD));
  const unlabelled =
    fromAbove(lines, STREET_ADDRESS) ??
    (isNumbered ? fromAbove(lines, DATE) : fromFirstName(lines));
  return unlabelled?.includes(' ') ? unlabelled : undefined;
}
