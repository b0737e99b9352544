import { lengthOf } from '@consumer-safety/core/redress/form-schema';
import { isForAnother, readDraft } from '@consumer-safety/core/redress/read-draft';
import type { Draft } from '@consumer-safety/core/redress/stored-request';
import { CHANNELS, PAYMENTS, REQUEST_KINDS } from '@consumer-safety/core/redress/vocabulary';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { formatDay, formatNumber, formatWon } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { Checkbox } from '../../../ui/checkbox.tsx';
import { ChoiceField } from '../../../ui/choice-field.tsx';
import { Section } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { ReadField } from '../../../ui/read-field.tsx';
import { TextField, type TextFieldProps } from '../../../ui/text-field.tsx';
import { strings } from './strings.ts';
import type { Fields } from './use-fields.ts';

type TextName =
  | 'seller'
  | 'product'
  | 'purchaseDate'
  | 'deliveryDate'
  | 'amount'
  | 'description'
  | 'desiredOutcome'
  | 'applicantName'
  | 'contact'
  | 'onBehalfOf'
  | 'earlierCase';

interface DraftFieldsProps {
  draft: Draft;
  fields: Fields;
  deadline: ReactNode;
  attachments: ReactNode;
  asksAboutHealth: boolean;
  onChange(change: Partial<Draft>): void;
}

export function DraftFields({
  draft,
  fields,
  deadline,
  attachments,
  asksAboutHealth,
  onChange,
}: DraftFieldsProps): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const forAnother = isForAnother(draft);
  const readings = readDraft(draft, today());

  const text = (name: TextName): TextFieldProps => ({
    label: t(name),
    value: draft[name],
    onChangeText: (value) =>
      onChange({ [name]: value, ...(name.endsWith('Date') && { typedOn: { ...draft.typedOn, [name]: today() } }) }),
    // Passing through an empty field is no mistake yet.
    onBlur: () => draft[name] !== '' && fields.leave(name),
    ...fields.of(name),
  });

  return (
    <>
      <ChoiceField
        label={t('kind')}
        hint={t(`${draft.kind}Hint`)}
        choices={REQUEST_KINDS.map((value) => ({ value, label: t(value) }))}
        value={draft.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <Section title={t('purchase')} gap={16}>
        <TextField {...text('seller')} />
        <TextField {...text('product')} />
        <ReadField
          {...text('purchaseDate')}
          hint={t('dateHint')}
          reading={readings.purchaseDate}
          show={(day) => formatDay(day, language)}
        />
        <ReadField
          {...text('amount')}
          hint={t('amountHint')}
          reading={readings.amount}
          show={(won) => formatWon(won, language)}
        />
        <ChoiceField
          label={t('channel')}
          choices={CHANNELS.map((value) => ({ value, label: t(value) }))}
          value={draft.channel}
          onChange={(channel) => onChange({ channel })}
          {...fields.of('channel')}
        />
        <ReadField
          {...text('deliveryDate')}
          hint={t('deliveryHint')}
          reading={readings.deliveryDate}
          show={(day) => formatDay(day, language)}
        />
        <ChoiceField
          label={t('payment')}
          choices={PAYMENTS.map((value) => ({ value, label: t(value) }))}
          value={draft.payment}
          onChange={(payment) => onChange({ payment })}
        />
        {deadline}
      </Section>
      <Section title={t('story')} gap={16}>
        <TextField
          {...text('description')}
          multiline
          hint={t('descriptionHint', { length: formatNumber(lengthOf(draft.description)) })}
        />
        <TextField {...text('desiredOutcome')} hint={t('outcomeHint')} />
        {draft.earlierCase !== '' && <TextField {...text('earlierCase')} />}
        <Checkbox
          label={t('hasHealthDetails')}
          checked={draft.hasHealthDetails}
          onChange={(hasHealthDetails) => onChange({ hasHealthDetails })}
        />
        {asksAboutHealth && <Notice tone="caution" text={t('looksLikeHealth')} />}
      </Section>
      {attachments}
      <Section title={t('applicant')} gap={16}>
        <TextField {...text('applicantName')} autoComplete="name" />
        <ReadField {...text('contact')} inputMode="email" reading={readings.contact} show={(contact) => contact} />
        <Checkbox
          label={t('forAnother')}
          checked={forAnother}
          onChange={(checked) => onChange({ forAnother: checked })}
        />
        {forAnother && <TextField {...text('onBehalfOf')} hint={t('onBehalfHint')} />}
      </Section>
    </>
  );
}
