import { setTimeout as pause } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { publish, type Bus } from './bus';
import type { Database, Db } from './database';
import type { Logger } from './logger';

/**
 * How many jobs of each queue a process runs at once. The queues are apart so that an alert or a sign-in code
 * never waits behind a thousand invitations, nor a mail behind a gateway that hangs.
 */
const SLOTS = { alerts: 10, gateway: 10, codes: 5, mail: 5 };
export type Queue = keyof typeof SLOTS;
const QUEUES = Object.keys(SLOTS) as Queue[];

/**
 * Each wait is a second longer than the last, so the last retry comes after two days. With waits that double, mail
 * would lag behind its server's return by as long again as the outage.
 */
const RETRIES = 600;
/** How often a job runs again because its process died, or lost the database. */
const RERUNS = 25;
/** Keeps ten thousand failing mails from taking the whole process. */
const REST_AFTER_FAILURE_MS = 500;
const POLL_MS = 1_000;

export interface JobKind {
  name: string;
  queue: Queue;
  retries?: number;
}

export interface Attempt {
  /** 1 for the first. */
  number: number;
  isLast: boolean;
}

interface Envelope {
  name: string;
  data: object;
  retries: number;
  failures?: number;
}

const within = (db: Db): PgBoss.ConnectionOptions => ({
  db: {
    executeSql: (text, values) =>
      db.executeQuery(CompiledQuery.raw(text, values)),
  },
});

const toJob = (queue: string, envelope: Envelope): PgBoss.JobInsert => ({
  name: queue,
  data: envelope,
  startAfter: `${envelope.failures ?? 0} seconds`,
  retryLimit: RERUNS,
  expireInSeconds: 30,
});

type Run = (name: string, data: object, attempt: Attempt) => Promise<void>;

/** Work that follows a transaction. A job that throws is retried, and so is one whose process died. */
export class Jobs {
  readonly #boss: PgBoss;
  readonly #running = new Map(QUEUES.map(q => [q, new Set<Promise<void>>()]));
  readonly #fetching = new Map<Queue, Promise<void>>();
  readonly #nudged = new Set<Queue>();
  #run?: Run;
  #timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly log: Logger,
  ) {
    this.#boss = new PgBoss({
      db: { executeSql: (text, values) => database.pool.query(text, values) },
      schedule: false,
      maintenanceIntervalSeconds: 5,
    });
    this.#boss.on('error', err => log.warn({ err }, 'job upkeep failed'));
  }

  async install() {
    await this.#boss.start();
    for (const queue of QUEUES) await this.#boss.createQueue(queue);
  }

  /** Queues one job for each of `items`, as part of the transaction `db`. Items hold ids only. */
  async add(db: Db, kind: JobKind, items: object[]) {
    if (items.length === 0) return;
    const { name, queue, retries = RETRIES } = kind;
    await this.#boss.insert(
      items.map(data => toJob(queue, { name, data, retries })),
      within(db),
    );
    await publish(db, [{ kind: 'jobs', queue }]);
  }

  // pg-boss's own `work` ends the process if the connection drops as a job completes.
  work(bus: Bus, run: Run) {
    this.#run = run;
    bus.on('message', message => {
      if (message.kind === 'jobs') this.#nudge(message.queue as Queue);
    });
    this.#timer = setInterval(() => {
      for (const queue of QUEUES) this.#nudge(queue);
    }, POLL_MS);
  }

  /** Takes no more jobs, and waits for those that have begun. */
  async stop() {
    this.#run = undefined;
    clearInterval(this.#timer);
    await Promise.all(this.#fetching.values());
    await Promise.all([...this.#running.values()].flatMap(set => [...set]));
    await this.#boss.stop({ graceful: false });
  }

  #nudge(queue: Queue) {
    if (!this.#run) return;
    if (this.#fetching.has(queue)) {
      this.#nudged.add(queue);
      return;
    }
    const fetching = this.#fill(queue, this.#run).finally(() => {
      this.#fetching.delete(queue);
      if (this.#nudged.delete(queue)) this.#nudge(queue);
    });
    this.#fetching.set(queue, fetching);
  }

  async #fill(queue: Queue, run: Run) {
    const running = this.#running.get(queue)!;
    const batchSize = SLOTS[queue] - running.size;
    if (batchSize === 0) return;
    const jobs = await this.#boss.fetch<Envelope>(queue, {
      batchSize,
      priority: false,
    });
    for (const job of jobs) {
      const finished = this.#attempt(job, run)
        .catch(err => this.log.warn({ err }, 'job left to expire and rerun'))
        .finally(() => {
          const wasFull = running.size === SLOTS[queue];
          running.delete(finished);
          if (wasFull || jobs.length === batchSize) this.#nudge(queue);
        });
      running.add(finished);
    }
  }

  async #attempt(job: PgBoss.Job<Envelope>, run: Run) {
    const { name, data, retries, failures = 0 } = job.data;
    const attempt = { number: failures + 1, isLast: failures >= retries };
    try {
      await run(name, data, attempt);
    } catch (err) {
      const facts = { err, job: name, attempt: attempt.number };
      if (!attempt.isLast) {
        this.log.warn(facts, 'job failed');
        await this.#requeue(job, attempt.number);
        return pause(REST_AFTER_FAILURE_MS);
      }
      this.log.error(facts, 'job given up');
    }
    await this.#boss.deleteJob(job.name, job.id);
  }

  // As a new job it goes to the back of its queue, where it holds up none that has not been tried.
  #requeue(job: PgBoss.Job<Envelope>, failures: number) {
    return this.database.db.transaction().execute(async trx => {
      await this.#boss.deleteJob(job.name, job.id, within(trx));
      await this.#boss.insert(
        [toJob(job.name, { ...job.data, failures })],
        within(trx),
      );
    });
  }
}
