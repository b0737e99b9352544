import { join } from 'node:path';
import type { Environment } from '@consumer-safety/service/http-service';
import type { FastifyInstance } from 'fastify';
import { CaseStore } from './case-store.ts';
import { PROOF_COST } from './secrets.ts';

/** Practice cases have a file of their own, so that they never mix with real ones in one folder. */
export function caseStorePath(dataDir: string, practice: boolean): string {
  return join(dataDir, practice ? 'practice-intake.db' : 'intake.db');
}

export async function openIntake(
  dataDir: string,
  bodyIds: readonly string[],
  practice: boolean,
  env: Environment,
): Promise<FastifyInstance> {
  const { createIntakeServer } = await import('./server.ts');
  const store = new CaseStore(caseStorePath(dataDir, practice));
  return createIntakeServer({ store, bodyIds, practice, proofCost: PROOF_COST, now: Date.now }, env);
}
