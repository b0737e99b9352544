import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { replay } from '../testing/replay.ts';
import { toXlsx } from '../testing/spreadsheets.ts';
import { parseFeeds } from './feeds-file.ts';

const START = ['name: 한별시', 'url: https://hanbyeol.example/notices/feed'];
const fileOf = (...lines) => `hanbyeol:\n${lines.map((line) => `  ${line}\n`).join('')}`;
const parse = (text) => parseFeeds(text, 'feeds.yaml', ['us-fda']);
const feed = (...lines) => parse(fileOf(...START, ...lines))[0];
const rss = (...items) => ({
  body: `<rss version="2.0"><channel><title>공고</title>${items.map((item) => `<item>${item}</item>`).join('')}</channel></rss>`,
});

describe('the file', () => {
  const RSS = [...START, 'format: rss', 'category: goods'];

  test.each([
    [fileOf(...RSS, 'catgory: food'), /^feeds.yaml, line 6: hanbyeol.catgory is not known here/],
    [fileOf(...RSS.slice(1)), /line 1: hanbyeol.name is missing/],
    [fileOf(...RSS.with(2, 'format: html')), /line 4: hanbyeol.format must be one of rss, atom/],
    [fileOf(...RSS.with(3, 'category: travel')), /line 5: .* of a recall must be/],
    [fileOf(...RSS.with(1, 'url: file:///notices')), /line 3: .* http or https/],
    [fileOf(...RSS, 'fields:', '  maker: firm'), /line 7: hanbyeol.fields.maker must be one of id, title/],
    [fileOf(...RSS, 'values:', '  category:', '    완구: toys'), /line 8: .*완구 must be one of food/],
    [fileOf(...RSS, 'everyMinutes: 1'), /from 10 to/],
    [fileOf(...RSS, 'absenceMeansWithdrawn: true'), /needs "wholeList: true"/],
    [fileOf(...RSS, 'key: { env: DATABASE_URL, query: k }'), /starts with FEED_/],
    [fileOf(...RSS, 'imageHosts: *.example.org'), /quotation marks/],
    [fileOf(...RSS).repeat(2), /line 6: Map keys must be unique/],
    [fileOf(...RSS).replace('hanbyeol', 'us-fda'), /built-in/],
    [fileOf(...RSS).replace('  format', '\tformat'), /line 4: Tabs/],
    ['- name: 한별시', /each feed's id/],
    ['hanbyeol:', /hanbyeol must have settings/],
  ])('names its problem (%#)', (text, problem) => expect(() => parse(text)).toThrow(problem));

  test.each([
    'url: https://a.example/?serviceKey=SECRET',
    'url: https://me:SECRET@a.example',
    'key: SECRET',
    'key: { env: SECRET }',
  ])('refuses %s without repeating it', (line) => {
    const text = fileOf(...RSS.filter((each) => each.slice(0, 4) !== line.slice(0, 4)), line);
    expect(() => parse(text)).toThrow(/^(?!.*SECRET).*line 5|line 6(?!.*SECRET)/s);
  });

  test('may be empty, and feeds may share settings', () => {
    expect(parse('# none yet\n')).toEqual([]);
    const text = `${fileOf(...RSS).replace(':', ': &city')}dodam:\n  <<: *city\n  name: { ko: 도담군, en: Dodam }\n`;
    expect(parse(text)[1]).toMatchObject({ id: 'dodam', publisher: { en: 'Dodam' }, live: { everyMinutes: 180 } });
  });

  test('any damage is either harmless or reported with the name of the file', () => {
    const text = fileOf(...RSS, 'key: { env: FEED_A, query: k }');
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(5), fc.string({ maxLength: 3 }), (at, cut, typed) => {
        try {
          parse(text.slice(0, at) + typed + text.slice(at + cut));
        } catch (error) {
          expect(error.message).toMatch(/^feeds\.yaml[,:] /);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('RSS', () => {
  const notice = (session) => `<title>도담 블록 리콜</title><link>/view.do;jsessionid=${session}?no=7&amp;b=1</link>
    <pubDate>Fri, 04 Jan 2030 23:30:00 GMT</pubDate><category>알림</category><category>먹거리</category>
    <description><![CDATA[<p>바코드: 8809999000013</p><p>CB999R001-0001</p><img alt="" src="/7.jpg">]]></description>`;

  test('a notice becomes a recall that its codes find, under an id that outlasts the visit', async () => {
    const source = feed('format: rss', 'category: goods');
    const { items } = await replay(source, () => rss(notice('A')));
    expect(items).toMatchObject([
      {
        sourceId: 'hanbyeol',
        sourceBody: '한별시',
        productName: '도담 블록 리콜',
        publishedAt: '2030-01-05',
        sourceUrl: 'https://hanbyeol.example/view.do?no=7&b=1',
        imageUrl: 'https://hanbyeol.example/7.jpg',
        barcodes: ['08809999000013'],
        certNumbers: ['CB999R001-0001'],
      },
    ]);
    expect((await replay(source, () => rss(notice('B')))).items).toEqual(items);
  });

  test('keeps the titles that are wanted, and takes a category from the words of the feed', async () => {
    const source = feed(
      'format: rss',
      'titleHas: [리콜, 회수]',
      'fields: { category: categories }',
      'values: { category: { 먹거리: food, "*": goods } }',
    );
    const { items } = await replay(source, () =>
      rss(notice('A'), '<title>채용 공고</title>', '<title>물병 회수</title>'),
    );
    expect(items.map(({ category }) => category)).toEqual(['food', 'goods']);
  });

  test("an article's text is not taken for Markdown", async () => {
    const source = feed('format: Atom', 'type: safety', 'category: travel');
    const { items } = await replay(source, () => rss('<title>안내</title><description>2*3*4 [a](b)</description>'));
    expect(items[0].body).toBe('2\\*3\\*4 \\[a\\](b)');
  });

  test('an error page is a failure', async () => {
    const { error } = await replay(feed('format: rss', 'category: goods'), () => ({ body: '<html>점검 중</html>' }));
    expect(error.message).toMatch(/not an RSS or Atom feed/);
  });
});

describe('a paged service with a key', () => {
  const settings = (format, rows) => [
    `format: ${format}`,
    'category: food',
    `rows: ${rows}`,
    'success: { field: response.header.resultCode, is: 00 }',
    'pageParameter: pageNo',
    'key: { env: FEED_HANBYEOL, query: serviceKey }',
    'fields: { id: NO, productName: NAME, publishedAt: DAY }',
  ];
  const source = feed(...settings('json', 'response.body.items.item'));
  const env = { FEED_HANBYEOL: 'a%2Bb%3D' };
  const row = (number) => ({ NO: `가-${number}`, NAME: `젤리 ${number}`, DAY: '20300105', sourceId: 'us-fda' });
  const reply = (items, resultCode = '00') => ({ json: { response: { header: { resultCode }, body: { items } } } });

  test('is read to its end, through a page of one record and an empty one', async () => {
    const pages = [{ item: [row(3), row(2)] }, { item: row(1) }, ''];
    const { items, requests, error } = await replay(source, ({ query }) => reply(pages[query.pageNo - 1]), { env });
    expect(error).toBeUndefined();
    expect(items.map(({ title, sourceId }) => `${title} ${sourceId}`)).toEqual(
      [3, 2, 1].map((n) => `젤리 ${n} hanbyeol`),
    );
    expect(requests[0].query.serviceKey).toBe('a+b=');
  });

  test('takes a 404 for the end of the list, except on the first page', async () => {
    const onePage = ({ query }) => (query.pageNo === '1' ? reply({ item: [row(1)] }) : undefined);
    expect(await replay(source, onePage, { env })).toMatchObject({ error: undefined, items: [{ title: '젤리 1' }] });
    expect((await replay(source, () => undefined, { env })).error.message).toMatch(/HTTP 404/);
  });

  test('stops where the service ignores the page number', async () => {
    expect((await replay(source, () => reply({ item: [row(1)] }), { env })).requests).toHaveLength(2);
  });

  test.each([
    [reply({ item: [] }, '30'), /resultCode "30"/],
    [{ json: { error: 'busy' } }, /with no response.header.resultCode/],
    [reply({ list: [row(1)] }), /JSON of another kind/],
    [reply({ item: [{ ...row(1), NO: undefined }] }), /no record has "NO"/],
    [reply({ item: [{ ...row(1), NAME: undefined }] }), /none of its rows is a record/],
  ])('fails on an error or a changed shape (%#)', async (answer, cause) => {
    expect((await replay(source, () => answer, { env })).error.message).toMatch(cause);
  });

  test('gives the same records as XML', async () => {
    const xml = (code) => ({
      body: `<response><resultCode>${code}</resultCode><item><NO>가-1</NO><NAME>젤리 1</NAME><DAY>20300105</DAY></item></response>`,
    });
    const twin = feed(...settings('xml', 'response.item'));
    const { items } = await replay(source, () => reply({ item: [row(1)] }), { env });
    expect((await replay(twin, () => xml('00'), { env })).items).toEqual(items);
    expect((await replay(twin, () => xml('99'), { env })).error.kind).toBe('publisher');
  });
});

test('a table needs only its unusual columns named, and is a whole list', async () => {
  const source = feed('format: xlsx', 'category: goods', 'fields: { productName: 대상 제품 }');
  const body = await toXlsx({
    목록: [
      ['대상제품', '업체명', '공표일', '바코드'],
      ['도담 블록', '도담', '2030-01-05', '8809999000013'],
    ],
  });
  const { items, pages } = await replay(source, () => ({ body }));
  expect(items).toMatchObject([
    { title: '도담 블록', maker: '도담', publishedAt: '2030-01-05', barcodes: ['08809999000013'] },
  ]);
  expect(pages[0].list).toBeDefined();
});

test('XML is read in the encoding that it declares', async () => {
  const source = feed('format: xml', 'category: food', 'rows: list.item');
  const saying = (encoding) => () => ({
    body: Buffer.from(
      `<?xml version="1.0" encoding="${encoding}"?><list><item><title>\xC1\xA9\xB8\xAE</title></item></list>`,
      'latin1',
    ),
  });
  expect((await replay(source, saying('EUC-KR'))).items).toMatchObject([{ title: '젤리' }]);
  expect((await replay(source, saying('UTF-8'))).error.message).toMatch(/not in the encoding that it declares/);
});
