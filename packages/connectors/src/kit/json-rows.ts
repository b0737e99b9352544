import { JSONParser, TokenType } from '@streamparser/json';
import { type Bytes, MAX_NESTING, MAX_ROW_LENGTH, UnreadableInput } from './source.ts';
import { utf8Text } from './utf8.ts';

interface JsonShape {
  /** The keys that lead to the array of rows; none for a bare array. */
  path: string[];
  /** Sees the document, less its rows. Throws on a publisher's error, and returns true for its way of saying "no rows". */
  readEnvelope?(document: unknown): boolean;
}

export function valueAt(document: unknown, ...path: string[]): unknown {
  return path.reduce((value, key) => (value as Record<string, unknown> | undefined)?.[key], document);
}

/** Streams the rows of a JSON document, holding one chunk's worth at a time. */
export async function* jsonRows(bytes: Bytes, shape: JsonShape): AsyncGenerator<[position: string, row: unknown]> {
  const parser = new JSONParser({ separator: '' });
  const ready: [string, unknown][] = [];
  const documents: unknown[] = [];
  parser.onValue = ({ value, key, parent, stack }): void => {
    if (stack.length === 0) documents.push(value);
    const isRow =
      stack.length === shape.path.length + 1 &&
      Array.isArray(parent) &&
      shape.path.every((name, depth) => stack[depth + 1]?.key === name);
    if (!isRow) return;
    ready.push([`record ${Number(key) + 1}`, value]);
    parent[Number(key)] = null;
  };
  let depth = 0;
  parser.onToken = ({ token }): void => {
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    if (depth > MAX_NESTING) throw new UnreadableInput(`it nests deeper than the limit of ${MAX_NESTING} levels`);
  };

  let sinceLastRow = 0;
  for await (const text of utf8Text(bytes)) {
    try {
      parser.write(text);
    } catch (error) {
      if (error instanceof UnreadableInput) throw error;
      throw new UnreadableInput(`it is not valid JSON, which this source publishes: ${(error as Error).message}`);
    }
    sinceLastRow = ready.length > 0 ? 0 : sinceLastRow + text.length;
    if (sinceLastRow > MAX_ROW_LENGTH) {
      throw new UnreadableInput(`it runs for over ${MAX_ROW_LENGTH} characters without a record of this source`);
    }
    yield* ready.splice(0);
  }

  if (depth > 0) throw new UnreadableInput('it is cut short: its JSON does not end');
  if (documents.length === 0) throw new UnreadableInput('it is empty, or is not a JSON document');
  for (const document of documents) {
    if (shape.readEnvelope?.(document) || Array.isArray(valueAt(document, ...shape.path))) continue;
    const expected = shape.path.length > 0 ? `a list of records under "${shape.path.join('.')}"` : 'a list of records';
    throw new UnreadableInput(`it is JSON of another kind: this source publishes ${expected}`);
  }
}
