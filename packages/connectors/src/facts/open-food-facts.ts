import { printedBarcode } from '@consumer-safety/core/values/barcode';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import { valueAt } from '../kit/json-rows.ts';
import { Row } from '../kit/row.ts';
import { UnreadableInput } from '../kit/source.ts';
import { FACTS_KEEP_HOURS, type FactsLookup } from './facts-lookup.ts';

const HOST = 'world.openfoodfacts.org';
// No picture is asked for, since showing it would tell Open Food Facts who scanned what.
const FIELDS = 'code,product_name,product_name_ko,brands,last_modified_t';

export const openFoodFacts: FactsLookup = {
  id: 'open-food-facts',
  hosts: [HOST],
  // It allows an address 15 reads a minute. The extra seconds cover the time that a request takes to arrive.
  rate: { questions: 15, seconds: 66 },
  keepHours: FACTS_KEEP_HOURS,
  questionFor: printedBarcode,
  async ask(barcode, { http, contact = 'no contact given' }) {
    const reply = await http.get(`https://${HOST}/api/v2/product/${barcode}`, {
      query: { fields: FIELDS },
      headers: { 'user-agent': `ConsumerSafetyInformation/0.1 (${contact})` },
      accept: [404],
    });
    const document = reply.json();
    const status = valueAt(document, 'status');
    if (status === 0) return undefined;
    if (status !== 1) throw new UnreadableInput('it is not a reply of Open Food Facts in the known shape');
    const product = new Row(valueAt(document, 'product'));
    const name = product.text('product_name_ko') ?? product.text('product_name');
    const brand = product.text('brands')?.split(',')[0]?.trim() || undefined;
    const changed = Number(product.text('last_modified_t'));
    if (!name && !brand) return undefined;
    return {
      // It pads a code, so the one that it returns can differ from the one on the pack.
      barcode,
      name,
      brand,
      source: '© Open Food Facts contributors (ODbL)',
      sourceUrl: `https://${HOST}/product/${barcode}`,
      updatedAt: changed > 0 ? dayInSeoul(changed * 1000) : undefined,
    };
  },
};
