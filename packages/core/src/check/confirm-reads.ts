import { readCode } from './read-code.ts';

const READS_NEEDED = 2;

/**
 * A scanner sometimes offers a wrong code, and a wrong code gives a false "none". Returns the function that takes each
 * frame's reads, and gives a code back once it has been read twice and more often than any other.
 */
export function confirmReads(): (texts: string[]) => string | undefined {
  const counts = new Map<string, number>();
  return (texts) => {
    const frame = new Map<string, string>();
    for (const text of texts) {
      const code = readCode(text);
      // iOS gives a UPC-A 13 digits and Android 12. Any other QR code on a pack is an advertisement.
      if (code.kind === 'barcode' && code.whole) frame.set(code.gtins.at(-1) ?? '', text);
      if (code.kind === 'certificate') frame.set(code.number, text);
    }
    for (const key of frame.keys()) counts.set(key, (counts.get(key) ?? 0) + 1);
    const [first, second] = [...counts].sort((a, b) => b[1] - a[1]);
    return first && first[1] >= READS_NEEDED && first[1] > (second?.[1] ?? 0) ? frame.get(first[0]) : undefined;
  };
}
