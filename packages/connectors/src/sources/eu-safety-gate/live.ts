import type { Day } from '@consumer-safety/core/values/day';
import { type DatedList, dayWindows, type WindowProgress } from '../../kit/day-windows.ts';
import type { Http } from '../../kit/http.ts';
import { allRows, type Live } from '../../kit/live.ts';
import { validRecord } from '../../kit/record.ts';
import { type RowResult, type Source, UnreadableInput } from '../../kit/source.ts';
import { xmlRows } from '../../kit/xml-rows.ts';
import { dayFirst } from './day-first.ts';

const HOST = 'ec.europa.eu';
const INDEX = `https://${HOST}/safety-gate-alerts/api/download/weeklyReport/list/xml/en`;
const GONE = [404, 410];

interface Report {
  name: string;
  day: Day;
  address: string;
}

interface Progress {
  windows?: WindowProgress;
  /** What addenda have withdrawn. The report that lists such an alert may be read later, or again. */
  withdrawn: string[];
}

async function readIndex(http: Http): Promise<{ reports: Report[]; refusals: RowResult[] }> {
  const reports: Report[] = [];
  const refusals: RowResult[] = [];
  for await (const [position, fields] of xmlRows(await http.get(INDEX), { row: 'weeklyReport', envelope: {} })) {
    const day = dayFirst(fields.publicationDate);
    // Ids have holes, and the address needs a parameter that only the index spells out, so it is followed as given.
    const address = fields.URL;
    if (day && address) reports.push({ name: /\/(\d+)(?:\?|$)/.exec(address)?.[1] ?? address, day, address });
    else refusals.push({ position: `the index's ${position}`, refused: 'it lacks a publicationDate or a URL' });
  }
  if (reports.length === 0) throw new UnreadableInput('its index lists no weekly report');
  return { reports: reports.sort((one, other) => other.day.localeCompare(one.day)), refusals };
}

export function safetyGateLive(read: Source['read']): Live<Progress> {
  return {
    contract: 'real-replies',
    hosts: [HOST],
    // Its photos may be linked to, and not copied.
    imageHosts: [],
    everyMinutes: 360,
    quota: { gapMs: 500 },
    // The Commission edits a report to take an alert out.
    absenceMeansWithdrawn: true,
    async *pages(run) {
      const { reports, refusals } = await readIndex(run.http);
      const withdrawn = new Set(run.checkpoint?.withdrawn);
      const marked = (row: RowResult): RowResult => {
        if ('withdraws' in row) withdrawn.add(row.withdraws);
        if (!('item' in row) || !withdrawn.has(row.item.id)) return row;
        return { ...row, item: validRecord({ ...row.item, withdrawn: true }) };
      };
      const list: DatedList = {
        windowDays: 28,
        overlapDays: 56,
        rewalkDays: 366,
        earliest: '2005-01-01',
        async *fetch({ from, before }, recent) {
          for (const { name, day, address } of reports.filter(({ day }) => day >= from && day < before)) {
            // One old report that is gone must not bar the way to the older ones.
            const reply = await run.http.get(address, { accept: recent ? [] : GONE });
            yield GONE.includes(reply.status)
              ? { rows: [{ position: `the report of ${day}`, refused: 'the index lists it, and it is gone' }] }
              : { rows: (await allRows(read(reply))).map(marked), list: { name } };
          }
        },
      };
      for await (const page of dayWindows(list, { ...run, checkpoint: run.checkpoint?.windows })) {
        yield { ...page, checkpoint: page.checkpoint && { windows: page.checkpoint, withdrawn: [...withdrawn] } };
      }
      yield { rows: refusals };
    },
  };
}
