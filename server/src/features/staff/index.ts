import type { staffEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { visitCounts } from '../locations/visit-counts';
import { findHosts } from './find-hosts';
import { finishFirstSteps, getFirstSteps } from './first-steps';
import {
  addStaffMember,
  inviteRemainingStaff,
  resendStaffInvitation,
  withdrawStaff,
} from './invite';
import { findStaffMember, listStaff } from './read';
import { updateStaff } from './update';

const handlers: Handlers<typeof staffEndpoints> = {
  findHosts,
  listStaff,
  getStaffMember: async (ctx, { caller: { org_id }, params: { id } }) => ({
    ...(await findStaffMember(ctx.db, org_id, id)),
    ...(await visitCounts(ctx.db, { org_id, host_id: id })),
  }),
  inviteStaff: addStaffMember,
  updateStaff,
  resendStaffInvitation,
  withdrawStaff,
  inviteRemainingStaff,
  getFirstSteps,
  finishFirstSteps,
};

export const staff: Feature = { handlers };
