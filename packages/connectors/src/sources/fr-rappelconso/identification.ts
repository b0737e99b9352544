import { Barcodes } from '../../kit/barcodes.ts';
import { joinPresent, unlessEmpty } from '../../kit/record.ts';
import type { Row } from '../../kit/row.ts';

const FIELD = 'identification_produits';
const SAYS_NOTHING = /^(?:non concerné|0*)$/;

interface Product {
  code?: string;
  /** Its lot, its kind of date, and the dates. */
  details: string[];
}

/**
 * As a string, a product is five slots parted by `$`, the first of them its barcode. As an array it has lost its empty
 * slots, so only its look tells a barcode from a lot. In both, `|` parts one product from the next.
 */
function productsOf(row: Row): Product[] {
  const parts = row.texts(FIELD);
  const hasSlots = parts.length === 1 && parts[0]?.includes('$');
  return parts
    .join('$')
    .split('|')
    .map((product) => {
      const [first = '', ...rest] = product.split('$').map((slot) => slot.trim());
      return hasSlots || /^\d{11,14}$/.test(first) ? { code: first, details: rest } : { details: [first, ...rest] };
    });
}

/** The barcodes of a notice's rows, and a line of lots and dates for each product. */
export function identify(rows: Row[]): { barcodes: Barcodes; lots?: string } {
  const barcodes = new Barcodes();
  const products = rows.flatMap(productsOf);
  for (const { code = '', details } of products) {
    if (!SAYS_NOTHING.test(code)) barcodes.addField(code);
    // Eight digits with no slot to go by could be a lot.
    if (!code) barcodes.addPossible(details.slice(0, 1).filter((text) => /^\d{8}$/.test(text)));
  }
  // This column is a JSON number, which has lost its leading zeros.
  for (const gtin of rows.flatMap((row) => row.text('gtin') ?? [])) {
    const inSlots = products.some(({ code }) => code?.endsWith(gtin));
    if (!inSlots && !SAYS_NOTHING.test(gtin)) barcodes.addField(gtin.length === 8 ? gtin : gtin.padStart(13, '0'));
  }
  const lines = products.flatMap(({ code = '', details }) => {
    const told = details.filter((text) => !SAYS_NOTHING.test(text));
    // With several products, a lot means little without its barcode.
    return joinPresent(' · ', told.length > 0 && !SAYS_NOTHING.test(code) && code, ...told) ?? [];
  });
  return { barcodes, lots: unlessEmpty(lines.sort())?.join('\n') };
}
