import { readingsOf } from '@consumer-safety/core/values/barcode';
import { valueIn } from '@consumer-safety/core/values/reading';
import { readWon } from '@consumer-safety/core/values/won';
import { RefusedRow } from '../source.ts';
import { lossIn, wholeNumber } from '../table/excel-marks.ts';
import { writtenDay } from '../written-day.ts';
import { chosen, isChoiceField } from './choices.ts';

export type Cells = Record<string, string | undefined>;

function json(field: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusedRow(`${field} is not valid JSON`);
  }
}

function list(field: string, text: string): string[] {
  if (/^\[\s*(?:["\]]|\d{7})/.test(text)) return [json(field, text)].flat().map(String);
  // Commas part a list only where nothing surer does, since a name may have one.
  const parts = text.split(/[\n;|]/.test(text) ? /[\n;|]/ : /,(?![^()]*\))/);
  return parts.map((part) => part.trim()).filter(Boolean);
}

/** As a number, a barcode gains separators or decimals and loses its leading zeros. The check digit confirms the repair. */
function barcodes(field: string, text: string): string[] {
  const digits = wholeNumber(text);
  if (/^\d{9,11}$|^\d{6,7}$/.test(digits)) {
    const padded = digits.padStart(digits.length < 8 ? 8 : 12, '0');
    if (readingsOf(padded).length > 0) return [padded];
  }
  const codes = list(field, digits);
  const lost = codes.map(lossIn).find(Boolean);
  if (lost) throw new RefusedRow(`${field} ${lost}`);
  // Excel takes two codes and their comma for one huge number, and keeps its first fifteen digits.
  if (/^\d{1,3}(?:,\d{3}){5,}$/.test(text))
    throw new RefusedRow(`${field} "${text}" is several codes that Excel made one number`);
  return codes;
}

export function wonIn(field: string, text: string): number {
  const won = /^0\s*원?$/.test(text) ? 0 : valueIn(readWon(text));
  if (won === undefined)
    throw new RefusedRow(`${field} "${text.slice(0, 40)}" is not a clear amount of won. Write it as 35000`);
  return won;
}

function scores(field: string, text: string): Record<string, string> {
  const pairs = text.split(/[\n;|]/).filter((pair) => pair.trim() !== '');
  return Object.fromEntries(
    pairs.map((pair) => {
      const [, criterion, score] = /^([^:=]+)[:=](.*)$/.exec(pair) ?? [];
      if (!criterion) throw new RefusedRow(`${field} "${pair.slice(0, 40)}" is not written "criterion: result"`);
      return [criterion.trim(), score?.trim() ?? ''];
    }),
  );
}

/** Clerks type addresses as a browser shows them. */
const address = (_: string, text: string): string => text.replace(/^www\./i, 'https://www.').replaceAll(' ', '%20');

const READERS: Record<string, (field: string, text: string) => unknown> = {
  publishedAt: writtenDay,
  startedAt: writtenDay,
  surveyDate: writtenDay,
  checkedAt: writtenDay,
  tags: list,
  criteria: list,
  certNumbers: list,
  otherCodes: list,
  barcodes,
  possibleBarcodes: (field, text) => list(field, text).map((code) => code.padStart(14, '0')),
  sourceUrl: address,
  imageUrl: address,
  rows: json,
  translations: json,
  price: wonIn,
  scores,
  withdrawn: (_, text) => chosen('withdrawn', text) === 'true',
  country: (_, text) => text.toUpperCase(),
};

/** A record's fields from the texts that stand for them, as in a spreadsheet's cells. An empty cell gives no field. */
export function cellFields(cells: Cells): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  for (const [field, cell = ''] of Object.entries(cells)) {
    const text = cell.normalize('NFC').replace(/\r\n?/g, '\n').trim();
    const read = READERS[field];
    const isProse = !read && !isChoiceField(field);
    if (text === '' || (!isProse && /^(?:[-–—]|n\/a|null|없음|해당\s?없음)$/i.test(text))) continue;
    fields[field] = read ? read(field, text) : isChoiceField(field) ? chosen(field, text) : text;
  }
  return fields;
}
