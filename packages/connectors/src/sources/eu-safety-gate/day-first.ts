import type { Day } from '@consumer-safety/core/values/day';
import { yearFirstDay } from '../../kit/written-day.ts';

export function dayFirst(text = ''): Day | null {
  return yearFirstDay(text.replace(/^(\d\d?)\/(\d\d?)\/(\d{4})/, '$3-$2-$1'));
}
