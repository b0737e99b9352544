import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import * as invented from '../testing/overseas/invented.ts';
import * as publishers from '../testing/overseas/publishers.ts';
import { read } from '../testing/read.ts';
import { NO_REAL_DATA, shared } from '../testing/real-data.ts';
import { replay } from '../testing/replay.ts';
import { toCsv } from '../testing/spreadsheets.ts';
import { SOURCES } from './catalogue.ts';

const TODAY = '2026-10-15';
const DAY_MS = 86_400_000;

/** A run of the source on TODAY, or `days` after the run `before`. */
function run(id, answer, { before, days = 0, env } = {}) {
  return replay(
    SOURCES.find((source) => source.id === id),
    answer,
    {
      env: { HISTORY_YEARS: '2', ...env },
      now: Date.parse(`${TODAY}T03:00:00Z`) + days * DAY_MS,
      checkpoint: before?.checkpoint,
      items: before?.items,
    },
  );
}

const only = async (id, content) => (await read(id, content, 64)).items[0];

describe('eu-safety-gate', () => {
  const { gateAlert, gateReport } = invented;
  const alertWith = (more) => only('eu-safety-gate', gateReport(TODAY, [gateAlert(1, more)]));
  const reportsAsked = ({ requests }) => requests.slice(1).map(({ url }) => url.pathname.split('/').at(-1));
  const reports = {
    149: gateReport('2024-03-01', [gateAlert(1)]),
    10000005: gateReport('2026-02-06', [gateAlert(2)]),
    10000009: gateReport('2026-09-04', [gateAlert(3)]),
    10000031: gateReport('2026-10-09', [gateAlert(4)]),
  };

  test("follows the index's addresses, reads eight weeks again each run, and a year each month", async () => {
    const answer = publishers.safetyGate(reports);
    const before = await run('eu-safety-gate', answer);
    expect(reportsAsked(before)).toEqual(['10000031', '10000009', '10000005', '149']);
    expect(before.pages.flatMap(({ list }) => list ?? [])[0]).toEqual({ name: '10000031' });
    expect(reportsAsked(await run('eu-safety-gate', answer, { before, days: 1 }))).toEqual(['10000031', '10000009']);
    expect(reportsAsked(await run('eu-safety-gate', answer, { before, days: 30 }))).toEqual([
      '10000031',
      '10000009',
      '10000005',
    ]);
  });

  test('an alert that a later addendum withdraws is marked, whenever its own report is read', async () => {
    const addendum = { 10000032: gateReport(TODAY, [gateAlert(5)], 'Alert SR/000002/26 was withdrawn.') };
    const answer = publishers.safetyGate({ ...reports, ...addendum });
    const before = await run('eu-safety-gate', answer);
    const later = await run('eu-safety-gate', publishers.safetyGate(reports), { before, days: 30 });
    for (const { items } of [before, later]) {
      expect(items.filter((item) => item.withdrawn).map(({ id }) => id)).toEqual(['eu-safety-gate-SR-00002-26']);
    }
  });

  test('an old report that is gone is named and passed over, and a recent one is a failure', async () => {
    const without = (id) => (request) =>
      request.url.pathname.endsWith(id) ? undefined : publishers.safetyGate(reports)(request);
    const old = await run('eu-safety-gate', without('10000005'));
    expect(old).toMatchObject({
      error: undefined,
      items: { length: 3 },
      refused: [{ position: 'the report of 2026-02-06' }],
    });
    expect((await run('eu-safety-gate', without('10000031'))).error.message).toMatch(/HTTP 404/);
  });

  test('an index that leads to another host is not followed', async () => {
    const index =
      '<i><weeklyReport><publicationDate>09/10/2026</publicationDate><URL>https://other.example/1</URL></weeklyReport></i>';
    const { error, requests } = await run('eu-safety-gate', () => ({ body: index }));
    expect([error.kind, requests.length]).toEqual(['refused', 1]);
  });

  test('both serialisations give one record, and xsi:type decides nothing', async () => {
    const cdata = await alertWith('<name><![CDATA[Pip &amp; Wick ]]></name><batchNumber><![CDATA[]]></batchNumber>');
    const escaped = gateReport(TODAY, [gateAlert(1, '<name>Pip &amp;amp; Wick</name><batchNumber xsi:nil="true"/>')]);
    const typed = escaped.replace('<notifications>', '<notifications xsi:type="MotorVehicleContentDto">');
    expect(await only('eu-safety-gate', typed)).toEqual(cdata);
    expect(cdata.category).toBe('goods');
  });

  test("takes an alert's own date where it has one", async () => {
    expect((await alertWith('<publicationDate>06/10/2026</publicationDate>')).publishedAt).toBe('2026-10-06');
  });

  test.each([
    ['40000000000064000000000013', { barcodes: ['04000000000006', '04000000000013'] }],
    ['4 000000 000006', { barcodes: ['04000000000006'] }],
    ['X00PIPWICK1', { barcodes: undefined, otherCodes: ['X00PIPWICK1'] }],
    ['Not specified', { barcodes: undefined, otherCodes: undefined }],
  ])('reads the barcode field %s', async (field, codes) => {
    expect(await alertWith(`<barcode>${field}</barcode>`)).toMatchObject(codes);
  });

  test('an origin in either Korea leaves the notice an overseas one', async () => {
    for (const country of ['Republic of Korea', "Democratic People's Republic of Korea"]) {
      expect(await alertWith(`<countryOfOrigin>${country}</countryOfOrigin>`)).toMatchObject({
        scope: 'overseas',
        body: `Country of origin: ${country}`,
      });
    }
  });
});

