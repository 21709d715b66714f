import type { Feature } from '../feature';

export const ledger: Feature = {};
