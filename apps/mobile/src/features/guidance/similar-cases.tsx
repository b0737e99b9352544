import type { SimilarCase } from '@consumer-safety/core/guidance/similar-cases';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import type { Language } from '@consumer-safety/core/values/language';
import type { ReactNode } from 'react';
import { useLanguageTools } from '../../data/content/load-language-tools.ts';
import { useItem } from '../../data/content/use-item.ts';
import { useSimilarCases } from '../../data/guidance/use-similar-cases.ts';
import { common } from '../../i18n/common.ts';
import { formatWon } from '../../i18n/format.ts';
import { defineStrings } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Section } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { bodyOf, dotted, headlineOf } from '../content/describe.ts';

const strings = defineStrings('similarCases', {
  title: ['비슷한 사례', 'Similar cases'],
  caveat: ['결과는 사건마다 달라요.', 'Published in Korean. Outcomes differ from case to case.'],
  order: ['조정 결과', 'Decision'],
  result: ['처리 결과', 'Outcome'],
  answer: ['기관의 답변', 'The body’s answer'],
  awarded: ['사업자가 {{sum}} 지급', 'the business to pay {{sum}}'],
  failed: ['비슷한 사례를 불러오지 못했어요.', 'Similar cases could not be loaded.'],
});

function CaseRow({ found: { row, about }, language }: { found: SimilarCase; language: Language }): ReactNode {
  const navigator = useNavigator();
  const tools = useLanguageTools();
  const state = useItem(row.id);
  const outcome = state.status === 'ready' && state.item.type === 'case' ? tools?.outcomeOf(state.item) : undefined;
  const sum = outcome?.awarded && formatWon(outcome.awarded, language);
  return (
    <Touchable
      role="link"
      style={{ gap: 3, paddingVertical: 8 }}
      onPress={() => navigator.push('Item', { id: row.id })}
    >
      {row.language !== language && about.length > 0 && (
        <Text variant="detail" strong color="accent">
          {dotted(...about.map((label) => label[language]))}
        </Text>
      )}
      <Text strong numberOfLines={2}>
        {headlineOf(row, language)}
      </Text>
      {outcome && (
        <Text variant="detail">
          <Text variant="detail" strong>
            {strings.t(outcome.kind, undefined, language)}:{' '}
          </Text>
          {sum ? strings.t('awarded', { sum }, language) : outcome.text}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {bodyOf(row)}
      </Text>
    </Touchable>
  );
}

export function SimilarCases({ answers, language }: { answers: Situation; language: Language }): ReactNode {
  const { data = [], isError, refetch } = useSimilarCases(answers);
  if (isError)
    return (
      <Notice text={strings.t('failed', undefined, language)}>
        <Button small kind="plain" label={common.t('retry', undefined, language)} onPress={refetch} />
      </Notice>
    );
  if (data.length === 0) return null;
  return (
    <Section title={strings.t('title', undefined, language)} gap={4}>
      <Text variant="detail" color="muted">
        {strings.t('caveat', undefined, language)}
      </Text>
      {data.map((found) => (
        <CaseRow key={found.row.id} found={found} language={language} />
      ))}
    </Section>
  );
}
