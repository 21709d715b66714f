import type { Feature } from '../feature';

export const badges: Feature = {};
