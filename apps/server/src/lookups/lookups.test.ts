import { readFileSync } from 'node:fs';
import * as portal from '@consumer-safety/connectors/testing/korean-portals';
import { NO_REAL_DATA, shared } from '@consumer-safety/connectors/testing/real-data';
import { HANG, replayServer } from '@consumer-safety/connectors/testing/replay';
import { checkDigit } from '@consumer-safety/core/values/barcode';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createServer } from '../server.ts';
import { openStore } from '../store/open-store.ts';
import { LOOKUP_KEY, lookupServices } from '../testing/lookup-services.ts';
import { cleanUp } from '../testing/processes.ts';
import { recall } from '../testing/records.ts';
import { testServer } from '../testing/test-server.ts';
import { AnswerCache, CACHE_SLOTS } from './answer-cache.ts';

const HOUR = 3_600_000;
const NUMBER = 'CB999R001-0001';
const RADIO = 'R-R-abc-Dodam1';
const BARCODE = '8801234567893';
const KC = { SAFETY_KOREA_KEY: LOOKUP_KEY };
const MIRROR = { CONSUMER24_MARK_KEY_03: LOOKUP_KEY };
const C005 = { FOOD_SAFETY_KEY_C005: LOOKUP_KEY };
const RECALLED = recall('recalled', { certNumbers: [NUMBER], barcodes: [`0${BARCODE}`] });

const kcRow = (certState, certNum = NUMBER) => ({ certNum, certState, productName: '완구', modelName: '도담 블록' });
const barcodeNumber = (n) => `4000000${10_000 + n}${checkDigit(`4000000${10_000 + n}`)}`;

/** A live server whose every outside request goes to `answer`. Each check takes a second of its clock, unless told. */
async function live(answer, settings, mode = 'live') {
  const { url, requests } = await replayServer(typeof answer === 'function' ? answer : lookupServices(answer));
  const clock = { time: Date.parse('2026-10-15T21:20:00+09:00') };
  const options = { mode, env: { RATE_LIMIT: 'off', SOURCE_URL: url, ...settings }, now: () => clock.time };
  const { app, get, dataDir } = await testServer([RECALLED], options);
  const warnings = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(async () => {
    await app.close();
    warnings.mockRestore();
  });
  function check(code, afterMs = 1000) {
    clock.time += afterMs;
    return get('/check', { code });
  }
  const certification = async (...given) => (await check(...given)).certification;
  return { check, certification, requests, clock, dataDir, options, logged: () => warnings.mock.calls.join('') };
}

afterAll(cleanUp);

