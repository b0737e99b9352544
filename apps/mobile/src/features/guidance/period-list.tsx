import { cite } from '@consumer-safety/core/guidance/law';
import { PERIODS } from '@consumer-safety/core/guidance/periods';
import type { Period } from '@consumer-safety/core/guidance/withdrawal';
import type { ReactNode } from 'react';
import { formatDayOfWeek } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Facts } from '../../ui/facts.tsx';
import { Column, Section } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { usePeriodName } from './deadline-panel.tsx';
import { strings } from './strings.ts';

function PeriodRow({ period }: { period: Period }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { terms, source } = PERIODS[period.id];
  return (
    <Column gap={8}>
      <Text strong level={3}>
        {usePeriodName(period)}
      </Text>
      <Facts
        facts={[
          [t('sendBy'), formatDayOfWeek(period.sendBy, language)],
          [t('limit'), period.holidaysKnown ? formatDayOfWeek(period.limit, language) : t('holidaysUnknown')],
        ]}
      />
      <Text variant="detail" color="muted">
        {terms[language]} ({cite(source, language)})
      </Text>
    </Column>
  );
}

export function PeriodList({ periods }: { periods: Period[] }): ReactNode {
  const t = strings.useT();
  if (periods.length === 0) return null;
  return (
    <Section title={t('periods')} gap={20}>
      {periods.map((period) => (
        <PeriodRow key={period.id} period={period} />
      ))}
      <Text variant="detail" color="muted">
        {t('longerWins')}
      </Text>
    </Section>
  );
}
