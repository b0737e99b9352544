import { existsSync } from 'node:fs';
import type { Environment } from '@consumer-safety/service/http-service';
import { openDatabase, sqliteFile } from '@consumer-safety/service/open-database';
import type { FastifyInstance } from 'fastify';
import { CaseStore } from './case-store.ts';
import { INTAKE_SCHEMA, PRACTICE_SCHEMA } from './schema.ts';
import { PROOF_COST } from './secrets.ts';

export async function openCaseStore(dataDir: string, practice: boolean, env: Environment): Promise<CaseStore> {
  return new CaseStore(
    await (practice
      ? openDatabase(PRACTICE_SCHEMA, dataDir, {})
      : openDatabase(INTAKE_SCHEMA, dataDir, { DATABASE_URL: env.DATABASE_URL })),
  );
}

export function hasCaseStore(dataDir: string, practice: boolean, env: Environment): boolean {
  if (practice) return existsSync(sqliteFile(dataDir, PRACTICE_SCHEMA));
  return Boolean(env.DATABASE_URL) || existsSync(sqliteFile(dataDir, INTAKE_SCHEMA));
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
