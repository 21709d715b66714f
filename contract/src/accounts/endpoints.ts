import * as v from 'valibot';
import {
  clearable,
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
  phoneSchema,
  timezoneSchema,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { locationSchema } from '../locations';
import {
  givenPasswordSchema,
  mailedCodeSchema,
  newPasswordSchema,
} from './rules';
import { userSchema } from './user';

const tokensSchema = v.object({
  access_token: v.string(),
  refresh_token: v.string(),
  user: userSchema,
});
export type Tokens = v.InferOutput<typeof tokensSchema>;

const refreshBody = v.object({ refresh_token: v.string() });

/** False ends the sign-in after twelve hours, as a shared PC needs. */
const keepSignedIn = { keep_signed_in: v.optional(v.boolean(), true) };
const mailLanguage = { language: v.optional(languageSchema) };
const codeAndPassword = {
  email: emailSchema,
  code: mailedCodeSchema,
  password: newPasswordSchema,
  ...keepSignedIn,
};

const signedOut = { method: 'POST', access: 'anyone' } as const;

export const accountEndpoints = {
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'Whether this server takes new accounts',
    access: 'anyone',
    reply: v.object({ sign_up_open: v.boolean() }),
  },
  signUp: {
    ...signedOut,
    path: '/auth/sign-up',
    summary: 'Mail a code for creating an account',
    body: v.object({ email: emailSchema, ...mailLanguage }),
    status: 202,
  },
  confirmSignUp: {
    ...signedOut,
    path: '/auth/sign-up/confirm',
    summary: 'Create an account with the mailed code',
    body: v.object({
      ...codeAndPassword,
      full_name: nameSchema,
      ...mailLanguage,
    }),
    reply: tokensSchema,
  },
  forgotPassword: {
    ...signedOut,
    path: '/auth/forgot-password',
    summary: 'Mail a code for choosing a new password',
    body: v.object({ email: emailSchema }),
    status: 202,
  },
  resetPassword: {
    ...signedOut,
    path: '/auth/reset-password',
    summary: 'Choose a new password, and sign out everywhere else',
    body: v.object(codeAndPassword),
    reply: tokensSchema,
  },
  acceptInvitation: {
    ...signedOut,
    path: '/auth/accept-invitation',
    summary: 'Join an organisation with the code of a staff invitation',
    body: v.object({ ...codeAndPassword, ...mailLanguage }),
    reply: tokensSchema,
  },
  signIn: {
    ...signedOut,
    path: '/auth/login',
    summary: 'Sign in',
    body: v.object({
      email: emailSchema,
      password: givenPasswordSchema,
      ...keepSignedIn,
    }),
    reply: tokensSchema,
  },
  refreshTokens: {
    ...signedOut,
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    body: refreshBody,
    reply: tokensSchema,
  },
  signOut: {
    ...signedOut,
    path: '/auth/logout',
    summary: "End a device's tokens",
    body: refreshBody,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'signed_in',
    reply: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your own name, phone number or language',
    access: 'signed_in',
    body: v.object({
      full_name: v.optional(nameSchema),
      phone: clearable(phoneSchema),
      ...mailLanguage,
    }),
    reply: userSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, and sign out everywhere else',
    access: 'signed_in',
    body: v.object({
      password: givenPasswordSchema,
      new_password: newPasswordSchema,
    }),
  },
  createOrganisation: {
    method: 'POST',
    path: '/organisations',
    summary:
      'Create an organisation with its first location, and become its administrator',
    access: 'signed_in',
    body: v.object({
      name: nameSchema,
      location: v.object({ name: nameSchema, timezone: timezoneSchema }),
    }),
    reply: v.object({
      organisation: v.object({
        id: idSchema,
        name: v.string(),
        created_at: instantSchema,
      }),
      location: locationSchema,
      user: userSchema,
    }),
    status: 201,
  },
} satisfies EndpointTable;

export const accountErrors = {
  invalid_credentials: [401, 'The e-mail or password is wrong'],
  wrong_code: [400, 'The code is wrong, used up or out of date'],
  wrong_password: [400, 'That is not your password'],
  sign_up_closed: [403, 'This server takes no new organisations'],
  email_in_use: [409, 'This address already belongs to an organisation'],
  has_organisation: [409, 'You already belong to an organisation'],
  slow_down: [429, 'Too many tries; wait and try again'],
} satisfies ErrorTable;
