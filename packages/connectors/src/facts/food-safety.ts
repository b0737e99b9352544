import { padToGtin, printedBarcode } from '@consumer-safety/core/values/barcode';
import { Row } from '../kit/row.ts';
import { askFoodSafety, FOOD_SAFETY_HOST } from '../portals/food-safety.ts';
import { FACTS_KEEP_HOURS, type FactsLookup } from './facts-lookup.ts';

const SERVICE = 'C005';
/** An EAN-8, an EAN-13, or the 14 digits of a case. */
const KOREAN_BARCODE = /^880\d{5}$|880\d{10}$/;
const MAX_ROWS = 20;

export const foodSafetyFacts: FactsLookup = {
  id: 'kr-foodsafety-barcodes',
  hosts: [FOOD_SAFETY_HOST],
  keyName: `FOOD_SAFETY_KEY_${SERVICE}`,
  // The service allows 500 calls a day.
  rate: { questions: 20, seconds: 3600 },
  keepHours: FACTS_KEEP_HOURS,
  // It lists foods made in Korea, and its few calls are kept for them.
  questionFor: (gtin) => [printedBarcode(gtin)].find((barcode) => KOREAN_BARCODE.test(barcode)),
  async ask(barcode, { http, key, now }) {
    const { rows } = await askFoodSafety(
      http,
      { key, service: SERVICE, rows: [1, MAX_ROWS], filter: `BAR_CD=${barcode}` },
      now,
    );
    const reports = rows
      .map(([, fields]) => new Row(fields))
      .filter((row) => padToGtin(row.required('BAR_CD')) === padToGtin(barcode));
    // One barcode has a row for each plant and each earlier product, so the newest that is still made counts.
    const rank = (row: Row): string =>
      `${row.text('END_DT') || row.text('CLSBIZ_DT') ? 0 : 1}${row.text('PRMS_DT') ?? ''}`;
    const [row] = reports.sort((a, b) => rank(b).localeCompare(rank(a)));
    return (
      row && {
        barcode,
        name: row.required('PRDLST_NM'),
        brand: row.text('BSSH_NM'),
        source: '식품안전나라 (Food Safety Korea)',
      }
    );
  },
};
