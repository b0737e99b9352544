import { cite, type Fact } from '@consumer-safety/core/guidance/law';
import { FACTS_CHECKED_ON } from '@consumer-safety/core/redress/bodies';
import type { ReactNode } from 'react';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Column, Row, Section } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { strings } from './strings.ts';

interface FactListProps {
  title: string;
  facts: Fact[];
  /** For a list of cases, any one of which may hold. */
  bulleted?: boolean;
  note?: string;
}

/** Facts, each with what it rests on. A run of them from one article cites it once. */
export function FactList({ title, facts, bulleted, note }: FactListProps): ReactNode {
  const language = useLanguage();
  if (facts.length === 0) return null;
  const citations = facts.map(({ source }) => cite(source, language));
  return (
    <Section title={title} gap={12}>
      {facts.map(({ text }, index) => (
        <Row key={text.en} style={{ alignItems: 'flex-start' }}>
          {bulleted && (
            <Text aria-hidden color="muted" style={{ flexShrink: 0 }}>
              •
            </Text>
          )}
          <Column gap={2} style={{ flex: 1 }}>
            <Text>{text[language]}</Text>
            {citations[index] !== citations[index + 1] && (
              <Text variant="caption" color="muted">
                {citations[index]}
              </Text>
            )}
          </Column>
        </Row>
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
