import type { Feature } from '../feature';

export const invites: Feature = {};
