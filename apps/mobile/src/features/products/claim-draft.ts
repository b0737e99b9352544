import type { RecallEntry } from '@consumer-safety/core/check/recall-entry';
import type { Draft } from '@consumer-safety/core/redress/stored-request';
import type { Product } from '../../data/products/products.ts';
import { defineStrings } from '../../i18n/strings.ts';

export const claimStrings = defineStrings('claim', {
  start: ['환불·피해구제 신청', 'Start a request'],
  description: [
    '제가 가진 제품이 다음 공고의 대상으로 보입니다.\n{{title}} ({{body}}, {{day}})\n',
    'My product appears to be covered by this notice:\n{{title}} ({{body}}, {{day}})\n',
  ],
  outcome: ['리콜에 따른 환불 또는 교환', 'A refund or an exchange under the recall'],
});

export function claimDraft(product: Product, recall: RecallEntry): Partial<Draft> {
  return {
    product: product.name,
    seller: recall.maker,
    purchaseDate: product.purchaseDate,
    description: claimStrings.t('description', {
      title: recall.title,
      body: recall.sourceBody,
      day: recall.publishedAt ?? '-',
    }),
    desiredOutcome: claimStrings.t('outcome'),
  };
}
