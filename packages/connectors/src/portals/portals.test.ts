import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SOURCES } from '../sources/catalogue.ts';
import * as portal from '../testing/korean-portals.ts';
import { KEY, KOREAN_SOURCES } from '../testing/korean-sources.ts';
import { NO_REAL_DATA, shared } from '../testing/real-data.ts';
import { HANG, replay } from '../testing/replay.ts';
import { readDataGoKr } from './data-go-kr.ts';
import { lastPageTest } from './listing.ts';

const HOUR = 3_600_000;
const TEN_IN_SEOUL = Date.parse('2026-10-15T10:00+09:00');
const sourceOf = (id) => SOURCES.find((source) => source.id === id);
const run = (id, answer, options) =>
  replay(sourceOf(id), answer, { env: { [KOREAN_SOURCES[id].keyName]: KEY }, now: TEN_IN_SEOUL, ...options });
const rowsOf = (id, count) => portal.numbered(count, KOREAN_SOURCES[id].row);

test('paging reaches every row, also where a service sends fewer than were asked for', () => {
  fc.assert(
    fc.property(fc.nat(700), fc.constantFrom(10, 20, 50, 100), (total, sent) => {
      const isLast = lastPageTest(100);
      let seen = 0;
      for (let page = 1, last = false; !last; page++) {
        const rows = Array(Math.max(Math.min(sent, total - (page - 1) * sent), 0));
        seen += rows.length;
        last = isLast({ rows, total }, page);
      }
      expect(seen).toBe(total);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

describe('소비자24', () => {
  const LISTS = '0101 0201 0203 0204 0205 0206 0207 0208 0301 0401 0403 0405 0501'.split(' ');
  const keys = Object.fromEntries(LISTS.map((list) => [list, `key-of-${list}`]));
  const env = Object.fromEntries(LISTS.map((list) => [`CONSUMER24_KEY_${list}`, keys[list]]));
  const rowsIn = (cntntsId, count) =>
    portal.numbered(count, (n) => ({ recallSn: `RCLL_${cntntsId}_${n}`, cntntsId, productNm: '시험 제품' }));
  const asked = ({ requests }) => requests.map(({ query }) => `${query.cntntsId}/${query.pageNo}`);

  test('reads all thirteen lists, each with its own key and with no date filter', async () => {
    const { items, error, requests } = await run(
      'kr-consumer24',
      portal.consumer24Service(
        LISTS.flatMap((list) => rowsIn(list, 1)),
        keys,
      ),
      { env },
    );
    expect(error).toBeUndefined();
    expect(items.map(({ category }) => category).join(' ')).toBe(
      'goods food food medicines medicines cosmetics devices goods vehicles goods food goods goods',
    );
    expect(items.filter(({ scope }) => scope === 'overseas')).toHaveLength(1);
    expect(items.every(({ publishedAt }) => publishedAt === null)).toBe(true);
    expect(Object.keys(requests[0].query).sort()).toEqual(['cntPerPage', 'cntntsId', 'pageNo', 'serviceKey']);
  });

  test('reads the newest of every list before the older rows of any, and later only what is new', async () => {
    const two = { CONSUMER24_KEY_0101: keys['0101'], CONSUMER24_KEY_0501: keys['0501'] };
    const serve = (count) => portal.consumer24Service([...rowsIn('0101', count), ...rowsIn('0501', 150)], keys);
    const first = await run('kr-consumer24', serve(350), { env: two });
    expect(asked(first)).toEqual(['0101/1', '0501/1', '0101/2', '0101/3', '0101/4', '0501/2']);
    expect(first.pages.findIndex((page) => page.caughtUp)).toBe(2);
    const second = await run('kr-consumer24', serve(470), { ...first, env: two });
    expect(asked(second)).toEqual(['0101/1', '0101/2', '0501/1']);
    expect(second.items).toHaveLength(620);
  });

  test('finds a new row that lies below one already read, since the order is only roughly by id', async () => {
    const options = { env: { CONSUMER24_KEY_0101: keys['0101'] } };
    const [newest, ...rows] = rowsIn('0101', 151);
    const first = await run('kr-consumer24', portal.consumer24Service(rows, keys), options);
    const later = portal.consumer24Service(rows.toSpliced(1, 0, newest), keys);
    expect((await run('kr-consumer24', later, { ...first, ...options })).items).toHaveLength(151);
  });

  test('one wrong key fails the run by name, and the other lists are still read', async () => {
    const { items, error } = await run('kr-consumer24', portal.consumer24Service(rowsIn('0301', 120), keys), {
      env: { ...env, CONSUMER24_KEY_0201: keys['0101'] },
    });
    expect(items).toHaveLength(120);
    expect(error).toMatchObject({ kind: 'refused', message: expect.stringContaining('CONSUMER24_KEY_0201') });
  });

  test.each(['10', '20', '40', '41', '50', '51', '99'])('code %s is a failure', async (code) => {
    expect((await run('kr-consumer24', () => ({ body: portal.consumer24Error(code) }))).error.message).toContain(
      `code ${code}`,
    );
  });

  test('a count with no rows in the known shape is a failure', async () => {
    const body = portal.consumer24Reply(rowsIn('0101', 2)).replaceAll('content>', 'entry>');
    expect((await run('kr-consumer24', () => ({ body }))).error.message).toMatch(/counts 2 rows/);
  });

  test('a connection that times out ends the run, without waiting on each list in turn', async () => {
    const { error, requests } = await run('kr-consumer24', () => HANG, { env, limits: { requestSeconds: 0.05 } });
    expect(error.kind).toBe('timeout');
    expect(requests.length).toBeLessThan(2);
  });

  test('the prevention list needs its id as well as its key', async () => {
    const service = portal.consumer24Service([{ cntntsId: '00000999', infoId: 'A1', infoSj: '헬스장 주의' }], {
      '00000999': KEY,
    });
    const settings = { CONSUMER24_KEY_PREVENTION: KEY };
    expect((await run('kr-consumer24-contents', service, { env: settings })).error.message).toMatch(
      /CONSUMER24_PREVENTION_ID/,
    );
    const { items } = await run('kr-consumer24-contents', service, {
      env: { ...settings, CONSUMER24_PREVENTION_ID: '00000999' },
    });
    expect(items).toMatchObject([{ type: 'prevention', category: 'leisure' }]);
  });

  test.skipIf(NO_REAL_DATA)('tells its real empty reply from its real error', async () => {
    const real = (name) => () => ({ body: readFileSync(shared(`data/replies/kr-consumer24/${name}.xml`)) });
    expect(await run('kr-consumer24', real('error_30_nodata'))).toMatchObject({ error: undefined, items: [] });
    expect((await run('kr-consumer24', real('error_50_badkey'))).error.kind).toBe('refused');
  });
});

describe('식품안전나라', () => {
  test.each([
    ...['100', '110', '120', '310', '400', '600'].map((code) => [`INFO-${code}`, 'refused', undefined]),
    ...['300', '301', '302', '303', '310', '331', '332', '334', '336', '500', '601'].map((code) => [
      `ERROR-${code}`,
      'publisher',
      undefined,
    ]),
    ['INFO-300', 'quota', 14 * HOUR],
    ['INFO-320', 'quota', HOUR],
    ['INFO-330', 'quota', 14 * HOUR],
    ['INFO-500', 'quota', 40_000],
    ['INFO-700', 'quota', 9 * HOUR],
    ['ERROR-503', 'quota', 9 * HOUR],
  ])('%s is a failure of kind %s, in either envelope', async (CODE, kind, waitMs) => {
    for (const json of [portal.foodSafetyError('I0490', CODE), { RESULT: { CODE, MSG: KEY } }]) {
      const { error } = await run('kr-foodsafety', () => ({ json }));
      expect([error.kind, error.waitMs]).toEqual([kind, waitMs]);
      expect(error.message).not.toContain(KEY);
    }
  });

  test('a refusal just after its hours have ended is tried again soon, and not a day later', async () => {
    const json = portal.foodSafetyError('I0490', 'ERROR-503');
    const { error } = await run('kr-foodsafety', () => ({ json }), { now: Date.parse('2026-10-15T19:00:05+09:00') });
    expect(error.waitMs).toBeLessThan(HOUR);
  });

  test('a count that echoes the rows asked for does not end the list', async () => {
    const rows = rowsOf('kr-foodsafety-overseas', 1001);
    const answer = ({ url }) => {
      const [start, end] = url.pathname.split('/').slice(-2);
      return { json: portal.foodSafetyReply('I2810', rows.slice(start - 1, end), end) };
    };
    expect((await run('kr-foodsafety-overseas', answer)).items).toHaveLength(1001);
  });

  test('its sources keep out of the closed hours, and use the key one at a time', () => {
    const [domestic, overseas] = ['kr-foodsafety', 'kr-foodsafety-overseas'].map((id) => sourceOf(id).live);
    expect(domestic.closedHours).toEqual({ from: 9, to: 19 });
    expect(overseas.quota.sharedKey).toBe(domestic.quota.sharedKey ?? 'none');
  });

  test('a failure on a later page stores no part of the list', async () => {
    const service = portal.foodSafetyService('I0490', rowsOf('kr-foodsafety', 1001), KEY);
    const answer = (request) => (request.url.pathname.endsWith('/1/1000') ? service(request) : { status: 503 });
    expect(await run('kr-foodsafety', answer)).toMatchObject({ pages: [], error: { kind: 'publisher' } });
  });
});

describe('SafetyKorea', () => {
  const serve = (rows) => portal.safetyKoreaService('recall/recallList.json', rows, KEY);
  const row = (recallUid, publishDate) => ({ recallUid, publishDate, recallProductName: '완구' });
  const periods = ({ requests }) => requests.map(({ query }) => query.conditionValue);

  test('asks month by month, newest first, with its key in a header, and later only for recent months', async () => {
    const first = await run('kr-safetykorea', serve([row(1, '20261001'), row(2, '20130418')]));
    expect(periods(first).slice(0, 3)).toEqual(['202610', '202609', '202608']);
    expect(first.items).toHaveLength(2);
    expect(
      first.requests.every(({ url, query }) => query.conditionKey === 'publishDate' && !url.href.includes('Zq7t')),
    ).toBe(true);
    const second = await run('kr-safetykorea', serve([]), { ...first, now: TEN_IN_SEOUL + 20 * 24 * HOUR });
    expect(periods(second)).toEqual(['202611', '202610', '202609']);
  });

  test('goes on with the older months where it stopped', async () => {
    const first = await run('kr-safetykorea', serve([]), { stopAfter: 5 });
    const second = await run('kr-safetykorea', serve([]), { checkpoint: first.checkpoint, stopAfter: 4 });
    expect(periods(second)).toEqual(['202610', '202609', '202605', '202604']);
  });

  test('reads a month by day when its list is cut at a thousand', async () => {
    const rows = portal.numbered(1200, (n) => row(n, `2026100${1 + (n % 9)}`));
    expect((await run('kr-safetykorea', serve(rows), { stopAfter: 1 })).items).toHaveLength(1200);
  });

  test.each([
    ['4001', 'refused'],
    [4005, 'publisher'],
  ])('code %s is a failure', async (resultCode, kind) => {
    expect((await run('kr-safetykorea', () => ({ json: { resultCode } }))).error.kind).toBe(kind);
  });

  test('refuses a reply past its size limit', async () => {
    const { error } = await run('kr-safetykorea', serve([row(1, '20261001')]), { limits: { replyBytes: 50 } });
    expect(error.kind).toBe('too-large');
  });
});

describe('data.go.kr', () => {
  const ID = 'kr-mfds-cosmetics';
  const header = { resultCode: '00' };
  const row = { ITEM_NAME: '이슬결 크림' };
  const fieldsIn = async (reply) => {
    const text = typeof reply === 'string' ? reply : JSON.stringify(reply);
    return (await readDataGoKr(Readable.from([Buffer.from(text)]))).rows.map(([, fields]) => ({ ...fields }));
  };

  test.each([
    [
      `\uFEFF <response><header><resultCode>00</resultCode></header><body><items><item>${portal.elements(row)}</item></items></body></response>`,
    ],
    [{ response: { header, body: { items: { item: [row] } } } }],
    [{ response: { header: { resultCode: 0 }, body: { items: { item: row } } } }],
    [{ header, body: { items: [row] } }],
    [{ header, body: { items: [{ item: row }] } }],
  ])('finds the row in %j', async (reply) => expect(await fieldsIn(reply)).toEqual([row]));

  test.each([
    [{ response: { header, body: { items: '', totalCount: 0 } } }],
    [{ header, body: { items: {}, totalCount: '0' } }],
    [{ header: { resultCode: '3' } }],
    [portal.gatewayError('03')],
  ])('finds no rows in %j', async (reply) => expect(await fieldsIn(reply)).toEqual([]));

  test('takes no success without rows or a count for an empty list', async () => {
    await expect(fieldsIn({ header, payload: [row] })).rejects.toThrow(/neither rows nor a count/);
  });

  test.each([
    ...['1', '02', '04', '05', '10', '11', '12', '99'].map((code) => [code, 200, 'publisher']),
    ...['21', '30', '31', '32', '33'].map((code) => [code, 200, 'refused']),
    ['20', 401, 'refused'],
    ['30', 403, 'refused'],
    ['22', 200, 'quota'],
    ['23', 429, 'quota'],
  ])('gateway code %s with HTTP %i is a failure of kind %s, as XML or JSON', async (code, status, kind) => {
    const json = { OpenAPI_ServiceResponse: { cmmMsgHeader: { returnReasonCode: code, errMsg: KEY } } };
    for (const reply of [
      { body: portal.gatewayError(code), headers: { 'content-type': 'application/json' } },
      { json },
    ]) {
      const { error } = await run(ID, () => ({ status, ...reply }));
      expect(error).toMatchObject({ kind, message: expect.stringContaining(`code ${code.padStart(2, '0')}`) });
      expect(error.message).not.toContain(KEY);
    }
  });

  test('says that a new key may not be active yet, and waits for midnight in Seoul once the quota is spent', async () => {
    expect((await run(ID, () => ({ body: portal.gatewayError('30') }))).error.message).toMatch(/not active yet/);
    expect((await run(ID, () => ({ body: portal.gatewayError('22') }))).error.waitMs).toBe(14 * HOUR);
  });

  test.each([KEY, encodeURIComponent(KEY)])('sends the key %s encoded once', async (key) => {
    const { error, requests } = await run(ID, KOREAN_SOURCES[ID].service([row]), {
      env: { DATA_GO_KR_KEY_COSMETICS: key },
    });
    expect(error).toBeUndefined();
    expect(requests[0].url.search).toContain(`serviceKey=${encodeURIComponent(KEY)}&`);
  });

  test('a malformed key is refused by the gateway, and quoted by nobody', async () => {
    const { error } = await run(ID, KOREAN_SOURCES[ID].service([row]), {
      env: { DATA_GO_KR_KEY_COSMETICS: 'secret%E0%A4%Zz' },
    });
    expect(error.kind).toBe('refused');
    expect(error.stack).not.toMatch(/secret|%E0/);
  });

  test('a path that has moved names its setting, which mends it', async () => {
    const service = portal.mfdsService({ getCsmtcs02: [row] }, KEY);
    expect((await run(ID, service)).error.message).toMatch(/HTTP 500.*MFDS_COSMETICS_PATH/);
    const env = {
      DATA_GO_KR_KEY_COSMETICS: KEY,
      MFDS_COSMETICS_PATH: 'https://apis.data.go.kr/1471000/S02/getCsmtcs02',
    };
    expect((await run(ID, service, { env })).items).toHaveLength(1);
  });

  test('a service that ignores the page number is a failure', async () => {
    const { error } = await run(ID, () => ({ json: portal.mfdsReply(rowsOf(ID, 100), 500) }));
    expect(error.message).toMatch(/ignores the page number/);
  });
});

describe("the portal's files as an API", () => {
  const { row } = KOREAN_SOURCES['kr-kotsa'];
  const serve = (editions) => portal.odcloudService('3048950', editions, KEY);
  const editionsAsked = ({ requests }) => requests.flatMap(({ url }) => url.pathname.match(/\d{8}$/) ?? []);

  test('reads every edition once, newest first, and finds a new one by itself', async () => {
    const editions = { 20231231: [row(1), { ...row(2), 차명: '옛 이름' }], 20241231: [row(2)] };
    const first = await run('kr-kotsa', serve(editions));
    expect(first.items.map(({ title }) => title)).toEqual(['E2', 'E1']);
    expect(editionsAsked(await run('kr-kotsa', serve({ ...editions, 20251231: [row(3)] }), first))).toEqual([
      '20251231',
    ]);
  });

  test('reports an old edition with other columns once', async () => {
    const service = serve({ 20151231: [{ 회사: '한별' }], 20241231: [row(2)] });
    const first = await run('kr-kotsa', service);
    expect(first).toMatchObject({ items: [{ title: 'E2' }], error: { kind: 'unreadable' } });
    expect((await run('kr-kotsa', service, first)).error).toBeUndefined();
  });
});
