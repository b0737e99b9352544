import { onceEach } from '../content/same-recall.ts';
import { type Gtin, isInStoreCode } from '../values/barcode.ts';
import { certFamily, certKey } from '../values/cert-number.ts';
import type { CodeReading } from './read-code.ts';
import { newestFirst, type RecallEntry } from './recall-entry.ts';

/** `code` is the only certain one. */
export const MATCH_REASONS = ['code', 'doubtful-code', 'in-store-code', 'sibling-certificate', 'name'] as const;
export type MatchReason = (typeof MATCH_REASONS)[number];

export const OUTCOMES = ['match', 'possible', 'none', 'unavailable'] as const;
export type Outcome = (typeof OUTCOMES)[number];

type Coded = Pick<RecallEntry, 'barcodes' | 'possibleBarcodes' | 'certNumbers'>;

/** A pack and its shipping case differ only in the first digit and the check digit, and a mistyped code in the last. */
const barcodeKey = (gtin: Gtin): string => gtin.slice(1, 13);
const certificateKey = (number: string): string => certFamily(number).toLowerCase();

/** What an index files a recall under. */
export function keysOfRecall({ barcodes = [], possibleBarcodes = [], certNumbers = [] }: Coded): string[] {
  return [
    ...new Set([...[...barcodes, ...possibleBarcodes].map(barcodeKey), ...certNumbers.map(certificateKey)]),
  ].filter(Boolean);
}

/** What to ask an index for. */
export function keysOfCode(code: CodeReading): string[] {
  if (code.kind === 'barcode') return code.gtins.map(barcodeKey);
  return code.kind === 'certificate' ? [certificateKey(code.number)] : [];
}

function reasonFor(code: CodeReading, recall: Coded): MatchReason | undefined {
  const keys = keysOfCode(code);
  if (keys.length === 0 || !keysOfRecall(recall).some((key) => keys.includes(key))) return undefined;
  if (code.kind === 'certificate') {
    return recall.certNumbers?.some((number) => certKey(number) === certKey(code.number))
      ? 'code'
      : 'sibling-certificate';
  }
  const same = code.kind === 'barcode' && code.gtins.find((gtin) => recall.barcodes?.includes(gtin));
  if (!same) return 'doubtful-code';
  return isInStoreCode(same) ? 'in-store-code' : 'code';
}

export type Hit<Entry> = Entry & { reason: MatchReason };

/** The candidates that any of the codes matches: standing notices first, then certain ones, then the newest. */
export function matchCodes<Entry extends RecallEntry>(codes: CodeReading[], candidates: Entry[]): Hit<Entry>[] {
  const hits = candidates.flatMap((entry) => {
    const reasons = codes.map((code) => reasonFor(code, entry));
    const reason = MATCH_REASONS.find((each) => reasons.includes(each));
    return reason ? [{ ...entry, reason }] : [];
  });
  const rank = (hit: Hit<Entry>): number => (hit.withdrawn ? 2 : 0) + (hit.reason === 'code' ? 0 : 1);
  return onceEach(hits.sort((a, b) => rank(a) - rank(b) || newestFirst(a, b)));
}

/** With no recalls to search, finding none says nothing. */
export function outcomeOf(hits: { reason: MatchReason }[], hadRecalls: boolean): Outcome {
  if (hits.length === 0) return hadRecalls ? 'none' : 'unavailable';
  return hits.some(({ reason }) => reason === 'code') ? 'match' : 'possible';
}
