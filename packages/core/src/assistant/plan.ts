import type { SearchRequest } from '../api/search.ts';
import { readCode } from '../check/read-code.ts';
import type { Situation } from '../guidance/situation.ts';
import { onOtherLayout } from '../search/respell.ts';
import { understand } from '../search/understand.ts';
import type { Day } from '../values/day.ts';
import type { Language } from '../values/language.ts';
import { removePersonal } from '../values/personal-numbers.ts';
import { compactOf } from './compact.ts';
import { type Emergency, findEmergency } from './emergencies.ts';
import { ABOUT_PROCEDURE, ABOUT_RECALLS, type Action, type Help, OTHER_HELP } from './help.ts';
import { isPushed, readGrievance, readSituation } from './read-situation.ts';
import { TOLD } from './situation-signs.ts';
import { caseSubject, productSubject } from './subject.ts';
import { wordAdvice } from './word-advice.ts';

const LINKS = 3;
const MAX_NAME_WORDS = 3;

export type Answer =
  | { kind: 'emergency'; emergency: Emergency }
  | { kind: 'code'; code: string }
  | { kind: 'help'; id: string; text: string; actions: Action[]; search?: SearchRequest }
  | { kind: 'advice'; text: string; actions: Action[]; situation: Situation }
  /** `guessed` where a story that we did not understand merely names a thing. It may have been an emergency. */
  | { kind: 'search'; search: SearchRequest; guessed?: true }
  | { kind: 'unknown' };

