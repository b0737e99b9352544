const WORD =
  /[가-힣]+|[0-9]+|[a-z]+|[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]|[^\P{L}a-z가-힣\p{Script=Han}]+/gu;
const ASCII_WORD = /[0-9]+|[a-z]+/g;
// Letters that Unicode does not take apart, and that few keyboards have.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const NOT_ASCII = /[^\0-\x7f]/;
const MAY_NEED_FOLDING = /[^\0-\x7f가-힣]/;

/** The form in which text is indexed and searched: one case, one width, composed Hangul, no accents. */
export function fold(text: string): string {
  const plain = MAY_NEED_FOLDING.test(text)
    ? text
        // NFKD would spell these out and glue the letters onto the brand.
        .replace(/[™℠]/g, ' ')
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u200b-\u200d\u00ad]/g, '')
        .normalize('NFC')
        .replace(/[øłđıßæœ]/gi, (letter) => PLAIN_LETTERS[letter.toLowerCase()] ?? letter)
    : text;
  return plain.toLowerCase().replace(/['’]s\b/g, 's');
}

/** Runs of Hangul, of digits and of letters, so that `PB-1000X`, `pb1000x` and `PB 1000 X` are the same three words. */
export function wordsOf(folded: string): string[] {
  return folded.match(NOT_ASCII.test(folded) ? WORD : ASCII_WORD) ?? [];
}

export function isHangul(word: string): boolean {
  return word >= '가' && word < '\ud7a4';
}

/** Makes singular and plural meet. The result need not be a word: `cookie` and `cookies` both give `cooky`. */
export function stem(word: string): string {
  if (word.length < 4) return word;
  if (word.endsWith('ie')) return `${word.slice(0, -2)}y`;
  if (!word.endsWith('s') || /(?:ss|us|is)$/.test(word)) return word;
  if (word.endsWith('ies') && word.length > 4) return `${word.slice(0, -3)}y`;
  if (/(?:kni|wi)ves$/.test(word)) return `${word.slice(0, -3)}fe`;
  if (/(?:l|ar|ea|oa)ves$/.test(word) && word !== 'valves') return `${word.slice(0, -3)}f`;
  return /(?:ss|sh|ch|x|ato|ngo|lens)es$/.test(word) ? word.slice(0, -2) : word.slice(0, -1);
}

/**
 * Hangul is indexed as overlapping pairs of syllables, which finds 분유 inside 조제분유. The last syllable follows on
 * its own, so that every syllable starts a token and a word's end can be told.
 */
export function tokensOfWord(word: string): string[] {
  if (!isHangul(word)) return [stem(word)];
  const pairs: string[] = [];
  for (let at = 0; at < word.length; at++) pairs.push(word.slice(at, at + 2));
  return pairs;
}

/** A text's tokens with single spaces between them. */
export function tokenText(text: string): string {
  return wordsOf(fold(text))
    .map((word) => (isHangul(word) ? tokensOfWord(word).join(' ') : stem(word)))
    .join(' ');
}