describe('us-fda', () => {
  const { fdaRow } = invented;
  const rowWith = (changes) => only('us-fda', { results: [fdaRow(3, TODAY, changes)] });

  test('asks all three endpoints, with the range encoded once and the key once on every page', async () => {
    const rows = Array.from({ length: 1001 }, (_, index) => fdaRow(index, TODAY, { product_type: 'Devices' }));
    const { requests, error } = await run('us-fda', publishers.openFda(rows), { env: { OPENFDA_KEY: 'a-free-key' } });
    expect(error).toBeUndefined();
    expect(requests.slice(0, 4).map(({ url }) => url.pathname.split('/')[1])).toEqual([
      'food',
      'drug',
      'device',
      'device',
    ]);
    expect(requests[0].url.search).toContain('20260816+TO+20261021');
    expect(requests.every(({ query }) => query.api_key === 'a-free-key' && !query.skip)).toBe(true);
  });

  test('a row that reaches the API weeks after its date is still found (FDA/openfda#193)', async () => {
    const before = await run('us-fda', publishers.openFda([fdaRow(1, TODAY)]));
    const late = await run('us-fda', publishers.openFda([fdaRow(1, TODAY), fdaRow(2, '2026-09-02')]), {
      before,
      days: 7,
    });
    expect(late.items).toHaveLength(2);
  });

  test('a stalled load is a failure, though its rows are taken (FDA/openfda#182)', async () => {
    const { error, items } = await run('us-fda', publishers.openFda([fdaRow(3, '2026-09-02')], '2026-09-02'));
    expect([error.message, items.length]).toEqual(['openFDA has not updated its food data since 2026-09-02', 1]);
  });

  test('NOT_FOUND for days that had rows is a failure', async () => {
    const before = await run('us-fda', publishers.openFda([fdaRow(1, TODAY)]));
    expect((await run('us-fda', publishers.openFda([]), { before, days: 1 })).error.kind).toBe('shrunk');
  });

  test('pages that end short of the count are a failure', async () => {
    const json = { meta: { results: { total: 2 } }, results: [fdaRow(1, TODAY)] };
    expect((await run('us-fda', () => ({ json }))).error.message).toMatch(/1 rows short/);
  });

  test.each(['N/A', ''])(
    'a numbered row names the record that it was while its number was "%s"',
    async (recall_number) => {
      const { results } = await read('us-fda', { results: [fdaRow(3, TODAY, { recall_number }), fdaRow(3, TODAY)] });
      expect(results[1].provisionalId).toBe(results[0].item.id);
    },
  );

  test('a number is opaque, and its case does not matter', async () => {
    expect((await rowWith({ recall_number: 'h0042-2026' })).id).toBe('us-fda-H0042-2026');
  });

  test('gives both dates, and no remedy, image or page of its own making (FDA/openfda#137)', async () => {
    const item = await rowWith({ recall_initiation_date: '20260901', openfda: {} });
    expect(item).toMatchObject({ startedAt: '2026-09-01', publishedAt: TODAY, tags: [] });
    expect([item.remedy, item.imageUrl, item.sourceUrl]).toEqual([undefined, undefined, undefined]);
  });

  test.each([
    [{ product_description: 'Bars, UPC# 0 12345 67890 5' }, { barcodes: ['00012345678905'] }],
    [{ product_description: 'Bars, UPC 12345-67890' }, { barcodes: undefined, possibleBarcodes: ['00012345678905'] }],
    [
      { product_description: 'Bars, UPC 01234567890' },
      { possibleBarcodes: expect.arrayContaining(['00012345678905']) },
    ],
    [{ product_description: 'Pills, UPC 12345-6789-0' }, { barcodes: undefined, possibleBarcodes: undefined }],
    [{ openfda: { upc: ['0012345678905'] } }, { barcodes: undefined, possibleBarcodes: ['00012345678905'] }],
    [{ code_info: `UDI-DI: 00012345678905, serials ${'A1234, '.repeat(15_000)}` }, { barcodes: ['00012345678905'] }],
  ])('reads barcodes, case %#', async (changes, codes) => {
    expect((await read('us-fda', { results: [fdaRow(3, TODAY, changes)] }, 65_536)).items[0]).toMatchObject(codes);
  });

  test.skipIf(NO_REAL_DATA)("reads the device row of FDA's own documentation", async () => {
    const results = JSON.parse(readFileSync(shared('data/replies/us-fda/device_enforcement_docs_example.json')));
    expect(await only('us-fda', { results })).toMatchObject({ category: 'devices', publishedAt: '2012-08-15' });
  });
});

