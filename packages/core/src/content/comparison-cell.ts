/** From worst to best. */
const RATINGS = [
  /^(?:매우\s?미흡|very poor)$/i,
  /^(?:미흡|부적합|poor)$/i,
  /^(?:보통|average|fair)$/i,
  /^(?:양호|good)$/i,
  /^(?:(?:상대적\s?)?우수|very good)$/i,
  /^(?:매우\s?우수|excellent)$/i,
];

export type Cell =
  | { kind: 'measure'; value: number }
  /** `value` runs from 0, the worst, to 1. */
  | { kind: 'rating'; value: number }
  | { kind: 'text'; value?: undefined };

export function readCell(text: string | undefined): Cell {
  const plain = text?.trim() ?? '';
  const rating = RATINGS.findIndex((pattern) => pattern.test(plain));
  if (rating >= 0) return { kind: 'rating', value: rating / (RATINGS.length - 1) };
  if (/^★+☆*$/.test(plain))
    return { kind: 'rating', value: plain.replaceAll('☆', '').length / Math.max(plain.length, 5) };
  // A range or a second number has no one length to draw.
  const number = /^₩?(\d{1,3}(?:,\d{3})+|\d+)(\.\d+)?\s*[^\d\s~–-]{0,8}$/.exec(plain);
  return number
    ? { kind: 'measure', value: Number(`${number[1]?.replaceAll(',', '')}${number[2] ?? ''}`) }
    : { kind: 'text' };
}

/** Cells with no value come last in either direction. */
export function compareCells(a: Cell, b: Cell, direction: 'ascending' | 'descending'): number {
  if (a.value === undefined || b.value === undefined)
    return Number(a.value === undefined) - Number(b.value === undefined);
  return direction === 'ascending' ? a.value - b.value : b.value - a.value;
}
