import { type Day, dayInSeoul } from '@consumer-safety/core/values/day';

/** The day in Seoul, wherever the device is. */
export function today(): Day {
  return dayInSeoul(Date.now());
}
