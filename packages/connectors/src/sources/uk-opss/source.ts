import { UK_OPEN_GOVERNMENT } from '../../kit/licences.ts';
import type { Source } from '../../kit/source.ts';
import { live } from './live.ts';
import { ID, SITE } from './notice.ts';
import { read } from './read.ts';

export const ukOpss: Source = {
  id: ID,
  publisher: { ko: '영국 제품안전표준청(OPSS)', en: 'UK Office for Product Safety and Standards' },
  homepage: `${SITE}/product-safety-alerts-reports-recalls`,
  licence: UK_OPEN_GOVERNMENT,
  read,
  live,
};
