import { distance } from 'fastest-levenshtein';

/** How many slips of the finger a word of this many strokes may have and still be recognised. */
export function slipsAllowed({ length }: string): number {
  return length < 5 ? 0 : length < 10 ? 1 : 2;
}

/** Two neighbours typed in the wrong order are one slip. */
export function slipsBetween(typed: string, known: string): number {
  const edits = distance(typed, known);
  if (edits !== 2 || typed.length !== known.length) return edits;
  let at = 0;
  while (typed[at] === known[at]) at++;
  return `${typed.slice(0, at)}${typed[at + 1]}${typed[at]}${typed.slice(at + 2)}` === known ? 1 : 2;
}

/** One bit for each key that is struck. Keys may share a bit. */
function keysOf(strokes: string): number {
  let keys = 0;
  for (let at = 0; at < strokes.length; at++) keys |= 1 << (strokes.charCodeAt(at) % 30);
  return keys;
}

function hasAtMost(bits: number, count: number): boolean {
  let left = bits;
  for (let cleared = 0; cleared < count; cleared++) left &= left - 1;
  return left === 0;
}

/** Values by their spelling in strokes, for finding those that a typed word is a slip or two away from. */
export class Spellings<Value> {
  readonly #byLength: { keys: number[]; strokes: string[]; values: Value[] }[] = [];

  add(strokes: string, value: Value): void {
    const group = this.#byLength[strokes.length] ?? { keys: [], strokes: [], values: [] };
    this.#byLength[strokes.length] = group;
    group.keys.push(keysOf(strokes));
    group.strokes.push(strokes);
    group.values.push(value);
  }

  /** Those with the fewest slips, unless that is more than is allowed. */
  nearest(typed: string, allowed: number): Value[] {
    const typedKeys = keysOf(typed);
    let fewest = allowed;
    let nearest: Value[] = [];
    for (let length = typed.length - allowed; length <= typed.length + allowed; length++) {
      const { keys = [], strokes = [], values = [] } = this.#byLength[length] ?? {};
      for (let index = 0; index < keys.length; index++) {
        const knownKeys = keys[index] as number;
        // A slip brings in at most one key and leaves out at most one, which rules out nearly every word at once.
        if (!hasAtMost(typedKeys & ~knownKeys, fewest) || !hasAtMost(knownKeys & ~typedKeys, fewest)) continue;
        const slips = slipsBetween(typed, strokes[index] as string);
        if (slips < fewest) [fewest, nearest] = [slips, []];
        if (slips === fewest) nearest.push(values[index] as Value);
      }
    }
    return nearest;
  }
}
