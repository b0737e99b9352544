import { type Hit, keysOfCode, matchCodes } from '@consumer-safety/core/check/match-code';
import { readCode } from '@consumer-safety/core/check/read-code';
import { newestFirst, type RecallEntry } from '@consumer-safety/core/check/recall-entry';
import { defineStrings } from '../../i18n/strings.ts';
import { notifications } from '../../platform/notifications';
import { visitEntries } from '../check/index-files.ts';
import { readIndex } from '../check/recall-index.ts';
import { loadLanguageTools } from '../content/load-language-tools.ts';
import { type Product, products } from './products.ts';

// A lock screen shows these to anyone, and a product can be a medicine, so they name none.
const strings = defineStrings('productAlert', {
  title: ['내 제품과 관련된 리콜이 나왔어요', 'A recall may affect one of your products'],
  body: ['앱에서 대상인지 확인해 주세요.', 'Open the app to see whether yours is covered.'],
});

// A broad name can match hundreds of old notices, of which only the newest are worth keeping.
const MAX_FOUND_AT_ONCE = 20;

const NO_NAME = /(?!)/;

interface Finder {
  /** With the `hint`, these tell where in the index a hit can be. */
  keys: string[];
  hint?: RegExp;
  find(recalls: RecallEntry[]): Hit<RecallEntry>[];
}

async function finderFor({ name, code }: Product): Promise<Finder> {
  const isOwned = (await loadLanguageTools()).ownedMatcher(name);
  // A code may be all that was typed as the name.
  const codes = [code ?? '', name].map(readCode);
  function find(recalls: RecallEntry[]): Hit<RecallEntry>[] {
    const byCode = matchCodes(codes, recalls);
    const byName = isOwned
      ? recalls.filter((recall) => isOwned(recall) && !byCode.some(({ id }) => id === recall.id))
      : [];
    return [...byCode, ...byName.map((recall) => ({ ...recall, reason: 'name' as const }))];
  }
  return { keys: codes.flatMap(keysOfCode), hint: isOwned ? isOwned.hint : NO_NAME, find };
}

type Match = Product['matches'][number];

/** Whether the person knows of this hit from another body's notice, which still stands and was as certain. */
function tellsOf(hit: Hit<RecallEntry>, known: Match): boolean {
  const isSameNews = Boolean(hit.sameNews?.includes(known.id) || known.sameNews?.includes(hit.id));
  return isSameNews && !known.withdrawn && (known.reason === 'code' || hit.reason !== 'code');
}

/**
 * Records the hits, and resolves to those that are news. An amended notice replaces its old copy, and is none. Nor is
 * another body's notice of a known recall, though Home shows it, since its lots may be others.
 */
async function record(
  productId: string,
  hits: Hit<RecallEntry>[],
  options: { seen: boolean; checked?: boolean },
): Promise<Hit<RecallEntry>[]> {
  let news: Hit<RecallEntry>[] = [];
  await products.update((all) =>
    all.map((product) => {
      if (product.id !== productId) return product;
      const amended = product.matches.map((match) => ({
        ...(hits.find(({ id }) => id === match.id) ?? match),
        seen: match.seen,
      }));
      const added = hits.filter((hit) => !hit.withdrawn && !amended.some(({ id }) => id === hit.id));
      news = added.filter((hit) => !amended.some((known) => tellsOf(hit, known)));
      return {
        ...product,
        checked: options.checked ?? product.checked,
        matches: [...added.map((hit) => ({ ...hit, seen: options.seen })), ...amended],
      };
    }),
  );
  return news;
}

/** The hit is stored first, so a sync that is repeated raises nothing twice. */
async function notify(product: Product, news: Hit<RecallEntry>[]): Promise<void> {
  const [first] = news;
  if (first)
    await notifications
      .show({
        id: `recall-${product.id}-${first.id}`,
        title: strings.t('title'),
        body: strings.t('body'),
        path: 'products',
      })
      .catch(() => undefined);
}

export async function alertFor(recalls: RecallEntry[]): Promise<void> {
  for (const product of recalls.length > 0 ? await products.read() : []) {
    const hits = (await finderFor(product)).find(recalls);
    if (hits.length > 0) await notify(product, await record(product.id, hits, { seen: false }));
  }
}

/** Compares a product with the whole index. `seen` is for when the person is looking at the result. */
export async function checkProduct(product: Product, seen: boolean): Promise<Hit<RecallEntry>[]> {
  const { keys, hint, find } = await finderFor(product);
  const hits: Hit<RecallEntry>[] = [];
  if (!(await readIndex(() => visitEntries(keys, hint, (entries) => hits.push(...find(entries)))))) return [];
  hits.sort((a, b) => Number(b.reason === 'code') - Number(a.reason === 'code') || newestFirst(a, b));
  return record(product.id, hits.slice(0, MAX_FOUND_AT_ONCE), { seen, checked: true });
}

async function compare(owned: Product[]): Promise<void> {
  for (const product of owned) await notify(product, await checkProduct(product, false));
}

export async function recheckProducts(): Promise<void> {
  await compare(await products.read());
}

/** Those saved before there was an index, or just before the app was closed. */
export async function checkWaitingProducts(): Promise<void> {
  await compare((await products.read()).filter(({ checked }) => !checked));
}
