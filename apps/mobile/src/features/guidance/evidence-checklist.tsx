import { evidenceFor } from '@consumer-safety/core/guidance/evidence';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/strings.ts';
import { Checkbox } from '../../ui/checkbox.tsx';
import { Column, Section } from '../../ui/layout.tsx';
import { steady } from '../../ui/steady.tsx';
import { Text } from '../../ui/text.tsx';
import { strings } from './strings.ts';

interface EvidenceChecklistProps {
  answers: Situation;
  onChange(gathered: string[]): void;
}

export const EvidenceChecklist = steady(function EvidenceChecklist({
  answers,
  onChange,
}: EvidenceChecklistProps): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const items = evidenceFor(answers);
  const { gathered = [] } = answers;
  return (
    <Section title={t('evidence')} gap={4}>
      <Text variant="detail" color="muted">
        {t('evidenceCount', { all: items.length, done: items.filter(({ id }) => gathered.includes(id)).length })}
      </Text>
      <Column gap={4}>
        {items.map(({ id, text }) => (
          <Checkbox
            key={id}
            label={text[language]}
            checked={gathered.includes(id)}
            onChange={(checked) => onChange(checked ? [...gathered, id] : gathered.filter((each) => each !== id))}
          />
        ))}
      </Column>
    </Section>
  );
});