describe('SafetyKorea', () => {
  test('gives each state its status, in its own words, and a recall beside any of them', async () => {
    const states = {
      적합: 'certified',
      기간만료: 'expired',
      반납: 'expired',
      안전인증취소: 'revoked',
      '안전확인신고 효력상실': 'revoked',
      취소: 'revoked',
      '안전인증표시 사용금지 2개월': 'suspended',
      '안전인증표시 사용금지 4개월': 'suspended',
      '안전확인신고표시 사용금지 2개월': 'suspended',
      개선명령: 'unknown',
      청문실시: 'unknown',
      부적합: 'unknown',
      '-': 'unknown',
    };
    const kc = Object.keys(states).map((state, index) =>
      kcRow(state, `CB999R001-${String(index + 1).padStart(4, '0')}`),
    );
    const { check, certification } = await live({ kc }, KC);
    for (const { certNum, certState } of kc) {
      const { status, stateText = '-', validUntil } = await certification(certNum);
      expect([status, stateText, validUntil]).toEqual([states[certState], certState, undefined]);
    }
    expect(await check(NUMBER)).toMatchObject({
      certification: { status: 'certified' },
      recalls: { outcome: 'match' },
    });
  });

  test('prefers the exact number, and never certifies one by its sibling', async () => {
    const kc = [
      kcRow('적합', `${NUMBER}A`),
      kcRow('안전인증취소'),
      kcRow('적합', 'HU999001-24001A'),
      kcRow('적합', 'HU999002-24001'),
    ];
    const { certification } = await live({ kc }, KC);
    expect(await certification('cb999r001 0001')).toMatchObject({ status: 'revoked', number: NUMBER });
    expect(await certification('HU999001-24001')).toMatchObject({
      status: 'unknown',
      sibling: true,
      number: 'HU999001-24001A',
    });
    expect((await certification('HU999002-2400')).status).toBe('not_found');
  });

  test.skipIf(NO_REAL_DATA)('reads the real records', async () => {
    const lookups = JSON.parse(readFileSync(shared('data/replies/kr-kats/kc_lookups_20260919.json'), 'utf8'));
    const { certification } = await live({ kc: lookups.map(({ record }) => record) }, KC);
    const counts = {};
    for (const { queried, record } of lookups) {
      const { status, sibling, number, holder } = await certification(queried);
      expect(number).toBe(record.certNum);
      expect(holder).not.toMatch(/^-?$/);
      counts[sibling ? 'sibling' : status] = (counts[sibling ? 'sibling' : status] ?? 0) + 1;
    }
    expect(counts).toEqual({ certified: 12, expired: 3, revoked: 2, sibling: 3 });
  });

  test.each([
    ['a refused key', { json: { resultCode: '4000', resultMsg: LOOKUP_KEY } }],
    ['HTTP 500', { status: 500 }],
    ['a web page', { body: '<html></html>' }],
    ['new field names', { json: portal.safetyKoreaReply([{ number: NUMBER }]) }],
    ['a reply too large to be about one number', { json: portal.safetyKoreaReply(Array(20_000).fill(kcRow('적합'))) }],
    ['a record that echoes the key', { json: portal.safetyKoreaReply([{ ...kcRow('적합'), makerName: LOOKUP_KEY }]) }],
  ])('%s is "could not check", is not kept, and leaks neither key nor code', async (_, reply) => {
    const { check, requests, logged } = await live(() => reply, KC);
    for (let time = 0; time < 5; time++) {
      const answer = await check(NUMBER);
      expect(answer).toMatchObject({ certification: { status: 'unavailable' }, recalls: { outcome: 'match' } });
      expect(JSON.stringify(answer)).not.toContain(LOOKUP_KEY);
    }
    // After three failures it is left alone for a while.
    expect(requests).toHaveLength(3);
    await check(NUMBER, 30_000);
    expect(requests).toHaveLength(4);
    expect(logged()).toContain('kr-safetykorea-kc');
    expect(logged()).not.toMatch(/L00kup|CB999/);
  });

  test('a slow registry does not hold back the recall, and its answer is there on the next try', async () => {
    let release = () => {};
    const held = new Promise((resolve) => {
      release = resolve;
    });
    const { check, requests } = await live(() => held, KC);
    for (const answer of await Promise.all([check(NUMBER), check(NUMBER)])) {
      expect(answer).toMatchObject({ certification: { status: 'unavailable' }, recalls: { outcome: 'match' } });
    }
    release({ json: portal.safetyKoreaReply([kcRow('적합')]) });
    expect((await check(NUMBER)).certification.status).toBe('certified');
    expect(requests).toHaveLength(1);
  });
});

