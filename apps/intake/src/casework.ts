import { Refusal } from '@consumer-safety/core/api/refusal';
import type { CaseEvent } from '@consumer-safety/core/api/requests';
import { type CaseStatus, hasEnded, mayFollow } from '@consumer-safety/core/redress/case-status';
import type { Case, CaseFile, CaseStore } from './case-store.ts';

const MAX_FILES_PER_CASE = 30;

export function statusOf({ history }: Case): CaseStatus {
  return history.at(-1)?.status ?? 'submitted';
}

export interface Update extends Partial<Pick<CaseEvent, 'status' | 'note' | 'stage' | 'dueDate'>> {
  result?: string;
}

/** The body's move. A case only ever goes forward. */
export function updateCase(store: CaseStore, caseNumber: string, { result, ...change }: Update, now: number): void {
  store.transaction(() => {
    const filed = store.find(caseNumber);
    if (!filed) throw new Error(`There is no case ${caseNumber}.`);
    const current = statusOf(filed);
    const status = change.status ?? (change.stage ? 'in_progress' : current);
    if (!mayFollow(current, status)) throw new Error(`${caseNumber} is ${current}, and cannot become ${status}.`);
    if (result && !hasEnded(status)) throw new Error('A result goes with the status closed or rejected.');
    store.addEvent(
      caseNumber,
      { ...change, sequence: filed.history.length + 1, status, at: new Date(now).toISOString() },
      result,
    );
  });
}

/** Returns how many files the case now has. */
export function addDocuments(store: CaseStore, filed: Case, files: CaseFile[]): number {
  if (hasEnded(statusOf(filed)))
    throw new Refusal(409, 'case_ended', 'This case has ended, and takes no more documents.');
  return store.transaction(() => {
    const count = store.addFiles(filed.caseNumber, files);
    if (count > MAX_FILES_PER_CASE)
      throw new Refusal(409, 'too_many_files', `A case holds at most ${MAX_FILES_PER_CASE} files.`);
    return count;
  });
}
