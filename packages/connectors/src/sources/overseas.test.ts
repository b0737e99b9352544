import { describe, expect, test } from 'vitest';
import { read } from '../testing/read.ts';

describe('eu-safety-gate', () => {
  const measure = (name) =>
    `Type of economic operator taking notified measure(s): OtherCategory of measure(s): ${name}Date of entry into force: Unknown`;
  const alert = (number, more) =>
    `<notifications><caseNumber>${number}</caseNumber><product>Soft toy</product>${more}</notifications>`;
  const report = (addendum, ...alerts) =>
    `<Safety-Gate><report_date>03/02/2030</report_date><report_addendum>${addendum}</report_addendum>${alerts.join('')}</Safety-Gate>`;

  test('reads the day first, decodes entities in CDATA, and tells a recall from a ban', async () => {
    const { items } = await read(
      'eu-safety-gate',
      report(
        '',
        alert(
          'SR/00001/30',
          `<brand><![CDATA[Pip &amp; Wick ]]></brand><category>Motor vehicles</category><measures>${measure('Stop of sales')}${measure('Recall of the product from end users')}</measures>`,
        ),
        alert(
          'SR/00002/30',
          `<batchNumber>Unknown</batchNumber><measures>${measure('Import rejected at border')}</measures>`,
        ),
        alert('SR/00003/30', `<measures>${measure('Warning consumers of the risks')}</measures>`),
      ),
    );
    expect(items[0]).toMatchObject({
      id: 'eu-safety-gate-SR-00001-30',
      publishedAt: '2030-02-03',
      maker: 'Pip & Wick',
      category: 'vehicles',
      remedy: 'Stop of sales\nRecall of the product from end users',
    });
    expect(items.map(({ noticeKind }) => noticeKind)).toEqual(['recall', 'sales-ban', 'warning']);
    expect(items[1].modelOrLot).toBeUndefined();
  });

  test('withdraws what the addendum names, and not what that duplicates', async () => {
    const addendum =
      'Notification SR/00001/30 has been withdrawn as a duplication of SR/00002/30.Notification SR/000009/30 was withdrawn.';
    const { items, results } = await read(
      'eu-safety-gate',
      report(addendum, alert('SR/00001/30', ''), alert('SR/00002/30', '')),
    );
    expect(items.map(({ withdrawn }) => withdrawn)).toEqual([true, undefined]);
    expect(results.at(-1)).toEqual({ withdraws: 'eu-safety-gate-SR-00009-30' });
  });

  test.each([
    ['<html><body>Blocked</body></html>', /its root is <html>/],
    [report('', alert('SR/00001/30', '')).slice(0, -20), /cut short/],
    ['{"a":1}', /not XML/],
    [`<Safety-Gate>${'<a>'.repeat(40)}`, /nests deeper/],
  ])('refuses %s', (text, cause) => expect(read('eu-safety-gate', text)).rejects.toThrow(cause));
});

describe('us-fda', () => {
  const row = {
    recall_number: 'F-0001-2030',
    event_id: '1',
    product_type: 'Food',
    product_description: 'Oatling bars',
    report_date: '20300206',
    status: 'Terminated',
  };

  test('keeps a row with no number, drops a mistyped year, and takes Terminated for no withdrawal', async () => {
    const { items } = await read('us-fda', {
      meta: { results: { total: 2 } },
      results: [
        { ...row, recall_initiation_date: '02121207', classification: 'Class I' },
        { ...row, recall_number: 'N/A' },
      ],
    });
    expect(items[0]).toMatchObject({
      id: 'us-fda-F-0001-2030',
      publishedAt: '2030-02-06',
      severity: 'high',
      startedAt: undefined,
    });
    expect(items[0].withdrawn).toBeUndefined();
    expect(items[1].id).toMatch(/^us-fda-1-[0-9a-f]{16}$/);
  });

  test('refuses a bad row by its position, and reads on', async () => {
    const { items, refused } = await read('us-fda', { results: [null, { ...row, report_date: '20301345' }, row] });
    expect(refused.map(({ position }) => position)).toEqual(['record 1', 'record 2']);
    expect(items).toHaveLength(1);
  });

  test('only NOT_FOUND means no rows', async () => {
    expect((await read('us-fda', { error: { code: 'NOT_FOUND' } })).results).toEqual([]);
    await expect(read('us-fda', { error: { code: 'SERVER_ERROR' } })).rejects.toThrow(/SERVER_ERROR/);
  });

  test.each([
    ['[]', /JSON of another kind/],
    ['', /empty/],
    ['{"results":[{"a":', /cut short/],
    ['<xml/>', /not valid JSON/],
    [Buffer.from('\uFEFF{}', 'utf16le'), /not UTF-8/],
    ['['.repeat(40), /nests deeper/],
  ])('refuses %s', (text, cause) => expect(read('us-fda', text)).rejects.toThrow(cause));
});

