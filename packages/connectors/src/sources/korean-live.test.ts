import { describe, expect, test } from 'vitest';
import { SourceFailure } from '../kit/failure.ts';
import { checkKeys } from '../kit/settings.ts';
import { UnreadableInput } from '../kit/source.ts';
import { numbered } from '../testing/korean-portals.ts';
import { KEY, KOREAN_SOURCES } from '../testing/korean-sources.ts';
import { read } from '../testing/read.ts';
import { replay } from '../testing/replay.ts';
import { SOURCES } from './catalogue.ts';

const byId = (items) => items.toSorted((a, b) => a.id.localeCompare(b.id));
const renamed = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) =>
      // The services themselves filter by these.
      ['cntntsId', 'publishDate'].includes(name) ? [name, value] : [`new${name}`, value],
    ),
  );

test('every Korean source is held to these tests', () => {
  const ids = SOURCES.map(({ id }) => id).filter((id) => id.startsWith('kr-'));
  expect(Object.keys(KOREAN_SOURCES).sort()).toEqual(ids.sort());
});

describe.each(Object.entries(KOREAN_SOURCES))('%s', (id, { keyName, count, row, service, file, errorIn200 }) => {
  const source = SOURCES.find((each) => each.id === id);
  const env = { [keyName]: KEY };
  const rows = numbered(count, row);
  const isPrices = id === 'kr-kca-prices';

  test('starts once its key is set', () => {
    expect(checkKeys({}, source.live.keys).ready).toBe(false);
    expect(checkKeys(env, source.live.keys).ready).toBe(true);
  });

  test('withdraws nothing by absence, since its lists drop what is old', () => {
    expect(source.live.absenceMeansWithdrawn).toBeUndefined();
  });

  test('reads every page to the last, and gives the records that its file gives', async () => {
    const run = await replay(source, service(rows), { env });
    expect(run.error).toBeUndefined();
    expect(run.requests.length).toBeGreaterThan(1);
    expect(run.items).toHaveLength(count);
    expect(byId(run.items)).toEqual(byId((await read(id, file(rows), 65_536)).items));
    expect(JSON.stringify([run.items, run.checkpoint])).not.toContain(KEY.slice(0, 5));
  });

  test('gives the same records when it is stopped after a page and run again', async () => {
    const first = await replay(source, service(rows), { env, stopAfter: 1 });
    const second = await replay(source, service(rows), { env, ...first });
    expect(second.error).toBeUndefined();
    expect(byId(second.items)).toEqual(byId((await read(id, file(rows), 65_536)).items));
  });

  test('reads a list of one row', async () => {
    expect(await replay(source, service([row(1)]), { env })).toMatchObject({
      error: undefined,
      items: [{ sourceId: id }],
    });
  });

  test(isPrices ? 'fails where there is no survey at all' : 'takes an empty list for no rows', async () => {
    const run = await replay(source, service([]), { env });
    expect(run.rows).toEqual([]);
    expect(run.error instanceof UnreadableInput).toBe(isPrices);
  });

  test('fails on a wrong key, and names no part of it', async () => {
    const wrong = 'Wr0ngK3y+abc/defgh==';
    const { error, rows: got } = await replay(source, service(rows), { env: { [keyName]: wrong } });
    expect(got).toEqual([]);
    // 초록누리 does not publish what its codes mean.
    expect(error).toMatchObject({ kind: id === 'kr-ecolife' ? 'publisher' : 'refused' });
    expect(error.stack).not.toMatch(/Wr0ng|defgh/);
  });

  test('fails on an error inside an HTTP 200', async () => {
    const answer = (request) => (request.url.pathname === '/oas/docs' ? service(rows)(request) : errorIn200);
    const run = await replay(source, answer, { env });
    expect(run.rows).toEqual([]);
    expect(run.error).toBeInstanceOf(SourceFailure);
    expect(run.pages.some((page) => page.caughtUp)).toBe(false);
  });

  test.each([
    ['HTTP 502', { status: 502, body: 'Bad Gateway' }],
    ['a maintenance page', { body: '<html><body>점검 중입니다</body></html>' }],
    ['an empty body', { body: '' }],
    ['JSON of another shape', { json: { result: 'ok', list: [] } }],
    ['XML of another shape', { body: '<result><list/></result>' }],
    ['a reply that is cut short', { body: String(file(rows)).slice(0, 300) }],
  ])('fails on %s', async (_, reply) => {
    const run = await replay(source, () => reply, { env });
    expect(run.items).toEqual([]);
    expect(run.error).toBeInstanceOf(UnreadableInput);
  });

  test('makes no record of rows whose fields have new names, and says so', async () => {
    const answer = isPrices
      ? (request) => ({ body: service(rows)(request).body.replaceAll('goodPrice>', 'won>') })
      : service(rows.map(renamed));
    const run = await replay(source, answer, { env });
    expect(run.items).toEqual([]);
    expect(run.refused[0].refused).toMatch(/is missing/);
  });
});
