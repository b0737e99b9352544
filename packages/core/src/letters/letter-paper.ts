import type { Block, Paper } from '../pdf/blocks.ts';
import { BLANK, type ComposedLetter, numbered, SIGN_HERE } from './compose.ts';

/** Korean only: this is the page that the post office certifies. */
export function letterPaper({ title, groups, paragraphs, date, signature }: ComposedLetter): Paper {
  return {
    title: title.ko,
    blocks: [
      { type: 'title', text: title.ko },
      ...groups.map((lines): Block => ({ type: 'table', rows: lines.map(({ label, value }) => [label.ko, value.ko]) })),
      ...numbered(paragraphs).map(([marker, text]): Block => ({ type: 'item', marker, text })),
      { type: 'signature', text: `${date.ko}\n\n${signature.label.ko}  ${signature.value.ko || BLANK}  ${SIGN_HERE}` },
    ],
  };
}
