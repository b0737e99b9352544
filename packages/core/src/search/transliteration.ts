import { disassembleCompleteCharacter } from 'es-hangul';
import { isHangul } from './tokens.ts';

/** The Latin letters that each jamo may stand for. A dash is no letter at all. */
function table(lines: Record<string, string>): Record<string, string[]> {
  return Object.fromEntries(
    Object.entries(lines).flatMap(([keys, spellings]) =>
      keys.split(' ').map((key) => [key, spellings.split(' ').map((spelling) => spelling.replace('-', ''))]),
    ),
  );
}

const FIRST = table({
  ㄱ: 'g gh gu k',
  'ㅋ ㄲ': 'k c ck ch q qu kh',
  ㄴ: 'n gn kn',
  ㄷ: 'd th',
  'ㅌ ㄸ': 't th ght',
  ㄹ: 'l r rh wr',
  ㅁ: 'm',
  ㅂ: 'b v',
  'ㅍ ㅃ': 'p f ph pf',
  'ㅅ ㅆ': 's c sc sh sch th ch t ts z x',
  ㅇ: '- h',
  'ㅈ ㅉ': 'j z g s dg ds x',
  ㅊ: 'ch tch ts tz z c tu',
  ㅎ: 'h f wh j ch',
});

const VOWEL = table({
  ㅏ: 'a ah ar',
  ㅐ: 'a ae e ai',
  ㅓ: 'u o e a er ir ur or ar ou our eo ure re ear',
  ㅔ: 'e a ea ai ae ay ei',
  ㅗ: 'o or oa ow au aw ou oo a eau oh our oe',
  ㅜ: 'u oo ou o ew w ue ui our',
  ㅡ: '- e eu u',
  ㅣ: 'i y e ea ie ey ei',
  ㅑ: 'ya ia ja',
  'ㅕ ㅖ ㅒ': 'ye ie io yo yu yeo',
  ㅛ: 'yo io jo',
  ㅠ: 'u yu you ew eu ue iu ou eau',
  'ㅗㅏ ㅗㅐ': 'wa ua oi war',
  'ㅗㅣ ㅜㅔ ㅡㅣ': 'we ue wa e oe ui',
  ㅜㅓ: 'wo wa uo ua wer wor war uar',
  ㅜㅣ: 'wi we wee ui ue uee u',
});

const LAST = table({
  '': '-',
  'ㄱ ㄲ ㅋ': 'k c ck g q ke ch',
  ㄴ: 'n ne',
  ㄹ: 'l le',
  ㅁ: 'm me mb',
  'ㅂ ㅍ': 'p b pe',
  'ㅅ ㄷ ㅌ': 't te d s',
  ㅇ: 'ng',
});

/** One Latin vowel that Korean writes in two syllables: 라이프, 메이플, 파워, 케어. */
const LONG_VOWEL = table({
  ㅏㅣ: 'i y ie igh ei',
  ㅔㅣ: 'a ai ay',
  ㅏㅜ: 'ow',
  'ㅏㅜㅓ ㅑㅜㅓ': 'ower',
  ㅗㅜ: 'o oa',
  ㅔㅓ: 'ar air are',
  ㅣㅓ: 'ear er ere',
  ㅠㅓ: 'ure',
});

/** Syllables that may stand for a consonant alone: 플래시, 벤치, 슈퍼. */
const UNVOICED = '시슈쉬지치';
/** After sh, ch or j, the y of a vowel is part of the consonant: 샤워, 쇼핑. */
const WITHOUT_Y: Record<string, string> = { ㅑ: 'ㅏ', ㅕ: 'ㅓ', ㅖ: 'ㅔ', ㅛ: 'ㅗ', ㅠ: 'ㅜ', ㅜㅣ: 'ㅣ' };

interface Syllable {
  first: string;
  vowel: string;
  last: string;
}

function syllablesOf(word: string): Syllable[] {
  return [...word].map((text) => {
    const { choseong = '', jungseong = '', jongseong = '' } = disassembleCompleteCharacter(text) ?? {};
    return { first: choseong, vowel: jungseong, last: jongseong };
  });
}

/** Where the letters may go on after one of these spellings. Any letter may be doubled. */
function after(latin: string, starts: number[], spellings: string[] = []): number[] {
  const ends = new Set<number>();
  for (const start of starts) {
    for (const spelling of spellings.filter((each) => latin.startsWith(each, start))) {
      const end = start + spelling.length;
      ends.add(end);
      if (spelling && latin[end] === latin[end - 1]) ends.add(end + 1);
    }
  }
  return [...ends];
}

function vowelsOf({ first, vowel, last }: Syllable, endsWord: boolean): string[] {
  const plain = 'ㅅㅈㅊ'.includes(first) ? VOWEL[WITHOUT_Y[vowel] ?? ''] : undefined;
  // The faint vowel of "Dyson" or "metal".
  const faint = vowel === 'ㅡ' && last ? ['o', 'a'] : [];
  // The short vowel of "box" or "Buddha", which never ends a word.
  const short = vowel === 'ㅏ' && !endsWord ? ['o', 'u'] : [];
  return [...(VOWEL[vowel] ?? []), ...(plain ?? []), ...faint, ...short];
}

/** Whether one word is the other as Korean may write it, letter for letter. Far stricter than comparing sounds, and slower. */
export function transliterates(word: string, other: string): boolean {
  const [hangul, latinWord] = isHangul(word) ? [word, other] : [other, word];
  const latin = latinWord.replace(/(?!^)x+/g, 'ks');
  const syllables = syllablesOf(hangul);
  // Before each syllable, how much of the Latin word may have been used.
  const used: number[][] = [[0], ...syllables.map(() => []), []];
  for (const [at, syllable] of syllables.entries()) {
    const { first, vowel, last } = syllable;
    const [previous, next] = [syllables[at - 1], syllables[at + 1]];
    // One letter may end a syllable and begin the next: 첼로.
    const begun = after(latin, used[at] ?? [], previous?.last === first ? ['', ...(FIRST[first] ?? [])] : FIRST[first]);
    const voiced = after(latin, begun, vowelsOf(syllable, !next && !last));
    const endings = last === 'ㅇ' && next && 'ㄱㅋ'.includes(next.first) ? ['n', 'ng'] : LAST[last];
    used[at + 1]?.push(...after(latin, UNVOICED.includes(hangul.charAt(at)) ? [...voiced, ...begun] : voiced, endings));

    const long = !last && next?.first === 'ㅇ' && LONG_VOWEL[vowel + next.vowel];
    if (long) used[at + 2]?.push(...after(latin, after(latin, begun, long), LAST[next.last]));
  }
  return (used[syllables.length] ?? []).some((end) => /^e?$/.test(latin.slice(end)));
}
