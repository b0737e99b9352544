export const CASE_STATUSES = ['submitted', 'received', 'in_progress', 'closed', 'rejected'] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const STAGES = ['documents_requested', 'mediation', 'decision'] as const;
export type Stage = (typeof STAGES)[number];

export function hasEnded(status: string): boolean {
  return status === 'closed' || status === 'rejected';
}

/** A status may repeat, to carry a new stage or note. Nothing follows the end. */
export function mayFollow(current: CaseStatus, next: CaseStatus): boolean {
  return !hasEnded(current) && CASE_STATUSES.indexOf(next) >= CASE_STATUSES.indexOf(current);
}
