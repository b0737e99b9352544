import { SaxesParser } from 'saxes';
import { type Bytes, MAX_NESTING, MAX_ROW_LENGTH, UnreadableInput } from './source.ts';
import { utf8Text } from './utf8.ts';

export type XmlFields = Record<string, string>;

/**
 * Streams each `row` element as its innermost elements' texts, by name; of a repeated one, the first that has text.
 * The elements outside the rows go into `envelope` as they pass.
 */
export async function* xmlRows(
  bytes: Bytes,
  shape: { root?: string; row: string; envelope: XmlFields },
): AsyncGenerator<[position: string, row: XmlFields]> {
  const parser = new SaxesParser();
  const ready: [string, XmlFields][] = [];
  let fields = shape.envelope;
  let text = '';
  let depth = 0;
  let count = 0;
  let position = '';

  const addText = (more: string): void => {
    text += more;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', (error) => {
    throw new UnreadableInput(`it is cut short or is not XML, which this source publishes: ${error.message}`);
  });
  parser.on('opentag', ({ name }) => {
    if (depth === 0 && shape.root && name.replace(/^.*:/, '') !== shape.root) {
      throw new UnreadableInput(`it is XML of another kind: its root is <${name}>, not <${shape.root}>`);
    }
    if (++depth > MAX_NESTING) throw new UnreadableInput(`it nests deeper than the limit of ${MAX_NESTING} levels`);
    text = '';
    if (name !== shape.row) return;
    fields = Object.create(null);
    position = `record ${++count} (line ${parser.line})`;
  });
  parser.on('closetag', ({ name }) => {
    depth--;
    if (name === shape.row) {
      ready.push([position, fields]);
      fields = shape.envelope;
    } else {
      fields[name] ||= text.trim();
    }
    text = '';
  });

  let sinceLastRow = 0;
  for await (const chunk of utf8Text(bytes)) {
    parser.write(chunk);
    sinceLastRow = ready.length > 0 ? 0 : sinceLastRow + chunk.length;
    if (sinceLastRow > MAX_ROW_LENGTH) {
      throw new UnreadableInput(`it runs for over ${MAX_ROW_LENGTH} characters without a record of this source`);
    }
    yield* ready.splice(0);
  }
  parser.close();
}