describe('us-cpsc', () => {
  const { cpscRow } = invented;

  test('its error row is tried again with smaller windows', async () => {
    const answer = publishers.cpsc([cpscRow(1, TODAY), cpscRow(2, '2026-09-05')]);
    const isWide = ({ RecallDateStart, RecallDateEnd }) =>
      Date.parse(RecallDateEnd) - Date.parse(RecallDateStart) > 40 * DAY_MS;
    const { error, items } = await run('us-cpsc', (request) =>
      isWide(request.query) ? { json: [{ RecallID: 0, Title: 'Error retrieving Recalls' }] } : answer(request),
    );
    expect([error, items.length]).toEqual([undefined, 2]);
  });

  test('a republished recall of the archive is found, and keeps its old date', async () => {
    const old = cpscRow(1, '2001-05-04', { RecallNumber: '01003a', LastPublishDate: `${TODAY}T00:00:00` });
    const { items, rows } = await run('us-cpsc', publishers.cpsc([old, cpscRow(2, '2002-01-01')]));
    expect(items).toMatchObject([{ id: 'us-cpsc-01003a', publishedAt: '2001-05-04' }]);
    // A misspelt parameter would have brought both rows in every window.
    expect(rows).toHaveLength(1);
  });

  test('an edit that moves no date is found by the monthly walk', async () => {
    const before = await run('us-cpsc', publishers.cpsc([cpscRow(1, '2025-05-04')]));
    const edited = publishers.cpsc([cpscRow(1, '2025-05-04', { Title: 'Edited' })]);
    expect((await run('us-cpsc', edited, { before, days: 30 })).items[0].title).toBe('Edited');
  });

  test('a reused RecallID and an expansion are records of their own, with models from the description', async () => {
    const expansion = cpscRow(2, TODAY, {
      RecallID: 2,
      Title: 'Pipwick Expands Recall',
      Description: 'Model PW-7.',
      Products: [{ Name: 'Stroller', Model: '' }],
      Retailers: [{ Name: 'Online from May to June for $20.' }],
      ProductUPCs: [{ UPC: '1234567890' }],
    });
    expect((await read('us-cpsc', [cpscRow(1, TODAY), expansion])).items).toMatchObject([
      { id: 'us-cpsc-261' },
      { id: 'us-cpsc-262', modelOrLot: 'Model PW-7.', maker: undefined, possibleBarcodes: ['00012345678905'] },
    ]);
  });
});

