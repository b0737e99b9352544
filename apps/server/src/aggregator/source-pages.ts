import { setTimeout as delay } from 'node:timers/promises';
import { distinctIds } from '@consumer-safety/connectors/kit/distinct-ids';
import { createHttp } from '@consumer-safety/connectors/kit/http';
import { type Live, limitsOf, type Page, type Run } from '@consumer-safety/connectors/kit/live';
import { redact, withoutSecrets } from '@consumer-safety/connectors/kit/redact';
import { keyIn, mirrorOf, secretsOf } from '@consumer-safety/connectors/kit/settings';
import type { RowResult, Source } from '@consumer-safety/connectors/kit/source';
import type { Roster } from './roster.ts';

const PATIENCE_SECONDS = 60;

export type LiveSource = Source & { live: Live };

interface Options extends Pick<Run<unknown>, 'checkpoint' | 'stored'> {
  signal: AbortSignal;
  beforeRequest?(): Promise<void>;
}

/** A publisher can echo the key, in a link or in a field that a refusal quotes. */
function keyless(row: RowResult, secrets: string[]): RowResult {
  if ('refused' in row) return { ...row, refused: redact(row.refused, secrets) };
  return 'item' in row ? { ...row, item: withoutSecrets(row.item, secrets) } : row;
}

/** A source's pages, fetched within its limits and at its pace. */
export async function* sourcePages(
  { id, live }: LiveSource,
  { env, now }: Roster,
  { checkpoint, stored, signal, beforeRequest }: Options,
): AsyncGenerator<Page<unknown>> {
  const secrets = secretsOf(env, live.keys);
  const mirror = mirrorOf(env, id);
  // The pace is the publisher's wish. A mirror is the operator's own.
  const gapMs = mirror ? 0 : (live.quota?.gapMs ?? 0);
  let freeAt = 0;
  const http = createHttp({
    ...limitsOf(live),
    hosts: live.hosts,
    mirror,
    secrets,
    signal,
    patienceSeconds: PATIENCE_SECONDS,
    async beforeRequest() {
      const wait = Math.max(freeAt - performance.now(), 0);
      freeAt = performance.now() + wait + gapMs;
      if (wait > 0) await delay(wait, undefined, { signal });
      await beforeRequest?.();
    },
  });
  for await (const page of live.pages({ http, checkpoint, stored, now, env, key: (name) => keyIn(env, name) })) {
    signal.throwIfAborted();
    const rows = page.rows.map(distinctIds());
    yield { ...page, rows: secrets.length > 0 ? rows.map((row) => keyless(row, secrets)) : rows };
  }
}
