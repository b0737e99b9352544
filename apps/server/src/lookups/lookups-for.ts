import { setMaxListeners } from 'node:events';
import { standInRegistry } from '@consumer-safety/connectors/registries/stand-in';
import type { Mode } from '@consumer-safety/core/api/health';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import type { FastifyInstance } from 'fastify';
import type { CheckServices } from '../services/check.ts';
import type { LookupSettings } from './guarded-lookup.ts';
import { liveLookups } from './live-lookups.ts';

/** Only live mode contacts a real registry or source of product facts, whatever keys are set. */
export function lookupsFor(
  app: FastifyInstance,
  mode: Mode,
  settings: Pick<LookupSettings, 'store' | 'env' | 'now'>,
): Pick<CheckServices, 'registries' | 'facts'> {
  if (mode === 'demo') return { registries: [standInRegistry(() => dayInSeoul(settings.now()))], facts: [] };
  if (mode !== 'live') return { registries: [], facts: [] };
  const closing = new AbortController();
  // Every request under way listens for it.
  setMaxListeners(0, closing.signal);
  app.addHook('onClose', async () => closing.abort());
  return liveLookups({ ...settings, signal: closing.signal, warn: (line) => process.stderr.write(`${line}\n`) });
}
