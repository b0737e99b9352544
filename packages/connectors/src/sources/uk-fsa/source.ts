import { valueAt } from '../../kit/json-rows.ts';
import { UK_OPEN_GOVERNMENT } from '../../kit/licences.ts';
import { allRows, type Live, type Run } from '../../kit/live.ts';
import { numberedPages, type Progress } from '../../kit/numbered-pages.ts';
import { type RowResult, type Source, UnreadableInput } from '../../kit/source.ts';
import { ID, readAlerts } from './alerts.ts';

const HOST = 'data.food.gov.uk';
const PAGE_SIZE = 100;
// Alerts are sorted only by day, so those of one day may change places between two requests.
const PAGE_OVERLAP = 10;
const CHANGES_OVERLAP_MS = 7 * 86_400_000;

interface Checkpoint {
  changesReadAt: number;
  list?: Progress;
}

async function fetchPage(
  run: Run<unknown>,
  page: number,
  since?: string,
): Promise<{ rows: RowResult[]; last: boolean }> {
  const _offset = (page - 1) * (PAGE_SIZE - PAGE_OVERLAP);
  const query = { since, _view: 'full', _sort: '-created', _limit: PAGE_SIZE, _offset };
  const reply = await run.http.get(`https://${HOST}/food-alerts/id`, { query });
  const rows = await allRows(readAlerts(reply));
  const limit = Number(valueAt(reply.json(), 'meta', 'limit') ?? PAGE_SIZE);
  // A page that the service has cut short would pass for the last one.
  if (limit < PAGE_SIZE) throw new UnreadableInput(`it now gives only ${limit} alerts a page`);
  if (page === 1 && !since && rows.length === 0) throw new UnreadableInput('its list of every alert is empty');
  return { rows, last: rows.length < PAGE_SIZE };
}

const live: Live<Checkpoint> = {
  contract: 'real-replies',
  hosts: [HOST],
  imageHosts: [],
  everyMinutes: 120,
  quota: { gapMs: 1000 },
  async *pages(run) {
    const { checkpoint } = run;
    const changesReadAt = run.now();
    // An amended or withdrawn alert keeps its place in the list, so changes are asked for apart.
    if (checkpoint) {
      const since = `${new Date(checkpoint.changesReadAt - CHANGES_OVERLAP_MS).toISOString().slice(0, 19)}Z`;
      for (let page = 1, last = false; !last; page++) {
        const changes = await fetchPage(run, page, since);
        yield { rows: changes.rows };
        last = changes.last;
      }
    }
    const list = { fetch: (page: number) => fetchPage(run, page), walkEveryDays: 30 };
    for await (const page of numberedPages(list, checkpoint?.list, run.now())) {
      yield { ...page, checkpoint: page.checkpoint && { changesReadAt, list: page.checkpoint } };
    }
  },
};

export const ukFsa: Source = {
  id: ID,
  publisher: { ko: '영국 식품기준청(FSA)', en: 'UK Food Standards Agency' },
  homepage: 'https://www.food.gov.uk/news-alerts',
  licence: UK_OPEN_GOVERNMENT,
  read: readAlerts,
  live,
};
