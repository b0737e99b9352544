import { type CsvRow, headerKey } from '../kit/csv-rows.ts';
import { SourceFailure } from '../kit/failure.ts';
import type { Http } from '../kit/http.ts';
import { valueAt } from '../kit/json-rows.ts';
import { allRows, type Live, type Run } from '../kit/live.ts';
import { type RowResult, UnreadableInput } from '../kit/source.ts';
import { portalKey } from './data-go-kr.ts';
import { type ErrorCodes, portalError } from './error-codes.ts';
import { countIn, type Listing, wholeList } from './listing.ts';

const API_HOST = 'api.odcloud.kr';
const CATALOGUE_HOST = 'infuser.odcloud.kr';
const PAGE_SIZE = 1000;
const ERRORS: ErrorCodes = {
  '-4': ['refused', 'the key is unknown, or its application for this dataset is not approved or not active yet'],
  '-401': ['refused', 'no key arrived'],
};

export type TableLines = AsyncIterable<CsvRow> | Iterable<CsvRow>;

interface Dataset {
  id: string;
  keyName: string;
  /** The same mapping that reads the dataset's file. */
  recordsOf(lines: TableLines): AsyncIterable<RowResult>;
}

/** Each upload of a file has a path of its own, and its date at the end of its summary. Newest first. */
async function editionsOf(http: Http, id: string): Promise<string[]> {
  const catalogue = await http.get(`https://${CATALOGUE_HOST}/oas/docs`, { query: { namespace: `${id}/v1` } });
  const editions = Object.entries(valueAt(catalogue.json(), 'paths') ?? {}).flatMap(([path, methods]) => {
    const name = /uddi:[\w-]+$/.exec(path)?.[0];
    const date = /\d{8}(?=\D*$)/.exec(String(valueAt(methods, 'get', 'summary')))?.[0] ?? '';
    return name ? { name, date } : [];
  });
  if (editions.length === 0) throw new UnreadableInput(`it lists no edition of dataset ${id}`);
  return editions
    .reverse()
    .sort((a, b) => b.date.localeCompare(a.date))
    .map(({ name }) => name);
}

async function pageOf(run: Run<unknown>, { id, keyName }: Dataset, edition: string, page: number): Promise<Listing> {
  const reply = await run.http.get(`https://${API_HOST}/api/${id}/v1/${edition}`, {
    query: { serviceKey: portalKey(run, keyName), page, perPage: PAGE_SIZE },
    accept: [400, 401],
  });
  const document = reply.json();
  const data = valueAt(document, 'data');
  if (!Array.isArray(data)) throw portalError('data.go.kr', valueAt(document, 'code'), ERRORS);
  return {
    rows: data.map((fields, index) => [`record ${index + 1}`, fields]),
    total: countIn(valueAt(document, 'totalCount')),
  };
}

/** As the file has them: texts under the headers, less their spaces. */
function cellsOf(fields: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields ?? {}).map(([header, value]) => [headerKey(header), String(value ?? '')]),
  );
}

/** A file of the public data portal, through the API that the portal makes of it. The checkpoint is the editions read. */
export function odcloudLive(dataset: Dataset): Live<string[]> {
  return {
    contract: 'described',
    hosts: [API_HOST, CATALOGUE_HOST],
    imageHosts: [],
    keys: { required: [dataset.keyName] },
    everyMinutes: 7 * 24 * 60,
    quota: { perDay: 1000, gapMs: 200 },
    async *pages(run) {
      let read = run.checkpoint ?? [];
      for (const [age, edition] of (await editionsOf(run.http, dataset.id)).entries()) {
        // The newest is read on every run, since a publisher can replace a file in place.
        if (age > 0 && read.includes(edition)) continue;
        const lines = await wholeList(PAGE_SIZE, (page) => pageOf(run, dataset, edition, page));
        const results = await allRows(
          dataset.recordsOf(lines.map(([position, fields]) => ({ position, fields: cellsOf(fields) }))),
        );
        read = [...new Set([...read, edition])];
        if (age === 0) {
          yield { rows: results, list: { name: edition }, checkpoint: read, caughtUp: true };
        } else if (results.length > 0 && results.every((result) => 'refused' in result)) {
          const failure = new SourceFailure(
            'unreadable',
            `its old edition ${edition} has other columns, and is left out`,
          );
          yield { rows: [], checkpoint: read, failure };
        } else {
          const rows: RowResult[] = [];
          // A record that a newer edition also has keeps that edition's words.
          for (const result of results)
            if (!('item' in result && (await run.stored(result.item.id)))) rows.push(result);
          yield { rows, checkpoint: read };
        }
      }
    },
  };
}
