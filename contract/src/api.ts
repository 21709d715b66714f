import type * as v from 'valibot';
import { commonErrors, type Problems } from './core';
import { accountEndpoints, accountErrors } from './accounts';
import { alertEndpoints, alertErrors } from './alerts';
import { auditEndpoints, auditErrors } from './audit';
import { formEndpoints } from './forms';
import { groupEndpoints, groupErrors } from './groups';
import { importEndpoints, importErrors } from './imports';
import { inviteEndpoints, inviteErrors } from './invites';
import { ledgerEndpoints, ledgerErrors } from './ledger';
import { locationEndpoints, locationErrors } from './locations';
import { retentionEndpoints, retentionErrors } from './retention';
import { rollCallEndpoints, rollCallErrors } from './roll-calls';
import { staffEndpoints, staffErrors } from './staff';
import { visitEndpoints, visitErrors } from './visits';
import { watchlistEndpoints, watchlistErrors } from './watchlist';

/** Every endpoint. The server's routes, the app's calls and the OpenAPI document all come from here. */
export const endpoints = {
  ...accountEndpoints,
  ...alertEndpoints,
  ...auditEndpoints,
  ...formEndpoints,
  ...groupEndpoints,
  ...importEndpoints,
  ...inviteEndpoints,
  ...ledgerEndpoints,
  ...locationEndpoints,
  ...retentionEndpoints,
  ...rollCallEndpoints,
  ...staffEndpoints,
  ...visitEndpoints,
  ...watchlistEndpoints,
};

export const errors = {
  ...commonErrors,
  ...accountErrors,
  ...alertErrors,
  ...auditErrors,
  ...groupErrors,
  ...importErrors,
  ...inviteErrors,
  ...ledgerErrors,
  ...locationErrors,
  ...retentionErrors,
  ...rollCallErrors,
  ...staffErrors,
  ...visitErrors,
  ...watchlistErrors,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type ErrorCode = keyof typeof errors;

export interface ErrorReply {
  code: ErrorCode;
  message: string;
  fields?: Problems;
  /** The visit that a refused scan belongs to. */
  visit_id?: string;
  /** Values for the words of the code, such as a location's name or a count. */
  values?: Record<string, string | number>;
}

type Part<Name extends EndpointName> = keyof Endpoints[Name] &
  ('params' | 'query' | 'body');
type SchemaOf<Name extends EndpointName, Key extends Part<Name>> = Extract<
  Endpoints[Name][Key],
  v.GenericSchema
>;

/** What a caller gives: `params`, `query` and `body`, as far as the endpoint has them. */
export type Input<Name extends EndpointName> = {
  [Key in Part<Name>]: v.InferInput<SchemaOf<Name, Key>>;
};

/** The same, once its schemas have read it. */
export type CheckedInput<Name extends EndpointName> = {
  [Key in Part<Name>]: v.InferOutput<SchemaOf<Name, Key>>;
};

export type Reply<Name extends EndpointName> = Endpoints[Name] extends {
  reply: infer Schema extends v.GenericSchema;
}
  ? v.InferOutput<Schema>
  : void;
