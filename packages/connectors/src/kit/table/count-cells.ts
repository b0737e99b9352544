/** How many cells the lenient parser would find, in a small part of its time. Empty lines have none. */
export function countCells(text: string, delimiter: string): number {
  let count = 0;
  let place: 'line start' | 'cell start' | 'in cell' = 'line start';
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === '\n' || character === '\r') {
      place = 'line start';
      continue;
    }
    if (place === 'line start') count++;
    if (character === delimiter) count++;
    // A quote opens only at a cell's start. A doubled one closes the cell and opens it again.
    const opensQuote: boolean = character === '"' && place !== 'in cell';
    if (opensQuote) at = text.indexOf('"', at + 1);
    if (at < 0) break;
    place = character === delimiter || (opensQuote && text[at + 1] === '"') ? 'cell start' : 'in cell';
  }
  return count;
}
