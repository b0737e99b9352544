import { reminderTimes } from '@consumer-safety/core/guidance/reminder-times';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { Day } from '@consumer-safety/core/values/day';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { answerReminderId } from '../../../data/redress/redress.ts';
import { formatDay } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { reminders } from '../../../platform/reminders';
import { Button } from '../../../ui/button.tsx';
import { toast } from '../../../ui/toast.tsx';
import { strings } from './strings.ts';

export function AnswerReminder({ request, day }: { request: StoredRequest; day: Day }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const times = reminderTimes({ sendBy: day, limit: day }, Date.now());

  async function remind(): Promise<void> {
    const id = answerReminderId(request);
    await reminders.cancel(id);
    const notice = { id, title: t('reminderTitle'), body: t('by', { day: formatDay(day, language) }) };
    toast(t(await reminders.set({ ...notice, path: `requests/${request.localId}`, day, times })));
  }

  return times.length > 0 && <Button small kind="quiet" glyph={Bell} label={t('remind')} onPress={remind} />;
}
