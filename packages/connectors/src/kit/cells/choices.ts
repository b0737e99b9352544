import type {
  Category,
  ContentType,
  NoticeKind,
  OutcomeType,
  Scope,
  Severity,
} from '@consumer-safety/core/content/vocabulary';
import { RefusedRow } from '../source.ts';

/** What a person may write for each value of a field, besides the value itself. */
export const CHOICES = {
  type: {
    recall: ['리콜', '리콜정보', '회수'],
    comparison: ['비교', '비교정보', '비교공감'],
    safety: ['안전', '안전정보'],
    prevention: ['예방', '피해예방', '피해예방정보'],
    case: ['사례', '피해사례'],
  } satisfies Record<ContentType, string[]>,
  category: {
    food: ['식품'],
    goods: ['공산품', '생활용품', 'manufactured goods'],
    medicines: ['의약품', '의약외품', 'medicine'],
    cosmetics: ['화장품'],
    devices: ['의료기기', 'medical devices'],
    vehicles: ['자동차', 'vehicle'],
    finance: ['금융', '금융보험', '금융계약'],
    online: ['온라인', '온라인쇼핑', '온라인거래', '전자상거래'],
    health: ['의료', '보건의료'],
    education: ['교육', '교육문화'],
    telecom: ['통신', '정보통신'],
    travel: ['여행', '여행운송'],
    housing: ['주거', '주택'],
    leisure: ['여가', '레저', '레저스포츠'],
    other: ['기타'],
  } satisfies Record<Category, string[]>,
  scope: { domestic: ['국내'], overseas: ['해외', '국외'] } satisfies Record<Scope, string[]>,
  severity: {
    high: ['높음', '1등급'],
    medium: ['보통', '2등급'],
    low: ['낮음', '3등급'],
  } satisfies Record<Severity, string[]>,
  noticeKind: {
    recall: ['리콜', '회수'],
    'sales-ban': ['판매금지', '판매중지', '판매차단'],
    warning: ['경고', '주의', '주의보'],
  } satisfies Record<NoticeKind, string[]>,
  outcomeType: {
    counselling: ['상담', 'counseling'],
    redress: ['피해구제'],
    mediation: ['분쟁조정', '조정'],
  } satisfies Record<OutcomeType, string[]>,
  // O and X are left out: an X is a tick to some people, and a wrong "withdrawn" hides a recall.
  withdrawn: { true: ['예', '철회', 'y', 'yes', '1'], false: ['아니오', '아니요', 'n', 'no', '0'] },
};

export type ChoiceField = keyof typeof CHOICES;

export const isChoiceField = (field: string): field is ChoiceField => Object.hasOwn(CHOICES, field);

/** Case, spacing and punctuation do not tell one name from another. */
export const nameKey = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

export function chosen(field: ChoiceField, text: string): string {
  const choices: [string, string[]][] = Object.entries(CHOICES[field]);
  const choice = choices.find(([value, words]) => [value, ...words].map(nameKey).includes(nameKey(text)));
  if (choice) return choice[0];
  const allowed = choices.map(([value, [word]]) => `${value} (${word})`).join(', ');
  throw new RefusedRow(`${field} "${text.slice(0, 40)}" is not one of ${allowed}`);
}