describe('ca-recalls', () => {
  test('an unchanged file is not sent again, and the whole file is one list', async () => {
    const answer = publishers.healthCanada([invented.canadaRow(1, null), invented.canadaRow(2, TODAY)]);
    const before = await run('ca-recalls', answer);
    expect(before.pages).toMatchObject([
      { list: { name: 'all notices' }, rows: [{ item: { publishedAt: TODAY } }, {}] },
    ]);
    expect(await run('ca-recalls', answer, { before })).toMatchObject({ error: undefined, pages: [] });
  });
});

test('absence means withdrawn only at Safety Gate', () => {
  const overseas = SOURCES.filter(({ id, live }) => !id.startsWith('kr-') && live?.absenceMeansWithdrawn);
  expect(overseas.map(({ id }) => id)).toEqual(['eu-safety-gate']);
});

describe('us-nhtsa', () => {
  const rowWith = (changes) => only('us-nhtsa', [invented.nhtsaRow(1, TODAY, changes)]);
  function line(campaign, model, year, more = []) {
    const cells = Array(29).fill('');
    Object.assign(cells, {
      0: '7',
      1: campaign,
      2: 'VOLTMOTH',
      3: model,
      4: year,
      7: 'Voltmoth',
      11: '91',
      15: '20261001',
    });
    cells[19] = 'The 2" bolt is loose. <A HREF=HTTP://WWW.EXAMPLE.ORG>More</A>';
    return [...cells, ...more].join('\t');
  }

  test('a row needs no component and no warnings (cyanheads/nhtsa-vehicle-safety-mcp-server#1)', async () => {
    expect(await rowWith({})).toMatchObject({
      title: 'Voltmoth Motors, Inc.: Roof May Detach',
      productName: '2025-2026 Glider 2.5 vehicles',
      category: 'vehicles',
      severity: undefined,
    });
  });

  test('"do not drive" leads the remedy, and a child seat is goods', async () => {
    expect(
      await rowWith({ do_not_drive: 'Yes', fire_risk_when_parked: 'No', corrective_action: 'See a dealer.' }),
    ).toMatchObject({
      severity: 'high',
      remedy: 'Do not drive until it is repaired.\nSee a dealer.',
    });
    expect((await rowWith({ nhtsa_id: '26C001000' })).category).toBe('goods');
  });

  test("the flat file's rows group by campaign, wherever they lie, without adding up the count", async () => {
    const lines = [
      line('26V001000', 'GLIDER', '2026'),
      line('26V002000', 'MOTH', '9999', ['a new column']),
      line('26V001000', 'GLIDER', '2025'),
      'not a row',
    ];
    const { results } = await read('us-nhtsa', `\uFEFF${lines.join('\r\n')}\r\n`);
    expect(results).toMatchObject([
      { position: 'line 4', refused: expect.stringContaining('flat file') },
      { rows: 2, item: { modelOrLot: 'VOLTMOTH GLIDER 2025 2026', body: expect.stringMatching(/affected: 91$/) } },
      { item: { modelOrLot: 'VOLTMOTH MOTH', hazard: 'The 2" bolt is loose. More', publishedAt: '2026-10-01' } },
    ]);
  });

  test.each([
    ['26V001000', ['2026', '2023'], [2023, 2026]],
    ['26V001000', ['2026', '9999'], undefined],
    ['26E001000', ['2026'], undefined],
  ])('the years of %s with %j are %j', async (number, years, spanned) => {
    const lines = years.map((year) => `${line(number, 'GLIDER', year)}\n`);
    expect((await only('us-nhtsa', lines.join(''))).vehicleYears).toEqual(spanned);
  });

  test('the flat file gives the same records after a trip through Excel', async () => {
    const lines = [line('26V001000', 'GLIDER', '2026'), line('26V002000', 'MOTH', '2025')];
    const saved = toCsv(
      [lines[0], '\t\t', lines[1]].map((text) => text.split('\t')),
      '\t',
    );
    const { items } = await read('us-nhtsa', lines.join('\n'));
    expect(await read('us-nhtsa', saved.replaceAll('\r\n', '\r'))).toMatchObject({ items, refused: [] });
  });

  test.each([
    ['PK\x03\x04', /Unzip it/],
    // The look-up by vehicle writes its dates day first, so it must not pass for the data set.
    [{ Count: 1, results: [{ ReportReceivedDate: '03/08/2020' }] }, /JSON of another kind/],
  ])('refuses %j', (content, cause) => expect(read('us-nhtsa', content)).rejects.toThrow(cause));

  test.skipIf(NO_REAL_DATA)('reads the real flat file', async () => {
    const { results } = await read(
      'us-nhtsa',
      readFileSync(shared('data/replies/us-nhtsa/FLAT_RCL_POST_2010_excerpt.tsv')),
      4096,
    );
    expect(results.map(({ item }) => item.id)).toEqual(['us-nhtsa-26V481000', 'us-nhtsa-26V421000']);
    expect(results[1].item.title).toMatch(/LIGHTING, HEADLIGHTS$/);
    expect(results[0].rows + results[1].rows).toBe(41);
  });
});

