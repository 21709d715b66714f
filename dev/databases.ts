import { existsSync } from 'node:fs';
import pg from 'pg';
import { connectDatabase } from '../server/src/platform/database';
import { createLogger } from '../server/src/platform/logger';

// Linux packages of PostgreSQL trust their own user on this socket, and ask for a password over TCP.
const SOCKET_FOLDER = '/var/run/postgresql';
const LOCAL = `postgres://${existsSync(SOCKET_FOLDER) ? encodeURIComponent(SOCKET_FOLDER) : 'localhost'}`;

/** The address of a database on the server at DATABASE_URL, or on the local one. */
export function databaseUrl(name: string) {
  const url = new URL(process.env.DATABASE_URL || LOCAL);
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(statement: string) {
  const database = await connectDatabase(
    databaseUrl('postgres'),
    createLogger('silent'),
  );
  await database.pool.query(statement).finally(database.close);
}

export const createDatabase = (name: string) =>
  administer(`create database ${pg.escapeIdentifier(name)}`);

export const dropDatabase = (name: string) =>
  administer(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );

const ALREADY_EXISTS = '42P04';

/** Creates a database unless it exists, and gives its address. */
export async function ensureDatabase(name: string) {
  await createDatabase(name).catch((error: pg.DatabaseError) => {
    if (error.code !== ALREADY_EXISTS) throw error;
  });
  return databaseUrl(name);
}
