/** A barcode's number padded with zeros to 14 digits, the one form in which codes are stored and compared. */
export type Gtin = string;

/** What people and notices write before a barcode, in lower case. */
export const BARCODE_LABELS = ['upc', 'ean', 'gtin', 'udi', 'barcode', 'bar code', '바코드'];

const GTIN_LENGTHS = [8, 12, 13, 14];

export function checkDigit(body: string): string {
  let sum = 0;
  for (let place = 0; place < body.length; place++) {
    sum += Number(body[body.length - 1 - place]) * (place % 2 === 0 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

export function hasBarcodeShape(digits: string): boolean {
  return /^\d+$/.test(digits) && GTIN_LENGTHS.includes(digits.length);
}

export function padToGtin(digits: string): Gtin {
  return digits.padStart(14, '0');
}

/** Undefined unless the digits are a whole code with the right check digit. */
export function toGtin(digits: string): Gtin | undefined {
  const whole = hasBarcodeShape(digits) && /[1-9]/.test(digits) && digits.endsWith(checkDigit(digits.slice(0, -1)));
  return whole ? padToGtin(digits) : undefined;
}

/** The UPC-A that an 8-digit UPC-E abbreviates. Its seventh digit says where zeros were left out. */
export function expandUpcE(digits: string): Gtin | undefined {
  if (!/^[01]\d{7}$/.test(digits)) return undefined;
  const mode = Number(digits[6]);
  const kept = mode <= 2 ? 3 : Math.min(mode + 1, 6);
  const body =
    mode <= 2
      ? `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}`
      : `${digits.slice(0, kept)}${digits.slice(kept, mode <= 4 ? 6 : 7).padStart(11 - kept, '0')}`;
  return toGtin(`${body}${digits[7]}`);
}

/** Every code that these digits can be: eight of them can be an EAN-8, a UPC-E or both. */
export function readingsOf(digits: string): Gtin[] {
  return [toGtin(digits), expandUpcE(digits)].filter((gtin) => gtin !== undefined);
}

/** A shop's own number, for goods sold by weight and the like. Another shop uses it for something else. */
export function isInStoreCode(gtin: Gtin): boolean {
  return /^0(02|04|2)/.test(gtin);
}

/** The digits as a pack prints them. */
export function printedBarcode(gtin: Gtin): string {
  return gtin.replace(/^(0{6}|0{1,2})/, '');
}
