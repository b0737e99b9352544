import { addDays } from '@consumer-safety/core/values/day';
import { describe, expect, test } from 'vitest';
import { UnreadableInput } from '../kit/source.ts';
import { INVENTED_SERVICES } from '../testing/overseas/services.ts';
import { read } from '../testing/read.ts';
import { replay } from '../testing/replay.ts';
import { SOURCES } from './catalogue.ts';

const TODAY = '2026-10-15';
const env = { HISTORY_YEARS: '1' };
const byId = (items) => items.toSorted((one, other) => one.id.localeCompare(other.id));

/**
 * `full` rows of one day fill a page exactly, `empty` says whether an empty service is believable, `errors` are the
 * publisher's own forms, and `key` is the field whose renaming is tried.
 */
const CONTRACTS = {
  'eu-safety-gate': { empty: false, key: 'caseNumber', errors: [{ body: '<error>Request Rejected</error>' }] },
  'us-fda': {
    full: 3000,
    empty: true,
    key: 'product_description',
    errors: [
      { status: 400, json: { error: { code: 'BAD_REQUEST' } } },
      { status: 500, json: { error: { code: 'SERVER_ERROR', details: 'parse_exception' } } },
      { status: 404, json: { error: { code: 'SERVER_ERROR' } } },
      { status: 404, body: '<html>Not Found</html>' },
    ],
  },
  'us-cpsc': {
    empty: true,
    key: 'RecallNumber',
    errors: [{ json: [{ RecallID: 0, RecallNumber: null, Title: 'Error retrieving Recalls: The provider failed.' }] }],
  },
  'us-nhtsa': { full: 1000, empty: true, key: 'nhtsa_id', errors: [{ json: { error: true, message: 'No such set' } }] },
  'ca-recalls': { empty: false, key: 'NID', errors: [{ body: '[{"NID":"1","Title":"Pipw' }] },
  'uk-fsa': { full: 100, empty: false, key: 'notation', errors: [{ json: { meta: { limit: 20 }, items: [] } }] },
  'uk-opss': {
    full: 50,
    empty: false,
    key: 'title',
    errors: [{ status: 422 }, { json: { results: [], total: 3746 } }, { json: { results: [] } }],
  },
  'fr-rappelconso': {
    full: 100,
    empty: true,
    key: 'numero_fiche',
    errors: [
      { status: 400, json: { error_code: 'ODSQLError' } },
      { json: { error_code: 'ODSQLError' } },
      { json: { total_count: 5, results: [] } },
      { json: { results: [] } },
    ],
  },
  'au-accc': { empty: false, key: 'guid', errors: [{ body: '<rss version="2.0"><channel><item>' }] },
};

const COMMON_ERRORS = [
  { status: 403, body: 'Access Denied' },
  { status: 429 },
  { status: 504, headers: { 'content-type': 'text/html' }, body: '<html><h1>504 Gateway Time-out</h1></html>' },
  { headers: { 'content-type': 'text/html' }, body: '<!DOCTYPE html><html><body>Down for maintenance</body></html>' },
  { body: '' },
  { json: { data: { recalls: [] } } },
];

describe.each(Object.entries(CONTRACTS))('%s', (id, { full, empty, key, errors }) => {
  const source = SOURCES.find((each) => each.id === id);
  const serviceOf = INVENTED_SERVICES[id];
  const spread = [0, 3, 70, 200, 400].map((ago) => addDays(TODAY, -ago));

  test('needs no key, and gives the records of its files, the newest first', async () => {
    const { answer, files } = serviceOf(id === 'au-accc' ? spread : spread.toReversed());
    const { items, error } = await replay(source, answer, { env });
    const fromFiles = await Promise.all(files.map((file) => read(id, file, 64)));
    expect(error).toBeUndefined();
    expect(byId(items)).toEqual(byId(fromFiles.flatMap((file) => file.items)));
    expect([items.length, items[0].publishedAt >= spread[1], items.at(-1).publishedAt]).toEqual([5, true, spread[4]]);
  });

  test.each(full ? [full, full + 3] : [])('reads to the last page of %i rows', async (count) => {
    const { items, error } = await replay(source, serviceOf(Array(count).fill(TODAY)).answer, { env });
    expect([error, items.length]).toEqual([undefined, count]);
  });

  test('a later run finds what is new', async () => {
    const first = await replay(source, serviceOf(spread).answer, { env });
    const later = { env, checkpoint: first.checkpoint, items: first.items, now: Date.parse('2026-10-17T00:00:00Z') };
    const second = await replay(source, serviceOf([...spread, '2026-10-16']).answer, later);
    expect([second.error, second.items.length]).toEqual([undefined, 6]);
  });

  test(empty ? 'an empty reply is no rows' : 'an empty reply is a failure', async () => {
    const { items, error } = await replay(source, serviceOf([]).answer, { env });
    expect([items, error instanceof UnreadableInput]).toEqual([[], !empty]);
  });

  test.each([...errors, ...COMMON_ERRORS])('%j is a failure, and never "no recalls"', async (reply) => {
    const { error, checkpoint, pages } = await replay(source, () => reply, { env });
    expect(error).toBeInstanceOf(UnreadableInput);
    expect([checkpoint, pages.some(({ caughtUp }) => caughtUp)]).toEqual([undefined, false]);
  });

  test(`with ${key} renamed, each row is refused with its cause`, async () => {
    const { answer } = serviceOf([TODAY]);
    const renamed = (request) => {
      const { json, body = JSON.stringify(json), ...rest } = answer(request);
      return { ...rest, body: body.replace(new RegExp(`(?<=["</])${key}\\b`, 'g'), 'other') };
    };
    const { items, refused } = await replay(source, renamed, { env });
    expect(items).toEqual([]);
    expect(refused[0].refused).toMatch(/is missing/);
  });
});
