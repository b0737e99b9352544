import { readLetter } from '@consumer-safety/core/letters/compose';
import {
  type LetterFields as Fields,
  type Letter,
  MAX_LETTER_LINE,
  MAX_LETTER_PARAGRAPH,
  mayTellLender,
  recipientsOf,
} from '@consumer-safety/core/letters/letter';
import { CHANNELS, PAYMENTS } from '@consumer-safety/core/redress/vocabulary';
import { Fragment, type ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { formatDay, formatWon } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { ChoiceField } from '../../../ui/choice-field.tsx';
import { Section } from '../../../ui/layout.tsx';
import { ReadField } from '../../../ui/read-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { TextField, type TextFieldProps } from '../../../ui/text-field.tsx';
import { strings as formStrings } from '../form/strings.ts';
import { DealChoice } from './deal-choice.tsx';
import { strings } from './strings.ts';

type TextName = { [Name in keyof Fields]-?: string extends Fields[Name] ? Name : never }[keyof Fields];

export function LetterFields({
  letter,
  onChange,
}: {
  letter: Letter;
  onChange(change: Partial<Fields>): void;
}): ReactNode {
  const t = strings.useT();
  const form = formStrings.useT();
  const language = useLanguage();
  const { fields } = letter;
  const readings = readLetter(fields, today());
  const recipients = mayTellLender(letter) ? (['seller', 'lender'] as const) : recipientsOf(letter);

  const text = (name: TextName, label: string): TextFieldProps => ({
    label,
    value: fields[name],
    maxLength: MAX_LETTER_LINE,
    onChangeText: (value) =>
      onChange({ [name]: value, ...(name.endsWith('Date') && { typedOn: { ...fields.typedOn, [name]: today() } }) }),
  });
  const day = (name: 'purchaseDate' | 'deliveryDate', hint: string): ReactNode => (
    <ReadField
      {...text(name, form(name))}
      hint={hint}
      reading={readings[name]}
      show={(value) => formatDay(value, language)}
    />
  );

  return (
    <>
      <Section title={t('sender')} gap={16}>
        <TextField {...text('senderName', t('senderName'))} autoComplete="name" />
        <TextField {...text('senderAddress', t('senderAddress'))} autoComplete="street-address" />
        <TextField {...text('senderContact', t('senderContact'))} inputMode="email" autoCapitalize="none" />
        <TextField {...text('agent', t('agent'))} hint={t('agentHint')} />
      </Section>
      <Section title={t('recipient')} gap={16}>
        {recipients.length > 1 && (
          <Text variant="detail" color="muted">
            {t(fields.payment === 'card-instalments' ? 'tellBoth' : 'tellLender')}
          </Text>
        )}
        {recipients.map((who) => (
          <Fragment key={who}>
            <TextField {...text(who, t(who))} />
            <TextField
              {...text(`${who}Address`, t(`${who}Address`))}
              hint={who === 'seller' ? t('sellerAddressHint') : undefined}
            />
          </Fragment>
        ))}
      </Section>
      <Section title={form('purchase')} gap={16}>
        {!recipients.includes('seller') && <TextField {...text('seller', t('seller'))} />}
        <TextField {...text('product', form('product'))} />
        <ReadField
          {...text('amount', form('amount'))}
          hint={form('amountHint')}
          reading={readings.amount}
          show={(won) => formatWon(won, language)}
        />
        {day('purchaseDate', form('dateHint'))}
        {day('deliveryDate', form('deliveryHint'))}
        <ChoiceField
          label={form('channel')}
          choices={CHANNELS.map((value) => ({ value, label: form(value) }))}
          value={fields.channel}
          onChange={(channel) => onChange({ channel })}
        />
        <ChoiceField
          label={form('payment')}
          choices={PAYMENTS.map((value) => ({ value, label: form(value) }))}
          value={fields.payment}
          onChange={(payment) => onChange({ payment })}
        />
        <DealChoice fields={fields} onChange={onChange} />
        <TextField {...text('story', t('story'))} multiline maxLength={MAX_LETTER_PARAGRAPH} hint={t('storyHint')} />
      </Section>
    </>
  );
}
