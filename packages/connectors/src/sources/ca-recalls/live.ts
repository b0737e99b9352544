import { allRows, type Live } from '../../kit/live.ts';
import { type RowResult, type Source, UnreadableInput } from '../../kit/source.ts';

const HOST = 'recalls-rappels.canada.ca';
const FILE = `https://${HOST}/sites/default/files/opendata-donneesouvertes/HCRSAMOpenData.json`;
const NOT_MODIFIED = 304;

const dayOf = (row: RowResult): string => ('item' in row && row.item.publishedAt) || '';

export function canadaLive(read: Source['read']): Live<{ etag: string | null }> {
  return {
    contract: 'real-replies',
    hosts: [HOST],
    imageHosts: [],
    everyMinutes: 360,
    limits: { replyBytes: 80_000_000, requestSeconds: 300 },
    async *pages({ http, checkpoint }) {
      const reply = await http.get(
        FILE,
        checkpoint?.etag ? { headers: { 'if-none-match': checkpoint.etag }, accept: [NOT_MODIFIED] } : {},
      );
      if (reply.status === NOT_MODIFIED) return;
      const rows = await allRows(read(reply));
      if (rows.length === 0) throw new UnreadableInput('its file of every notice is empty');
      yield {
        rows: rows.sort((one, other) => dayOf(other).localeCompare(dayOf(one))),
        list: { name: 'all notices' },
        checkpoint: { etag: reply.headers.get('etag') },
      };
    },
  };
}
