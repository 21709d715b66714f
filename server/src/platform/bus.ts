import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Database, Db } from './database';

const CHANNEL = 'anteroom';
const RETRY_MS = 500;
const HEARTBEAT_MS = 2_000;
const MOST_MISSED_BEATS = 3;

/** What one process tells all of them. It carries ids and states, never personal details, and at most 8,000 bytes. */
export type BusMessage =
  | { kind: 'emit'; rooms: string[]; event: string; payload: object }
  | { kind: 'disconnect'; rooms: string[]; except?: string[] }
  | { kind: 'jobs'; queue: string };

/** Inside a transaction, the messages go out when it commits, or not at all. */
export async function publish(db: Db, messages: BusMessage[]) {
  if (messages.length === 0) return;
  const texts = messages.map(message => JSON.stringify(message));
  await sql`select pg_notify(${CHANNEL}, message) from unnest(${texts}::text[]) message`.execute(
    db,
  );
}

interface BusEvents {
  message: [BusMessage];
  /** Messages may have been missed. */
  down: [];
  /** The database has stopped answering, though it closed no connection. */
  silent: [];
}

/** This process's ear on PostgreSQL's LISTEN. */
export class Bus extends EventEmitter<BusEvents> {
  isUp = false;
  #client?: pg.Client;
  #timer?: NodeJS.Timeout;
  #stopped = false;

  constructor(private readonly database: Database) {
    super();
  }

  async listen() {
    const client = (this.#client = this.database.newListener());
    client.on('notification', ({ payload }) => {
      if (payload) this.emit('message', JSON.parse(payload) as BusMessage);
    });
    client.on('end', () => this.#lose(client));
    try {
      await client.connect();
      this.#watch(client);
      await client.query(`listen ${CHANNEL}`);
      this.isUp = true;
    } catch {
      this.#lose(client);
    }
  }

  async stop() {
    this.#stopped = true;
    clearTimeout(this.#timer);
    await this.#client?.end();
  }

  // A cut cable ends no socket, so silence has to be noticed.
  #watch(client: pg.Client) {
    let missed = 0;
    this.#timer = setInterval(() => {
      if (missed === 0) {
        client.query('select 1').then(
          () => (missed = 0),
          () => this.#lose(client),
        );
      } else if (missed === MOST_MISSED_BEATS) {
        this.emit('silent');
        this.#lose(client);
      }
      missed += 1;
    }, HEARTBEAT_MS);
  }

  #lose(client: pg.Client) {
    if (client !== this.#client) return;
    this.#client = undefined;
    this.isUp = false;
    clearTimeout(this.#timer);
    void client.end();
    this.emit('down');
    if (!this.#stopped) this.#timer = setTimeout(() => this.listen(), RETRY_MS);
  }
}
