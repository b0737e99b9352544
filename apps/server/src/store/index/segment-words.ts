import { setImmediate } from 'node:timers/promises';
import { Vocabulary } from '@consumer-safety/core/search/vocabulary';
import { idAt, widthAt } from './coded-texts.ts';
import type { LiveSegment } from './find.ts';
import { TOKEN_TEXTS, WORDS } from './segment.ts';

const WORDS_PER_TURN = 25;
const GROWTH = 1.25;
const FEW_RECORDS = 1000;

/** A slice at a time, so that searches go on meanwhile. */
async function forEachWord(segments: LiveSegment[], visit: (word: string, count: number) => void): Promise<void> {
  let visited = 0;
  for (const { segment, removed } of segments) {
    const { dictionary, units, starts } = segment.tokens;
    const counts = new Uint32Array(dictionary.size);
    for (let record = 0; record < segment.positions.length; record++) {
      if (removed.has(record)) continue;
      const text = record * TOKEN_TEXTS + WORDS;
      for (let at = starts[text]!; at < starts[text + 1]!; at += widthAt(units, at)) counts[idAt(units, at)]!++;
    }
    for (let id = 0; id < counts.length; id++) {
      if (counts[id] === 0) continue;
      visit(dictionary.text(id), counts[id]!);
      if (++visited % WORDS_PER_TURN === 0) await setImmediate();
    }
  }
}

async function vocabularyOf(segments: LiveSegment[]): Promise<Vocabulary> {
  const vocabulary = new Vocabulary();
  await forEachWord(segments, (word, count) => vocabulary.add(word, count));
  return vocabulary;
}

/**
 * The vocabulary of an index that changes. A new recall's words join it straight away, since that is the day on which
 * people type its brand in Hangul or with a slip. How common each word is only breaks ties, and is counted again once
 * the index has grown by a quarter.
 */
export class SegmentWords {
  #segments: LiveSegment[] = [];
  #recordsCounted = 0;
  #latest?: Promise<Vocabulary>;
  #serving?: Promise<Vocabulary>;

  of(segments: LiveSegment[]): Promise<Vocabulary> {
    if (this.#serving && segments === this.#segments) return this.#serving;
    const added = segments.filter(
      ({ segment }) => !this.#segments.some((seen) => seen.segment.positions.buffer === segment.positions.buffer),
    );
    this.#segments = segments;
    const records = segments.reduce((sum, { segment }) => sum + segment.positions.length, 0);
    if (this.#serving && records <= this.#recordsCounted * GROWTH) {
      void this.#latest?.then((known) =>
        forEachWord(added, (word, count) => known.has(word) || known.add(word, count)),
      );
      return this.#serving;
    }
    const made = vocabularyOf(segments);
    // Meanwhile the old one serves, unless it knows next to nothing.
    if (!this.#serving || this.#recordsCounted <= FEW_RECORDS) this.#serving = made;
    this.#latest = made;
    this.#recordsCounted = records;
    void made.then(() => {
      if (this.#latest === made) this.#serving = made;
    });
    return this.#serving;
  }
}
