import { situationOfDraft } from '@consumer-safety/core/guidance/draft-situation';
import { withdrawalFor } from '@consumer-safety/core/guidance/withdrawal';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { useNavigator } from '../../../navigation/routes.ts';
import { FormDeadline } from '../../guidance/form-deadline.tsx';

/** A request does not pause the days to withdraw, so they stay in sight for as long as they run. */
export function RunningDeadline({ request: { localId, draft, bodyId } }: { request: StoredRequest }): ReactNode {
  const navigator = useNavigator();
  const answers = situationOfDraft(draft, bodyId, today());
  const { lead } = withdrawalFor({ ...answers, received: answers.received ?? answers.contracted }, today());
  if (!lead || lead.state === 'passed') return null;
  return (
    <FormDeadline
      answers={answers}
      onLetter={() => navigator.push('Letter', { kind: 'withdrawal', request: localId })}
    />
  );
}
