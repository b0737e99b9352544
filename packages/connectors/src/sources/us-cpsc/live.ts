import { dayWindows, halves, type Window, type WindowProgress } from '../../kit/day-windows.ts';
import { SourceFailure } from '../../kit/failure.ts';
import { allRows, type Live } from '../../kit/live.ts';
import type { RowResult, Source } from '../../kit/source.ts';

const HOST = 'www.saferproducts.gov';
const MAX_HALVINGS = 2;

export function cpscLive(read: Source['read']): Live<WindowProgress> {
  return {
    contract: 'real-replies',
    hosts: [HOST],
    imageHosts: ['*.cpsc.gov'],
    everyMinutes: 180,
    quota: { gapMs: 1000 },
    limits: { replyBytes: 60_000_000 },
    pages(run) {
      /** The service's error is likelier on a wide window, and can stick to one address. */
      async function rowsBy(date: string, window: Window, halvings = 0): Promise<RowResult[]> {
        // A misspelt parameter is ignored. Whether the end counts is not documented, so the windows overlap by a day.
        const query = { format: 'json', [`${date}Start`]: window.from, [`${date}End`]: window.before };
        const reply = await run.http.get(`https://${HOST}/RestWebServices/Recall`, { query });
        try {
          return await allRows(read(reply));
        } catch (error) {
          const parts = halves(window);
          if (!(error instanceof SourceFailure) || !parts || halvings === MAX_HALVINGS) throw error;
          return [...(await rowsBy(date, parts[0], halvings + 1)), ...(await rowsBy(date, parts[1], halvings + 1))];
        }
      }

      return dayWindows(
        {
          windowDays: 120,
          overlapDays: 45,
          earliest: '1973-01-01',
          async *fetch(window, recent) {
            yield { rows: await rowsBy('RecallDate', window) };
            // Amendments to older recalls. Not every edit moves this date, and the monthly walk finds the rest.
            if (recent) yield { rows: await rowsBy('LastPublishDate', window) };
          },
        },
        run,
      );
    },
  };
}
