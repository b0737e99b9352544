import type { HTMLElement } from 'node-html-parser';
import { UnreadableInput } from './source.ts';

// Parsing holds up every other source. Real notices have a few thousand characters.
const MAX_HTML_LENGTH = 500_000;

/** A notice's HTML, to pick fields from. The parser loads on first use, since most commands never need it. */
export async function parseHtml(html: string): Promise<HTMLElement> {
  if (html.length > MAX_HTML_LENGTH)
    throw new UnreadableInput(`a notice has over ${MAX_HTML_LENGTH} characters of HTML`);
  return (await import('node-html-parser')).parse(html);
}
