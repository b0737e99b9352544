import { dayWindows, halves, type Window, type WindowProgress } from '../../kit/day-windows.ts';
import { SourceFailure } from '../../kit/failure.ts';
import { valueAt } from '../../kit/json-rows.ts';
import type { Live, Run } from '../../kit/live.ts';
import { type RowResult, UnreadableInput } from '../../kit/source.ts';
import { noticesOf, type PlacedRow, rowsIn } from './notices.ts';

const HOST = 'data.economie.gouv.fr';
// The other set, with one row for each notice, drops the empty slots that tell a barcode from a lot.
const RECORDS = `https://${HOST}/api/explore/v2.1/catalog/datasets/rappelconso-v2-gtin-trie/records`;
const PAGE_SIZE = 100;
const DEEPEST_ROW = 9900;

/** Every row of the window, since those of one notice can lie on two pages. */
async function rowsWithin(window: Window, run: Run<unknown>): Promise<PlacedRow[]> {
  const rows: PlacedRow[] = [];
  for (;;) {
    const reply = await run.http.get(RECORDS, {
      query: {
        where: `date_publication>="${window.from}" and date_publication<"${window.before}"`,
        order_by: 'date_publication desc, id desc, gtin asc',
        limit: PAGE_SIZE,
        offset: rows.length,
      },
    });
    const before = rows.length;
    for await (const [, fields] of rowsIn(reply, 'records'))
      rows.push([`row ${rows.length + 1} from ${window.from}`, fields]);
    const total = valueAt(reply.json(), 'total_count');
    if (typeof total !== 'number') throw new UnreadableInput('its reply has no total_count');
    if (total > DEEPEST_ROW) {
      const parts = halves(window);
      if (!parts) throw new SourceFailure('too-large', `it has more rows for ${window.from} than it will page through`);
      return [...(await rowsWithin(parts[0], run)), ...(await rowsWithin(parts[1], run))];
    }
    if (rows.length >= total) return rows;
    if (rows.length === before) throw new SourceFailure('publisher', `its pages ended at row ${before} of ${total}`);
  }
}

/** An amended notice takes a later date, so its first version could turn up in an older window. */
async function isSuperseded(row: RowResult, run: Run<unknown>): Promise<boolean> {
  return 'item' in row && ((await run.stored(row.item.id))?.publishedAt ?? '') > (row.item.publishedAt ?? '');
}

export const live: Live<WindowProgress> = {
  contract: 'real-replies',
  hosts: [HOST],
  imageHosts: ['rappel.conso.gouv.fr'],
  everyMinutes: 180,
  // The portal's quota is not published. This is our own restraint.
  quota: { perDay: 3000, gapMs: 300 },
  pages: (run) =>
    dayWindows(
      {
        windowDays: 30,
        overlapDays: 14,
        // An amendment brings a notice back into the recent days.
        rewalkDays: 180,
        earliest: '2021-01-01',
        async *fetch(window) {
          const rows: RowResult[] = [];
          for (const row of noticesOf(await rowsWithin(window, run)))
            if (!(await isSuperseded(row, run))) rows.push(row);
          yield { rows };
        },
      },
      run,
    ),
};
