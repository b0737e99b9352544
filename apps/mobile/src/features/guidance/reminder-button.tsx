import { reminderTimes } from '@consumer-safety/core/guidance/reminder-times';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import type { Period } from '@consumer-safety/core/guidance/withdrawal';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { forgetDeadline, keptDeadlines } from '../../data/guidance/reminders.ts';
import { useStored } from '../../data/storage/stored.ts';
import { today } from '../../data/today.ts';
import { formatDayOfWeek } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { newId } from '../../platform/random.ts';
import { reminders } from '../../platform/reminders';
import { Button } from '../../ui/button.tsx';
import { toast } from '../../ui/toast.tsx';
import { strings } from './strings.ts';

export function ReminderButton({ period, answers }: { period: Period; answers: Situation }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { sendBy, limit } = period;
  const kept = useStored(keptDeadlines)?.find(
    (each) => each.sendBy === sendBy && each.answers.product === answers.product,
  );
  const times = reminderTimes(period, Date.now());

  async function remind(): Promise<void> {
    const id = newId();
    // A lock screen shows these to anyone, so they name no product or seller.
    const days = { sendBy: formatDayOfWeek(sendBy, language), limit: formatDayOfWeek(limit, language) };
    const notice = { id, title: t('reminderTitle'), body: t('reminderBody', days), path: `deadline?reminder=${id}` };
    const how = await reminders.set({ ...notice, day: sendBy, times });
    await keptDeadlines.update((all) => [
      ...all.filter((each) => each.limit >= today()),
      { id, sendBy, limit, answers },
    ]);
    toast(t(how));
  }

  if (kept)
    return (
      <Button small kind="plain" glyph={BellOff} label={t('stopReminding')} onPress={() => forgetDeadline(kept.id)} />
    );
  return times.length > 0 && <Button small kind="plain" glyph={Bell} label={t('remind')} onPress={remind} />;
}