describe('소비자24', () => {
  const row = (crtfcSttus, crtfcEndde, crtfcNo = NUMBER) => ({ crtfcNo, crtfcSttus, crtfcEndde, entrpsNm: '도담토이' });

  test.each([
    ['적합', row('적합', '20270101'), { status: 'certified', validUntil: '2027-01-01' }],
    ['적합', row('적합', '2026-01-01'), { status: 'certified' }],
    ['적합', row('취소', '20270101'), { status: 'certified' }],
    ['안전인증취소', row('적합', '20270101'), { status: 'revoked' }],
  ])('lends its last day to SafetyKorea, whose state %s wins', async (state, copy, expected) => {
    const { certification } = await live({ kc: [kcRow(state)], marks: { '03': [copy] } }, { ...KC, ...MIRROR });
    const { status, validUntil, registry } = await certification(NUMBER);
    expect({ status, validUntil }).toEqual(expected);
    expect(registry).toContain('Safety Korea');
  });

  test('answers when SafetyKorea fails, but its lack of a record proves nothing', async () => {
    const { certification } = await live(
      { marks: { '03': [row('정지', '')] } },
      { SAFETY_KOREA_KEY: 'wrong', ...MIRROR },
    );
    expect(await certification(NUMBER)).toMatchObject({ status: 'suspended', registry: '소비자24 (Consumer24)' });
    expect((await certification('CB999R001-0002')).status).toBe('unavailable');
  });

  test('finds other marks by a bare number, or by the name before it', async () => {
    const marks = {
      10: [
        row('유효', '20231231', '2030-1-0123'),
        row('유효', '20291231', '2030-1-0123'),
        row('유효', '어느 해 3월', '2030-1-0124'),
      ],
      15: [row('유효', '20261014', '19999998'), row('', '20291231', '제777호')],
    };
    const { certification, requests } = await live(
      { marks },
      { CONSUMER24_MARK_KEY_10: LOOKUP_KEY, CONSUMER24_MARK_KEY_15: LOOKUP_KEY },
    );
    expect(await certification('haccp 제2030-1-0123호')).toMatchObject({
      status: 'certified',
      type: 'HACCP',
      validUntil: '2029-12-31',
    });
    expect(requests).toHaveLength(1);
    expect((await certification('해썹 2030-1-0124')).status).toBe('unknown');
    expect((await certification('해썹 2030-1-012')).status).toBe('not_found');
    const lapsed = await certification('19999998');
    expect([lapsed.status, lapsed.type, lapsed.stateText]).toEqual(['expired', '친환경농산물', undefined]);
    expect((await certification('제777호')).status).toBe('unknown');
    expect((await certification('19999997')).status).toBe('needs_number');
  });

  test('a number that may be on a later page is not "not found"', async () => {
    const { certification } = await live(
      () => ({ body: portal.consumer24Reply([row('적합', '', 'HU999002-24001')], 500) }),
      MIRROR,
    );
    expect((await certification(NUMBER)).status).toBe('unavailable');
  });
});

describe('전파연구원', () => {
  const radio = [
    { mtlCefNo: RADIO, authYn: 'Y', bsmNm: '도담전자', matlBscMdlNm: 'DD 1', matlDerivMdlNm: 'DD1A DD1B' },
    { mtlCefNo: 'KCC-REM-ABC-OLD', authYn: 'N' },
  ];

  test("needs no key, keeps the number's case, and certifies only what the agency says is certified", async () => {
    const { certification } = await live({ radio });
    expect(await certification(RADIO)).toMatchObject({
      status: 'certified',
      holder: '도담전자',
      productName: 'DD 1 · DD1A DD1B',
    });
    expect((await certification('KCC-REM-ABC-OLD')).status).toBe('unknown');
    expect((await certification('R-C-abc-None')).status).toBe('not_found');
    expect((await certification(NUMBER)).status).toBe('unavailable');
  });

  test('a revocation that 소비자24 knows of wins', async () => {
    const marks = { '04': [{ crtfcNo: RADIO, crtfcSttus: '취소' }] };
    const { certification } = await live({ radio, marks }, { CONSUMER24_MARK_KEY_04: LOOKUP_KEY });
    expect((await certification(RADIO)).status).toBe('revoked');
  });

  test.each([
    { status: 400, body: '<html>too fast</html>' },
    { body: '<r><resultCode>0098</resultCode></r>' },
    { body: '<r/>' },
  ])('%j is "could not check"', async (reply) =>
    expect((await (await live(() => reply)).certification(RADIO)).status).toBe('unavailable'),
  );
});

