import type { Schema } from '@consumer-safety/service/database';
import type { Environment } from '@consumer-safety/service/http-service';
import { hasDatabase, openDatabase } from '@consumer-safety/service/open-database';
import type { FastifyInstance } from 'fastify';
import { CaseStore } from './case-store.ts';
import { INTAKE_SCHEMA, PRACTICE_SCHEMA } from './schema.ts';
import { PROOF_COST } from './secrets.ts';

const placeOf = (dataDir: string, practice: boolean, { DATABASE_URL }: Environment): [Schema, string, Environment] =>
  practice ? [PRACTICE_SCHEMA, dataDir, {}] : [INTAKE_SCHEMA, dataDir, { DATABASE_URL }];

export async function openCaseStore(dataDir: string, practice: boolean, env: Environment): Promise<CaseStore> {
  return new CaseStore(await openDatabase(...placeOf(dataDir, practice, env)));
}

export function hasCaseStore(dataDir: string, practice: boolean, env: Environment): Promise<boolean> {
  return hasDatabase(...placeOf(dataDir, practice, env));
}

export async function openIntake(
  dataDir: string,
  bodyIds: readonly string[],
  practice: boolean,
  env: Environment,
): Promise<FastifyInstance> {
  const { createIntakeServer } = await import('./server.ts');
  const store = await openCaseStore(dataDir, practice, env);
  return createIntakeServer({ store, bodyIds, practice, proofCost: PROOF_COST, now: Date.now }, env).catch(
    async (error: unknown) => {
      await store.close();
      throw error;
    },
  );
}
