import { setImmediate } from 'node:timers/promises';
import { Vocabulary } from '@consumer-safety/core/search/vocabulary';
import { idAt, widthAt } from './coded-texts.ts';
import type { LiveSegment } from './find.ts';
import { TOKEN_TEXTS, WORDS } from './segment.ts';

const WORDS_PER_TURN = 200;

/** Made a slice at a time, so that searches go on meanwhile. */
export async function vocabularyOf(segments: LiveSegment[]): Promise<Vocabulary> {
  const vocabulary = new Vocabulary();
  let added = 0;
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
      vocabulary.add(dictionary.text(id), counts[id]);
      if (++added % WORDS_PER_TURN === 0) await setImmediate();
    }
  }
  return vocabulary;
}
