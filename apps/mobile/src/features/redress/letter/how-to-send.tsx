import { readLetter } from '@consumer-safety/core/letters/compose';
import { type Letter, purchaseIn, recipientsOf } from '@consumer-safety/core/letters/letter';
import { FACTS_CHECKED_ON } from '@consumer-safety/core/redress/bodies';
import { valueIn } from '@consumer-safety/core/values/reading';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { formatDay } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { Section } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Text } from '../../../ui/text.tsx';
import { FormDeadline } from '../../guidance/form-deadline.tsx';
import { Steps } from '../steps.tsx';
import { strings } from './strings.ts';

export function HowToSend({ letter }: { letter: Letter }): ReactNode {
  const t = strings.useT();
  const { purchaseDate, deliveryDate } = readLetter(letter.fields, today());
  const answers = { ...purchaseIn(letter.fields), contracted: valueIn(purchaseDate), received: valueIn(deliveryDate) };
  return (
    <Section title={t('howToSend')} gap={12}>
      {letter.kind === 'withdrawal' && <FormDeadline onlyRunning answers={answers} />}
      <Steps steps={[t('step1', { copies: recipientsOf(letter).length + 2 }), t('step2'), t('step3'), t('step4')]} />
      <Notice text={t('notSent')} />
      <Text variant="caption" color="muted">
        {t('general', { day: formatDay(FACTS_CHECKED_ON, useLanguage()) })}
      </Text>
    </Section>
  );
}
