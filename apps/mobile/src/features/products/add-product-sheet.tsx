import { readCode } from '@consumer-safety/core/check/read-code';
import type { Attachment } from '@consumer-safety/core/redress/stored-request';
import { valueIn } from '@consumer-safety/core/values/reading';
import { readDay } from '@consumer-safety/core/values/typed-day';
import { type ReactNode, useState } from 'react';
import { useLanguageTools } from '../../data/content/load-language-tools.ts';
import type { Product } from '../../data/products/products.ts';
import { today } from '../../data/today.ts';
import { formatDay } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { keptFiles } from '../../platform/kept-files';
import { newId } from '../../platform/random.ts';
import { Button } from '../../ui/button.tsx';
import { ReadField } from '../../ui/read-field.tsx';
import { ConfirmSheet, Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { strings as checkStrings } from '../check/strings.ts';
import { AttachmentPicker } from '../redress/form/attachment-picker.tsx';
import { useFields } from '../redress/form/use-fields.ts';
import { strings } from './strings.ts';

interface AddProductSheetProps {
  start: { name?: string; code?: string };
  onSave(product: Product): Promise<void>;
  onClose(): void;
}

export function AddProductSheet({ start, onSave, onClose }: AddProductSheetProps): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const tools = useLanguageTools();
  const [name, setName] = useState(start.name ?? '');
  const [code, setCode] = useState(start.code ?? '');
  const [bought, setBought] = useState('');
  const [receipts, setReceipts] = useState<Attachment[]>([]);
  const [busy, setBusy] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const day = readDay(bought, today());
  const purchaseDate = valueIn(day);
  const hasCode = code.trim() !== '';
  const reading = readCode(code);
  const isEdited = name !== (start.name ?? '') || code !== (start.code ?? '') || bought !== '' || receipts.length > 0;

  const errors: [string, string][] = [];
  if (name.trim() === '') errors.push(['name', t('nameRequired')]);
  else if (readCode(name).kind === 'vehicle') errors.push(['name', t('noPlates')]);
  else if (!hasCode && tools && !tools.ownedMatcher(name)) errors.push(['name', t('tooGeneral')]);
  if (hasCode && !['barcode', 'certificate'].includes(reading.kind)) errors.push(['code', t('badCode')]);
  if (bought.trim() !== '' && (!purchaseDate || purchaseDate > today())) errors.push(['bought', t('badDate')]);
  const fields = useFields(errors);

  async function save(): Promise<void> {
    if (!fields.check()) return;
    setBusy(true);
    await onSave({
      id: newId(),
      name: name.trim(),
      code: code.trim() || undefined,
      purchaseDate,
      receipt: receipts[0],
      matches: [],
      checked: false,
    }).finally(() => setBusy(false));
  }

  async function discard(): Promise<void> {
    onClose();
    for (const { file } of receipts) await keptFiles.remove(file);
  }

  return (
    <Sheet title={t('add')} onClose={isEdited ? () => setLeaving(true) : onClose}>
      <TextField
        label={t('name')}
        hint={t('nameHint')}
        maxLength={200}
        value={name}
        onChangeText={setName}
        {...fields.of('name')}
      />
      <TextField
        label={t('code')}
        hint={reading.kind === 'barcode' && !reading.whole ? checkStrings.t('checkDigits') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        value={code}
        onChangeText={setCode}
        {...fields.of('code')}
      />
      <ReadField
        label={t('purchaseDate')}
        value={bought}
        reading={day}
        show={(value) => formatDay(value, language)}
        onChangeText={setBought}
        {...fields.of('bought')}
      />
      <Text variant="detail" strong>
        {t('receipt')}
      </Text>
      <AttachmentPicker attachments={receipts} limit={1} onChange={setReceipts} onBusy={setBusy} />
      <Button label={t('save')} busy={busy} onPress={save} />
      {leaving && (
        <ConfirmSheet
          destructive
          title={t('discardTitle')}
          message={t('discardHint')}
          confirmLabel={t('discard')}
          onConfirm={discard}
          onClose={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}
