import type { Registry } from '@consumer-safety/connectors/registries/registry';
import type { CheckReply } from '@consumer-safety/core/api/check';
import { keysOfCode, matchCodes, outcomeOf } from '@consumer-safety/core/check/match-code';
import type { ProductFactsProvider } from '@consumer-safety/core/check/product-facts';
import type { CodeReading } from '@consumer-safety/core/check/read-code';
import { holdRecalls } from '@consumer-safety/core/check/source-coverage';
import type { Recall } from '@consumer-safety/core/content/item';
import { hasFacet } from '@consumer-safety/core/search/match';
import { spanOf } from '@consumer-safety/core/search/position';
import { search } from '@consumer-safety/core/search/search';
import type { Roster } from '../aggregator/roster.ts';
import type { ContentStore, StoredHit } from '../store/content-store.ts';
import { certificationOf, type InTime } from './certification.ts';
import { recallSources } from './source-statuses.ts';

const MAX_CODE_HITS = 500;
const MAX_NAME_HITS = 10;
/** How long registries and product facts may hold back the recalls. The app gives up on the whole reply at five seconds. */
const PATIENCE_MS = 2000;

export interface CheckServices {
  registries: Registry[];
  /** The first that knows a product counts. */
  facts: ProductFactsProvider[];
  roster: Roster;
  now(): number;
}

async function recallsOf(store: ContentStore, hits: StoredHit[]): Promise<Recall[]> {
  const items = await Promise.all(hits.map(({ row }) => store.get(JSON.parse(row).id)));
  return items.filter((item) => item?.type === 'recall');
}

async function hitsFor(store: ContentStore, codes: CodeReading[]): Promise<CheckReply['recalls']['items']> {
  const [code] = codes;
  if (code?.kind === 'name') {
    const { hits } = search(await store.index(), {
      q: code.text,
      type: ['recall'],
      sort: 'relevance',
      limit: MAX_NAME_HITS,
    });
    return (await recallsOf(store, hits)).map((recall) => ({ ...recall, reason: 'name' }));
  }
  const candidates = (await store.index()).find(
    hasFacet('code', codes.flatMap(keysOfCode)),
    spanOf(undefined, undefined),
    MAX_CODE_HITS,
  );
  // The code may be only in another body's notice of a listed recall.
  const notices = await Promise.all((await recallsOf(store, candidates)).map((recall) => store.noticesOf(recall)));
  return matchCodes(codes, [...new Map(notices.flat().map((notice) => [notice.id, notice])).values()]);
}

async function factsOf(
  code: CodeReading,
  providers: ProductFactsProvider[],
  inTime: InTime,
): Promise<CheckReply['product']> {
  const gtins = code.kind === 'barcode' ? code.gtins : [];
  const answers = providers.flatMap((provider) => gtins.map((gtin) => inTime(provider.find(gtin))));
  for (const answer of answers) {
    const facts = await answer;
    if (facts) return facts;
  }
  return null;
}

export async function check(store: ContentStore, code: CodeReading, services: CheckServices): Promise<CheckReply> {
  let timer: NodeJS.Timeout | undefined;
  const deadline = new Promise<undefined>((resolve) => {
    timer = setTimeout(resolve, PATIENCE_MS, undefined);
  });
  const inTime: InTime = (promise) => Promise.race([promise.catch(() => undefined), deadline]);
  const [certification, product, sources] = await Promise.all([
    certificationOf(code, services.registries, inTime, services.now()),
    factsOf(code, services.facts, inTime),
    recallSources(store, services.roster),
  ]).finally(() => clearTimeout(timer));
  // A recall names its certificate, so a barcode that leads to one is checked under both.
  const codes: CodeReading[] =
    code.kind === 'barcode' && 'number' in certification
      ? [code, { kind: 'certificate', number: certification.number }]
      : [code];
  const items = await hitsFor(store, codes);
  return {
    recalls: { outcome: outcomeOf(items, holdRecalls(sources)), items, sources },
    certification,
    product,
  };
}
