import { peek } from '../../kit/peek.ts';
import type { Source } from '../../kit/source.ts';
import { live } from './live.ts';
import { ID, noticesOf, type PlacedRow, rowsIn } from './notices.ts';

export const frRappelConso: Source = {
  id: ID,
  publisher: { ko: '프랑스 RappelConso', en: 'RappelConso, France' },
  homepage: 'https://rappel.conso.gouv.fr',
  licence: { ko: 'DGCCRF, Licence Ouverte 2.0', en: 'DGCCRF, Licence Ouverte 2.0' },
  async *read(bytes) {
    const [head, whole] = await peek(bytes);
    const form = head.toString().trimStart().startsWith('[') ? 'export' : 'records';
    const rows: PlacedRow[] = [];
    for await (const row of rowsIn(whole, form)) rows.push(row);
    yield* noticesOf(rows);
  },
  live,
};
