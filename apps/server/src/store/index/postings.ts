import { FIELDS } from '@consumer-safety/core/search/match';
import { type CodedTexts, idAt, widthAt } from './coded-texts.ts';
import { ABSENT, type Dictionary } from './dictionary.ts';
import { FIELD_BITS, OPEN_MARK, type SegmentArrays, TOKEN_TEXTS } from './segment.ts';

const SYLLABLE_BYTES = 3;
const beginsHangul = (byte: number): boolean => byte >= 0xea && byte <= 0xed;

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
export function postingsOf(tokens: CodedTexts): Pick<SegmentArrays, 'postings' | 'postingStarts'> {
  const { dictionary, units, starts } = tokens;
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
    if (lastRecord[id] !== record) postingStarts[id + 1]!++;
  });
  for (let id = 0; id < dictionary.size; id++) postingStarts[id + 1]! += postingStarts[id]!;

  const postings = new Int32Array(postingStarts[dictionary.size]!);
  const ends = postingStarts.slice();
  forEachToken((id, record, field) => {
    if (lastRecord[id] !== record) postings[ends[id]!++] = record << FIELD_BITS;
    postings[ends[id]! - 1]! |= 1 << field;
  });
  return { postings, postingStarts };
}
