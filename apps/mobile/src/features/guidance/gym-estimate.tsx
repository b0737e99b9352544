import { FACTS } from '@consumer-safety/core/guidance/facts';
import { gymRefund } from '@consumer-safety/core/guidance/gym-refund';
import { MAX_TERM_DAYS, type Situation } from '@consumer-safety/core/guidance/situation';
import { MAX_AMOUNT } from '@consumer-safety/core/redress/vocabulary';
import { REFUSED, type Reading, valueIn } from '@consumer-safety/core/values/reading';
import { readSpan } from '@consumer-safety/core/values/typed-span';
import { readWon } from '@consumer-safety/core/values/won';
import { type ReactNode, useState } from 'react';
import { formatNumber, formatWon } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Block, Column, Row } from '../../ui/layout.tsx';
import { ReadField } from '../../ui/read-field.tsx';
import { Text } from '../../ui/text.tsx';
import { strings } from './strings.ts';

type Figure = 'amount' | 'totalDays' | 'usedDays';

function within(reading: Reading<number>, least: number, most: number): Reading<number> {
  return reading.kind === 'read' && (reading.value < least || reading.value > most) ? REFUSED : reading;
}

const READERS: Record<Figure, (text: string) => Reading<number>> = {
  amount: (text) => within(readWon(text), 1, MAX_AMOUNT),
  totalDays: (text) => within(readSpan(text), 1, MAX_TERM_DAYS),
  usedDays: (text) => within(readSpan(text, true), 0, MAX_TERM_DAYS),
};

function Arithmetic({ answers }: { answers: Situation }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { amount, totalDays, usedDays, closed, payment = 'once' } = answers;
  if (!amount || !totalDays || usedDays === undefined || usedDays > totalDays) return null;
  const { used, penalty, refund } = gymRefund(amount, totalDays, usedDays, closed);
  const lines = [
    [t('amount'), formatWon(amount, language)],
    [t('used', { used: usedDays, total: totalDays }), `− ${formatWon(used, language)}`],
    [t(closed ? 'compensation' : 'penalty'), `${closed ? '+' : '−'} ${formatWon(penalty, language)}`],
  ];
  return (
    <Block tone="accent" role="status">
      <Text variant="detail" strong color="accent">
        {t('estimate')}
      </Text>
      <Text variant="display">{formatWon(refund, language)}</Text>
      {lines.map(([label, sum]) => (
        <Row key={label} style={{ justifyContent: 'space-between' }}>
          <Text variant="detail">{label}</Text>
          <Text variant="detail" strong style={{ flexShrink: 0 }}>
            {sum}
          </Text>
        </Row>
      ))}
      <Text variant="caption" color="muted">
        {[FACTS['gym-yardstick'].text[language], payment !== 'once' && t('ofWholePrice'), t('courses')]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </Block>
  );
}

export function GymEstimate({
  answers,
  onChange,
  children,
}: {
  answers: Situation;
  onChange(change: Situation): void;
  /** Further questions, which come before the result. */
  children?: ReactNode;
}): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const showDays = (days: number): string => t('dayCount', { days });
  const [texts, setTexts] = useState({
    amount: answers.amount ? formatNumber(answers.amount) : '',
    totalDays: answers.totalDays ? showDays(answers.totalDays) : '',
    usedDays: answers.usedDays === undefined ? '' : showDays(answers.usedDays),
  });
  const [typing, setTyping] = useState<Figure>();

  function field(name: Figure): ReactNode {
    const reading = READERS[name](texts[name]);
    const unread = reading.kind !== 'read' && texts[name].trim() !== '' && typing !== name;
    const overrun = name === 'usedDays' && (answers.usedDays ?? 0) > (answers.totalDays ?? MAX_TERM_DAYS);
    return (
      <ReadField
        label={t(name)}
        hint={t(`${name}Hint`)}
        error={unread ? t(name === 'amount' ? 'badAmount' : 'badSpan') : overrun ? t('tooMuchUsed') : undefined}
        maxLength={40}
        value={texts[name]}
        reading={reading}
        show={name === 'amount' ? (won) => formatWon(won, language) : showDays}
        textOf={name === 'amount' ? undefined : showDays}
        onFocus={() => setTyping(name)}
        onBlur={() => setTyping(undefined)}
        onChangeText={(text) => {
          setTexts({ ...texts, [name]: text });
          onChange({ [name]: valueIn(READERS[name](text)) });
        }}
      />
    );
  }

  return (
    <Column gap={16}>
      {field('amount')}
      {field('totalDays')}
      {field('usedDays')}
      {children}
      <Arithmetic answers={answers} />
    </Column>
  );
}
