import { joinPrintedLines } from '@consumer-safety/core/content/case-text';
import type { HarmCase } from '@consumer-safety/core/content/item';
import type { ReactNode } from 'react';
import { defineStrings } from '../../i18n/strings.ts';
import { Block, Section } from '../../ui/layout.tsx';
import { LongText } from '../../ui/long-text.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';

const strings = defineStrings('cases', {
  summary: ['어떤 일이 있었나요', 'What happened'],
  advice: ['상담 내용', 'The counselling given'],
  counselling: ['상담 결과', 'Outcome of counselling'],
  redress: ['피해구제 결과', 'Outcome of redress'],
  mediation: ['분쟁조정 결과', 'Outcome of mediation'],
  noOutcome: [
    '기관이 결과를 따로 공개하지 않은 사례예요.',
    'The body did not publish a separate outcome for this case.',
  ],
  reasons: ['판단 이유', 'Reasons'],
  caveat: [
    '결과는 그 사건의 사실관계와 당시의 법에 따른 것이에요. 내 경우와는 다를 수 있어요.',
    'An outcome reflects the facts of its own case and the law of its day. Yours may differ.',
  ],
});

const FOLD_AT = 700;

export function CaseDetail({ harmCase }: { harmCase: HarmCase }): ReactNode {
  const t = strings.useT();
  const { summary, counselling, outcome, outcomeType, body } = harmCase;
  const readable = (text: string): string => (outcomeType === 'mediation' ? joinPrintedLines(text) : text);
  const part = (title: string, text: string | undefined): ReactNode =>
    text ? (
      <Section title={title}>
        <LongText text={readable(text)} foldAt={FOLD_AT} />
      </Section>
    ) : null;
  return (
    <>
      {part(t('summary'), summary)}
      {part(t('advice'), counselling)}
      {outcome ? (
        <Block tone="accent">{part(t(outcomeType), outcome)}</Block>
      ) : (
        <Text variant="detail" color="muted">
          {t('noOutcome')}
        </Text>
      )}
      {part(t('reasons'), body)}
      <Notice text={t('caveat')} />
    </>
  );
}
