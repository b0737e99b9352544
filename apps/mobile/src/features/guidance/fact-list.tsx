import { cite, type Fact } from '@consumer-safety/core/guidance/law';
import { FACTS_CHECKED_ON } from '@consumer-safety/core/redress/bodies';
import type { ReactNode } from 'react';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Column, Section } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { strings } from './strings.ts';

/** Facts, each with what it rests on. A run of them from one article cites it once. */
export function FactList({ title, facts, note }: { title: string; facts: Fact[]; note?: string }): ReactNode {
  const language = useLanguage();
  if (facts.length === 0) return null;
  const citations = facts.map(({ source }) => cite(source, language));
  return (
    <Section title={title} gap={12}>
      {facts.map(({ text }, index) => (
        <Column key={text.en} gap={2}>
          <Text>{text[language]}</Text>
          {citations[index] !== citations[index + 1] && (
            <Text variant="caption" color="muted">
              {citations[index]}
            </Text>
          )}
        </Column>
      ))}
      {note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Section>
  );
}

export function GeneralInformation(): ReactNode {
  const day = formatDay(FACTS_CHECKED_ON, useLanguage());
  return (
    <Text variant="caption" color="muted">
      {strings.useT()('general', { day })}
    </Text>
  );
}
