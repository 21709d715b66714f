import { HOUR, type accountEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { codeMail, staffInvitationMail } from './code-mail';
import { dropExpiredCodes } from './codes';
import { acceptInvitation } from './invitations';
import {
  changePassword,
  forgotPassword,
  resetPassword,
} from './password-changes';
import { getMe, updateMe } from './profile';
import { endLapsedSessions, refreshTokens, signOut } from './sessions';
import { signIn } from './sign-in';
import {
  confirmSignUp,
  createOrganisation,
  getSignInOptions,
  signUp,
} from './sign-up';
import { dropEmptyThrottles } from './throttle';

export const accounts: Feature = {
  handlers: {
    acceptInvitation,
    changePassword,
    confirmSignUp,
    createOrganisation,
    forgotPassword,
    getMe,
    getSignInOptions,
    refreshTokens,
    resetPassword,
    signIn,
    signOut,
    signUp,
    updateMe,
  } satisfies Handlers<typeof accountEndpoints>,
  jobs: [codeMail, staffInvitationMail],
  sweeps: [
    { name: 'lapsed-sessions', everyMs: 15_000, run: endLapsedSessions },
    { name: 'expired-codes', everyMs: HOUR, run: dropExpiredCodes },
    { name: 'empty-throttles', everyMs: HOUR, run: dropEmptyThrottles },
  ],
};
