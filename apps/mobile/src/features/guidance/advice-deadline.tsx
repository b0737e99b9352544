import type { Advice } from '@consumer-safety/core/guidance/advice';
import { laterStartsOf } from '@consumer-safety/core/guidance/exceptions';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import { isMismatch, periodIdsFor } from '@consumer-safety/core/guidance/withdrawal';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { DeadlinePanel } from './deadline-panel.tsx';
import { FactList } from './fact-list.tsx';
import { PeriodList } from './period-list.tsx';
import { strings } from './strings.ts';

/** The deadline among the rest of the advice: the day to act by, or what may still help. */
export function AdviceDeadline({ answers, advice }: { answers: Situation; advice: Advice }): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const { lead, periods } = advice.withdrawal;
  const open = (): void => navigator.push('Deadline', { unlisted: { answers } });
  const wantsOut = answers.dispute === 'cancel' || answers.contract !== undefined;

  if (!lead)
    return (
      wantsOut &&
      periodIdsFor(answers).length > 0 && (
        <Notice tone="caution" text={`${t('needsDay')} ${t('notWithdrawal')}`}>
          <Button small kind="plain" label={t('count')} onPress={open} />
        </Notice>
      )
    );
  const mismatch = periods.filter(({ id, state }) => isMismatch(id) && state !== 'passed');
  // That the days for a change of mind are over is no news to someone whose goods are faulty.
  if (lead.state === 'passed' && !wantsOut) return <PeriodList periods={mismatch} />;
  return (
    <>
      <DeadlinePanel period={lead} answers={answers}>
        <Button small kind="plain" label={t('details')} onPress={open} />
      </DeadlinePanel>
      {lead.state === 'passed' && <FactList bulleted title={t('laterStarts')} facts={laterStartsOf(lead.id)} />}
      {lead.state === 'passed' && <PeriodList periods={mismatch} />}
    </>
  );
}
