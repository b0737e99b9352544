import { describe, expect, test } from 'vitest';
import { read } from '../testing/read.ts';

// Excel's "CSV UTF-8". The real files' CP949 is covered below and by the tests on them.
const csv = (...lines) => `\uFEFF${lines.join('\r\n')}`;

describe('kr-kotsa', () => {
  const HEADER = '제작자,차명,생산기간(부터),생산기간(까지),리콜개시일,리콜사유';
  const row = (model, day = '2030-01-05') => `한별자동차,${model},2029-01-01,2029-02-01,${day},"제동 장치, 오류"`;

  test('groups models into one recall, whose id depends on neither their order nor their number', async () => {
    const { results, items, refused } = await read(
      'kr-kotsa',
      csv('리콜 현황,,,,,', HEADER, row('E7'), ',,,,,', row('E5', '2030. 1. 5.'), row('E9', '어느 날')),
    );
    expect(items).toMatchObject([{ title: 'E5 등 2개 차종', productName: 'E5, E7', hazard: '제동 장치, 오류' }]);
    expect(results.at(-1).rows).toBe(2);
    expect(refused).toMatchObject([{ position: 'line 6' }]);
    expect((await read('kr-kotsa', csv(HEADER, row('E5')))).items[0].id).toBe(items[0].id);
  });

  test('gives the years of production only if every model has both its days', async () => {
    const yearsWith = async (from, to) =>
      (await read('kr-kotsa', csv(HEADER, row('E5'), row('E7').replace('2029-01-01,2029-02-01', `${from},${to}`))))
        .items[0].vehicleYears;
    expect(await yearsWith('2026-05-01', '2026-05-01')).toEqual([2026, 2029]);
    expect(await yearsWith('', '2026-05-01')).toBeUndefined();
  });

  test('reads the syllables that CP949 adds to EUC-KR', async () => {
    const header = Buffer.from(
      'c1a6c0dbc0da2cc2f7b8ed2cbbfdbbeab1e2b0a328bacec5cd292cbbfdbbeab1e2b0a328b1eec1f6292cb8aec4ddb0b3bdc3c0cf2cb8aec4ddbbe7c0af',
      'hex',
    );
    const bytes = Buffer.concat([
      header,
      Buffer.from('\nA,'),
      Buffer.from('8c63b9e6', 'hex'),
      Buffer.from(',,,2030-01-05,B'),
    ]);
    expect((await read('kr-kotsa', bytes)).items[0].title).toBe('똠방');
  });

  test('names a missing column', async () => {
    await expect(read('kr-kotsa', csv(HEADER.replace(',리콜사유', '')))).rejects.toThrow(/columns 리콜사유/);
  });
});

describe('kr-kats', () => {
  const HEADER =
    '인증번호,모델명,제품명,브랜드명,사업자구분,법정제품분류,리콜종류,리콜사업자명,제조국가명,제조사명,제조사국가명,리콜방법,위해유형,안전성조사명,등록일';
  const row = (hazard) =>
    `cb999r001-0001<br>(인증모델:DD),도담블록,완구,도담,수입,어린이>완구,명령에따른리콜,도담토이,,,,교환수거환불,${hazard},1차,2030-01-05`;

  test('keeps its id when amended, and keeps rows that differ only in other columns', async () => {
    const { items } = await read('kr-kats', csv(HEADER, row('질식'), row('감전')));
    expect(items[0]).toMatchObject({ certNumbers: ['CB999R001-0001'], remedy: '교환, 수거, 환불', maker: '도담토이' });
    expect(items[1].id).not.toBe(items[0].id);
    expect((await read('kr-kats', csv(HEADER, row('낙상')))).items[0].id).toBe(items[0].id);
  });

  test('repairs a row that was split at a comma', async () => {
    const { items } = await read(
      'kr-kats',
      csv(HEADER, 'B999R001-20001,둥실조끼(XL,파랑),구명복,,수입,,명령에따른리콜,,,,,질식,4차,2030-01-05'),
    );
    expect(items).toMatchObject([{ productName: '구명복', modelOrLot: '둥실조끼(XL, 파랑)', maker: undefined }]);
  });
});

