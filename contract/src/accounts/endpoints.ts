import * as v from 'valibot';
import { emailSchema, type EndpointTable, type ErrorTable } from '../core';
import { userSchema } from './user';

const tokensSchema = v.object({
  access_token: v.string(),
  refresh_token: v.string(),
  user: userSchema,
});
export type Tokens = v.InferOutput<typeof tokensSchema>;

const refreshBody = v.object({ refresh_token: v.string() });

export const accountEndpoints = {
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'anyone',
    body: v.object({
      email: emailSchema,
      password: v.pipe(v.string(), v.nonEmpty('required')),
    }),
    reply: tokensSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'anyone',
    body: refreshBody,
    reply: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: "End a device's tokens",
    access: 'anyone',
    body: refreshBody,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'signed_in',
    reply: userSchema,
  },
} satisfies EndpointTable;

export const accountErrors = {
  invalid_credentials: [401, 'The e-mail or password is wrong'],
} satisfies ErrorTable;
