import { addDays, type Day, dayInSeoul, daysBetween, isDay } from '@consumer-safety/core/values/day';
import { type DatedList, dayWindows, type Window, type WindowProgress } from '../../kit/day-windows.ts';
import { SourceFailure } from '../../kit/failure.ts';
import type { Reply } from '../../kit/http.ts';
import { valueAt } from '../../kit/json-rows.ts';
import { allRows, type Live, type Run } from '../../kit/live.ts';
import type { Source } from '../../kit/source.ts';

const HOST = 'api.fda.gov';
const KEY = 'OPENFDA_KEY';
const ENDPOINTS = ['food', 'drug', 'device'];
const PAGE_SIZE = 1000;
// The data is loaded weekly, and names a day some ten days back.
const STALLED_AFTER_DAYS = 28;

const digits = (day: Day): string => day.replaceAll('-', '');

/** Follows the `Link` header, since `skip` ends at 25,000 rows. A window with no rows is a 404. */
async function* repliesFor(endpoint: string, { from, before }: Window, run: Run<unknown>): AsyncGenerator<Reply> {
  let address: string | undefined = `https://${HOST}/${endpoint}/enforcement.json?${new URLSearchParams({
    search: `report_date:[${digits(from)} TO ${digits(addDays(before, -1))}]`,
    sort: 'report_date:desc',
    limit: String(PAGE_SIZE),
  })}`;
  while (address) {
    const query: Record<string, string | undefined> = /[?&]api_key=/.test(address) ? {} : { api_key: run.key(KEY) };
    const reply: Reply = await run.http.get(address, { query, accept: [404] });
    yield reply;
    address = /<([^>]+)>\s*;\s*rel="?next\b/.exec(reply.headers.get('link') ?? '')?.[1];
  }
}

export function openFdaLive(read: Source['read']): Live<WindowProgress> {
  return {
    contract: 'real-replies',
    hosts: [HOST],
    imageHosts: [],
    keys: { optional: [KEY] },
    everyMinutes: 360,
    quota: { perDay: 1000, gapMs: 300 },
    // One device's serial numbers can run to 100,000 characters.
    limits: { replyBytes: 100_000_000, requestSeconds: 120 },
    async *pages(run) {
      let stall: SourceFailure | undefined;
      const list: DatedList = {
        windowDays: 90,
        // Rows reach the API days or weeks after their report_date.
        overlapDays: 60,
        earliest: '2012-01-01',
        async *fetch(window) {
          for (const endpoint of ENDPOINTS) {
            let missing: number | undefined;
            for await (const reply of repliesFor(endpoint, window, run)) {
              const rows = await allRows(read(reply));
              const meta = valueAt(reply.json(), 'meta');
              const loaded = String(valueAt(meta, 'last_updated'));
              if (isDay(loaded) && daysBetween(loaded, dayInSeoul(run.now())) > STALLED_AFTER_DAYS) {
                stall ??= new SourceFailure(
                  'publisher',
                  `openFDA has not updated its ${endpoint} data since ${loaded}`,
                );
              }
              missing = (missing ?? Number(valueAt(meta, 'results', 'total') ?? 0)) - rows.length;
              yield { rows };
            }
            if (missing && missing > 0) {
              throw new SourceFailure(
                'publisher',
                `openFDA's ${endpoint} pages ended ${missing} rows short of its count`,
              );
            }
          }
        },
      };
      for await (const page of dayWindows(list, run)) yield { ...page, failure: stall };
    },
  };
}
