import type { visitEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { checkOut, undoCheckout } from './checkout';
import { correctVisit } from './correct';
import { decide } from './decide';
import { getVisit } from './detail';
import { registerWalkIn } from './walk-in';
import {
  cancelVisit,
  changeHost,
  escalateVisit,
  remindHost,
} from './while-pending';

const handlers: Handlers<typeof visitEndpoints> = {
  registerWalkIn,
  getVisit,
  correctVisit,
  decideVisit: (ctx, { caller, params, body }) =>
    decide(ctx, caller, params.id, body),
  checkOut,
  undoCheckout,
  cancelVisit,
  remindHost,
  changeHost,
  escalateVisit,
};

export const visits: Feature = { handlers };
