import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from './open-database.ts';
import { describeEachEngine } from './testing/engines.ts';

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
