import { localSearch } from '@consumer-safety/core/search/local-search';
import { search } from '@consumer-safety/core/search/search';
import { openDatabase } from '@consumer-safety/service/open-database';
import { describeEachEngine } from '@consumer-safety/service/testing/engines';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { cleanUp, tempDir } from '../testing/processes.ts';
import { recall } from '../testing/records.ts';
import { writeMeta } from './meta.ts';
import { openStore } from './open-store.ts';
import { CONTENT_SCHEMA } from './schema.ts';

afterAll(cleanUp);

const put = (store, records) =>
  store.write(async (writer) => {
    const outcomes = [];
    for (const record of records) outcomes.push(await writer.put(record));
    return outcomes;
  });

const idsFor = async (store, request) => search(await store.index(), request).hits.map(({ row }) => JSON.parse(row).id);

describeEachEngine('the content store', (freshEnv) => {
  async function opener() {
    const [dataDir, env] = [tempDir(), await freshEnv()];
    return async () => {
      const store = await openStore(dataDir, env);
      onTestFinished(() => store.close());
      return store;
    };
  }

  test('adds, changes and counts records, and lists changes in order', async () => {
    const store = await (await opener())();
    const [a, b] = [recall('a', { publishedAt: '2026-03-01' }), recall('b', { publishedAt: null, body: '"\0\ud800' })];
    expect(await put(store, [a, b, a])).toEqual(['added', 'added', 'unchanged']);
    expect(await put(store, [{ ...a, sourceId: 'other' }])).toEqual(['changed']);
    expect([await store.get('b'), await store.get('none'), await store.get('\0')]).toEqual([b, undefined, undefined]);
    expect((await store.changesSince(0, 9)).map(({ revision, item }) => [revision, item.id])).toEqual([
      [2, 'b'],
      [3, 'a'],
    ]);
    expect(await store.changesSince(2 ** 40, 9)).toEqual([]);
    expect(await store.totals()).toEqual(
      expect.arrayContaining([
        { sourceId: a.sourceId, records: 1, recalls: 1, newestAt: null, updatedAt: null },
        { sourceId: 'other', records: 1, recalls: 1, newestAt: '2026-03-01', updatedAt: null },
      ]),
    );
    const visited = [];
    await store.forEach(({ id }) => void visited.push(id));
    expect(visited).toEqual(['a', 'b']);
  });

  test('an undated record lists last, or under the day on which a sync first saw it', async () => {
    const store = await (await opener())();
    const seen = recall('seen', { publishedAt: null, firstSeenAt: '2026-03-02' });
    await put(store, [seen, recall('old', { publishedAt: '2026-03-01' }), recall('undated', { publishedAt: null })]);
    expect(await idsFor(store, {})).toEqual(['seen', 'old', 'undated']);
  });

  test('a failed write leaves nothing, its notes included', async () => {
    const store = await (await opener())();
    const failed = store.write(async (writer) => {
      await writer.put(recall('a'));
      await writer.notes.put('progress', 'x', { page: 2 });
      throw new Error('cut off');
    });
    await expect(failed).rejects.toThrow('cut off');
    expect([await idsFor(store, {}), await store.totals(), await store.notes.get('progress', 'x')]).toEqual([
      [],
      [],
      undefined,
    ]);
  });

  test('two servers write at once, and each finds what the other wrote', async () => {
    const open = await opener();
    const stores = await Promise.all([open(), open()]);
    expect(stores[0].storeId).toBe(stores[1].storeId);
    await Promise.all(Array.from({ length: 30 }, (_, index) => put(stores[index % 2], [recall(`r${index}`)])));
    for (const store of stores) await expect.poll(() => idsFor(store, { limit: 100 })).toHaveLength(30);
    expect((await stores[0].changesSince(0, 100)).at(-1).revision).toBe(30);
  });

  test("corrections know a new recall's brand, however little the store has grown", async () => {
    const store = await (await opener())();
    await put(
      store,
      Array.from({ length: 200 }, (_, index) => recall(`r${index}`)),
    );
    expect(await idsFor(store, { q: 'quillimore' })).toEqual([]);
    await put(store, [recall('new', { productName: 'Quillamore kettle' })]);
    await expect.poll(() => idsFor(store, { q: 'quillimore' })).toEqual(['new']);
    await put(store, [recall('r1', { productName: 'Tandermoss kettle' })]);
    await store.compact();
    await expect.poll(() => idsFor(store, { q: 'tandermos' })).toEqual(['r1']);
  });

  test('a server keeps its own index once another release has indexed the store', async () => {
    const [dataDir, env] = [tempDir(), await freshEnv()];
    const [serving, idle] = [await openStore(dataDir, env), await openStore(dataDir, env)];
    const db = await openDatabase(CONTENT_SCHEMA, dataDir, env);
    onTestFinished(() => Promise.all([serving, idle, db].map((each) => each.close())));
    await put(serving, [recall('a')]);
    expect(await idsFor(serving, { q: 'pipwick' })).toEqual(['a']);
    await db.transaction(async (sql) => {
      // Segments of a form that this release would read as empty.
      await sql.run('DELETE FROM segments');
      await writeMeta(sql, 'index_version', 'another');
      await writeMeta(sql, 'generation', 'later');
    });
    await expect(idle.index()).rejects.toThrow('Another release');
    const later = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 1000);
    onTestFinished(() => later.mockRestore());
    expect(await idsFor(serving, { q: 'pipwick' })).toEqual(['a']);
  });

  test('a lease has one holder until it ends or is released', async () => {
    const open = await opener();
    const [one, other] = [await open(), await open()];
    expect([await one.claim('s', 'A', 0, 100), await other.claim('s', 'B', 99, 200)]).toEqual([true, false]);
    expect([await one.claim('s', 'A', 50, 150), await other.claim('s', 'B', 150, 2e12)]).toEqual([true, true]);
    await one.release('s', 'A');
    expect(await one.claim('s', 'A', 160, 300)).toBe(false);
    await other.release('s', 'B');
    expect(await one.claim('s', 'A', 160, 300)).toBe(true);
  });

  test('after any writes and merges, every search pages as a plain scan of the records does', async () => {
    const words = [
      'pram',
      'baby',
      'stroller',
      'pipwick',
      'fire',
      'pb-100',
      '유모차',
      '조제분유',
      '전기',
      '방석',
      '전기방석',
      '차',
      '김',
      '김치',
    ];
    const text = (maxLength) =>
      fc.array(fc.constantFrom(...words), { minLength: 1, maxLength }).map((all) => all.join(' '));
    const record = fc
      .tuple(
        fc.nat(40),
        fc.record({
          productName: text(3),
          hazard: text(4),
          category: fc.constantFrom('food', 'goods'),
          publishedAt: fc.constantFrom(null, '2026-01-01', '2026-01-02', '2026-05-09'),
        }),
      )
      .map(([number, fields]) => recall(`r${number}`, { ...fields, title: fields.productName }));
    const request = fc.record(
      {
        q: text(2),
        sort: fc.constantFrom('newest', 'relevance'),
        category: fc.constant(['food']),
        from: fc.constant('2026-01-02'),
        limit: fc.integer({ min: 1, max: 9 }),
      },
      { requiredKeys: ['sort', 'limit'] },
    );
    const store = await (await opener())();
    const records = new Map();
    const requests = fc.sample(request, { seed: 7, numRuns: 600 });
    for (const [round, batch] of fc.sample(fc.array(record, { maxLength: 6 }), { seed: 7, numRuns: 60 }).entries()) {
      await put(store, batch);
      if (round % 25 === 24) await store.compact();
      for (const each of batch) records.set(each.id, each);
      const scan = localSearch([...records.values()]);
      for (const asked of requests.slice(round * 10, round * 10 + 10)) {
        const [found, scanned] = [[], []];
        for (let page = { nextCursor: undefined }; page.nextCursor !== null; ) {
          page = search(await store.index(), { ...asked, cursor: page.nextCursor });
          found.push(...page.hits.map(({ row }) => JSON.parse(row)));
        }
        scanned.push(...(await scan.search({ ...asked, limit: 100 })).items);
        expect(found, JSON.stringify(asked)).toEqual(scanned);
      }
    }
  });

  test('finds phrases among more tokens than one unit can number', async () => {
    const store = await (await opener())();
    const numbers = (from) => Array.from({ length: 30_000 }, (_, index) => from + index).join(' ');
    await put(store, [recall('a', { modelOrLot: numbers(100_000) }), recall('b', { modelOrLot: numbers(130_000) })]);
    await put(store, [recall('c', { modelOrLot: '159001 159000' })]);
    await store.compact();
    expect([await idsFor(store, { q: '159000-159001' }), await idsFor(store, { q: '159001-159000' })]).toEqual([
      ['b'],
      ['c'],
    ]);
  });
});
