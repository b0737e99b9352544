import { joinPrintedLines } from '../content/case-text.ts';
import type { HarmCase } from '../content/item.ts';
import { shorten } from '../content/shorten.ts';

const LONGEST = 140;
const CONCLUDING = /^(?:따라서|그러므로|결론적으로|이에 따라|그렇다면)/;
const ANSWERING = /(?:수 ?[있없]|가능|어렵|어려[울워]|야 (?:합|할)|책임이|타당).{0,24}$/;
const REMEDY = /환[급불]|철회|[배보]상|교환|해[지제]|취소|지급|반[환품]|수리|항변|책임/;

export interface CaseOutcome {
  /** `order` is what a decision tells the business to do. `answer` is one sentence from the body's reply, and `result` how it says the case was settled. */
  kind: 'order' | 'result' | 'answer';
  text: string;
  /** What a decision tells the business to pay, where its only order for money says so plainly. */
  awarded?: number;
}

/** A Korean sentence concludes at its end, so a long one loses its start. */
function endOf(sentence: string): string {
  return sentence.length <= LONGEST ? sentence : `…${sentence.slice(-LONGEST).replace(/^\S*/, '')}`;
}

function orderOf(outcome: string): CaseOutcome {
  const orders = joinPrintedLines(outcome)
    .split(/\n|(?<=다\.)\s*(?=\d\.)/)
    .map((order) => order.replace(/^\s*\d\.\s*/, '').trim());
  // The first order may only tell the consumer to hand the goods back.
  const text = orders.find((order) => /^(?:피신청인|사업자)/.test(order)) ?? orders[0] ?? '';
  const sums = text.match(/[\d,]{4,}(?=\s*원)/g) ?? [];
  const plain =
    sums.length === 1 &&
    /^(?:피신청인|사업자).*(?:[^피]신청인|소비자)에게.*(?:지급|환급)(?:한다|함)/.test(text) &&
    !/각\s/.test(text);
  return {
    kind: 'order',
    text: shorten(text, LONGEST),
    awarded: plain ? Number(sums[0]?.replaceAll(',', '')) : undefined,
  };
}

/** How a case ended, in the publisher's own words and short enough for a list. */
export function outcomeOf({ outcome, outcomeType, counselling }: HarmCase): CaseOutcome | undefined {
  if (outcome && outcomeType === 'mediation') return orderOf(outcome);
  // Replies are broken into lines anywhere, even inside a word's article number.
  const reply = (outcome ?? counselling ?? '').replace(/\s+/g, ' ').replace(/ (?=[.,)])/g, '');
  const result = /(?:^|[.o○ㅇ] ?)처리 ?결과[\s:*-]*(.+)/.exec(reply)?.[1];
  if (result) return { kind: 'result', text: endOf(result.trim()) };
  const sentences = reply
    .split(/(?<=[다요음함됨]\.)\s*/)
    .map((sentence) => sentence.replace(/^[\s\-○ㅇo•]+/, '').trim())
    .filter(Boolean);
  const answers = sentences.filter((sentence) => ANSWERING.test(sentence) && REMEDY.test(sentence));
  const text =
    answers.find((sentence) => CONCLUDING.test(sentence)) ??
    answers.find(({ length }) => length <= LONGEST) ??
    answers[0] ??
    sentences[0];
  return text ? { kind: 'answer', text: endOf(text) } : undefined;
}
