import { type Day, dayInSeoul, timeInSeoul, weekdayOf } from '@consumer-safety/core/values/day';
import type { Language } from '@consumer-safety/core/values/language';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Not by Intl, whose locale data takes a tenth of a slow phone's launch to load. */
export function formatDay(day: Day, language: Language): string {
  const [year, month = 1, date] = day.split('-').map(Number);
  return language === 'ko' ? `${year}. ${month}. ${date}.` : `${date} ${MONTHS[month - 1]} ${year}`;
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
