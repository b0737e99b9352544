import type { CheckReply } from '@consumer-safety/core/api/check';
import { type Hit, keysOfCode, matchCodes, outcomeOf } from '@consumer-safety/core/check/match-code';
import type { CodeReading } from '@consumer-safety/core/check/read-code';
import type { RecallEntry } from '@consumer-safety/core/check/recall-entry';
import { loadLanguageTools } from '../content/load-language-tools.ts';
import { entriesNamed, entriesUnder } from './index-files.ts';
import { savedProductFacts } from './product-facts.ts';
import { readIndex } from './recall-index.ts';

const MAX_NAME_HITS = 10;

async function hitsFor(code: CodeReading): Promise<Hit<RecallEntry>[]> {
  if (code.kind !== 'name') return matchCodes([code], await entriesUnder(keysOfCode(code)));
  const matcher = (await loadLanguageTools()).nameMatcher(code.text);
  return matcher ? (await entriesNamed(matcher, MAX_NAME_HITS)).map((entry) => ({ ...entry, reason: 'name' })) : [];
}

/** The product check with no connection. Certificates are not kept on the phone. */
export async function checkOnDevice(code: CodeReading): Promise<CheckReply> {
  const [index, facts] = await Promise.all([
    readIndex(() => hitsFor(code)),
    Promise.all((code.kind === 'barcode' ? code.gtins : []).map((gtin) => savedProductFacts.find(gtin))).catch(
      () => [],
    ),
  ]);
  const items = index?.found ?? [];
  return {
    recalls: { outcome: outcomeOf(items, index !== undefined), items, sources: index?.sources ?? [] },
    certification: { status: 'unavailable' },
    product: facts.find(Boolean) ?? null,
  };
}
