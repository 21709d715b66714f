import type { Feature } from '../feature';

export const retention: Feature = {};