describe('us-cpsc', () => {
  test('keys on the recall number, and falls back from maker to importer', async () => {
    const row = {
      RecallID: 5,
      RecallNumber: '30001',
      RecallDate: '2030-01-02T00:00:00',
      Title: 'Pipwick Recalls Strollers',
      Manufacturers: [],
      Importers: [{ Name: 'Pipwick LLC, of Nowhere, Ohio' }],
    };
    expect((await read('us-cpsc', [row])).items).toMatchObject([
      { id: 'us-cpsc-30001', maker: 'Pipwick LLC', publishedAt: '2030-01-02' },
    ]);
  });

  test('its fake row is an error', () =>
    expect(read('us-cpsc', [{ RecallID: 0, Title: 'Error retrieving Recalls' }])).rejects.toThrow(
      /error from the CPSC/,
    ));
});

describe('ca-recalls', () => {
  const one = async (row) =>
    (
      await read(
        'ca-recalls',
        `\uFEFF${JSON.stringify([{ NID: '1', Title: 'Pipwick', 'Last updated': null, Archived: '1', ...row }])}`,
      )
    ).items[0];

  test.each([
    ['TC', 'SUV', 'Pipwick', 'vehicles'],
    ['TC', 'Child Car Seat', 'Pipwick', 'goods'],
    ['CFIA', 'Other', 'Pipwick', 'food'],
    ['Consumer product safety', 'Beauty and personal care', 'Pipwick shampoo', 'cosmetics'],
    ['Consumer product safety', 'Beauty and personal care', 'Pipwick hair dryer', 'goods'],
    ['Marketed health products', 'Medical devices', 'Pipwick', 'devices'],
    ['Communications and Public Affairs Branch', 'Natural health products', 'Pipwick', 'medicines'],
  ])('%s, %s, %s is %s', async (Organization, Category, Title, category) => {
    expect((await one({ Organization, Category, Title })).category).toBe(category);
  });

  test('a vehicle with no make gets a useful title, and no guessed date', async () => {
    const item = await one({
      Organization: 'TC',
      Title: 'Transport Canada Recall - 2030001 - ',
      Product: 'SUV recalled by ',
      Issue: 'Brakes',
    });
    expect(item).toMatchObject({ title: 'SUV: Brakes', maker: undefined, publishedAt: null, withdrawn: undefined });
  });

  test('tells a cancelled recall from a cancellous screw, and an advisory from a recall', async () => {
    expect([
      (await one({ Title: ' Recall Cancelled ' })).withdrawn,
      (await one({ Title: 'Cancellous screw' })).withdrawn,
    ]).toEqual([true, undefined]);
    expect((await one({ Organization: 'Marketed health products', Title: 'New safety information' })).noticeKind).toBe(
      'warning',
    );
  });

  test('parts advice that has run together', async () => {
    expect((await one({ 'What you should do': 'Check your&nbsp;pantryDo not eat it' })).remedy).toBe(
      'Check your pantry\nDo not eat it',
    );
  });
});
