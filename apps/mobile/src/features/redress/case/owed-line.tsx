import { caseClock } from '@consumer-safety/core/redress/case-clock';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { Text } from '../../../ui/text.tsx';
import { dotted } from '../../content/describe.ts';
import { daysLeftText } from './days-left.ts';
import { strings } from './strings.ts';

/** In a list: what the case is waiting on the person for, if anything. */
export function OwedLine({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const clock = caseClock(request, today());
  const answer = clock?.step.name === 'answer' ? clock.step : undefined;
  const owed = answer ?? clock?.documents;
  if (!owed) return null;
  return (
    <Text variant="detail" strong color="caution">
      {dotted(t(answer ? 'answer' : 'owedDocuments'), owed.due && daysLeftText(owed.due))}
    </Text>
  );
}
