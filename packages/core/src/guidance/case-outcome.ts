import { joinPrintedLines } from '../content/case-text.ts';
import type { HarmCase } from '../content/item.ts';
import { shorten } from '../content/shorten.ts';

const LONGEST = 170;
const CONCLUDING = /^(?:따라서|그러므로|결론적으로|이에 따라|그렇다면)/;
const ANSWERING = /(?:할|받을) 수 [있없]|가능|어렵|어려[울워]|[하해]여?야 (?:합|할)/;

export interface CaseOutcome {
  /** `order` is a decision's own first order. `answer` is one sentence from the body's reply. */
  kind: 'order' | 'answer';
  text: string;
  /** What a decision tells the business to pay, where its only order for money says so plainly. */
  awarded?: number;
}

function orderOf(outcome: string): CaseOutcome {
  const [first = ''] = joinPrintedLines(outcome).split(/\n|(?<=다\.)\s*(?=2\.)/);
  const text = first.replace(/^\s*1\.\s*/, '').trim();
  const sums = text.match(/[\d,]{4,}(?=\s*원)/g) ?? [];
  const plain = sums.length === 1 && /^피신청인.*신청인에게.*(?:지급|환급)한다/.test(text) && !/각\s/.test(text);
  return {
    kind: 'order',
    text: shorten(text, LONGEST),
    awarded: plain ? Number(sums[0]?.replaceAll(',', '')) : undefined,
  };
}

/** How a case ended, in the publisher's own words and short enough for a list. */
export function outcomeOf({ outcome, outcomeType, counselling }: HarmCase): CaseOutcome | undefined {
  if (outcome && outcomeType === 'mediation') return orderOf(outcome);
  const sentences = (outcome ?? counselling ?? '').split(/(?<=[다요]\.)\s*|\n+/).map((sentence) => sentence.trim());
  const text =
    sentences.find((sentence) => CONCLUDING.test(sentence)) ??
    sentences.find((sentence) => ANSWERING.test(sentence)) ??
    sentences[0];
  return text ? { kind: 'answer', text: shorten(text, LONGEST) } : undefined;
}
