/** How long a sign-in lasts when "Keep me signed in" was not ticked. */
export const BRIEF_SIGN_IN_MS = 12 * 60 * 60_000;
