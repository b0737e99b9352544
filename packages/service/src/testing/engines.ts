import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe } from 'vitest';

const SERVER_URL = process.env.TEST_DATABASE_URL;

/** Runs one statement on a connection of its own. */
export async function execute(url: string, sql: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client
    .query({ text: sql, rowMode: 'array' })
    .then(({ rows }) => rows)
    .finally(() => client.end());
}

/** The settings for a new, empty database. It lasts as long as the throw-away server does. */
export async function freshPostgres() {
  const url = new URL(SERVER_URL as string);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await execute(url.href, `CREATE DATABASE ${name}`);
  url.pathname = name;
  return { DATABASE_URL: url.href };
}

/** Shown as skipped unless the tests run under `npm run with-postgres`. */
export const describeOnPostgres = describe.skipIf(!SERVER_URL);

/** Declares a suite once for each engine. `freshEnv` gives settings that, with a new data folder, open an empty database. */
export function describeEachEngine(
  title: string,
  suite: (freshEnv: () => Promise<Record<string, string>>, engine: 'sqlite' | 'postgres') => void,
) {
  describe(`${title}, on SQLite`, () => suite(async () => ({}), 'sqlite'));
  describeOnPostgres(`${title}, on PostgreSQL`, () => suite(freshPostgres, 'postgres'));
}
