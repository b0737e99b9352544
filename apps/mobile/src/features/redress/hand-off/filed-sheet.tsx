import { dayOfEvent, filedByHand, readOwnCaseNumber } from '@consumer-safety/core/redress/hand-off';
import { readDraft } from '@consumer-safety/core/redress/read-draft';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { valueIn } from '@consumer-safety/core/values/reading';
import { type ReactNode, useState } from 'react';
import { changeRequest } from '../../../data/redress/request-store.ts';
import { today } from '../../../data/today.ts';
import { Button } from '../../../ui/button.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { useFields } from '../form/use-fields.ts';
import { strings as redress } from '../strings.ts';
import { DayField, dayIn, pastDayError } from './day-field.tsx';
import { strings } from './strings.ts';

/** Takes the real case number of a prepared request, or corrects it later. What is typed outlasts the sheet. */
export function FiledButton({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const [open, setOpen] = useState(false);
  const [filed] = request.history;
  const [typedNumber, setTypedNumber] = useState(request.caseNumber ?? '');
  const [typedDay, setTypedDay] = useState(filed ? dayOfEvent(filed) : t('today'));
  const caseNumber = readOwnCaseNumber(typedNumber);
  const day = dayIn(typedDay);
  const fields = useFields(
    Object.entries({
      caseNumber: !caseNumber && t('badNumber'),
      day: pastDayError(day, valueIn(readDraft(request.draft, today()).purchaseDate), t('beforePurchase')),
    }),
  );

  async function save(): Promise<void> {
    if (!fields.check() || !caseNumber || !day) return;
    await changeRequest(request.localId, (current) => filedByHand(current, caseNumber, day));
    setOpen(false);
  }

  return (
    <>
      {request.selfTracked ? (
        <Button small kind="plain" label={t('correct')} onPress={() => setOpen(true)} />
      ) : (
        <Button label={t('filed')} onPress={() => setOpen(true)} />
      )}
      {open && (
        <Sheet title={t('filedTitle')} onClose={() => setOpen(false)}>
          <TextField
            label={redress.t('caseNumber')}
            hint={t('caseNumberHint')}
            autoCapitalize="none"
            autoCorrect={false}
            value={typedNumber}
            onChangeText={setTypedNumber}
            {...fields.of('caseNumber')}
          />
          <DayField label={t('filedOn')} value={typedDay} onChangeText={setTypedDay} {...fields.of('day')} />
          <Button label={t('save')} onPress={save} />
        </Sheet>
      )}
    </>
  );
}
