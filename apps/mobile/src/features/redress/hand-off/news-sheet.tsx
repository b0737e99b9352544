import { dayOfEvent, MAX_NOTE, NEWS, type News, withNews } from '@consumer-safety/core/redress/hand-off';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { readComingDay } from '@consumer-safety/core/values/coming-day';
import { valueIn } from '@consumer-safety/core/values/reading';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { changeRequest } from '../../../data/redress/request-store.ts';
import { today } from '../../../data/today.ts';
import { Button } from '../../../ui/button.tsx';
import { ChoiceField } from '../../../ui/choice-field.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { strings as form } from '../form/strings.ts';
import { useFields } from '../form/use-fields.ts';
import { DayField, dayIn, pastDayError } from './day-field.tsx';
import { strings } from './strings.ts';

/** It holds what is typed, so that a stray tap outside the sheet loses nothing. */
export function NewsButton({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const [open, setOpen] = useState(false);
  const [news, setNews] = useState<News>();
  const [typedDay, setTypedDay] = useState(t('today'));
  const [typedDue, setTypedDue] = useState('');
  const [note, setNote] = useState('');
  const [filed] = request.history;
  const day = dayIn(typedDay);
  const hasDue = news !== undefined && 'stage' in NEWS[news];
  const dueReading = readComingDay(typedDue, today());
  const dueDate = hasDue ? valueIn(dueReading) : undefined;
  const fields = useFields(
    Object.entries({
      news: !news && t('chooseNews'),
      day: pastDayError(day, filed && dayOfEvent(filed), t('beforeFiling')),
      due:
        hasDue && typedDue.trim() !== '' && (dueDate ? day && dueDate < day && t('dueBefore') : form.t('unreadDate')),
    }),
  );

  async function save(): Promise<void> {
    if (!fields.check() || !news || !day) return;
    const entry = { news, day, dueDate, note: note.trim() || undefined };
    await changeRequest(request.localId, (current) => withNews(current, entry));
    setOpen(false);
  }

  return (
    <>
      <Button glyph={Plus} label={t('addNews')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('addNews')} onClose={() => setOpen(false)}>
          <ChoiceField
            label={t('news')}
            choices={(Object.keys(NEWS) as News[]).map((value) => ({ value, label: t(value) }))}
            value={news}
            onChange={setNews}
            {...fields.of('news')}
          />
          <DayField label={t('heardOn')} value={typedDay} onChangeText={setTypedDay} {...fields.of('day')} />
          {hasDue && (
            <DayField
              label={t('dueOn')}
              hint={t('dueHint')}
              reading={dueReading}
              value={typedDue}
              onChangeText={setTypedDue}
              {...fields.of('due')}
            />
          )}
          <TextField label={t('note')} maxLength={MAX_NOTE} value={note} onChangeText={setNote} />
          <Button label={t('save')} onPress={save} />
        </Sheet>
      )}
    </>
  );
}
