import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { NO_REAL_DATA, shared } from '@consumer-safety/connectors/testing/real-data';
import { describeOnPostgres, freshPostgres } from '@consumer-safety/service/testing/engines';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { cleanUp, cli, cliWith, start, tempDir } from './testing/processes.ts';

afterAll(cleanUp);

describe.skipIf(NO_REAL_DATA)('the real files', () => {
  const real = {};
  const total = (report, count) => report.sources.reduce((sum, source) => sum + source[count], 0);
  const get = async (path, query) => (await fetch(`${real.url}${path}?${new URLSearchParams(query)}`)).json();

  beforeAll(async () => {
    real.data = tempDir();
    real.report = (await cli('import', shared('data/import'), '--data', real.data, '--json')).json();
    real.url = (await start(['serve', '--data', real.data])).url;
  });

  test('every row goes in, and groups as it should', async () => {
    expect([total(real.report, 'added'), real.report.refusals, real.report.failures]).toEqual([69_264, [], []]);
    const records = Object.fromEntries((await get('/sources')).sources.map(({ id, records: count }) => [id, count]));
    expect(records).toMatchObject({ 'kr-kotsa': 290, 'kr-kats': 881, 'us-fda': 12_470 });
  });

  test('a second import changes nothing, and an export imports as the same store', async () => {
    const [again, exported] = await Promise.all([
      cli('import', shared('data/import'), '--data', real.data, '--json'),
      cli('export', '--data', real.data),
    ]);
    expect(total(again.json(), 'unchanged')).toBe(69_264);
    const [copy, file] = [tempDir(), join(tempDir(), 'all.jsonl')];
    writeFileSync(file, exported.stdout);
    await cli('import', '--source', 'content', file, '--data', copy);
    expect((await cli('export', '--data', copy)).stdout === exported.stdout).toBe(true);
  });

  test('each distinct harm case lists once', async () => {
    let count = 0;
    for (let cursor = ''; cursor !== null; ) {
      const page = await get('/search', { type: 'case', limit: 100, cursor });
      count += page.items.length;
      cursor = page.nextCursor;
    }
    expect(count).toBe(1443);
  });

  test('at least 80 of the judged queries pass', async () => {
    const { scoreSearch } = await import(shared('checks/score-search.mjs'));
    expect(
      (await scoreSearch(real.url, shared('checks/search-queries.jsonl'))).filter(({ passed }) => passed).length,
    ).toBeGreaterThanOrEqual(80);
  });

  test('every judged code gives its outcome', async () => {
    for (const line of readFileSync(shared('checks/product-codes.jsonl'), 'utf8').trim().split('\n')) {
      const { code, outcome, mentions } = JSON.parse(line);
      const { recalls } = await get('/check', { code });
      expect(recalls.outcome, code).toBe(outcome);
      expect(JSON.stringify(recalls.items).toLowerCase(), code).toContain((mentions ?? '[]').toLowerCase());
    }
  });

  describeOnPostgres('on PostgreSQL', () => {
    test('every judged query and code gives what it gives on SQLite', async () => {
      const [env, data] = [await freshPostgres(), tempDir()];
      // Moved, since an import takes two round trips for each record. One source is then imported over it.
      await cli('backup', data, '--data', real.data);
      expect(await cliWith(env, 'move', '--data', data)).toMatchObject({ code: 0 });
      const files = readdirSync(shared('data/import/kr-kats')).map((name) => shared(`data/import/kr-kats/${name}`));
      const again = await cliWith(env, 'import', '--source', 'kr-kats', ...files, '--data', data, '--json');
      expect(total(again.json(), 'unchanged')).toBe(881);
      const { url } = await start(['serve', '--data', data], env);

      const { scoreSearch } = await import(shared('checks/score-search.mjs'));
      const scores = [url, real.url].map((each) => scoreSearch(each, shared('checks/search-queries.jsonl')));
      expect(await scores[0]).toEqual(await scores[1]);
      for (const line of readFileSync(shared('checks/product-codes.jsonl'), 'utf8').trim().split('\n')) {
        const { code } = JSON.parse(line);
        const { outcome, items } = (await get('/check', { code })).recalls;
        const reply = await fetch(`${url}/check?${new URLSearchParams({ code })}`);
        expect((await reply.json()).recalls, code).toMatchObject({ outcome, items });
      }
    });
  });
});
