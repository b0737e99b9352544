import { fold } from '../search/tokens.ts';
import type { RecallEntry } from './recall-entry.ts';

export type Named = Pick<RecallEntry, 'title' | 'maker' | 'modelOrLot' | 'category' | 'vehicleYears'>;

// Past this a notice lists lots and serial numbers, not models. A Korean vehicle notice can list ninety models, though.
const MODELS_LENGTH = { abroad: 400, korean: 6000 };

export function modelsOf({ maker = '', modelOrLot = '' }: Named): string {
  return modelOrLot.slice(0, /[가-힣]/.test(maker) ? MODELS_LENGTH.korean : MODELS_LENGTH.abroad);
}

/** All that a check by name reads of a recall, folded, on one line. */
export function namesOf(recall: Named): string {
  return fold(`${recall.maker ?? ''} ${recall.title} ${modelsOf(recall)}`).replace(/[\t\n]/g, ' ');
}
