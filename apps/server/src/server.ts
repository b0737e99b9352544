import type { Mode } from '@consumer-safety/core/api/health';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import { Api } from '@consumer-safety/service/api';
import { createHttpService, type Environment } from '@consumer-safety/service/http-service';
import type { Shared } from '@consumer-safety/service/shared';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import manifest from '../../../package.json' with { type: 'json' };
import { loadRoster } from './aggregator/roster.ts';
import { lookupsFor } from './lookups/lookups-for.ts';
import { Pictures } from './pictures/pictures.ts';
import { intakeAddresses } from './redress/intake-addresses.ts';
import { startStandInIntake } from './redress/stand-in.ts';
import { allowAnyOrigin } from './routes/any-origin.ts';
import { addCheckRoutes } from './routes/check.ts';
import { addContentRoutes } from './routes/content.ts';
import { addOfflineRoutes } from './routes/offline.ts';
import { addPictureRoute } from './routes/pictures.ts';
import { addRedressRoutes } from './routes/redress.ts';
import { addSearchRoute } from './routes/search.ts';
import { addWebApp } from './routes/web-app.ts';
import { chooseContent } from './services/content.ts';
import { readProductFacts } from './services/product-facts.ts';
import { sourceMetrics } from './services/source-metrics.ts';
import { sourceStatuses } from './services/source-statuses.ts';
import { syncStatesOf } from './services/sync-states.ts';
import type { ContentStore } from './store/content-store.ts';
import { openStore } from './store/open-store.ts';

export interface ServerOptions {
  dataDir: string;
  webDir: string;
  mode: Mode;
  env: Environment;
  now(): number;
  /** From `allocateShared`, where the server runs on several threads. */
  shared?: Shared;
  /** An open one, which the server then closes. By default it opens the one that `dataDir` and `env` name. */
  store?: ContentStore;
}

export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { dataDir, webDir, mode, env, now, shared } = options;
  // The demo ignores these settings, so that a practice request can never reach a real body.
  const addresses = mode === 'demo' ? undefined : intakeAddresses(env);
  const roster = await loadRoster(dataDir, env, now);
  const pictures = new Pictures(dataDir, mode, roster);
  const store = options.store ?? (await openStore(dataDir, env));
  const today = (): string => dayInSeoul(now());
  const content = await chooseContent(store, mode, today);

  // Made ahead, so that the first misspelt search does not wait for it. If the store closes first, no one needs it.
  store.index().catch(() => undefined);
  // Read once now, so that checks have an answer to fall back on whenever the primary is lost.
  await syncStatesOf(store);

  const app = await createHttpService(env, {
    shared,
    metrics: async () => sourceMetrics(await sourceStatuses(store, roster)),
  });
  app.addHook('onClose', () => store.close());
  await allowAnyOrigin(app);

  const api = new Api(app, { title: 'Consumer Safety Information', version: manifest.version });
  addSearchRoute(api, content);
  // For the routes below. Compressing a page of results would cost more than the search did.
  await app.register(compress, { threshold: 32_768, globalDecompression: false });
  addContentRoutes(api, content, mode, roster);
  addOfflineRoutes(api, content, roster);
  addPictureRoute(api, content, pictures);
  const lookups = lookupsFor(app, mode, { store, env, now });
  addCheckRoutes(api, content, { ...lookups, factsFile: await readProductFacts(dataDir, mode), roster, now });
  await addRedressRoutes(api, addresses ?? (await startStandInIntake(app, dataDir)), mode === 'demo');
  await addWebApp(app, webDir);
  return app;
}
