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

/** The body's move. A case only ever goes forward. Returns its status. */
export function updateCase(
  store: CaseStore,
  caseNumber: string,
  { result, ...change }: Update,
  now: number,
): Promise<CaseStatus> {
  return store.transaction(async (cases) => {
    const filed = await cases.find(caseNumber);
    if (!filed) throw new Error(`There is no case ${caseNumber}.`);
    const current = statusOf(filed);
    const status = change.status ?? (change.stage ? 'in_progress' : current);
    if (hasEnded(current)) throw new Error(`${caseNumber} is ${current}, and nothing follows the end of a case.`);
    if (!mayFollow(current, status)) throw new Error(`${caseNumber} is ${current}, and cannot become ${status}.`);
    if (result && !hasEnded(status)) throw new Error('A result goes with the status closed or rejected.');
    await cases.addEvent(
      caseNumber,
      { ...change, sequence: filed.history.length + 1, status, at: new Date(now).toISOString() },
      result,
    );
    return status;
  });
}

/** Returns how many files the case now has. */
export function addDocuments(store: CaseStore, caseNumber: string, files: CaseFile[]): Promise<number> {
  return store.transaction(async (cases) => {
    // Read again here, since the case may have ended during the upload.
    if (hasEnded(statusOf((await cases.find(caseNumber)) as Case)))
      throw new Refusal(409, 'case_ended', 'This case has ended, and takes no more documents.');
    await cases.addFiles(caseNumber, files);
    const count = await cases.countFiles(caseNumber);
    if (count > MAX_FILES_PER_CASE)
      throw new Refusal(409, 'too_many_files', `A case holds at most ${MAX_FILES_PER_CASE} files.`);
    return count;
  });
}
