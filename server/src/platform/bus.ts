import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Database, Db } from './database';

const CHANNEL = 'anteroom';
const RETRY_MS = 500;
const HEARTBEAT_MS = 5_000;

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

/** This process's ear on PostgreSQL's LISTEN. It emits `down` whenever messages may have been missed. */
export class Bus extends EventEmitter<{ message: [BusMessage]; down: [] }> {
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
      await client.query(`listen ${CHANNEL}`);
      this.isUp = true;
      this.#watch(client);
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
    let answered = true;
    this.#timer = setInterval(() => {
      if (!answered) return this.#lose(client);
      answered = false;
      client.query('select 1').then(
        () => (answered = true),
        () => this.#lose(client),
      );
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
