import { readdirSync, readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { csvRows } from '@consumer-safety/connectors/kit/csv-rows';
import { readConsumer24 } from '@consumer-safety/connectors/portals/consumer24';
import { SOURCES } from '@consumer-safety/connectors/sources/catalogue';
import * as portal from '@consumer-safety/connectors/testing/korean-portals';
import { KEY, KOREAN_SOURCES } from '@consumer-safety/connectors/testing/korean-sources';
import { NO_REAL_DATA, shared } from '@consumer-safety/connectors/testing/real-data';
import { describe, expect, onTestFinished, test } from 'vitest';
import { importFile } from '../services/import-files.ts';
import { openMemoryStore } from '../store/open-store.ts';
import { syncWorld } from '../testing/sync-world.ts';

const NOW = '2026-10-15T12:00:00Z';
const sourceOf = (id) => SOURCES.find((source) => source.id === id);
const bytesOf = (file) => Readable.from([Buffer.from(file)]);

async function recordsIn(store, id) {
  const items = new Map();
  await store.forEach((item) => void (item.sourceId === id && items.set(item.id, item)));
  return Object.fromEntries(items);
}

async function imported(id, files) {
  const store = await openMemoryStore('import');
  onTestFinished(() => store.close());
  for (const file of files) await store.write((writer) => importFile(writer, sourceOf(id), bytesOf(file), NOW));
  return recordsIn(store, id);
}

test.each(Object.entries(KOREAN_SOURCES))(
  '%s stores what import stores, though its first run broke off, and keeps it through an error',
  async (id, { keyName, count, row, service, file, errorIn200 }) => {
    const rows = portal.numbered(count, row);
    const answer = service(rows);
    let down = false;
    const world = await syncWorld(
      [sourceOf(id)],
      (request) => (down ? errorIn200 : world.requests.length === 2 ? { status: 503 } : answer(request)),
      { env: { [keyName]: KEY }, now: NOW },
    );
    expect((await world.sync()).outcome).toBe('failed');
    expect((await world.sync()).outcome).toBe('done');
    down = true;
    expect((await world.sync()).outcome).toBe('failed');
    expect(await recordsIn(world.store, id)).toEqual(await imported(id, [file(rows)]));
    const status = await world.status();
    expect(status).toMatchObject({ records: count, sync: { failing: true } });
    expect(JSON.stringify(status)).not.toContain(KEY.slice(0, 5));
  },
);

describe.skipIf(NO_REAL_DATA)('the real files, served as their APIs would', () => {
  async function edition(dataset, [file], column) {
    const rows = [];
    for await (const { fields } of csvRows(bytesOf(file), [column])) rows.push(fields);
    return portal.odcloudService(dataset, { 20240101: rows }, KEY);
  }
  const services = {
    async 'kr-consumer24'(files) {
      const pages = await Promise.all(files.map((file) => readConsumer24(bytesOf(file))));
      const rows = pages.flatMap((page) => page.rows.map(([, fields]) => fields));
      return portal.consumer24Service(rows, { '0101': KEY, '0301': KEY });
    },
    'kr-foodsafety': ([file]) => portal.foodSafetyService('I0490', JSON.parse(file).I0490.row, KEY),
    'kr-kats': (files) => edition('15040696', files, '인증번호'),
    'kr-kotsa': (files) => edition('3048950', files, '제작자'),
  };

  test.each([
    ['kr-consumer24', 6],
    ['kr-foodsafety', 3],
    ['kr-kats', 881],
    ['kr-kotsa', 290],
  ])('%s gives its %i records by either route', async (id, count) => {
    const folder = shared(`data/import/${id}`);
    const files = readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`));
    const env = { [KOREAN_SOURCES[id].keyName]: KEY, CONSUMER24_KEY_0301: KEY };
    const world = await syncWorld([sourceOf(id)], await services[id](files), { env, now: NOW });
    expect(await world.sync()).toMatchObject({ outcome: 'done', refused: 0 });
    const synced = await recordsIn(world.store, id);
    expect(Object.keys(synced)).toHaveLength(count);
    expect(synced).toEqual(await imported(id, files));
  });
});

test('the first undated recall of an empty list is new, and the rows of a list that gets its key later are not', async () => {
  const row = (cntntsId) => (n) => ({ cntntsId, recallSn: `${cntntsId}-${n}`, productNm: `들녘 생수 ${n}` });
  let rows = portal.numbered(250, row('0201'));
  let brokenPage = '3';
  const world = await syncWorld(
    SOURCES.filter(({ id }) => id === 'kr-consumer24'),
    (request) =>
      request.query.pageNo === brokenPage
        ? { status: 502 }
        : portal.consumer24Service(rows, { '0403': KEY, '0201': KEY })(request),
    { env: { CONSUMER24_KEY_0403: KEY } },
  );
  await world.sync();
  rows = [row('0403')(1), ...rows];
  world.roster.env.CONSUMER24_KEY_0201 = KEY;
  await world.sync();
  rows = [row('0201')(251), ...rows];
  brokenPage = '';
  await world.sync();
  const records = await world.records();
  expect(records).toHaveLength(252);
  expect(
    records
      .filter(({ firstSeenAt }) => firstSeenAt)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(['kr-consumer24-0201-251', 'kr-consumer24-0403-1']);
});

test('while one operation of 식약처 fails, new recalls come in and stored ones keep their lots', async () => {
  const [old, fresh] = ['가온정', '나래정'].map((PRDUCT) => ({ PRDUCT, RECALL_COMMAND_DATE: '20300301' }));
  const operations = {
    getMdcinRtrvlSleStpgelList05: [old],
    getMdcinRtrvlSleStpgeItem05: [{ ...old, MNFCTUR_NO: 'A1' }],
    getMdcinRtrvlSleStpgeEtcItem05: [],
  };
  const medicines = SOURCES.filter(({ id }) => id === 'kr-mfds-medicines');
  const world = await syncWorld(medicines, portal.mfdsService(operations, KEY), {
    env: { DATA_GO_KR_KEY_MEDICINES: KEY },
  });
  await world.sync();
  Object.assign(operations, { getMdcinRtrvlSleStpgelList05: [fresh, old], getMdcinRtrvlSleStpgeItem05: undefined });
  expect((await world.sync()).failure.message).toMatch(/MFDS_MEDICINES_DETAILS_PATH/);
  const lots = (await world.records()).map(({ title, modelOrLot }) => [title, modelOrLot]);
  expect(lots.sort()).toEqual([
    ['가온정', '제조번호: A1'],
    ['나래정', undefined],
  ]);
});
