import type { Recall } from '@consumer-safety/core/content/item';
import { Barcodes } from '../../kit/barcodes.ts';
import { parseHtml } from '../../kit/html.ts';
import { valueAt } from '../../kit/json-rows.ts';
import { joinPresent, labelled, toResult } from '../../kit/record.ts';
import { plainText, Row } from '../../kit/row.ts';
import { RefusedRow, type RowResult } from '../../kit/source.ts';
import { summaryOf } from './notice.ts';

type Fact = [label: string, value: string | undefined];

/** The paragraphs that open with a label, and the rows of the two-column tables. A notice can have a table for each product. */
async function factsIn(html: string): Promise<Fact[]> {
  const root = await parseHtml(html);
  const paragraphs = root.querySelectorAll('p').flatMap((paragraph): Fact[] => {
    const [, label, value] =
      /^(Product|Hazard|Corrective action):\s*(.+)$/is.exec(plainText(paragraph.innerHTML)) ?? [];
    return label ? [[label, value]] : [];
  });
  const cells = root.querySelectorAll('tr').map((line): Fact => {
    const [label, value] = line
      .querySelectorAll('th, td')
      .map((cell) => new Row({ cell: cell.innerHTML }).text('cell'));
    return [label ?? '', value];
  });
  return [...paragraphs, ...cells];
}

function toRecall(document: unknown, facts: Fact[]): Recall {
  const row = new Row(document);
  const summary = summaryOf(row.required('base_path'), row, new Row(valueAt(document, 'details', 'metadata')));
  if (!valueAt(document, 'details', 'body')) throw new RefusedRow('details.body is missing');
  const under = (label: RegExp): Fact[] => facts.filter(([name, value]) => value && label.test(name));
  const values = (label: RegExp): string | undefined => joinPresent('\n', ...under(label).map(([, value]) => value));
  const lines = (label: RegExp): (string | undefined)[] => under(label).map(([name, value]) => labelled(name, value));
  const description = values(/description/i);
  return {
    ...summary,
    productName: values(/^product$/i) ?? summary.productName,
    body: joinPresent('\n', description, ...lines(/^type$|country/i)) ?? '',
    maker: values(/^brand/i)?.replaceAll('\n', ', '),
    modelOrLot: joinPresent('\n', values(/^model/i), ...lines(/batch|serial|\blot|identifier|sku|asin|number$/i)),
    hazard: values(/^hazard$/i) ?? summary.hazard,
    remedy: values(/^corrective action$/i),
    ...new Barcodes()
      .addField(values(/bar ?code|\b(?:EAN|GTIN|UPC)/i))
      .addProse(joinPresent('\n', description, values(/identifier/i)))
      .fields(),
    withdrawn: Object.keys(valueAt(document, 'withdrawn_notice') ?? {}).length > 0 || undefined,
  };
}

/** One notice, as GOV.UK's content API gives it. */
export async function readDetail(position: string, document: unknown): Promise<RowResult> {
  const facts = await factsIn(String(valueAt(document, 'details', 'body') ?? ''));
  return toResult(position, () => toRecall(document, facts));
}
