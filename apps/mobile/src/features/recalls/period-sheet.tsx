import { addDays, type Day } from '@consumer-safety/core/values/day';
import { readDay } from '@consumer-safety/core/values/typed-day';
import { type ReactNode, useState } from 'react';
import { today } from '../../data/today.ts';
import { Button } from '../../ui/button.tsx';
import { Choices } from '../../ui/chips.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { strings } from './strings.ts';

export interface Period {
  from?: Day;
  to?: Day;
}

const PRESETS = [
  ['lastMonth', 30],
  ['lastQuarter', 90],
  ['lastYear', 365],
] as const;

/** Undefined for an empty field, and null for one that is no single day. */
function dayIn(text: string): Day | undefined | null {
  if (text.trim() === '') return undefined;
  const reading = readDay(text, today());
  return reading.kind === 'read' ? reading.value : null;
}

export function PeriodSheet({
  period,
  onChange,
  onClose,
}: {
  period: Period;
  onChange(period: Period): void;
  onClose(): void;
}): ReactNode {
  const t = strings.useT();
  const [typed, setTyped] = useState({ from: period.from ?? '', to: period.to ?? '' });
  const [tried, setTried] = useState(false);
  const [from, to] = [dayIn(typed.from), dayIn(typed.to)];
  const backwards = Boolean(from && to && from > to);

  function choose(chosen: Period): void {
    onChange(chosen);
    onClose();
  }

  function apply(): void {
    setTried(true);
    if (from !== null && to !== null && !backwards) choose({ from, to });
  }

  return (
    <Sheet title={t('period')} onClose={onClose}>
      <Choices
        label={t('period')}
        value={period.to ?? period.from}
        choices={[
          { value: undefined, label: t('anyTime') },
          ...PRESETS.map(([name, days]) => ({ value: addDays(today(), -days), label: t(name) })),
        ]}
        onChange={(first) => choose({ from: first })}
      />
      <TextField
        label={t('from')}
        value={typed.from}
        placeholder={t('dayExample')}
        error={tried && from === null ? t('badDay') : undefined}
        onChangeText={(text) => setTyped({ ...typed, from: text })}
      />
      <TextField
        label={t('to')}
        value={typed.to}
        placeholder={t('dayExample')}
        error={tried && (to === null || backwards) ? t(backwards ? 'backwards' : 'badDay') : undefined}
        onChangeText={(text) => setTyped({ ...typed, to: text })}
        onSubmitEditing={apply}
      />
      <Text variant="detail" color="muted">
        {t('undatedLeftOut')}
      </Text>
      <Button label={t('apply')} onPress={apply} />
    </Sheet>
  );
}
