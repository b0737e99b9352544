import { valueAt } from '../../kit/json-rows.ts';
import { allRows, type Live, type Run } from '../../kit/live.ts';
import { type NumberedList, numberedPages, type Progress } from '../../kit/numbered-pages.ts';
import { type RecordRow, type RowResult, UnreadableInput } from '../../kit/source.ts';
import { readDetail } from './detail.ts';
import { FORMAT, SITE } from './notice.ts';
import { read } from './read.ts';

const PAGE_SIZE = 50;
const FIELDS =
  'title,link,description,public_timestamp,product_alert_type,product_risk_level,product_category,product_measure_type,product_recall_alert_date';
const GONE = [404, 410];
// A notice's page can lag behind its entry in the list.
const CHANGES_OVERLAP_MS = 2 * 86_400_000;

interface Checkpoint {
  readAt: number;
  list?: Progress;
}

/** The list's summary stands in for a page that is gone, or has become a redirect. */
async function withDetail(entry: RecordRow, run: Run<unknown>): Promise<RowResult> {
  const path = entry.item.sourceUrl?.slice(SITE.length);
  const reply = await run.http.get(`${SITE}/api/content${path}`, { accept: GONE });
  const document = GONE.includes(reply.status) ? undefined : reply.json();
  const isGone = !document || /^(?:gone|redirect)$/.test(String(valueAt(document, 'document_type')));
  return isGone ? entry : readDetail(`the notice at ${path}`, document);
}

export const live: Live<Checkpoint> = {
  contract: 'real-replies',
  hosts: ['www.gov.uk'],
  imageHosts: [],
  everyMinutes: 180,
  quota: { gapMs: 200 },
  async *pages(run) {
    const readAt = run.now();
    // Each notice costs a request, so at the head of the list only new and amended ones are fetched. The walk takes all.
    let unchangedBefore = run.checkpoint ? run.checkpoint.readAt - CHANGES_OVERLAP_MS : 0;

    const fetch: NumberedList['fetch'] = async (page) => {
      const start = (page - 1) * PAGE_SIZE;
      // Without an order, the list comes by popularity.
      const query = { filter_format: FORMAT, order: '-public_timestamp', count: PAGE_SIZE, start, fields: FIELDS };
      const reply = await run.http.get(`${SITE}/api/search.json`, { query });
      const entries = await allRows(read(reply));
      const document = reply.json();
      const total = valueAt(document, 'total');
      if (typeof total !== 'number') throw new UnreadableInput('its reply has no total');
      if (entries.length < Math.min(PAGE_SIZE, total - start) || total === 0) {
        throw new UnreadableInput(`it gives ${entries.length} notices from number ${start + 1} of ${total}`);
      }
      const rows: RowResult[] = [];
      for (const [index, entry] of entries.entries()) {
        const changedAt = Date.parse(String(valueAt(document, 'results', String(index), 'public_timestamp')));
        const isKnown = !('item' in entry) || (changedAt < unchangedBefore && (await run.stored(entry.item.id)));
        rows.push(isKnown ? entry : await withDetail(entry, run));
      }
      return { rows, last: start + PAGE_SIZE >= total, list: { name: 'all notices', total } };
    };

    for await (const page of numberedPages({ fetch, walkEveryDays: 90 }, run.checkpoint?.list, run.now())) {
      if (page.caughtUp) unchangedBefore = 0;
      yield { ...page, checkpoint: page.checkpoint && { readAt, list: page.checkpoint } };
    }
  },
};
