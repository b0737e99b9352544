import { dayWindows, type WindowProgress } from '../../kit/day-windows.ts';
import { allRows, type Live } from '../../kit/live.ts';
import { peek } from '../../kit/peek.ts';
import { type Source, UnreadableInput } from '../../kit/source.ts';
import { ID } from './campaign.ts';
import { readDataSet } from './data-set.ts';
import { readFlatFile } from './flat-file.ts';

// The look-up at api.nhtsa.gov has no date filter, so it is no use for syncing.
const HOST = 'data.transportation.gov';
const PAGE_SIZE = 1000;

const live: Live<WindowProgress> = {
  contract: 'described',
  hosts: [HOST],
  imageHosts: [],
  everyMinutes: 360,
  quota: { gapMs: 1000 },
  pages: (run) =>
    dayWindows(
      {
        windowDays: 240,
        overlapDays: 60,
        earliest: '1966-01-01',
        async *fetch({ from, before }) {
          for (let offset = 0; ; offset += PAGE_SIZE) {
            const query = {
              $where: `report_received_date>='${from}' AND report_received_date<'${before}'`,
              // Without the second key, the rows of one day could change places between two pages.
              $order: 'report_received_date DESC, nhtsa_id DESC',
              $limit: PAGE_SIZE,
              $offset: offset,
            };
            const reply = await run.http.get(`https://${HOST}/resource/6axg-epim.json`, { query });
            const rows = await allRows(readDataSet(reply));
            yield { rows };
            if (rows.length < PAGE_SIZE) return;
          }
        },
      },
      run,
    ),
};

export const usNhtsa: Source = {
  id: ID,
  publisher: { ko: '미국 도로교통안전국(NHTSA)', en: 'US National Highway Traffic Safety Administration' },
  homepage: 'https://www.nhtsa.gov/recalls',
  licence: { ko: '퍼블릭 도메인', en: 'Public domain' },
  async *read(bytes) {
    const [head, whole] = await peek(bytes);
    const opening = head.toString().trimStart();
    if (opening.startsWith('PK'))
      throw new UnreadableInput('it is a zip archive. Unzip it, and import the file inside');
    yield* /^(?:[[{<]|$)/.test(opening) ? readDataSet(whole) : readFlatFile(whole);
  },
  live,
};
