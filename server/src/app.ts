import type { FastifyPluginAsync } from 'fastify';
import { features } from './features';
import { roomsOfToken } from './features/accounts/authenticate';
import type { Context } from './features/context';
import { MIGRATIONS } from './migrations-folder';
import { Bus } from './platform/bus';
import type { Clock } from './platform/clock';
import { Keyring } from './platform/crypto';
import {
  failSilentQueries,
  migrate,
  withStartupLock,
  type Database,
} from './platform/database';
import { createHttp, type HttpSettings } from './platform/http';
import { Jobs } from './platform/jobs';
import { serveSockets } from './platform/live';
import type { Logger } from './platform/logger';
import type { Mailer } from './platform/mail';
import type { PushSender } from './platform/push';
import { repeat } from './platform/repeat';
import { mountRoutes } from './routes';

export interface Parts {
  database: Database;
  mailer: Mailer;
  push?: PushSender;
  clock: Clock;
  log: Logger;
  /** Whatever serves /app/. */
  browserApp?: FastifyPluginAsync;
  settings: HttpSettings & { secretKey: Buffer; signUp: Context['signUp'] };
}

async function createContext(parts: Parts): Promise<Context> {
  const { database, settings, log } = parts;
  const ctx: Context = {
    db: database.db,
    clock: parts.clock,
    keys: new Keyring(settings.secretKey),
    jobs: new Jobs(database, log),
    mailer: parts.mailer,
    push: parts.push,
    log,
    publicUrl: settings.publicUrl,
    signUp: settings.signUp,
    async followVisits(trx, happenings) {
      for (const feature of features) {
        await feature.followVisits?.(ctx, trx, happenings);
      }
    },
  };
  await withStartupLock(database.pool, async client => {
    await migrate(client, MIGRATIONS);
    await ctx.keys.claim(ctx.db);
    await ctx.jobs.install();
  });
  return ctx;
}

function startBackgroundWork(ctx: Context, bus: Bus) {
  const jobs = features.flatMap(feature => feature.jobs ?? []);
  ctx.jobs.work(bus, async (name, data, attempt) => {
    const job = jobs.find(each => each.name === name);
    // During an upgrade, a newer process will take the retry.
    if (!job) throw new Error(`No job is named ${name}`);
    await job.run(ctx, data, attempt);
  });
  const stops = features
    .flatMap(feature => feature.sweeps ?? [])
    .map(({ name, everyMs, run }) =>
      repeat(everyMs, () =>
        run(ctx).catch(err => ctx.log.warn({ err, name }, 'sweep failed')),
      ),
    );
  return () => Promise.all([...stops.map(stop => stop()), ctx.jobs.stop()]);
}

/** Builds the server from the parts handed in. Closing `http` finishes its requests and jobs. */
export async function buildApp(parts: Parts) {
  const http = await createHttp(parts.settings, parts.log);
  const ctx = await createContext(parts);
  const bus = new Bus(parts.database);
  bus.on('silent', failSilentQueries(parts.database.pool));
  await bus.listen();

  await mountRoutes(http, ctx, bus);
  if (parts.browserApp) await http.register(parts.browserApp);
  const sockets = serveSockets(http.server, bus, token =>
    roomsOfToken(ctx, token),
  );
  const stopBackgroundWork = startBackgroundWork(ctx, bus);

  http.addHook('preClose', async () => sockets.close());
  http.addHook('onClose', async () => {
    await stopBackgroundWork();
    await bus.stop();
  });
  return { http, ctx };
}
