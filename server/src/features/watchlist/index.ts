import type { Feature } from '../feature';

export const watchlist: Feature = {};
