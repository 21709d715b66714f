import type { Feature } from '../feature';

export const staff: Feature = {};