describe('product facts', () => {
  const product = { product_name: 'Rice snack', brands: 'Deulnyeok,Other', last_modified_t: 1_790_000_000 };

  test('Open Food Facts is asked for a few fields, told who asks, and credited', async () => {
    const products = { [BARCODE]: { ...product, product_name_ko: '쌀과자' }, '036000291452': product };
    const { check, requests } = await live({ products }, { OPERATOR_EMAIL: 'ops@example.org' });
    expect((await check(BARCODE)).product).toEqual({
      barcode: BARCODE,
      name: '쌀과자',
      brand: 'Deulnyeok',
      source: '© Open Food Facts contributors (ODbL)',
      sourceUrl: `https://world.openfoodfacts.org/product/${BARCODE}`,
      updatedAt: '2026-09-21',
    });
    expect(requests[0].headers['user-agent']).toMatch(/^\w+\/[\d.]+ \(ops@example\.org\)$/);
    expect(requests[0].query.fields).toContain('product_name');
    expect((await check('036000291452')).product.barcode).toBe('036000291452');
  });

  test.skipIf(NO_REAL_DATA)('reads the real replies of Open Food Facts', async () => {
    const real = (code) => readFileSync(shared(`data/replies/openfoodfacts/${code}.json`));
    const { check } = await live(({ url }) => ({
      body: real(
        url.pathname
          .split('/')
          .at(-1)
          .replace(/^\d{12}$/, '0$&'),
      ),
    }));
    for (const code of '0737628064502 0812133010036 3560070976867 4000539770708 5449000179661 8992696419766 9300650658615'.split(
      ' ',
    )) {
      const { product_name: name, product_name_ko: korean } = JSON.parse(real(code)).product;
      expect((await check(code)).product.name).toBe((korean || name).trim());
    }
  });

  test.each([
    [{ status: 404, json: { status: 0 } }, 1],
    [{ json: { status: 0, status_verbose: 'no code or invalid code' } }, 1],
    [{ status: 503 }, 2],
    [{ status: 404, body: '<html></html>' }, 2],
    [{ json: { result: 'found' } }, 2],
  ])('%j gives no facts and no error, and only a real miss is kept', async (reply, asked) => {
    const { check, requests } = await live(() => reply);
    for (const _ of [1, 2])
      expect(await check(BARCODE)).toMatchObject({ product: null, recalls: { outcome: 'match' } });
    expect(requests).toHaveLength(asked);
  });

  test('two servers together stay within 15 reads in any minute', async () => {
    const { check, requests, clock, dataDir, options } = await live({});
    const other = await createServer({ ...options, dataDir, webDir: dataDir });
    onTestFinished(() => other.close());
    const crowd = (from) =>
      Promise.all(
        Array.from({ length: 20 }, (_, n) => [
          check(barcodeNumber(from + n), 0),
          other.inject(`/check?code=${barcodeNumber(from + 20 + n)}`),
        ]).flat(),
      );
    await crowd(0);
    await vi.waitFor(() => expect(requests).toHaveLength(15));
    clock.time += 60_000;
    await crowd(100);
    expect(requests).toHaveLength(15);
    clock.time += 10_000;
    await crowd(200);
    await vi.waitFor(() => expect(requests).toHaveLength(30));
  });

  test('C005 comes first for a Korean barcode, by its newest report that is still made', async () => {
    const food = (PRDLST_NM, PRMS_DT, END_DT) => ({ BAR_CD: BARCODE, BSSH_NM: '들녘식품', PRDLST_NM, PRMS_DT, END_DT });
    const foods = [
      food('옛 과자', '20100101', ''),
      food('쌀과자', '20200101', ''),
      food('단종 과자', '20250101', '20260101'),
    ];
    const { check, requests } = await live({ foods, products: { [BARCODE]: product } }, C005);
    expect((await check(BARCODE)).product).toMatchObject({
      name: '쌀과자',
      source: expect.stringContaining('식품안전나라'),
    });
    await check(barcodeNumber(1));
    expect(requests.filter(({ url }) => url.pathname.includes('C005'))).toHaveLength(1);
  });

  test("C005's count only echoes the rows asked for, and a row of another barcode is not this product", async () => {
    const json = portal.foodSafetyReply('C005', [{ BAR_CD: '880123456789', PRDLST_NM: '다른 과자' }], 20);
    const { check, requests } = await live(() => ({ json }), { ...C005, LOOKUPS: 'kr-foodsafety-barcodes' });
    expect([(await check(BARCODE)).product, requests.length]).toEqual([null, 1]);
  });

  test('while C005 is closed it is left alone, and Open Food Facts answers', async () => {
    const services = lookupServices({ products: { [BARCODE]: product } });
    const closed = { json: portal.foodSafetyError('C005', 'ERROR-503') };
    const { check, requests } = await live(
      (request) => (request.url.pathname.includes('C005') ? closed : services(request)),
      C005,
    );
    for (const wait of [0, HOUR]) expect((await check(BARCODE, wait)).product.name).toBe('Rice snack');
    expect(requests).toHaveLength(2);
  });

  test('a hanging service does not hold back the recall', async () => {
    expect(await (await live(() => HANG, C005)).check(BARCODE)).toMatchObject({
      product: null,
      recalls: { outcome: 'match' },
    });
  });
});

