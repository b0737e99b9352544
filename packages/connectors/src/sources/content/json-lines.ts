import { contentRecord } from '../../kit/content-record.ts';
import { toResult } from '../../kit/record.ts';
import { type Bytes, MAX_ROW_LENGTH, RefusedRow, type RowResult, UnreadableInput } from '../../kit/source.ts';
import { utf8Text } from '../../kit/utf8.ts';

async function* lines(bytes: Bytes): AsyncGenerator<string> {
  let open = '';
  for await (const text of utf8Text(bytes)) {
    const parts = (open + text).split(/\r\n|\n|\r(?!$)/);
    open = parts.pop() ?? '';
    if (open.length > MAX_ROW_LENGTH) throw new UnreadableInput(`a line is over ${MAX_ROW_LENGTH} characters long`);
    yield* parts;
  }
  yield open;
}

function fieldsOf(line: string): Record<string, unknown> {
  let fields: unknown;
  try {
    fields = JSON.parse(line);
  } catch {
    throw new RefusedRow('it is not JSON: the content format has one whole JSON object on each line');
  }
  if (typeof fields !== 'object' || fields === null || Array.isArray(fields)) {
    throw new RefusedRow('it is not an object: the content format has one JSON object on each line');
  }
  // Null and an empty text are how other programs write a field that has no value.
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null && value !== ''));
}

export async function* readJsonLines(bytes: Bytes, sourceId: string): AsyncGenerator<RowResult> {
  let number = 0;
  for await (const line of lines(bytes)) {
    number++;
    if (line.trim() !== '') yield toResult(`line ${number}`, () => contentRecord({ sourceId, ...fieldsOf(line) }));
  }
}
