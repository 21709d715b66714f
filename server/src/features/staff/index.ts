import type { staffEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { findHosts } from './find-hosts';

const handlers: Handlers<typeof staffEndpoints> = { findHosts };

export const staff: Feature = { handlers };
