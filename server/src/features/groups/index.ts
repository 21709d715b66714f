import type { Feature } from '../feature';

export const groups: Feature = {};
