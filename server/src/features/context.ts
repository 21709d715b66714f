import type {
  EventChannel,
  User,
  VisitEventType,
  VisitPlace,
} from '@anteroom/contract';
import type { Clock } from '../platform/clock';
import type { Keyring } from '../platform/crypto';
import type { Db } from '../platform/database';
import type { Jobs } from '../platform/jobs';
import type { Logger } from '../platform/logger';
import type { Mailer } from '../platform/mail';
import type { PushSender } from '../platform/push';

/** The signed-in user, read afresh for each request. */
export type Caller = User & { session_id: string };
/** A user who belongs to an organisation. Every query made for them is scoped by `org_id`. */
export type Member = User & { org_id: string };

export type VisitRef = VisitPlace & {
  id: string;
  org_id: string;
  invite_id: string | null;
  group_id: string | null;
};

/** One step in a visit's timeline, as it is being recorded. */
export interface Happening {
  type: VisitEventType;
  channel?: EventChannel;
  actorId: string | null;
  /** The visit after the step. */
  visit: VisitRef;
  before?: VisitPlace;
}

/** What every handler, job and sweep works with. */
export interface Context {
  db: Db;
  clock: Clock;
  keys: Keyring;
  jobs: Jobs;
  mailer: Mailer;
  /** Absent unless the operator has a gateway. */
  push?: PushSender;
  log: Logger;
  publicUrl: string;
  signUp: 'first' | 'open';
  /** Lets each feature queue what follows these steps, inside their transaction. */
  followVisits(trx: Db, happenings: Happening[]): Promise<void>;
}
