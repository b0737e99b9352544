import type { SearchRequest } from '../api/search.ts';
import { readCode } from '../check/read-code.ts';
import { onOtherLayout } from '../search/respell.ts';
import { understand } from '../search/understand.ts';
import type { Day } from '../values/day.ts';
import type { Language } from '../values/language.ts';
import { removePersonal } from '../values/personal-numbers.ts';
import { type Emergency, findEmergency } from './emergencies.ts';
import { figureFor } from './figures.ts';
import { type Action, HELP, type Help } from './help.ts';
import { caseSubject, productSubject } from './subject.ts';

const LINKS = 3;

export type Answer =
  | { kind: 'emergency'; emergency: Emergency }
  | { kind: 'code'; code: string }
  | { kind: 'help'; id: string; text: string; actions: Action[]; search?: SearchRequest }
  | { kind: 'search'; search: SearchRequest }
  | { kind: 'unknown' };

export interface Plan {
  answer: Answer;
  /** The language to answer in: that of the message, where it has one. */
  language: Language;
  /** What the message was taken to say, where that is not what was typed. */
  readAs?: string;
  /** The message with anything personal taken out: all that is shown again or kept. */
  kept: string;
  hadPersonal: boolean;
}

const ASKS_RECALL = /리콜|회수|판매중지|re+cal|불난다|결함있/;
const ASKS_COMPARISON =
  /비교|가성비|뭐가(?:제일|더|가장)|어[떤느].{0,4}(?:좋|나[아은])|추천|compar|which .{0,24}(?:best|better)|\bbest\b/;
const ASKS_ADVICE =
  /보관|예방|않게|하려면|주의|조심|안전하게|(?:삼키|먹으)면|prevent|avoid|store|keep .{0,20}away|\btips?\b|\bif .{0,20}swallow/;
const ASKS_CASES = /사례|비슷한|판례|similar|cases?\b/;
const FOLLOW_UP: [RegExp, Pick<SearchRequest, 'scope'>][] = [
  [/해외|외국|미국|유럽|overseas|abroad|other countries/, { scope: 'overseas' }],
  [/국내|한국|domestic|in korea\b/, { scope: 'domestic' }],
];

const compactOf = (text: string): string =>
  text
    .toLowerCase()
    .replace(/['’]/g, ' ')
    .replace(/(?<=[가-힣])\s+(?=[가-힣\d])|(?<=\d)\s+(?=[가-힣])/g, '');
const searchFor = (q: string, type: SearchRequest['type'], more: SearchRequest = {}): SearchRequest => ({
  q,
  type,
  sort: 'relevance',
  limit: LINKS,
  ...more,
});

function helpAnswer({ id, text, actions, cases }: Help, message: string, language: Language, today: Day): Answer {
  const q = cases && caseSubject(message);
  const words = [figureFor(id, message, today)?.[language], text[language]];
  return {
    kind: 'help',
    id,
    text: words.filter(Boolean).join(' '),
    actions,
    search: q ? searchFor(q, ['case']) : undefined,
  };
}

function codeIn(message: string): string | undefined {
  const code = readCode(message);
  if (code.kind === 'certificate') return code.number;
  if (code.kind === 'barcode') return message;
  const digits = /(?<![\d-])\d{8}(?:\d{4,6})?(?![\d-])/.exec(message)?.[0];
  const inSentence = digits && readCode(digits);
  return inSentence && inSentence.kind === 'barcode' && inSentence.whole && !/주민|resident|원|won/.test(message)
    ? digits
    : undefined;
}

function answerTo(
  typed: string,
  message: string,
  language: Language,
  today: Day,
  previous: SearchRequest | undefined,
): { answer: Answer; readAs?: string } {
  const compact = compactOf(message);
  const found = HELP.filter(({ signs }) => signs.every((sign) => sign.test(compact)));
  const withId = (...ids: string[]): Help | undefined => found.find(({ id }) => ids.includes(id));
  const say = (help: Help): { answer: Answer } => ({ answer: helpAnswer(help, message, language, today) });

  const ownCar = readCode(typed).kind === 'vehicle' ? HELP.find(({ id }) => id === 'own-car') : withId('own-car');
  const first = ownCar ?? withId('no-record', 'medicine-recall', 'lot');
  if (first) return say(first);
  const code = codeIn(typed);
  if (code) return { answer: { kind: 'code', code } };

  const subject = productSubject(message);
  const scope = FOLLOW_UP.find(([sign]) => sign.test(compact))?.[1];
  const search = (
    type: SearchRequest['type'],
    q = subject.query,
    more?: SearchRequest,
  ): { answer: Answer; readAs?: string } => ({
    answer: { kind: 'search', search: searchFor(q, type, more) },
    readAs: subject.corrected ? q : undefined,
  });
  if (previous && scope && !subject.known && found.length === 0) return search(['recall'], previous.q, scope);
  if (ASKS_RECALL.test(compact) && subject.query !== '' && !withId('refund'))
    return search(['recall'], subject.query, /직구/.test(compact) ? {} : scope);
  if (ASKS_CASES.test(compact) && !withId('track', 'lost-case') && caseSubject(message))
    return search(['case'], caseSubject(message));
  if (found[0]) return say(found[0]);
  if (ASKS_COMPARISON.test(compact)) return subject.known ? search(['comparison']) : { answer: { kind: 'unknown' } };
  if (ASKS_ADVICE.test(compact) && subject.query !== '') return search(['safety', 'prevention']);
  const topic = understand(message).terms.some(
    ({ concepts }) =>
      concepts.length > 0 && concepts.every(({ kind }) => kind === 'topic') && concepts[0]?.id !== 'topic-second-hand',
  );
  if (topic && caseSubject(message)) return search(['case'], caseSubject(message));
  // A long message about nothing that we know is not a product name, and none of it is sent.
  const isName = subject.known || message.split(' ').length <= 3;
  return subject.query !== '' && isName ? search(['recall'], subject.query, scope) : { answer: { kind: 'unknown' } };
}

/** Decides the answer on the device: emergencies first, then codes, then what is being asked. `previous` is the last search. */
export function planAnswer(typed: string, fallback: Language, today: Day, previous?: SearchRequest): Plan {
  const { text, removed } = removePersonal(typed);
  // Anything shaped like a resident number goes, whether or not it could be a real one.
  const kept = text.replace(/\d{6} ?- ?\d{7}/g, '').trim();
  const retyped = onOtherLayout(kept);
  const knows = (words: string): boolean =>
    ASKS_RECALL.test(words) || understand(words).terms.some(({ concepts }) => concepts.length > 0);
  const message = retyped && !knows(kept) && knows(retyped) ? retyped : kept;

  const [korean, english] = [
    message.match(/[가-힣ㄱ-ㅎ]+/g)?.length ?? 0,
    message.match(/\b[a-z]{2,}\b/gi)?.length ?? 0,
  ];
  const language = korean > 0 && korean * 2 >= english ? 'ko' : english > 1 ? 'en' : fallback;
  const emergency = findEmergency(message);
  const { answer, readAs } = emergency
    ? { answer: { kind: 'emergency' as const, emergency }, readAs: undefined }
    : answerTo(typed, message, language, today, previous);
  return {
    answer,
    language,
    readAs: message === kept ? readAs : message,
    kept: answer.kind === 'code' ? answer.code : kept,
    hadPersonal: answer.kind !== 'code' && (removed.length > 0 || kept !== text),
  };
}
