import * as v from 'valibot';

/** How long a sign-in lasts when "Keep me signed in" was not ticked. */
export const BRIEF_SIGN_IN_MS = 12 * 60 * 60_000;

export const CODE_LENGTH = 6;

export const PASSWORD_LENGTH = { least: 10, most: 256 } as const;

/** A password to be checked. Passwords are never trimmed. */
export const givenPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty('required'),
  v.check(
    text => [...text].length <= PASSWORD_LENGTH.most,
    `too_long:${PASSWORD_LENGTH.most}`,
  ),
);

export const newPasswordSchema = v.pipe(
  givenPasswordSchema,
  v.check(
    text => [...text].length >= PASSWORD_LENGTH.least,
    `too_short:${PASSWORD_LENGTH.least}`,
  ),
);

export const mailedCodeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('required'),
  v.toUpperCase(),
  v.length(CODE_LENGTH, 'incomplete_code'),
);
