import { situationOfDraft } from '@consumer-safety/core/guidance/draft-situation';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { useNavigator } from '../../../navigation/routes.ts';
import { FormDeadline } from '../../guidance/form-deadline.tsx';

/** A request does not pause the days to withdraw, so they stay in sight for as long as they run. */
export function RunningDeadline({ request: { localId, draft, bodyId } }: { request: StoredRequest }): ReactNode {
  const navigator = useNavigator();
  return (
    <FormDeadline
      onlyRunning
      answers={situationOfDraft(draft, bodyId, today())}
      onLetter={() => navigator.push('Letter', { kind: 'withdrawal', request: localId })}
    />
  );
}
