import type { Recall } from '@consumer-safety/core/content/item';
import {
  BARCODE_LABELS,
  checkDigit,
  type Gtin,
  padToGtin,
  readingsOf,
  toGtin,
} from '@consumer-safety/core/values/barcode';
import { unlessEmpty } from './record.ts';

const LONGEST_GLUED_RUN = 1400;
const LABEL = new RegExp(`(?<![a-z0-9_])(?:${BARCODE_LABELS.join('|')})`, 'i');
const AFTER_LABEL = new RegExp(
  String.raw`${LABEL.source}s?(?:-?(?:A|DI|1[234])\b)?(?:[\s:#.=()/_-]|codes?|numbers?|번호|no\b|item|case|unit|is\b|are\b|of\b)*(\d(?:[\d\s,;&/-]|and\b)*)`,
  'gi',
);
// No lot or phone number is grouped the way a UPC-A is printed.
const PRINTED_UPC = /(?<![\d-])\d[ -]\d{5}[ -]\d{5}[ -]\d(?![\d-])/g;
const DRUG_CODE = /(?<![\d-])\d{4,5}-\d{3,4}-\d{1,2}(?![\d-])/g;

/** Splits digits that were run together, but only if every piece passes its check digit. */
function unglue(digits: string, dead = new Set<number>()): Gtin[] | undefined {
  if (digits === '') return [];
  if (dead.has(digits.length) || digits.length > LONGEST_GLUED_RUN) return undefined;
  for (const length of [13, 12, 14, 8].filter((each) => each <= digits.length)) {
    const first = toGtin(digits.slice(0, length));
    const rest = first && unglue(digits.slice(length), dead);
    if (first && rest) return [first, ...rest];
  }
  dead.add(digits.length);
  return undefined;
}

/** What digits that are no whole code may have been before an outer digit was dropped or one was mistyped. */
function guesses(digits: string): Gtin[] {
  const completed = (body: string): Gtin => padToGtin(body + checkDigit(body));
  if (!/[1-9]/.test(digits) || digits.length < 10) return [];
  if (digits.length === 10) return [completed(digits)];
  if (digits.length === 11) return [toGtin(`0${digits}`) ?? [], completed(digits)].flat();
  if (digits.length === 12) return [padToGtin(digits), completed(digits)];
  if (digits.length <= 14) return [padToGtin(digits)];
  // One bad piece spoils a glued run, but the pieces before and after it may be sound.
  const pieces = [digits, digits.slice(digits.length % 13)].flatMap((run) => run.match(/\d{13}/g) ?? []);
  return pieces.flatMap((piece) => toGtin(piece) ?? []);
}

/** Gathers one notice's barcodes from its fields and its prose. */
export class Barcodes {
  readonly #whole = new Set<Gtin>();
  readonly #possible = new Set<Gtin>();
  readonly #other: string[] = [];

  /** A field meant for barcodes, which may hold several, glued, spaced or mixed with other codes. */
  addField(text = ''): this {
    let foundWhole = false;
    for (const run of text.normalize('NFKC').match(/(?<![A-Za-z\d])\d+(?:[ -]\d+)*(?![A-Za-z\d])/g) ?? []) {
      foundWhole = this.#addRun(run) || foundWhole;
    }
    if (!foundWhole && /\d/.test(text)) this.#other.push(text);
    return this;
  }

  /** One number in ten passes the check by chance, so a number in prose is certain only beside its label. */
  addProse(text = ''): this {
    for (const [printed] of text.matchAll(PRINTED_UPC)) this.#addRun(printed);
    for (const [, list = ''] of text.matchAll(AFTER_LABEL)) {
      for (const run of list
        .replace(/(?<=\d)- (?=\d)/g, '-')
        .replace(DRUG_CODE, ',')
        .match(/\d+(?:[ -]\d+)*/g) ?? [])
        this.#addRun(run);
    }
    // A table flattened into prose has its label in the header, far from most of its codes.
    if (LABEL.test(text)) this.addPossible(text.match(/(?<![\w-])\d{12,14}(?![\w-])/g) ?? []);
    return this;
  }

  addPossible(codes: string[]): this {
    for (const gtin of codes.flatMap(readingsOf)) this.#possible.add(gtin);
    return this;
  }

  fields(): Pick<Recall, 'barcodes' | 'possibleBarcodes' | 'otherCodes'> {
    return {
      barcodes: unlessEmpty(this.#whole),
      possibleBarcodes: unlessEmpty([...this.#possible].filter((gtin) => !this.#whole.has(gtin))),
      otherCodes: unlessEmpty(this.#other),
    };
  }

  /** Digit groups with single gaps: a gap may fall inside one code or between two. Returns whether any was whole. */
  #addRun(run: string): boolean {
    const groups = run.split(/[ -]/);
    const whole: Gtin[] = [];
    const doubtful: Gtin[] = [];
    for (let start = 0; start < groups.length; ) {
      const joins = groups.slice(start, start + 6).map((_, index, next) => next.slice(0, index + 1).join(''));
      const longest = joins.findLastIndex((digits) => digits.length >= 12 && toGtin(digits));
      const alone = joins[0] ?? '';
      const cutShort = joins.findIndex((digits) => digits.length >= 10 && digits.length <= 14);
      const codes = (alone.length > 14 ? unglue(alone) : readingsOf(alone)) ?? [];
      if (codes.length > 0) whole.push(...codes);
      else if (longest >= 0) whole.push(...readingsOf(joins[longest] ?? ''));
      else doubtful.push(...joins.filter((digits, index) => index === 0 || digits.length <= 14).flatMap(guesses));
      start += codes.length > 0 ? 1 : Math.max(longest >= 0 ? longest : cutShort, 0) + 1;
    }
    // Gaps can also fall anywhere in a glued run, and an 8-digit code is printed in halves.
    const joined = groups.join('');
    const regrouped = doubtful.length > 0 || whole.length === 0 ? unglueWhole(joined) : undefined;
    for (const gtin of regrouped ?? whole) this.#whole.add(gtin);
    for (const gtin of regrouped ? whole : doubtful) this.#possible.add(gtin);
    return (regrouped ?? whole).length > 0;
  }
}

function unglueWhole(digits: string): Gtin[] | undefined {
  const codes = digits.length === 8 ? readingsOf(digits) : unglue(digits);
  return codes?.length ? codes : undefined;
}
