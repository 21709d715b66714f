import pg from 'pg';
import { createOffice } from './office';
import { startServer } from './server';
import {
  buildServer,
  runScript,
  settingsFor,
  startServerProcess,
  type ServerProcess,
  type Settings,
} from './server-process';

/**
 * A built server and a database with an office in it, for tests that run real processes. `setup` is a server in
 * this process, which shares their jobs until it is halted.
 */
export async function install(release: string) {
  const [setup, sources] = await Promise.all([
    startServer(),
    buildServer(release),
  ]);
  const settings = settingsFor(setup);
  const started: ServerProcess[] = [];
  const database = new pg.Client(setup.databaseUrl);
  await database.connect();

  const rowsOf = async <Row extends object>(query: string) =>
    (await database.query<Row>(query)).rows;
  const killAll = () =>
    Promise.all(started.splice(0).map(each => each.stop('SIGKILL')));

  return {
    setup,
    sources,
    office: await createOffice(setup),
    rowsOf,
    countJobs: async () => (await rowsOf('select from pgboss.job')).length,
    async start(changes?: Settings) {
      const server = await startServerProcess(release, {
        ...settings,
        ...changes,
      });
      started.push(server);
      return server;
    },
    /** Runs a script to its end. */
    run: (command: [string, ...string[]], changes?: Settings) =>
      runScript(release, command, {
        ...settings,
        PUBLIC_URL: setup.url,
        PORT: '0',
        ...changes,
      }).ended,
    killAll,
    async remove() {
      await killAll();
      await database.end();
      await setup.stop();
    },
  };
}

export type Installation = Awaited<ReturnType<typeof install>>;
