import type { CaseEvent } from '../api/requests.ts';
import { countPeriod } from '../guidance/count-period.ts';
import { addDays, type Day, daysBetween } from '../values/day.ts';
import { type Body, bodyOrGeneral } from './bodies.ts';
import { hasEnded, type Stage } from './case-status.ts';
import { dayOfEvent } from './hand-off.ts';
import type { StoredRequest } from './stored-request.ts';

/** Bodies that seek a settlement first, and must then refer the case: 소비자기본법 58 and 66, 금융소비자보호법 36. */
const TWO_STEPS: Record<string, { settleDays: number; mediateDays: number }> = {
  kca: { settleDays: 30, mediateDays: 30 },
  fss: { settleDays: 30, mediateDays: 60 },
};

export interface Due {
  day: Day;
  /** Negative once the day has passed. */
  daysLeft: number;
  /** The body named the day. Otherwise we counted it. */
  given: boolean;
}

type Silence = NonNullable<Body['procedure']>['silence'];

export type Step =
  | { name: 'counselling' | 'waiting'; due?: Due }
  /** The body's own limit, `days` long, for a settlement or for a decision. */
  | { name: 'settling' | 'deciding'; days: number; due: Due }
  /** The person's limit to answer a decision. */
  | { name: 'answer'; silence: Silence; days?: number; due?: Due };

export interface CaseClock {
  step: Step;
  /** Present while documents that the body asked for are still owed. */
  documents?: { note?: string; due?: Due };
}

/** A case added by its number comes with none of what was written. */
export function isKnownCounselling({ draft }: StoredRequest): boolean {
  return draft.kind === 'counselling' && draft.description !== '';
}

function dueOn(day: Day, given: boolean, today: Day): Due {
  return { day, daysLeft: daysBetween(today, day), given };
}

/** The events since the stage began. A later note, or a call for documents, does not stop its days from running. */
function currentStage(history: CaseEvent[]): { stage?: Stage; events: CaseEvent[] } {
  let current: { stage?: Stage; events: CaseEvent[] } = { events: [] };
  for (const event of history) {
    if (event.stage === 'documents_requested') continue;
    if (event.stage && event.stage !== current.stage) current = { stage: event.stage, events: [] };
    // A day on a mere note may be about anything, and must not pass for the last day to answer.
    if (event.stage === current.stage) current.events.push(event);
  }
  return current;
}

function stepOf(request: StoredRequest, filed: CaseEvent, today: Day): Step {
  const { history, bodyId } = request;
  const { procedure } = bodyOrGeneral(bodyId);
  const { stage, events } = currentStage(history);
  const start = (stage && events[0]) || filed;
  const named = events.findLast(({ dueDate }) => dueDate)?.dueDate;
  const given = named ? dueOn(named, true, today) : undefined;

  if (stage === 'decision') {
    const days = procedure?.answerInDays;
    // Not moved past a day off: an answer that comes early costs nothing, and a late one may bind the person.
    const counted = days === undefined ? undefined : dueOn(addDays(dayOfEvent(start), days), false, today);
    return { name: 'answer', silence: procedure?.silence ?? 'not-stated', days, due: given ?? counted };
  }
  if (!stage && isKnownCounselling(request)) return { name: 'counselling', due: given };
  if (!procedure) return { name: 'waiting', due: given };

  const steps = TWO_STEPS[bodyId];
  const days = steps ? (stage ? steps.mediateDays : steps.settleDays) : procedure.decidesInDays;
  const { limit } = countPeriod(dayOfEvent(steps ? start : filed), { days });
  return { name: steps && !stage ? 'settling' : 'deciding', days, due: given ?? dueOn(limit, false, today) };
}

function documentsOwed({ history, documents = [], selfTracked }: StoredRequest, today: Day): CaseClock['documents'] {
  const asked = history.findLast(({ stage }) => stage === 'documents_requested');
  if (!asked) return undefined;
  const movedOn = history.some(({ sequence, stage }) => sequence > asked.sequence && (stage || selfTracked));
  const answered = documents.some(({ sent }) => sent && sent.afterSequence >= asked.sequence);
  if (movedOn || answered) return undefined;
  return { note: asked.note, due: asked.dueDate ? dueOn(asked.dueDate, true, today) : undefined };
}

/** What happens next and by when. Undefined for a request that is not filed, or has ended. */
export function caseClock(request: StoredRequest, today: Day): CaseClock | undefined {
  const filed = request.history.find(({ status }) => status === 'received') ?? request.history[0];
  if (!filed || !request.caseNumber || hasEnded(request.status)) return undefined;
  return { step: stepOf(request, filed, today), documents: documentsOwed(request, today) };
}
