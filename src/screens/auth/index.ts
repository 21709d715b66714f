import { ROLES } from '@anteroom/contract';
import type { Area } from '../../types/routes';

const roles = ['signedOut'] as const;
// A mail's link may be opened on a shared PC where someone else is signed in.
const everyone = [...roles, 'noOrganisation', ...ROLES] as const;

export const authArea: Area = {
  routes: [
    {
      name: 'SignIn',
      path: 'sign-in',
      title: 'auth.signIn.submit',
      roles,
      load: async () => (await import('./SignInScreen')).SignInScreen,
    },
    {
      name: 'CreateAccount',
      path: 'create-account',
      title: 'auth.signUp.title',
      roles,
      load: async () =>
        (await import('./CreateAccountScreen')).CreateAccountScreen,
    },
    {
      name: 'ConfirmSignUp',
      path: 'confirm-sign-up',
      title: 'auth.signUp.title',
      roles,
      load: async () =>
        (await import('./ConfirmSignUpScreen')).ConfirmSignUpScreen,
    },
    {
      name: 'ForgotPassword',
      path: 'forgot-password',
      title: 'auth.reset.title',
      roles,
      load: async () =>
        (await import('./RequestResetScreen')).RequestResetScreen,
    },
    {
      name: 'ResetPassword',
      path: 'reset-password',
      title: 'auth.reset.title',
      roles: everyone,
      load: async () =>
        (await import('./ResetPasswordScreen')).ResetPasswordScreen,
    },
    {
      name: 'AcceptInvitation',
      path: 'accept-invitation',
      title: 'auth.invitation.title',
      roles: everyone,
      load: async () =>
        (await import('./AcceptInvitationScreen')).AcceptInvitationScreen,
    },
    {
      name: 'CreateOrganisation',
      path: 'create-organisation',
      title: 'auth.organisation.submit',
      roles: ['noOrganisation'],
      load: async () =>
        (await import('./CreateOrganisationScreen')).CreateOrganisationScreen,
    },
  ],
};
