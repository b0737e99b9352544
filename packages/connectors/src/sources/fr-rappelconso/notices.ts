import type { Recall } from '@consumer-safety/core/content/item';
import type { RecallCategory } from '@consumer-safety/core/content/vocabulary';
import { SourceFailure } from '../../kit/failure.ts';
import { jsonRows, valueAt } from '../../kit/json-rows.ts';
import { joinPresent, labelled, recordId, toResult } from '../../kit/record.ts';
import { Row } from '../../kit/row.ts';
import { type Bytes, RefusedRow, type RowResult } from '../../kit/source.ts';
import { identify } from './identification.ts';

export const ID = 'fr-rappelconso';

export type PlacedRow = [position: string, fields: unknown];

function readEnvelope(document: unknown): boolean {
  const code = valueAt(document, 'error_code');
  if (code === undefined) return false;
  throw new SourceFailure(
    'publisher',
    `it is an error from RappelConso: ${code} ${valueAt(document, 'message') ?? ''}`,
  );
}

/** A reply of `records` has its rows under `results`. An export is a bare list. */
export function rowsIn(bytes: Bytes, form: 'records' | 'export'): AsyncGenerator<PlacedRow> {
  return jsonRows(bytes, { path: form === 'records' ? ['results'] : [], readEnvelope });
}

function categoryOf(group = '', subgroup = ''): RecallCategory {
  if (group === 'alimentation') return 'food';
  if (/dispositifs? médica/.test(subgroup)) return 'devices';
  // This group also holds nappies and hair dryers.
  if (group === 'hygiène-beauté') return /^$|cosmétique/.test(subgroup) ? 'cosmetics' : 'goods';
  return group.startsWith('automobiles') && !/vélo|bicyclette|engins? de déplacement/.test(subgroup)
    ? 'vehicles'
    : 'goods';
}

function toRecall(row: Row, rows: Row[]): Recall {
  const list = (name: string, separator: string): string | undefined =>
    row
      .text(name)
      ?.split(/\s*[|¤]\s*/)
      .filter(Boolean)
      .join(separator);
  const brand =
    row.text('marque_produit')?.replace(/^(?:sans(?: marque)?|pas de marque|aucune|neutre)$/, '') || undefined;
  const model = list('modeles_ou_references', ', ');
  const subgroup = row.text('sous_categorie_produit');
  const productName = row.text('libelle') ?? model ?? row.required('libelle');
  const { barcodes, lots } = identify(rows);
  return {
    id: recordId(ID, row.required('numero_fiche')),
    sourceId: ID,
    type: 'recall',
    title: brand && !productName.includes(brand) ? `${brand} ${productName}` : productName,
    category: categoryOf(row.text('categorie_produit'), subgroup),
    sourceBody: 'RappelConso',
    sourceUrl: row.address('lien_vers_la_fiche_rappel'),
    publishedAt: row.day('date_publication'),
    language: 'fr',
    body:
      joinPresent(
        '\n',
        row.text('preconisations_sanitaires'),
        row.text('informations_complementaires_publiques'),
        labelled('Conditionnements', list('conditionnements', ', ')),
        labelled('Distributeurs', list('distributeurs', ', ')),
        labelled('Zone de vente', list('zone_geographique_de_vente', ', ')),
      ) ?? '',
    imageUrl: row.address('liens_vers_les_images')?.split('|')[0],
    tags: subgroup && subgroup !== 'autres' ? [subgroup] : [],
    scope: 'overseas',
    country: 'FR',
    productName,
    maker: brand,
    modelOrLot: joinPresent('\n', model !== productName && model, lots),
    hazard: joinPresent(
      '\n',
      list('risques_encourus', ', '),
      row.text('motif_rappel'),
      row.text('description_complementaire_risque'),
    ),
    remedy: joinPresent(
      '\n',
      list('conduites_a_tenir_par_le_consommateur', '\n'),
      labelled('Compensation', list('modalites_de_compensation', ', ')),
    ),
    ...barcodes.fields(),
    noticeKind: 'recall',
  };
}

/**
 * One record for each notice, from its rows, of which there may be one for each barcode. They are grouped by the
 * notice's number, since an amended version has a new `id`, and only the latest version counts.
 */
export function noticesOf(placed: PlacedRow[]): RowResult[] {
  const refusals: RowResult[] = [];
  const notices = new Map<string, { position: string; count: number; version: number; rows: [Row, ...Row[]] }>();
  for (const [position, fields] of placed) {
    try {
      const row = new Row(fields);
      const number = row.required('numero_fiche');
      const version = Number(row.text('numero_version')) || 1;
      const known = notices.get(number);
      if (!known || version > known.version) {
        notices.set(number, { position, count: (known?.count ?? 0) + 1, version, rows: [row] });
        continue;
      }
      known.count++;
      if (version === known.version) known.rows.push(row);
    } catch (error) {
      if (!(error instanceof RefusedRow)) throw error;
      refusals.push({ position, refused: error.message });
    }
  }
  const records = [...notices.values()].map(({ position, count, rows }) =>
    toResult(position, () => toRecall(rows[0], rows), count),
  );
  return [...records, ...refusals];
}
