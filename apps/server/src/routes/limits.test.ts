import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_ATTACHMENT_BYTES } from '@consumer-safety/core/redress/attachment';
import { testRequest } from '@consumer-safety/intake/conformance';
import { openIntake } from '@consumer-safety/intake/open-intake';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { cleanUp, tempDir } from '../testing/processes.ts';
import { recall } from '../testing/records.ts';
import { testServer } from '../testing/test-server.ts';

const LOOPBACK = { host: '127.0.0.1', port: 0 };
const JSON_TYPE = { 'content-type': 'application/json' };
const MULTIPART = { 'content-type': 'multipart/form-data; boundary=b' };
const site = {};

const field = (name, value, type = 'text/plain') =>
  `--b\r\nContent-Disposition: form-data; name="${name}"\r\nContent-Type: ${type}\r\n\r\n${value}\r\n`;
const file = (content) =>
  `--b\r\nContent-Disposition: form-data; name="attachments"; filename="a.pdf"\r\n\r\n%PDF-${content}\r\n`;
const fields = (changes) => JSON.stringify(testRequest(changes));
const nested = (depth) => `{"seller":${'['.repeat(depth)}${']'.repeat(depth)}}`;
const END = '--b--\r\n';

/** With `unfinished` the body never ends, so a refusal cannot have waited for all of it. */
async function refusalOf(url, { headers, body, unfinished } = {}) {
  const call = httpRequest(url, { method: body === undefined ? 'GET' : 'POST', headers, agent: false });
  call.on('error', () => undefined);
  if (unfinished) call.write(body);
  else call.end(body);
  const [reply] = await once(call, 'response');
  const { error } = await json(reply);
  call.destroy();
  return `${reply.statusCode} ${error?.message}`;
}

beforeAll(async () => {
  site.intakeApp = await openIntake(tempDir(), ['kca'], false, {});
  site.intake = await site.intakeApp.listen(LOOPBACK);
  site.serverApp = (await testServer([recall('a')], { env: { INTAKE_URL_KCA: site.intake } })).app;
  site.server = await site.serverApp.listen(LOOPBACK);
  site.filed = (await site.intakeApp.inject({ method: 'POST', url: '/requests', payload: testRequest() })).json();
});
afterAll(async () => {
  await Promise.all([site.serverApp.close(), site.intakeApp.close()]);
  await cleanUp();
});

test.each([
  ['a long search', `/search?q=${'a'.repeat(1001)}`, /^400 q: .*1000/],
  ['a large page', '/search?limit=101', /^400 limit: .*100/],
  ['a long cursor', `/search?cursor=${'A'.repeat(5000)}`, /^400 cursor: /],
  ['a nested parameter', '/search?q[a][b]=c', /^400 .*not a parameter/],
  ['a long code', `/check?code=${'1'.repeat(501)}`, /^400 code: .*500/],
  ['a revision past any', `/recalls/changes?since=${'9'.repeat(30)}`, /^400 since: /],
  ['a long id', `/items/${'a'.repeat(2001)}`, /^414 .{1,100}$/],
  ['a picture of any size', '/items/a/image?width=99999', /^400 width: /],
  ['broken encoding', '/items/%E0%A4', /^400 /],
  ['a long address', `/search?q=${'a'.repeat(17_000)}`, /^431 .*16 KB/],
  ['a long file name', `/app/${'a'.repeat(3000)}.js`, /^4\d\d /],
  ['a NUL in a file name', '/app/a%00.js', /^4\d\d /],
])('the server refuses %s', async (_, path, refusal) => {
  expect(await refusalOf(site.server + path)).toMatch(refusal);
});

