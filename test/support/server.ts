import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/databases';
import { Inbox } from '../../dev/inbox/inbox';
import { buildApp, type Parts } from '../../server/src/app';
import { features } from '../../server/src/features';
import { connectDatabase } from '../../server/src/platform/database';
import { createLogger } from '../../server/src/platform/logger';
import { createSmtpMailer } from '../../server/src/platform/mail';
import { TestClock } from './clock';
import { jobsTried } from './served';

type Options = Partial<Pick<Parts, 'browserApp' | 'push' | 'log'>> & {
  settings?: Partial<Parts['settings']>;
  /** Fills the new database before the server first starts. */
  restore?: (databaseUrl: string) => Promise<unknown>;
};

// Below the ports that outgoing connections are given, one of which could else take it before the server listens.
const PORTS_A_WORKER = 1_000;
const FIRST_PORT =
  20_000 + PORTS_A_WORKER * Number(process.env.VITEST_POOL_ID ?? 0);
let portsTried = randomInt(PORTS_A_WORKER);

export async function freePort(): Promise<number> {
  const port = FIRST_PORT + (portsTried++ % PORTS_A_WORKER);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
}

/** The real server on a throwaway database, sending to a real SMTP listener. */
export async function startServer(options: Options = {}) {
  const name = `anteroom_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  await options.restore?.(databaseUrl(name));
  const inbox = await new Inbox().start();
  const clock = new TestClock();
  const log = options.log ?? createLogger('error');
  const secretKey = randomBytes(32);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;

  async function startProcess(onPort: number) {
    const database = await connectDatabase(databaseUrl(name), log);
    const { http, ctx } = await buildApp({
      ...options,
      database,
      mailer: createSmtpMailer(inbox.url, 'Anteroom <desk@anteroom.example>'),
      clock,
      log,
      settings: {
        secretKey,
        publicUrl: url,
        signUp: 'open',
        ...options.settings,
      },
    });
    let stopped: Promise<void> | undefined;
    return {
      ctx,
      url: await http.listen({ host: '127.0.0.1', port: onPort }),
      stop: () => (stopped ??= http.close().then(database.close)),
    };
  }

  let running = await startProcess(port);
  return {
    url,
    databaseUrl: databaseUrl(name),
    secretKey,
    inbox,
    clock,
    get ctx() {
      return running.ctx;
    },
    /** Another server on the same database, for the test to stop. */
    startPeer: () => startProcess(0),
    /** Stops the server and keeps its data, until `restart`. */
    halt: () => running.stop(),
    async restart() {
      await running.stop();
      running = await startProcess(port);
    },
    /** Runs every sweep once, at the clock's time. */
    async sweep() {
      for (const feature of features) {
        for (const sweep of feature.sweeps ?? []) await sweep.run(running.ctx);
      }
      // The server's own timer may hold what these sweeps skipped.
      await running.ctx.db
        .selectFrom('alerts')
        .select('id')
        .forShare()
        .execute();
    },
    settle: () => jobsTried(running.ctx),
    async stop() {
      await running.stop();
      await inbox.stop();
      await dropDatabase(name);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
