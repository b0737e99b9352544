import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from './open-database.ts';
import { openPostgres } from './postgres-database.ts';
import { describeEachEngine, describeOnPostgres, execute, freshPostgres } from './testing/engines.ts';

const FIRST = 'CREATE TABLE counts (name TEXT PRIMARY KEY, count BIGINT NOT NULL)';
const SECOND = "INSERT INTO counts VALUES ('migrated', 1)";
const schemaOf = (...steps) => ({ name: 'sample', migrations: { sqlite: steps, postgres: steps } });

describeEachEngine('a database', (freshEnv) => {
  /** Returns a function that opens one more connection to the same new database. */
  async function opener() {
    const [env, folder] = [await freshEnv(), mkdtempSync(join(tmpdir(), 'database-'))];
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return async (schema = schemaOf(FIRST)) => {
      const db = await openDatabase(schema, folder, env);
      onTestFinished(() => db.close());
      return db;
    };
  }

  test('runs each migration once when several open it at once, and refuses a newer release', async () => {
    const open = await opener();
    await open();
    const [db] = await Promise.all([1, 2, 3].map(() => open(schemaOf(FIRST, SECOND))));
    expect(await db.rows('SELECT * FROM counts')).toEqual([['migrated', 1]]);
    await expect(open()).rejects.toThrow(/newer release/);
  });

  test('a transaction that fails changes nothing, and others never see it', async () => {
    const db = await (await opener())();
    const failing = db.transaction(async (sql) => {
      await sql.run('INSERT INTO counts VALUES (?, ?)', 'a', 1);
      expect(await db.rows('SELECT * FROM counts')).toEqual([]);
      throw new Error('stop');
    });
    await expect(failing).rejects.toThrow('stop');
    expect(await db.run('INSERT INTO counts VALUES (?, ?)', 'a', 2 ** 50)).toBe(1);
    expect(await db.row('SELECT * FROM counts')).toEqual(['a', 2 ** 50]);
  });

  test('transactions on several connections take turns', async () => {
    const open = await opener();
    const dbs = [await open(), await open()];
    await dbs[0].run("INSERT INTO counts VALUES ('a', 0)");
    const addOne = async (sql) => {
      const [count] = await sql.row('SELECT count FROM counts');
      await sql.run('UPDATE counts SET count = ?', count + 1);
    };
    await Promise.all(Array.from({ length: 40 }, (_, turn) => dbs[turn % 2].transaction(addOne)));
    expect(await dbs[1].row('SELECT count FROM counts')).toEqual([40]);
  });

  test('a snapshot does not see what is written while it lasts', async () => {
    const db = await (await opener())();
    const seen = await db.snapshot(async (sql) => {
      await sql.rows('SELECT * FROM counts');
      await db.run("INSERT INTO counts VALUES ('a', 1)");
      return sql.rows('SELECT * FROM counts');
    });
    expect(seen).toEqual([]);
  });
});

describeOnPostgres('PostgreSQL', () => {
  async function open() {
    const env = await freshPostgres();
    const db = await openDatabase(schemaOf(FIRST), '', env);
    onTestFinished(() => db.close());
    return { db, url: env.DATABASE_URL };
  }

  test('a connection that is cut in a transaction fails that transaction alone', async () => {
    const { db, url } = await open();
    const cut = db.transaction(async (sql) => {
      await sql.run("INSERT INTO counts VALUES ('lost', 1)");
      await execute(url, `SELECT pg_terminate_backend(${await sql.row('SELECT pg_backend_pid()')}, 10000)`);
    });
    await expect(cut).rejects.toMatchObject({ status: 503, code: 'database_unavailable' });
    await db.transaction((sql) => sql.run("INSERT INTO counts VALUES ('kept', 1)"));
    expect(await db.rows('SELECT name FROM counts')).toEqual([['kept']]);
  });

  test('a transaction that swallowed a failed statement does not pass for committed', async () => {
    const { db } = await open();
    await expect(db.transaction((sql) => sql.run('SELECT 1 / 0').catch(() => 0))).rejects.toThrow('kept nothing');
  });

  test('a query that gets no answer is given up, while a turn at writing is waited for', async () => {
    const { db, url } = await open();
    const impatient = await openPostgres(url, [], schemaOf(FIRST), 1500);
    onTestFinished(() => impatient.close());
    await expect(impatient.row('SELECT pg_sleep(60)')).rejects.toMatchObject({ status: 503 });
    let waiting: Promise<number> | undefined;
    await db.transaction(() => {
      waiting = impatient.transaction((sql) => sql.run("INSERT INTO counts VALUES ('late', 1)"));
      return setTimeout(2000);
    });
    expect(await waiting).toBe(1);
  });

  test('reads go on while many writers wait their turn', async () => {
    const { db } = await open();
    const first = db.transaction(() => db.rows('SELECT * FROM counts'));
    await Promise.all(Array.from({ length: 20 }, () => db.transaction(async () => undefined)));
    expect(await first).toEqual([]);
  });

  test('a database that is missing, or not in UTF-8, is refused with the cause', async () => {
    const url = new URL((await freshPostgres()).DATABASE_URL);
    const name = `${url.pathname.slice(1)}_kr`;
    const other = { DATABASE_URL: Object.assign(new URL(url), { pathname: name }).href };
    await expect(openDatabase(schemaOf(FIRST), '', other)).rejects.toThrow(/DATABASE_URL: .* does not exist/);
    await execute(url.href, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'EUC_KR' LOCALE 'C'`);
    await expect(openDatabase(schemaOf(FIRST), '', other)).rejects.toThrow('EUC_KR, and must be UTF8');
  });
});

test('an address of another kind of database is refused', () =>
  expect(openDatabase(schemaOf(FIRST), '', { DATABASE_URL: 'mysql://localhost/app' })).rejects.toThrow(
    'DATABASE_URL must start with postgresql://',
  ));
