import type { Day } from '@consumer-safety/core/values/day';
import { type Reading, valueIn } from '@consumer-safety/core/values/reading';
import { readDay } from '@consumer-safety/core/values/typed-day';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { formatDay } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { ReadField } from '../../../ui/read-field.tsx';
import type { TextFieldProps } from '../../../ui/text-field.tsx';
import { strings as form } from '../form/strings.ts';
import { strings } from './strings.ts';

export function dayIn(typed: string): Day | undefined {
  return valueIn(readDay(typed, today()));
}

/** What is wrong with a day on which something has happened, if anything. */
export function pastDayError(day: Day | undefined, earliest: Day | undefined, tooEarly: string): string | undefined {
  if (!day) return form.t('unreadDate');
  if (day > today()) return strings.t('futureDay');
  return earliest && day < earliest ? tooEarly : undefined;
}

interface DayFieldProps extends TextFieldProps {
  value: string;
  /** For a day that is not read as one in the past. */
  reading?: Reading<Day>;
}

export function DayField({ reading, ...field }: DayFieldProps): ReactNode {
  const language = useLanguage();
  return (
    <ReadField reading={reading ?? readDay(field.value, today())} show={(day) => formatDay(day, language)} {...field} />
  );
}