describe('kr-consumer24', () => {
  const reply = (inner) =>
    `<ns2:selectCntntsForOpenAPIResponse xmlns:ns2="x">${inner}</ns2:selectCntntsForOpenAPIResponse>`;
  const one = async (fields) => {
    const content = Object.entries({ recallSn: 'RCLL_1', productNm: '한별 E5', ...fields }).map(
      ([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`,
    );
    return (
      await read(
        'kr-consumer24',
        reply(`<channel><return><code>00</code><content>${content.join('')}</content></return></channel>`),
      )
    ).items[0];
  };

  test('strips known tags only, and takes etcInfo for a remedy only on vehicles', async () => {
    expect(
      await one({ cntntsId: '0301', shrtcomCn: '<p>결함</p><p><대상 차량></p>', etcInfo: '<p>교환 </p>' }),
    ).toMatchObject({ hazard: '결함\n<대상 차량>', remedy: '교환', publishedAt: null });
    expect(
      await one({
        cntntsId: '0101',
        etcInfo: '브랜드명: -',
        recallProcssInfo: '인증번호: CB999R001-0001',
        stdBrcd: '-',
      }),
    ).toMatchObject({ remedy: undefined, certNumbers: ['CB999R001-0001'] });
  });

  test('sorts an overseas row by its words, and takes no country for a maker', async () => {
    expect(await one({ cntntsId: '0501', productNm: '장난감 자동차', makr: '중국' })).toMatchObject({
      scope: 'overseas',
      category: 'goods',
      maker: undefined,
    });
  });

  test('code 30 is no rows, and any other an error', async () => {
    expect((await read('kr-consumer24', reply('<return><code>30</code></return>'))).results).toEqual([]);
    await expect(read('kr-consumer24', reply('<return><code>50</code></return>'))).rejects.toThrow(/code 50/);
  });
});

describe('kr-foodsafety', () => {
  test("keeps the firm's collection plan out of the remedy", async () => {
    const row = {
      RTRVLDSUSE_SEQ: '1',
      PRDTNM: '들녘 땅콩',
      CRET_DTM: '2030-01-05 18:59:46.24',
      RTRVLPLANDOC_RTRVLMTHD: '거래처 수거',
      MNFDT: '데이터없음',
      DISTBTMLMT: '(소비기한) 2031.8.13',
      BRCDNO: 'R000000000001',
    };
    const [item] = (await read('kr-foodsafety', { I0490: { row: [row], RESULT: { CODE: 'INFO-000' } } })).items;
    expect(item).toMatchObject({
      publishedAt: '2030-01-05',
      modelOrLot: '(소비기한) 2031.8.13',
      otherCodes: ['R000000000001'],
    });
    expect(item.remedy).toBeUndefined();
  });

  test('INFO-200 is no rows, and any other code an error', async () => {
    expect((await read('kr-foodsafety', { I0490: { RESULT: { CODE: 'INFO-200' } } })).results).toEqual([]);
    await expect(read('kr-foodsafety', { RESULT: { CODE: 'ERROR-503' } })).rejects.toThrow(/ERROR-503/);
  });
});

describe('content', () => {
  const line = {
    id: 'a',
    type: 'recall',
    title: '땅콩',
    category: 'food',
    sourceBody: '기관',
    scope: 'domestic',
    productName: '땅콩',
    remedy: null,
    barcodes: ['8801234567893', '1234567890', '123'],
  };

  test('reads its own output unchanged', async () => {
    const { items } = await read('content', `\uFEFF${JSON.stringify(line)}\r\n\r\n`);
    expect(items[0]).toMatchObject({
      sourceId: 'content',
      publishedAt: null,
      barcodes: ['08801234567893'],
      otherCodes: ['1234567890', '123'],
    });
    expect(JSON.stringify((await read('content', JSON.stringify(items[0]))).items)).toBe(JSON.stringify(items));
  });

  test('names the line and the field', async () => {
    const lines = [
      '{',
      JSON.stringify({ ...line, category: 'toys' }),
      JSON.stringify({ ...line, sourceUrl: 'javascript:alert(1)' }),
      JSON.stringify({ ...line, sourceId: 'sample' }),
    ];
    const { refused } = await read('content', lines.join('\n'));
    expect(refused.map(({ position, refused: why }) => `${position} ${why.split(' ')[0]}`)).toEqual([
      'line 1 it',
      'line 2 category',
      'line 3 sourceUrl',
      'line 4 sourceId',
    ]);
  });
});
