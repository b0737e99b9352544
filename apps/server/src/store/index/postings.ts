import { FIELDS } from '@consumer-safety/core/search/match';
import { type CodedTexts, idAt, widthAt } from './coded-texts.ts';
import { ABSENT, type Dictionary } from './dictionary.ts';
import { OPEN_MARK, type Postings, TOKEN_TEXTS } from './segment.ts';

// A posting is 16 bits: how far its record lies past the last one, and below that a bit for each field that has the
// token. One with no field is a leap, of that many times the longest step.
export const FIELD_BITS = FIELDS.length;
export const FIELD_MASK = (1 << FIELD_BITS) - 1;
export const STEP_BITS = 16 - FIELD_BITS;
const LONGEST_STEP = (1 << STEP_BITS) - 1;

/** `postingSkips[n]` is the record that was reached before posting `n << SKIP_BITS`. */
export const SKIP_BITS = 5;

/** Past this, the arrays of a segment would outgrow the 4 GB that a buffer can have. */
export const MAX_RECORDS = 5_000_000;

const SYLLABLE_BYTES = 3;
const beginsHangul = (byte: number): boolean => byte >= 0xea && byte <= 0xed;

/** Whether a token begins with the syllable that an open one stands for. */
export function beginAlike({ bytes, starts }: Dictionary, token: number, open: number): boolean {
  for (let at = 0; at < SYLLABLE_BYTES; at++)
    if (bytes[starts[token]! + at] !== bytes[starts[open]! + at]) return false;
  return true;
}

/** For each Hangul token, the token that stands for all that begin with its first syllable. */
function addOpenTokens(dictionary: Dictionary): Int32Array {
  const open = new Int32Array(dictionary.size).fill(ABSENT);
  const token = Buffer.from(`가${OPEN_MARK}`);
  for (let id = 0; id < open.length; id++) {
    const start = dictionary.starts[id]!;
    if (!beginsHangul(dictionary.bytes[start]!)) continue;
    token.set(dictionary.bytes.subarray(start, start + SYLLABLE_BYTES));
    open[id] = dictionary.intern(token, 0, token.length);
  }
  return open;
}

/** For each token, the records that have it, in order. */
export function postingsOf(tokens: CodedTexts): Postings {
  const { dictionary, units, starts } = tokens;
  if (tokens.count / TOKEN_TEXTS > MAX_RECORDS) throw new Error(`A store holds at most ${MAX_RECORDS} records.`);
  const open = addOpenTokens(dictionary);
  const postingStarts = new Uint32Array(dictionary.size + 1);
  const lastRecord = new Int32Array(dictionary.size);

  function forEachToken(visit: (id: number, record: number, field: number) => void): void {
    lastRecord.fill(-1);
    for (let record = 0; record < tokens.count / TOKEN_TEXTS; record++) {
      for (let field = 0; field < FIELDS.length; field++) {
        const text = record * TOKEN_TEXTS + field;
        for (let at = starts[text]!; at < starts[text + 1]!; at += widthAt(units, at)) {
          for (let id = idAt(units, at); id !== ABSENT; id = id < open.length ? open[id]! : ABSENT) {
            visit(id, record, field);
            lastRecord[id] = record;
          }
        }
      }
    }
  }

  forEachToken((id, record) => {
    const step = record - lastRecord[id]!;
    if (step > 0) postingStarts[id + 1]! += step > LONGEST_STEP ? 2 : 1;
  });
  for (let id = 0; id < dictionary.size; id++) postingStarts[id + 1]! += postingStarts[id]!;

  const postings = new Uint16Array(postingStarts[dictionary.size]!);
  const postingSkips = new Int32Array((postings.length >> SKIP_BITS) + 1);
  const ends = postingStarts.slice();
  function append(id: number, from: number, distance: number): void {
    const at = ends[id]!++;
    if (at % (1 << SKIP_BITS) === 0) postingSkips[at >> SKIP_BITS] = from;
    postings[at] = distance << FIELD_BITS;
  }
  forEachToken((id, record, field) => {
    const step = record - lastRecord[id]!;
    if (step > LONGEST_STEP) append(id, lastRecord[id]!, step >> STEP_BITS);
    if (step > 0) append(id, record - (step & LONGEST_STEP), step & LONGEST_STEP);
    postings[ends[id]! - 1]! |= 1 << field;
  });
  return { postings, postingSkips, postingStarts };
}
