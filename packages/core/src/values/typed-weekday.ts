import { addDays, type Day, weekdayOf } from './day.ts';
import { type Reading, readingOf } from './reading.ts';

const [SUNDAY, MONDAY] = [0, 1];
const KOREAN_DAYS = '일월화수목금토';
const ENGLISH_DAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY = /([일월화수목금토])요일날?|(sun|mon|tue|wed|thu|fri|sat)(?:nes|ur|rs?|s)?(?:day)?/;

const WEEKS_AGO = new Map([
  ['다음주', -1],
  ['nextweek', -1],
  ['이번주', 0],
  ['thisweek', 0],
  ['지난주', 1],
  ['저번주', 1],
  ['lastweek', 1],
  ['지지난주', 2],
  ['저저번주', 2],
]);

const daysSince = (weekday: number, today: Day): number => (weekdayOf(today) - weekday + 7) % 7;

function inWeek(weekday: number, weeksAgo: number, firstWeekday: number, today: Day): Day {
  return addDays(today, ((weekday - firstWeekday + 7) % 7) - daysSince(firstWeekday, today) - 7 * weeksAgo);
}

/**
 * A weekday with its week, in lower case with no spaces: 지난주금요일, lastfriday. Undefined for any other text. A
 * deadline may hang on the day, so where people mean either of two, both are offered.
 */
export function readWeekday(compact: string, today: Day): Reading<Day> | undefined {
  const [named, korean, english = ''] = WEEKDAY.exec(compact) ?? [];
  if (!named) return undefined;
  const weekday = korean ? KOREAN_DAYS.indexOf(korean) : ENGLISH_DAYS.indexOf(english);
  const week = compact.replace(named, '').replace(/^on|on$|of|,|(?:오[전후]|아침|저녁|밤)?에?$/g, '');
  const latest = addDays(today, -(daysSince(weekday, today) || 7));

  if (week === '지난' || week === '저번') return readingOf(latest);
  // Said on a Saturday, "last Friday" is yesterday to some and eight days ago to others.
  if (week === 'last') return readingOf(latest, inWeek(weekday, 1, MONDAY, today));
  const count = /^(\d\d?)(?:주전|weeks?ago)$/.exec(week)?.[1];
  const weeksAgo = count ? Number(count) : WEEKS_AGO.get(week);
  if (weeksAgo === undefined) return undefined;
  // A week starts on Monday in speech, and on Sunday in a calendar.
  return readingOf(inWeek(weekday, weeksAgo, MONDAY, today), inWeek(weekday, weeksAgo, SUNDAY, today));
}
