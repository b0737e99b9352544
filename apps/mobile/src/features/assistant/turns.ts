import type { Plan, planAnswer } from '@consumer-safety/core/assistant/plan';
import { dayInSeoul } from '@consumer-safety/core/values/day';
import type { Language } from '@consumer-safety/core/values/language';
import type { Message } from '../../data/chat.ts';

export interface Turn {
  at: number;
  plan: Plan;
}

/** Only questions are stored. They are answered afresh, so that an old "none found" never outlives a new recall. */
export function turnsOf(messages: Message[], plan: typeof planAnswer, language: Language): Turn[] {
  const turns: Turn[] = [];
  for (const { at, text } of messages) {
    const previous = turns.at(-1)?.plan.answer;
    turns.push({
      at,
      plan: plan(text, language, dayInSeoul(at), previous),
    });
  }
  return turns;
}