export interface Plan {
  answer: Answer;
  /** First steps to show above an answer about recalls or money. */
  urgent?: Emergency;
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
const ASKS_PREVENTION = /예방|않으려면|안당하|prevent|how (?:to|do i) avoid/;
const SMALL_TALK =
  /^(?:안녕|하이|반가|고마|감사|수고|넌|너는?누구|(?:hi|hello|hey|thanks?|thank you|who are you|good (?:morning|evening))\b[\w ]{0,8}\W*$)|날씨|몇시|weather|what time/;
/** Topics that people also say of a product whose recalls they want. */
const OF_RECALLS_TOO = ['topic-second-hand', 'topic-defect'];
const ASKS_CASES = /사례|비슷한|판례|similar|cases?\b/;
const FOLLOW_UP: [RegExp, Pick<SearchRequest, 'scope'>][] = [
  [/해외|외국|미국|유럽|overseas|abroad|other countries/, { scope: 'overseas' }],
  [/국내|한국|domestic|in korea\b/, { scope: 'domestic' }],
];

const searchFor = (q: string, type: SearchRequest['type'], more: SearchRequest = {}): SearchRequest => ({
  q,
  type,
  sort: 'relevance',
  limit: LINKS,
  ...more,
});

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
  previous: Answer | undefined,
): { answer: Answer; readAs?: string } {
  const compact = compactOf(message);
  const fitting = (helps: Help[]): Help | undefined =>
    helps.find(({ signs }) => signs.every((sign) => sign.test(compact)));
  const say = ({ id, text, actions }: Help, search?: SearchRequest): { answer: Answer } => ({
    answer: { kind: 'help', id, text: text[language], actions, search },
  });
  const advise = (situation: Situation): { answer: Answer } => ({
    answer: { kind: 'advice', situation, ...wordAdvice(situation, language, today) },
  });
  const subject = productSubject(message);

  const first = readCode(typed).kind === 'vehicle' ? ABOUT_RECALLS[0] : fitting(ABOUT_RECALLS);
  const namesProduct = subject.known && (first?.id === 'recall-remedy' || first?.id === 'medicine-recall');
  if (first) return say(first, namesProduct ? searchFor(subject.query, ['recall']) : undefined);
  const code = codeIn(typed);
  if (code) return { answer: { kind: 'code', code } };

  const scope = FOLLOW_UP.find(([sign]) => sign.test(compact))?.[1];
  const search = (
    type: SearchRequest['type'],
    q = subject.query,
    more?: SearchRequest,
  ): { answer: Extract<Answer, { kind: 'search' }>; readAs?: string } => ({
    answer: { kind: 'search', search: searchFor(q, type, more) },
    readAs: subject.corrected ? q : undefined,
  });
  const procedure = fitting(ABOUT_PROCEDURE);
  const situation = readSituation(message, today, previous?.kind === 'advice' ? previous.situation : undefined);
  if (previous?.kind === 'search' && scope && !subject.known && !procedure && !situation)
    return search(['recall'], previous.search.q, scope);
  if (ASKS_RECALL.test(compact) && subject.query !== '')
    return search(['recall'], subject.query, /직구/.test(compact) ? {} : scope);
  if (ASKS_CASES.test(compact) && !procedure && caseSubject(message)) return search(['case'], caseSubject(message));
  // Medical advice itself opens by saying that it is no ruling, and a subscription sold by a call has its 14 days.
  const outweighed =
    procedure?.id === 'ruling'
      ? situation?.dispute === 'medical'
      : procedure?.id === 'subscription' && isPushed(situation);
  if (procedure && !outweighed) return say(procedure);
  if (situation && !ASKS_PREVENTION.test(compact)) return advise(situation);
  const other = fitting(OTHER_HELP);
  if (other) return say(other);
  if (SMALL_TALK.test(compact) && !understand(message).terms.some(({ concepts }) => concepts.length > 0))
    return { answer: { kind: 'unknown' } };
  if (ASKS_COMPARISON.test(compact)) return subject.known ? search(['comparison']) : { answer: { kind: 'unknown' } };
  if (ASKS_ADVICE.test(compact) && subject.query !== '') return search(['safety', 'prevention']);
  if (situation?.dispute === 'fraud') return search(['prevention'], '사기');
  const grievance = readGrievance(message);
  if (grievance) return advise(grievance);
  const topic = understand(message).terms.some(
    ({ concepts }) =>
      concepts.length > 0 &&
      concepts.every(({ kind }) => kind === 'topic') &&
      !OF_RECALLS_TOO.includes(concepts[0]?.id ?? ''),
  );
  const guess = (found: ReturnType<typeof search>): ReturnType<typeof search> =>
    TOLD.test(compact) || message.split(' ').length > MAX_NAME_WORDS + 1
      ? { ...found, answer: { ...found.answer, guessed: true } }
      : found;
  if (topic && caseSubject(message)) return guess(search(['case'], caseSubject(message)));
  // A long message about nothing that we know is not a product name, and none of it is sent.
  // Nor is it one for a word that merely looks like a name we know.
  const isName =
    (subject.known && !subject.corrected) ||
    (message.split(' ').length <= MAX_NAME_WORDS && !(subject.corrected && /[요까죠]\W*$/.test(message)));
  return subject.query !== '' && isName
    ? guess(search(['recall'], subject.query, scope))
    : { answer: { kind: 'unknown' } };
}

/** Beneath first steps goes only what was asked for, and never a guess at a product. */
function goesBeneath({ kind }: Answer, message: string): boolean {
  return kind === 'advice' || kind === 'help' || (kind === 'search' && ASKS_RECALL.test(compactOf(message)));
}

/** Decides the answer on the device: emergencies first, then codes, then what is being asked. `previous` is the last answer. */
export function planAnswer(typed: string, fallback: Language, today: Day, previous?: Answer): Plan {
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
  const asked =
    !emergency || emergency.asksMore || emergency.id === 'hurt'
      ? answerTo(typed, message, language, today, previous)
      : undefined;
  const { answer, readAs } =
    asked && (!emergency || goesBeneath(asked.answer, message))
      ? asked
      : { answer: { kind: 'emergency', emergency } as Answer, readAs: undefined };
  return {
    answer,
    urgent: answer.kind === 'emergency' ? undefined : emergency,
    language,
    readAs: message === kept ? readAs : message,
    kept: answer.kind === 'code' ? answer.code : kept,
    hadPersonal: answer.kind !== 'code' && (removed.length > 0 || kept !== text),
  };
}
