import { compactOf } from './compact.ts';
import { EMERGENCY_SIGNS, FIGURES_OF_SPEECH, PERSON, SAID_OF_THINGS } from './emergency-signs.ts';
import { FIRST_STEPS, type FirstSteps } from './first-steps.ts';
import { TOLD } from './situation-signs.ts';

export interface Emergency extends FirstSteps {
  id: keyof typeof FIRST_STEPS;
  /** The message asks about a recall or money too, which is answered beneath the first steps. */
  asksMore: boolean;
}

/** A question about a danger, or a story from the past. */
const NOT_NOW =
  /예방|방지|삼킴(?:사고|위험|주의)|않게|않도록|하려면|보관법|[다라]는제품|사례|뉴스|기사에|(?:삼키|먹으|마시|나)면(?!서)|작년|지난[달해주]|[달년]전|prevent|avoid|hazard|\bif (?:a|my|the|you|it|someone|swallow)|what if|news|last (?:year|month|week)|(?:years?|months?) ago|childproof/;
/** These outweigh it: something bought last year can still be on fire now. */
const NOW =
  /방금|지금|갑자기|오늘|막[삼먹]|살려|도와|어떡|어떻게해|삼[켰켯]|삼킨[거것]|[나붙]고있|연기.?나요|숨을|의식|(?:작년|지난[달해주]|[달년]전)(?:.요일)?에?(?:산|샀|구[입매]|주문|설치|받은)|(?:not sure|don ?t know|can ?t tell) if|\bnow\b|today|\bjust\b|help|(?:bought|got) (?:it )?(?:last|\w+ \w+ ago)|\b(?:is|are|s) (?:choking|smoking|on fire|not breath)|(?:baby|son|daughter|kid|child|toddler|he|she) (?:has |may have |might have )?swallowed/;
const ASKS_MORE = /리콜|회수|배상|보상|환불|교환|치료비|책임|신고|recall|compensat|refund|money back|liable|report/;
const OF_A_PERSON =
  /\b(?:he|she|his|her|(?:him|her)self|(?:baby|toddler|kid|child|son|daughter) s (?:lips?|face|finger|hand|head|skin|eye)\w*|(?:baby|toddler|kid|son|daughter) (?:ate|has|had|got|drank|fell|bit|put|keeps|\w+ed))\b/;
/** In the others, nothing may draw the eye from the call. */
const LEAVES_TIME: Emergency['id'][] = ['hurt', 'formula-illness', 'fire', 'battery-swollen'];

/** Checked before anything else, on the device. A needless card costs an answer at worst, and a missed one can cost a life. */
export function findEmergency(typed: string): Emergency | undefined {
  const literal = compactOf(typed).replace(FIGURES_OF_SPEECH, ' ');
  const text = PERSON.test(literal) ? literal : literal.replace(SAID_OF_THINGS, ' ');
  const [id] = EMERGENCY_SIGNS.find(([, ...signs]) => signs.every((sign) => sign.test(text))) ?? [];
  if (!id) return undefined;
  const asksMore = ASKS_MORE.test(text);
  // "button battery ingestion recall" and "baby rash" are words to search for, and tell of no one.
  const onlySearches = (asksMore || id === 'hurt') && !TOLD.test(text) && !OF_A_PERSON.test(text);
  const lasts = id === 'crisis' || id === 'battery-swollen';
  if (!lasts && (onlySearches || NOT_NOW.test(text)) && !NOW.test(text)) return undefined;
  return { id, asksMore: asksMore && LEAVES_TIME.includes(id), ...FIRST_STEPS[id] };
}
