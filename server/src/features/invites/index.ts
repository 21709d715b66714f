import type { inviteEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { checkInByCode, checkInByHand } from './check-in';
import { createInvite } from './create';
import {
  cancelSeries,
  getPass,
  getSeries,
  readdressInvite,
  rescheduleInvite,
  resendInvite,
} from './edit';
import { expireInvites } from './expire';
import { mailChanges, mailGuest } from './mail/job';
import { mountPassPages } from './pass/routes';
import { listInvites } from './upcoming';

const handlers: Handlers<typeof inviteEndpoints> = {
  createInvite,
  listInvites,
  rescheduleInvite,
  readdressInvite,
  resendInvite,
  getPass,
  getSeries,
  cancelSeries,
  checkInByCode,
  checkInByHand,
};

export const invites: Feature = {
  handlers,
  pages: mountPassPages,
  jobs: [mailGuest],
  sweeps: [expireInvites],
  followVisits: mailChanges,
};
