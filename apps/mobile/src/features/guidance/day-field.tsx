import { addDays, type Day } from '@consumer-safety/core/values/day';
import { valueIn } from '@consumer-safety/core/values/reading';
import { readDay } from '@consumer-safety/core/values/typed-day';
import { type ReactNode, useState } from 'react';
import { today } from '../../data/today.ts';
import { formatDayOfWeek } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Chip } from '../../ui/chips.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ReadField } from '../../ui/read-field.tsx';
import { FieldNote } from '../../ui/text-field.tsx';
import { strings } from './strings.ts';

const SHORTCUTS = [
  ['today', 0],
  ['yesterday', 1],
  ['weekAgo', 7],
] as const;

interface DayFieldProps {
  label: string;
  initial?: string;
  /** Undefined while the text is no day. */
  onChange(day: Day | undefined): void;
  onSubmit?(): void;
}

export function DayField({ label, initial = '', onChange, onSubmit }: DayFieldProps): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const [text, setText] = useState(initial);
  const [typing, setTyping] = useState(false);
  const reading = readDay(text, today());
  const day = valueIn(reading);

  function change(typed: string): void {
    setText(typed);
    onChange(valueIn(readDay(typed, today())));
  }

  return (
    <Column gap={8}>
      <ReadField
        label={label}
        hint={t('dateHint')}
        error={!day && !typing && text.trim() !== '' ? t('badDate') : undefined}
        maxLength={60}
        value={text}
        reading={reading}
        show={(value) => formatDayOfWeek(value, language)}
        onChangeText={change}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        onSubmitEditing={onSubmit}
      />
      {day && day > today() && <FieldNote error={false} text={t('futureDate')} />}
      <Row wrap>
        {SHORTCUTS.map(([name, ago]) => (
          <Chip
            key={name}
            role="button"
            label={t(name)}
            selected={day === addDays(today(), -ago)}
            onPress={() => change(addDays(today(), -ago))}
          />
        ))}
      </Row>
    </Column>
  );
}
