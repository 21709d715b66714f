import { fileURLToPath } from 'node:url';

/** One folder up, from the source and from the built server alike. */
export const MIGRATIONS = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
