import type { Day } from '@consumer-safety/core/values/day';
import { decodeHTMLStrict } from 'entities';
import { RefusedRow } from './source.ts';
import { writtenDay, yearFirstDay } from './written-day.ts';

const SAYS_NOTHING =
  /^(?:[-.]*|n\/?a|none|null|unknown|not (?:specified|available|known)|없음|데이터없음|해당\s?없음|알수없음)$/i;
// Only known tags go: Korean notices put headings in angle brackets, and lab results read "<5 mg".
const BREAK_TAG = /<\/?(?:br|p|div|li|ul|ol|tr|table|h[1-6])(?:\s[^<>]*)?\/?>/gi;
const INLINE_TAG =
  /<\/?(?:span|strong|b|i|u|em|font|a|img|td|th|tbody|thead|sup|sub|o:p)(?:\s+[\w-]+=[^<>]*)?\s*\/?>/gi;

export function plainText(markup: string): string {
  // Most fields are one line of plain ASCII, and an import reads over a million of them.
  if (!/[^ -~]|[<&]| {2}/.test(markup)) return markup.trim();
  return decodeHTMLStrict(markup.replace(BREAK_TAG, '\n').replace(INLINE_TAG, ''))
    .normalize('NFC')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, '  ')
    .replace(/ *\n\s*/g, '\n')
    .trim();
}

/** A publisher's row, read field by field. A field of the wrong kind refuses the row. */
export class Row {
  readonly #fields: Record<string, unknown>;

  constructor(fields: unknown) {
    if (typeof fields !== 'object' || fields === null || Array.isArray(fields)) {
      throw new RefusedRow('it is not an object with fields');
    }
    this.#fields = fields as Record<string, unknown>;
  }

  /** Plain text with its gaps kept, since they part one code from the next. */
  spaced(name: string): string | undefined {
    const value = this.#fields[name] ?? '';
    if (typeof value === 'object') throw new RefusedRow(`${name} is not text`);
    const text = plainText(String(value));
    return SAYS_NOTHING.test(text) ? undefined : text;
  }

  /** Plain text, or undefined where the publisher gives none or only a placeholder. */
  text(name: string): string | undefined {
    return this.spaced(name)?.replaceAll('  ', ' ');
  }

  required(name: string): string {
    const text = this.text(name);
    if (text === undefined) throw new RefusedRow(`${name} is missing`);
    return text;
  }

  /** The first web address in the field. */
  address(name: string): string | undefined {
    return this.text(name)?.match(/https?:\/\/(?:(?!,\s*http|\|\|)\S)+/)?.[0];
  }

  /** A date, with or without a time; null where the field is empty or all zeros. */
  day(name: string): Day | null {
    const text = this.text(name);
    return text === undefined || /^[0\s:./-]+$/.test(text) ? null : writtenDay(name, text);
  }

  /** A date that the record can do without, so that one in free text refuses nothing. */
  sideDay(name: string): Day | undefined {
    return yearFirstDay(this.text(name) ?? '') ?? undefined;
  }

  rows(name: string): Row[] {
    return this.#list(name).map((fields) => new Row(fields));
  }

  texts(name: string): string[] {
    return this.#list(name).flatMap((value) => new Row({ [name]: value }).text(name) ?? []);
  }

  #list(name: string): unknown[] {
    return [this.#fields[name] ?? []].flat();
  }
}
