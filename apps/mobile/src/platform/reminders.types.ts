import type { Day } from '@consumer-safety/core/values/day';
import type { LocalNotice } from './notifications.types.ts';

export interface Reminder extends LocalNotice {
  day: Day;
  /** The instants at which to raise it. */
  times: number[];
}

export interface Reminders {
  /** How it will reach the person while the app is closed, or `refused` without permission. */
  set(reminder: Reminder): Promise<'notification' | 'calendar' | 'refused'>;
  cancel(id: string): Promise<void>;
}
