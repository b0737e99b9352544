import type { Due } from '@consumer-safety/core/redress/case-clock';
import { strings } from './strings.ts';

export function daysLeftText({ daysLeft }: Due): string {
  if (daysLeft < 0) return strings.t('passed');
  return daysLeft > 1 ? strings.t('daysLeft', { days: daysLeft }) : strings.t(daysLeft ? 'oneDayLeft' : 'lastDay');
}
