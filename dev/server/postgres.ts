import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

const localUser = encodeURIComponent(process.env.PGUSER ?? userInfo().username);

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${localUser}@localhost/twinporch_dev`;

const nameIn = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

const withName = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: name }).href;

const askServerOf = async (url: string, query: string): Promise<pg.QueryResult> => {
  const client = new pg.Client(withName(url, 'postgres'));
  await client.connect();
  return client.query(query).finally(() => client.end());
};

export const ensureDatabase = async (url: string): Promise<void> => {
  const name = nameIn(url);
  const found = await askServerOf(
    url,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (found.rowCount === 0) await askServerOf(url, `create database ${pg.escapeIdentifier(name)}`);
};

/** An empty database beside the dev database. Returns its address. */
export const createThrowawayDatabase = async (): Promise<string> => {
  const url = withName(DEV_DATABASE_URL, `twinporch_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return url;
};

export const dropDatabase = async (url: string): Promise<void> => {
  await askServerOf(url, `drop database ${pg.escapeIdentifier(nameIn(url))} with (force)`);
};

/** Ends every connection to one database, and refuses new ones until the returned function is called. */
export const cutOff = async (url: string): Promise<() => Promise<void>> => {
  const name = nameIn(url);
  const allowConnections = async (isAllowed: boolean): Promise<void> => {
    await askServerOf(
      url,
      `alter database ${pg.escapeIdentifier(name)} allow_connections ${isAllowed}`,
    );
  };

  await allowConnections(false);
  await askServerOf(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = ${pg.escapeLiteral(name)} and usename = current_user`,
  );
  return () => allowConnections(true);
};