describe('fr-rappelconso', () => {
  const { rappelRow } = invented;
  const rowWith = (changes) => only('fr-rappelconso', { results: [rappelRow(1, TODAY, changes)] });

  test.each([
    ['a number that lost its zeros', { gtin: 12345678905 }, { barcodes: ['00012345678905'] }],
    ['the placeholder 0', { gtin: 0 }, { barcodes: undefined, otherCodes: undefined }],
    [
      'empty slots',
      { identification_produits: '4000000000006$tous les lots$non concerné$$' },
      { barcodes: ['04000000000006'], modelOrLot: '4000000000006 · tous les lots' },
    ],
    [
      'a lot that passes the check',
      { identification_produits: '$40000008$$$' },
      { barcodes: undefined, modelOrLot: '40000008' },
    ],
    [
      'the array, with a lot first and a bar inside an element',
      { identification_produits: ['40000008', 'date limite de consommation', '2026-06-27|4000000000006', 'b7'] },
      {
        barcodes: ['04000000000006'],
        possibleBarcodes: ['00000040000008'],
        modelOrLot: '4000000000006 · b7\n40000008 · date limite de consommation · 2026-06-27',
      },
    ],
    ['no brand', { marque_produit: 'sans marque' }, { maker: undefined, title: 'tomme 1', language: 'fr' }],
    [
      'lists',
      {
        liens_vers_les_images: 'https://rappel.conso.gouv.fr/a.jpg|https://rappel.conso.gouv.fr/b.jpg',
        distributeurs: 'a¤b¤',
      },
      { imageUrl: 'https://rappel.conso.gouv.fr/a.jpg', body: 'Distributeurs: a, b' },
    ],
    [
      'a cosmetic',
      { categorie_produit: 'hygiène-beauté', sous_categorie_produit: 'cosmétiques' },
      { category: 'cosmetics' },
    ],
    ['a car', { categorie_produit: 'automobiles et moyens de déplacement' }, { category: 'vehicles' }],
  ])('reads %s', async (_, changes, expected) => expect(await rowWith(changes)).toMatchObject(expected));

  test("a notice's rows are one record, also across two pages", async () => {
    const others = Array.from({ length: 99 }, (_, index) => rappelRow(index + 2, TODAY));
    const rows = [4000000000006, 4000000000013].map((gtin) => rappelRow(1, '2026-10-14', { gtin }));
    const { items } = await run('fr-rappelconso', publishers.rappelConso([...others, ...rows]));
    expect(items.at(-1).barcodes).toEqual(['04000000000006', '04000000000013']);
  });

  test('an amended version, with its new id and date, replaces the first', async () => {
    const rows = [rappelRow(1, '2026-06-20'), rappelRow(1, TODAY, { id: 77, numero_version: 2, libelle: 'amended' })];
    expect((await run('fr-rappelconso', publishers.rappelConso(rows))).items).toMatchObject([
      { productName: 'amended' },
    ]);
    expect((await read('fr-rappelconso', rows)).results).toMatchObject([{ rows: 2, item: { productName: 'amended' } }]);
  });

  test('a window with more rows than the service pages through is halved', async () => {
    const answer = publishers.rappelConso([rappelRow(1, TODAY), rappelRow(2, '2026-10-02')]);
    const { items, error } = await run('fr-rappelconso', (request) => {
      const { json } = answer(request);
      return { json: { ...json, total_count: json.total_count > 1 ? 12_000 : json.total_count } };
    });
    expect([error, items.length]).toEqual([undefined, 2]);
  });
});

