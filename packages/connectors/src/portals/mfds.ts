import type { Recall } from '@consumer-safety/core/content/item';
import { isFaultOfReply } from '../kit/failure.ts';
import { KOREAN_OPEN_DATA } from '../kit/licences.ts';
import { asSummaries } from '../kit/live.ts';
import type { RowResult, Source } from '../kit/source.ts';
import { allOf, dataGoKrService, type Operation, readDataGoKr } from './data-go-kr.ts';
import type { Rows } from './listing.ts';

/** What the ministry's recalls in Korea have in common. */
export const MFDS_RECALL = {
  type: 'recall',
  sourceBody: '식품의약품안전처',
  language: 'ko',
  scope: 'domestic',
  country: 'KR',
  noticeKind: 'recall',
} satisfies Partial<Recall>;

interface MfdsService extends Pick<Source, 'id' | 'publisher' | 'homepage'> {
  keyName: string;
  operations: Operation[];
  recallsOf(rows: Rows): RowResult[];
}

/** One of the ministry's recall services on the public data portal. Each is about a thousand rows, and is read whole. */
export function mfdsSource({ keyName, operations, recallsOf, ...about }: MfdsService): Source {
  return {
    ...about,
    licence: KOREAN_OPEN_DATA,
    async *read(bytes) {
      yield* recallsOf((await readDataGoKr(bytes)).rows);
    },
    live: {
      ...dataGoKrService(keyName),
      everyMinutes: 180,
      async *pages(run) {
        const rows: Rows = [];
        let failure: Error | undefined;
        for (const operation of operations) {
          try {
            rows.push(...(await allOf(run, keyName, operation)));
          } catch (error) {
            // A recall without its lots or its firm is better than none.
            if (!isFaultOfReply(error)) throw error;
            failure ??= error;
          }
        }
        const recalls = recallsOf(rows);
        yield failure ? { rows: asSummaries(recalls), failure } : { rows: recalls, list: { name: about.id } };
      },
    },
  };
}
