import type { Registry } from '@consumer-safety/connectors/registries/registry';
import type { Certification, CheckReply } from '@consumer-safety/core/api/check';
import { statusOn } from '@consumer-safety/core/check/certification';
import { keysOfCode, matchCodes, outcomeOf } from '@consumer-safety/core/check/match-code';
import type { ProductFactsProvider } from '@consumer-safety/core/check/product-facts';
import type { CodeReading } from '@consumer-safety/core/check/read-code';
import type { Recall } from '@consumer-safety/core/content/item';
import { hasFacet } from '@consumer-safety/core/search/match';
import { spanOf } from '@consumer-safety/core/search/position';
import { search } from '@consumer-safety/core/search/search';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import type { Roster } from '../aggregator/roster.ts';
import type { ContentStore, StoredHit } from '../store/content-store.ts';
import { recallSources } from './source-statuses.ts';

const MAX_CODE_HITS = 500;
const MAX_NAME_HITS = 10;

export interface CheckServices {
  registries: Registry[];
  facts: ProductFactsProvider;
  roster: Roster;
  now(): number;
}

async function certificationOf(code: CodeReading, { registries, now }: CheckServices): Promise<Certification> {
  const registry = registries.find((each) => each.takes(code));
  if (!registry) return { status: code.kind === 'certificate' ? 'unavailable' : 'needs_number' };
  const asked = { registry: registry.name, practice: registry.practice, checkedAt: new Date(now()).toISOString() };
  try {
    const certificate = await registry.lookUp(code);
    return certificate
      ? { ...certificate, status: statusOn(dayInSeoul(now()), certificate), ...asked }
      : { status: 'not_found', ...asked };
  } catch {
    return { status: 'unavailable', ...asked };
  }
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

export async function check(store: ContentStore, code: CodeReading, services: CheckServices): Promise<CheckReply> {
  const [certification, facts, sources] = await Promise.all([
    certificationOf(code, services),
    Promise.all((code.kind === 'barcode' ? code.gtins : []).map((gtin) => services.facts.find(gtin))),
    recallSources(store, services.roster),
  ]);
  // A recall names its certificate, so a barcode that leads to one is checked under both.
  const codes: CodeReading[] =
    code.kind === 'barcode' && 'number' in certification
      ? [code, { kind: 'certificate', number: certification.number }]
      : [code];
  const items = await hitsFor(store, codes);
  return {
    recalls: { outcome: outcomeOf(items, sources.length > 0), items, sources },
    certification,
    product: facts.find(Boolean) ?? null,
  };
}