describe('uk-fsa', () => {
  const { fsaAlert } = invented;

  test("a single alert's reply, with objects for links and repeated labels, gives the record of the list", async () => {
    const listed = fsaAlert(1, TODAY, { problem: [{ riskStatement: 'Milk.', allergen: [{ label: 'Milk' }] }] });
    const single = {
      ...listed,
      alertURL: { '@id': listed.alertURL },
      type: listed.type.toReversed().map((type) => ({ '@id': type })),
      problem: { riskStatement: 'Milk.', allergen: { label: ['Milk', 'Milk'] } },
      status: { label: ['Published', 'Published'] },
    };
    const expected = await only('uk-fsa', { items: [listed] });
    expect(expected).toMatchObject({ tags: ['Milk'], sourceUrl: listed.alertURL, modelOrLot: 'Oat Bar 1; Batch: L7' });
    expect([await only('uk-fsa', { items: single }), await only('uk-fsa', { items: [single] })]).toEqual([
      expected,
      expected,
    ]);
  });

  test('an update is a record of its own, and an alert with no recall is a warning', async () => {
    const update = fsaAlert(1, TODAY, { notation: 'FSA-FAFA-1-2026-update-1', title: 'Oatling is unsafe', type: [] });
    expect(await only('uk-fsa', { items: [update] })).toMatchObject({
      id: 'uk-fsa-FSA-FAFA-1-2026-update-1',
      noticeKind: 'warning',
    });
  });

  test('an old alert that is withdrawn far down the list is found by its change', async () => {
    const alerts = Array.from({ length: 200 }, (_, index) =>
      fsaAlert(index, index < 199 ? '2026-05-01' : '2020-01-01'),
    );
    const before = await run('uk-fsa', publishers.foodAlerts(alerts));
    Object.assign(alerts[199], { modified: '2026-10-16T00:00:00Z', status: { label: 'Withdrawn' } });
    const { items, requests } = await run('uk-fsa', publishers.foodAlerts(alerts), { before, days: 2 });
    expect([items.filter((item) => item.withdrawn).length, requests.length]).toEqual([1, 2]);
  });
});