describe('what leaves the server, and what it keeps', () => {
  const ALL = { ...KC, ...MIRROR, ...C005, CONSUMER24_MARK_KEY_10: LOOKUP_KEY };

  test('names, wrong digits, in-store codes and chemical notification numbers go nowhere', async () => {
    const { check, requests } = await live({}, ALL);
    for (const code of [
      '완구',
      '도담 블록 1200',
      '완구%',
      '8801234567890',
      '2001234567893',
      'DB99-12-1409',
      '해썹 010-1234-5678',
    ]) {
      expect((await check(code)).certification.status).toBe('needs_number');
    }
    expect(requests).toEqual([]);
  });

  test.each([
    ['demo', ALL],
    ['standard', ALL],
    ['live', { ...ALL, LOOKUPS: 'none' }],
    ['live', { SOURCES: 'none' }],
  ])('%s mode asks nobody (case %#)', async (mode, settings) => {
    const { check, requests } = await live({}, settings, mode);
    for (const code of [NUMBER, RADIO, BARCODE]) await check(code);
    expect(requests).toEqual([]);
  });

  test('a mistyped id in LOOKUPS stops the server', async () => {
    await expect(live({}, { LOOKUPS: 'open-food-fact' })).rejects.toThrow(/LOOKUPS names "open-food-fact"/);
  });

  test('an answer is kept for some hours with its time, and a miss leaves no code or minute behind', async () => {
    const kc = [kcRow('적합')];
    const { certification, requests, dataDir } = await live({ kc }, KC);
    await certification(NUMBER);
    await certification('CB999R001-0002');
    kc[0].certState = '안전인증취소';
    const store = await openStore(dataDir, {});
    onTestFinished(() => store.close());
    const kept = () => store.notes.all('answer:kr-safetykorea-kc');
    await vi.waitFor(async () => expect((await kept()).size).toBeGreaterThan(0));
    expect(JSON.stringify([...(await kept())])).not.toMatch(/R001-0002|L00kup/);
    expect([...(await kept()).values()].every(({ at }) => at % HOUR === 0)).toBe(true);
    expect(requests).toHaveLength(2);
    expect((await certification(NUMBER, 6 * HOUR)).status).toBe('revoked');
    expect(await certification(NUMBER, HOUR)).toMatchObject({ checkedAt: '2026-10-15T18:00:00.000Z' });
    expect(requests).toHaveLength(3);
  });

  test('the cache has a fixed size, and never gives one code the answer of another', async () => {
    const slots = new Map();
    const notes = { get: async (_, key) => slots.get(key), put: async (_, key, value) => void slots.set(key, value) };
    const cache = new AnswerCache({ storeId: 's', notes }, { id: 'x', keepHours: { found: 1, missing: 1 } });
    const questions = Array.from({ length: 2 * CACHE_SLOTS }, (_, n) => `q${n}`);
    for (const question of questions) await cache.put(question, { answer: question, at: 0 });
    expect(slots.size).toBeLessThanOrEqual(CACHE_SLOTS);
    const answers = await Promise.all(questions.map((question) => cache.get(question, 0)));
    expect(answers.filter((kept, n) => kept && kept.answer !== questions[n])).toEqual([]);
    expect(answers.filter(Boolean)).toHaveLength(slots.size);
  });
});