describe.each(['server', 'intake'])('the %s', (part) => {
  describe.each(['/requests', '/requests/cancel'])('at %s refuses', (path) => {
    test.each([
      ['large fields', { body: `{"seller":"${'a'.repeat(70_000)}`, unfinished: true }, /^413 .*64 KB/],
      ['deep nesting', { body: nested(30_000) }, /^400 body: .*8 deep/],
      ['a list', { body: '[]' }, /^400 body: must be a JSON object/],
      ['nothing', { body: '' }, /^400 body: is not JSON/],
      ['CP949', { body: Buffer.from('{"seller":"\xb0\xa1"}', 'latin1') }, /^400 body: .*UTF-8/],
      ['XML', { body: '<request/>', headers: { 'content-type': 'application/xml' } }, /^415 /],
    ])('%s', async (_, call, refusal) => {
      expect(await refusalOf(site[part] + path, { headers: JSON_TYPE, ...call })).toMatch(refusal);
    });
  });

  describe.each(['a request', 'further documents'])('in the upload of %s refuses', (kind) => {
    const start = field('request', fields());
    const declared = { 'content-length': 60_000_000 };
    test.each([
      ['a declared size past any allowed', { body: start, headers: declared, unfinished: true }, /^413 .*10 MB/],
      [
        'a large file',
        { body: start + file('a'.repeat(MAX_ATTACHMENT_BYTES + 100)), unfinished: true },
        /^413 .*10 MB/,
      ],
      ['a sixth file', { body: start + file('a').repeat(6), unfinished: true }, /^400 attachments: .*at most 5/],
      ['large fields', { body: field('request', fields({ seller: 'a'.repeat(70_000) })) + END }, /^413 .*64 KB/],
      ['fields that never end', { body: field('request', 'a'.repeat(1_200_000)), unfinished: true }, /^413 .*64 KB/],
      ['no part at all', { body: 'a'.repeat(1_200_000), unfinished: true }, /^413 .*64 KB/],
      ['deep nesting', { body: field('request', nested(30_000)) + END }, /^400 request: .*8 deep/],
      ['deep nesting as JSON', { body: field('request', nested(30_000), 'application/json') + END }, /^400 request: /],
      ['many parts', { body: start.repeat(40) + END }, /^400 request: .*once/],
      ['a body that is cut short', { body: start + file('a') }, /^400 body: is not complete/],
      ['no boundary', { body: start + END, headers: { 'content-type': 'multipart/form-data' } }, /^400 body: /],
    ])('%s', async (_, call, refusal) => {
      const path = kind === 'a request' ? '/requests' : `/requests/${site.filed.caseNumber}/documents`;
      const headers = { ...MULTIPART, authorization: `Bearer ${site.filed.token}`, ...call.headers };
      expect(await refusalOf(site[part] + path, { ...call, headers })).toMatch(refusal);
    });
  });

  test.each([
    ['JSON', (text) => ({ headers: JSON_TYPE, body: text })],
    ['an upload', (text) => ({ headers: MULTIPART, body: field('request', text) + END })],
  ])('files fields of exactly 64 KB as %s, and not a byte more', async (_, callWith) => {
    const outcomeAt = (bytes) => {
      const request = { ...testRequest(), bodyId: undefined, practice: undefined };
      request.description += ' '.repeat(bytes - Buffer.byteLength(JSON.stringify(request)));
      return refusalOf(`${site[part]}/requests`, callWith(JSON.stringify(request)));
    };
    expect(await outcomeAt(65_536)).toMatch(/^200/);
    expect(await outcomeAt(65_537)).toMatch(/^413 .*64 KB/);
  });

  test('takes fields that start with a byte order mark', async () => {
    expect(await refusalOf(`${site[part]}/requests`, { headers: JSON_TYPE, body: `\uFEFF${fields()}` })).toMatch(
      /^200/,
    );
  });

  test('limits the rate of every call', async () => {
    const env = { RATE_LIMIT: '1' };
    const app =
      part === 'intake' ? await openIntake(tempDir(), ['kca'], false, env) : (await testServer([], { env })).app;
    onTestFinished(() => app.close());
    const { paths } = (await app.inject('/openapi.json')).json();
    const calls = Object.entries({ ...paths, '/metrics': { get: {} }, '/app/': { get: {} } });
    for (const [path, methods] of calls) {
      const { statusCode, headers } = await app.inject({
        method: Object.keys(methods)[0],
        url: path.replace(/{\w+}/, 'a'),
      });
      expect([statusCode, Number(headers['retry-after']) > 0], path).toEqual([429, true]);
    }
  });
});
