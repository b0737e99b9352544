import { type HealthReply, HealthReplySchema } from '@consumer-safety/core/api/health';
import * as v from 'valibot';
import { callApi } from '../api/client.ts';
import { defineStored, useStored } from '../storage/stored.ts';

/** The backend as it last described itself, remembered so that the app knows its mode offline too. */
export const knownBackend = defineStored<HealthReply | null>({
  name: 'backend.json',
  version: 1,
  schema: v.nullable(HealthReplySchema),
  empty: null,
});

export function useBackend(): HealthReply | undefined {
  return useStored(knownBackend) ?? undefined;
}

export async function askBackend(): Promise<HealthReply> {
  const health = await callApi('/health', HealthReplySchema);
  await knownBackend.update(() => health);
  return health;
}

/** Cached and bundled data belong to one store, so that sample records never linger beside real ones. */
export function isOfStoreOf(backend: HealthReply | null | undefined, storeId: string): boolean {
  return !backend || backend.storeId === storeId;
}

export async function isOfCurrentStore(storeId: string): Promise<boolean> {
  return isOfStoreOf(await knownBackend.read(), storeId);
}
