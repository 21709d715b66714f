import type { retentionEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { findPersonalData } from './find-person';
import { purgeVisits } from './purge';
import { previewRetention, setRetention } from './setting';
import {
  erasePersonalData,
  exportPersonalData,
  selectPersonalData,
} from './ticked-visits';

const handlers: Handlers<typeof retentionEndpoints> = {
  previewRetention,
  setRetention,
  findPersonalData,
  selectPersonalData,
  exportPersonalData,
  erasePersonalData,
};

export const retention: Feature = { handlers, sweeps: [purgeVisits] };