describe('uk-opss', () => {
  const { opssNotice } = invented;
  const noticeWith = (changes) => only('uk-opss', opssNotice(1, TODAY, changes));

  test("takes models and barcodes from the page's table, whichever rows it has", async () => {
    const table = [
      ['Model', 'PW-1 &amp; PW-2'],
      ['Batches', 'Not known'],
      ['Barcode', '4000000000006<br>4000000000013'],
    ];
    expect(await noticeWith({ table })).toMatchObject({
      productName: 'Pipwick Lamp',
      maker: undefined,
      modelOrLot: 'PW-1 & PW-2',
      barcodes: ['04000000000006', '04000000000013'],
      body: 'Type: Lighting',
      hazard: 'It overheats.',
      withdrawn: undefined,
    });
  });

  test('tells a report from a recall, and sees a withdrawal', async () => {
    const report = (...measures) => ({
      metadata: { product_alert_type: 'product-safety-report', product_measure_type: measures },
    });
    expect((await noticeWith(report('import-rejected-at-border'))).noticeKind).toBe('sales-ban');
    expect((await noticeWith(report('warning-consumers-of-the-risks'))).noticeKind).toBe('warning');
    expect((await noticeWith({ withdrawn_notice: { explanation: 'Issued in error' } })).withdrawn).toBe(true);
  });

  test('fetches the pages of new and amended notices only', async () => {
    const before = await run('uk-opss', publishers.govUk([opssNotice(1, '2026-09-01'), opssNotice(2, '2026-09-02')]));
    const amended = opssNotice(2, '2026-09-02', {
      public_updated_at: '2026-10-16T00:00:00Z',
      table: [['Model', 'PW-9']],
    });
    const notices = [opssNotice(1, '2026-09-01'), amended, opssNotice(3, '2026-09-03')];
    const { requests, rows } = await run('uk-opss', publishers.govUk(notices), { before, days: 2 });
    expect(requests.slice(1).map(({ url }) => url.pathname.at(-1))).toEqual(['2', '3']);
    expect(rows).toMatchObject([{ item: { modelOrLot: 'PW-9' } }, {}, { summary: true }]);
  });

  test('a link that leaves its path is refused', async () => {
    const { refused } = await read('uk-opss', { results: [{ title: 'Pipwick', link: '/a/../../b' }] });
    expect(refused).toHaveLength(1);
  });
});

describe('au-accc', () => {
  const itemWith = (options) => read('au-accc', invented.acccFeed([invented.acccItem(1, TODAY, options)]), 64);

  test('takes its fields from the blocks of escaped HTML, and the firm from under Contact', async () => {
    const blocks = {
      'product-desc': '<p>Models:</p><ul><li>PW-1</li><li>PW-2, barcode 4000000000006</li></ul>',
      'product-defects': '<p>A loose wire.</p>',
      hazards: '<p>Fire.</p>',
      'consumer-action': '<p>Stop using it.</p><h3>Contact</h3><p>Pipwick Pty Ltd<br>Email: care@pipwick.example</p>',
    };
    expect((await itemWith({ blocks })).items[0]).toMatchObject({
      id: 'au-accc-guid-1',
      publishedAt: TODAY,
      modelOrLot: 'Models:\nPW-1\nPW-2, barcode 4000000000006',
      barcodes: ['04000000000006'],
      hazard: 'Fire.\nA loose wire.',
      remedy: 'Stop using it.',
      maker: 'Pipwick Pty Ltd',
      imageUrl: 'https://www.productsafety.gov.au/lamp.png?itok=a&w=1',
    });
  });

  test('takes no phone number for the firm, and refuses an item whose blocks it does not know', async () => {
    const blocks = { hazards: 'Fire.', 'consumer-action': '<h3>Contact</h3><p>Phone 1800 000 000</p>' };
    expect((await itemWith({ blocks })).items[0].maker).toBeUndefined();
    expect((await itemWith({ blocks: { renamed: 'Fire.' } })).refused).toHaveLength(1);
  });
});
