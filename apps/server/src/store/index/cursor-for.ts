import { FIELDS, type Field, type Match, type Phrase } from '@consumer-safety/core/search/match';
import { type CodedTexts, idAt, putId } from './coded-texts.ts';
import { AllCursor, AnyCursor, type Cursor, TokenCursor } from './cursors.ts';
import { ABSENT, withRoom } from './dictionary.ts';
import { endOfRun } from './end-of-run.ts';
import { beginAlike, FIELD_MASK } from './postings.ts';
import { OPEN_MARK, type Segment, TOKEN_TEXTS } from './segment.ts';

let encoded = new Uint8Array(256);

/** Encoded here because a search looks up dozens of short tokens, and a call into Node costs more than the look-up. */
function idOf({ dictionary }: CodedTexts, token: string): number {
  encoded = withRoom(encoded, token.length * 3);
  const bytes = encoded;
  let length = 0;
  for (let at = 0; at < token.length; at++) {
    const code = token.charCodeAt(at);
    if (code < 0x80) {
      bytes[length++] = code;
    } else if (code >= 0x800 && code < 0xd800) {
      bytes[length++] = 0xe0 | (code >> 12);
      bytes[length++] = 0x80 | ((code >> 6) & 0x3f);
      bytes[length++] = 0x80 | (code & 0x3f);
    } else {
      return dictionary.find(bytes, 0, new TextEncoder().encodeInto(token, bytes).written);
    }
  }
  return dictionary.find(bytes, 0, length);
}

/** Postings say that a record has a phrase's tokens. Only its text can say that they stand in a row. */
function inARow(texts: CodedTexts, parts: TokenCursor[], ids: number[], open?: boolean): (record: number) => boolean {
  const { units, starts, dictionary } = texts;
  const run: number[] = [];
  for (const id of open ? ids.slice(0, -1) : ids) putId(run, run.length, id);
  const last = ids[ids.length - 1]!;
  return (record) => {
    let fields = FIELD_MASK;
    for (const part of parts) fields &= part.foundIn;
    for (let text = record * TOKEN_TEXTS; fields > 0; fields >>= 1, text++) {
      if ((fields & 1) === 0) continue;
      const to = starts[text + 1]!;
      for (
        let end = endOfRun(units, starts[text]!, to, run);
        end >= 0;
        end = endOfRun(units, end - run.length + 1, to, run)
      ) {
        if (!open || (end < to && beginAlike(dictionary, idAt(units, end), last))) return true;
      }
    }
    return false;
  };
}

function phraseCursor(segment: Segment, { tokens, open }: Phrase, fields: number): Cursor | undefined {
  const ids: number[] = [];
  const parts: TokenCursor[] = [];
  for (const token of tokens) {
    const id = idOf(segment.tokens, open && ids.length === tokens.length - 1 ? token + OPEN_MARK : token);
    if (id === ABSENT) return undefined;
    // One cursor for each distinct token, or 1-1-1-… would walk a common token's postings hundreds of times.
    if (!ids.includes(id)) parts.push(new TokenCursor(segment.postings, id, fields));
    ids.push(id);
  }
  if (ids.length < 2) return parts[0];
  return new AllCursor(parts, inARow(segment.tokens, parts, ids, open));
}

const bitsOf = (fields: readonly Field[]): number =>
  fields.reduce((bits, field) => bits | (1 << FIELDS.indexOf(field)), 0);

function anyOf(cursors: (Cursor | undefined)[]): Cursor | undefined {
  const parts = cursors.filter((cursor) => cursor !== undefined);
  return parts.length > 1 ? new AnyCursor(parts) : parts[0];
}

/** Undefined where no record of the segment can match. */
export function cursorFor(segment: Segment, match: Match): Cursor | undefined {
  if ('phrases' in match) {
    const fields = bitsOf(match.fields);
    return anyOf(match.phrases.map((phrase) => phraseCursor(segment, phrase, fields)));
  }
  if ('any' in match) return anyOf(match.any.map((part) => cursorFor(segment, part)));
  if ('except' in match) {
    const wanted = cursorFor(segment, match.match);
    const unwanted = wanted && cursorFor(segment, match.except);
    return wanted && unwanted ? new AllCursor([wanted], (record) => !unwanted.accepts(record)) : wanted;
  }
  const parts: Cursor[] = [];
  for (const part of match.all) {
    const cursor = cursorFor(segment, part);
    if (!cursor) return undefined;
    parts.push(cursor);
  }
  return parts.length > 1 ? new AllCursor(parts) : parts[0];
}
