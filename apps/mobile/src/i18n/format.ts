import { type Day, dayInSeoul, timeInSeoul, weekdayOf } from '@consumer-safety/core/values/day';
import type { Language } from '@consumer-safety/core/values/language';

// A day has no time zone, so both it and its formatter are pinned to UTC.
const DAY_FORMATS: Record<Language, Intl.DateTimeFormat> = {
  ko: new Intl.DateTimeFormat('ko-KR', { year: 'numeric', month: 'numeric', day: 'numeric', timeZone: 'UTC' }),
  en: new Intl.DateTimeFormat('en-GB', { year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC' }),
};

export function formatDay(day: Day, language: Language): string {
  return DAY_FORMATS[language].format(new Date(`${day}T00:00:00Z`));
}

/** An instant as the day and time in Seoul. */
export function formatInstant(instant: string | number, language: Language): string {
  const epochMs = new Date(instant).getTime();
  return `${formatDay(dayInSeoul(epochMs), language)} ${timeInSeoul(epochMs)}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatWon(amount: number, language: Language): string {
  return language === 'ko' ? `${formatNumber(amount)}원` : `₩${formatNumber(amount)}`;
}

const WEEKDAYS: Record<Language, string[]> = {
  ko: [...'일월화수목금토'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};

/** For a deadline, where the day of the week matters. */
export function formatDayOfWeek(day: Day, language: Language): string {
  const weekday = WEEKDAYS[language][weekdayOf(day)];
  return language === 'ko' ? `${formatDay(day, language)}(${weekday})` : `${weekday} ${formatDay(day, language)}`;
}
