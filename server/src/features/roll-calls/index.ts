import type { Feature } from '../feature';

export const rollCalls: Feature = {};
