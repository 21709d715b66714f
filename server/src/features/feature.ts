import type { Readable } from 'node:stream';
import type {
  CheckedInput,
  EndpointName,
  Endpoints,
  Reply,
} from '@anteroom/contract';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../platform/database';
import type { Exchange } from '../platform/http';
import type { Attempt, JobKind } from '../platform/jobs';
import type { Caller, Context, Happening, Member } from './context';

type CallerOf<Access> = Access extends 'anyone'
  ? null
  : Access extends 'signed_in'
    ? Caller
    : Caller & Member;

export type Handler<Name extends EndpointName> = (
  ctx: Context,
  call: CheckedInput<Name> &
    Exchange & { caller: CallerOf<Endpoints[Name]['access']> },
) => Promise<
  Endpoints[Name] extends { reply: 'file' } ? Readable | Buffer : Reply<Name>
>;

/** A handler for every endpoint of one of the contract's tables. */
export type Handlers<Table> = {
  [Name in keyof Table & EndpointName]: Handler<Name>;
};

export interface Job<Data extends object> extends JobKind {
  run(ctx: Context, data: Data, attempt: Attempt): Promise<void>;
}

export const queueJobs = <Data extends object>(
  ctx: Context,
  trx: Db,
  job: Job<Data>,
  items: Data[],
) => ctx.jobs.add(trx, job, items);

/** Finds what has fallen due by the clock. Every process runs it, so it must claim its rows as it changes them. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<void>;
}

/** All that a feature adds to the server. */
export interface Feature {
  handlers?: Partial<Handlers<Endpoints>>;
  /** Server-drawn pages, which may take posted forms. */
  pages?(http: FastifyInstance, ctx: Context): void;
  jobs?: Job<object>[];
  sweeps?: Sweep[];
  followVisits?(ctx: Context, trx: Db, happenings: Happening[]): Promise<void>;
}
