import * as v from 'valibot';
import { FACTS_CHECKED_ON } from '../redress/bodies.ts';
import { DaySchema } from '../values/day.ts';
import type { Bilingual, Language } from '../values/language.ts';

const ACTS = {
  ecommerce: { ko: '전자상거래법', en: 'E-Commerce Act' },
  doorToDoor: { ko: '방문판매법', en: 'Door-to-Door Sales Act' },
  instalments: { ko: '할부거래법', en: 'Instalment Transactions Act' },
  finance: { ko: '금융소비자보호법', en: 'Financial Consumer Protection Act' },
  consumers: { ko: '소비자기본법', en: 'Framework Act on Consumers' },
  civil: { ko: '민법', en: 'Civil Act' },
  productLiability: { ko: '제조물 책임법', en: 'Product Liability Act' },
  vehicles: { ko: '자동차관리법', en: 'Motor Vehicle Management Act' },
  medical: { ko: '의료분쟁조정법', en: 'Medical Dispute Mediation Act' },
  postal: { ko: '우편법 시행규칙', en: 'Postal Service Rules' },
  phishing: { ko: '통신사기피해환급법', en: 'Telecom Fraud Refund Act' },
} satisfies Record<string, Bilingual>;

export type Act = keyof typeof ACTS;

const Text = v.pipe(v.string(), v.nonEmpty());
export const WordingSchema = v.object({ ko: Text, en: Text });

export const SourceSchema = v.intersect([
  v.union([
    // `47-2` is 제47조의2.
    v.object({ act: v.picklist(Object.keys(ACTS) as Act[]), article: v.pipe(v.string(), v.regex(/^\d+(?:-\d+)?$/)) }),
    // What a rule rests on where no statute states it.
    v.object({ practice: WordingSchema }),
  ]),
  v.object({ checkedOn: DaySchema }),
]);

export const FactSchema = v.object({ text: WordingSchema, source: SourceSchema });

export type Source = v.InferOutput<typeof SourceSchema>;
export type Fact = v.InferOutput<typeof FactSchema>;

export function law(act: Act, article: string): Source {
  return { act, article, checkedOn: FACTS_CHECKED_ON };
}

export function practice(ko: string, en: string): Source {
  return { practice: { ko, en }, checkedOn: FACTS_CHECKED_ON };
}

export function fact(source: Source, ko: string, en: string): Fact {
  return { text: { ko, en }, source };
}

export function cite(source: Source, language: Language): string {
  if ('practice' in source) return source.practice[language];
  const [number, branch] = source.article.split('-');
  return language === 'ko'
    ? `${ACTS[source.act].ko} 제${number}조${branch ? `의${branch}` : ''}`
    : `${ACTS[source.act].en}, article ${source.article}`;
}
