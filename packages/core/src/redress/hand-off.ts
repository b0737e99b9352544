import type { CaseEvent } from '../api/requests.ts';
import { type Day, dayInSeoul } from '../values/day.ts';
import { hasEnded } from './case-status.ts';
import type { StoredRequest } from './stored-request.ts';

const MAX_CASE_NUMBER = 60;
export const MAX_NOTE = 1000;

/** What a person may learn from a body, as an event of the case. */
export const NEWS = {
  in_progress: { status: 'in_progress' },
  documents_requested: { status: 'in_progress', stage: 'documents_requested' },
  mediation: { status: 'in_progress', stage: 'mediation' },
  decision: { status: 'in_progress', stage: 'decision' },
  closed: { status: 'closed' },
  rejected: { status: 'rejected' },
} as const satisfies Record<string, Pick<CaseEvent, 'status' | 'stage'>>;

export type News = keyof typeof NEWS;

// A person gives a day, and an event is an instant: noon in Seoul stands for the day.
const instantOf = (day: Day): string => `${day}T03:00:00.000Z`;

export function dayOfEvent({ at }: CaseEvent): Day {
  return dayInSeoul(Date.parse(at));
}

/** Each body numbers its cases in its own way, so all that is asked is a digit: "not yet" is no case number. */
export function readOwnCaseNumber(typed: string): string | undefined {
  const text = typed.normalize('NFKC').replace(/\s+/g, ' ').trim();
  return /\d/.test(text) && text.length <= MAX_CASE_NUMBER ? text : undefined;
}

// Each step below leaves a request in any other state as it is, since another tab may have moved it on.

export function prepared(request: StoredRequest): StoredRequest {
  return request.status === 'draft' ? { ...request, status: 'prepared', practice: false, problem: undefined } : request;
}

export function reopened(request: StoredRequest): StoredRequest {
  return request.status === 'prepared' ? { ...request, status: 'draft' } : request;
}

/** The person filed it themselves, or corrects the number or day that they gave. It is never `submitted`: we sent nothing. */
export function filedByHand(request: StoredRequest, caseNumber: string, day: Day): StoredRequest {
  if (request.status !== 'prepared' && !request.selfTracked) return request;
  const history = [{ sequence: 1, status: 'received' as const, at: instantOf(day) }, ...request.history.slice(1)];
  return { ...request, status: history.at(-1)?.status ?? 'received', selfTracked: true, caseNumber, history };
}

export function withNews(
  request: StoredRequest,
  { news, day, note, dueDate }: { news: News; day: Day; note?: string; dueDate?: Day },
): StoredRequest {
  if (!request.selfTracked || hasEnded(request.status)) return request;
  const event = { ...NEWS[news], sequence: request.history.length + 1, at: instantOf(day), note, dueDate };
  return { ...request, status: event.status, history: [...request.history, event] };
}

/** Takes back the latest entry. Taking back the filing makes the request prepared again. */
export function withoutLastEntry(request: StoredRequest): StoredRequest {
  if (!request.selfTracked) return request;
  const history = request.history.slice(0, -1);
  const status = history.at(-1)?.status;
  return status
    ? { ...request, status, history }
    : { ...request, status: 'prepared', history, selfTracked: undefined, caseNumber: undefined };
}
