import type { Situation } from '@consumer-safety/core/guidance/situation';
import { withdrawalFor } from '@consumer-safety/core/guidance/withdrawal';
import type { ReactNode } from 'react';
import { today } from '../../data/today.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { DeadlinePanel } from './deadline-panel.tsx';
import { strings } from './strings.ts';

interface FormDeadlineProps {
  answers: Situation;
  /** Says nothing of a period that has passed. */
  onlyRunning?: boolean;
  onLetter?(): unknown;
}

/** The deadline inside a request or a letter, from the moment that a channel and a date give one. */
export function FormDeadline({ answers: typed, onlyRunning, onLetter }: FormDeadlineProps): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  // Nothing arrives before it is bought, so counting from the purchase can only err on the early side.
  const answers = { ...typed, received: typed.received ?? typed.contracted };
  const { lead } = withdrawalFor(answers, today());
  const wantsOut = answers.dispute === undefined || answers.dispute === 'cancel' || answers.contract !== undefined;
  if (!lead || (answers.dispute === 'not-delivered' && !typed.received)) return null;
  if (lead.state === 'passed' && (onlyRunning || !wantsOut)) return null;
  return (
    <DeadlinePanel period={lead} answers={answers} note={typed.received ? undefined : t('fromPurchase')}>
      {lead.state !== 'passed' && onLetter && <Button small kind="plain" label={t('withdrawal')} onPress={onLetter} />}
      <Button
        small
        kind="plain"
        label={t('details')}
        onPress={() => navigator.push('Deadline', { unlisted: { answers } })}
      />
    </DeadlinePanel>
  );
}
