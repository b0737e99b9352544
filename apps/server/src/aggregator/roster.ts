import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  checkKeys,
  type Environment,
  historyYears,
  keyIn,
  mirrorOf,
  secretsOf,
} from '@consumer-safety/connectors/kit/settings';
import type { Source } from '@consumer-safety/connectors/kit/source';
import { SOURCES } from '@consumer-safety/connectors/sources/catalogue';
import type { SyncStatus } from '@consumer-safety/core/api/sources';
import type { LiveSource } from './source-pages.ts';

/** The sources of one installation, with the settings and the clock that their state depends on. */
export interface Roster {
  sources: readonly Source[];
  env: Environment;
  now(): number;
}

function chosenIds(env: Environment): string[] | undefined {
  return keyIn(env, 'SOURCES')
    ?.split(/[\s,]+/)
    .filter((id) => id !== '' && id !== 'none');
}

export function sourceNamed(sources: readonly Source[], id: string): Source {
  const source = sources.find((each) => each.id === id);
  if (source) return source;
  throw new Error(`There is no source "${id}". The sources are: ${sources.map((each) => each.id).join(', ')}.`);
}

async function feedsIn(dataDir: string): Promise<Source[]> {
  const path = ['feeds.yaml', 'feeds.yml'].map((name) => join(dataDir, name)).find(existsSync);
  if (!path) return [];
  const { configuredFeeds } = await import('@consumer-safety/connectors/feeds/feeds-file');
  return configuredFeeds(
    path,
    SOURCES.map(({ id }) => id),
  );
}

/** Every command gets its sources here, those that an operator configures included. */
export async function loadRoster(dataDir: string, env: Environment, now: () => number = Date.now): Promise<Roster> {
  const sources = [...SOURCES, ...(await feedsIn(dataDir))];
  // A mistyped id would otherwise switch its source off unnoticed.
  for (const id of chosenIds(env) ?? []) sourceNamed(sources, id);
  // These throw on a wrong setting, which is better said now than in the middle of a run.
  historyYears(env);
  for (const { id } of sources) mirrorOf(env, id);
  return { sources, env, now };
}

export function setupOf({ id, live }: Source, env: Environment): Pick<SyncStatus, 'setup' | 'missingKeys'> {
  const { ready, missing } = checkKeys(env, live?.keys);
  const chosen = live && (chosenIds(env)?.includes(id) ?? true);
  return { setup: chosen ? (ready ? 'ready' : 'needs-keys') : 'off', missingKeys: missing };
}

export function readySources({ sources, env }: Roster): LiveSource[] {
  return sources.filter((source): source is LiveSource => setupOf(source, env).setup === 'ready');
}

/** Throws the reason if the source cannot be synced. */
export function runnableSource({ sources, env }: Roster, id: string): LiveSource {
  const source = sourceNamed(sources, id);
  const { setup, missingKeys } = setupOf(source, env);
  if (!source.live) throw new Error(`${id} comes only as files. Use: import --source ${id} FILE`);
  if (setup === 'off') throw new Error(`${id} is switched off: the SOURCES setting leaves it out.`);
  if (setup === 'needs-keys') throw new Error(`${id} needs a key in the environment: ${missingKeys.join(', ')}.`);
  return { ...source, live: source.live };
}

/** Tells that a source's keys have changed. It is too short to tell anything about them. */
export function keysDigest({ live }: LiveSource, env: Environment): string {
  return hash('sha256', secretsOf(env, live.keys).join('\n'), 'hex').slice(0, 4);
}
