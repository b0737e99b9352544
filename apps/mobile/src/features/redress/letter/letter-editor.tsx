import { cautionsOf } from '@consumer-safety/core/letters/cautions';
import { composeLetter, letterText } from '@consumer-safety/core/letters/compose';
import {
  type LetterFields as Fields,
  GROUNDS,
  type Ground,
  groundOf,
  LETTER_KINDS,
  type Letter,
} from '@consumer-safety/core/letters/letter';
import { letterPaper } from '@consumer-safety/core/letters/letter-paper';
import type { Paper } from '@consumer-safety/core/pdf/blocks';
import type { Language } from '@consumer-safety/core/values/language';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { deleteLetters, letters } from '../../../data/redress/letters.ts';
import { useLetter } from '../../../data/redress/use-letter.ts';
import { useStored } from '../../../data/storage/stored.ts';
import { today } from '../../../data/today.ts';
import { common } from '../../../i18n/common.ts';
import { useNavigator } from '../../../navigation/routes.ts';
import { copyText } from '../../../platform/clipboard.ts';
import { Button } from '../../../ui/button.tsx';
import { ChoiceField } from '../../../ui/choice-field.tsx';
import { Row, Section } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Page, Screen } from '../../../ui/screen.tsx';
import { ConfirmSheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { toast } from '../../../ui/toast.tsx';
import { TypingFirst } from '../../../ui/typing-first.tsx';
import { strings as formStrings } from '../form/strings.ts';
import { SavePdf } from '../save-pdf.tsx';
import { SavedMark } from '../saved-mark.tsx';
import { HowToSend } from './how-to-send.tsx';
import { LetterFields } from './letter-fields.tsx';
import { LetterPreview } from './letter-preview.tsx';
import { LetterRow } from './letter-row.tsx';
import { strings } from './strings.ts';

export function LetterEditor({ opened }: { opened: Letter }): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const editor = useLetter(opened);
  const letter = editor.value;
  const cautions = cautionsOf(letter, today());
  const stored = useStored(letters) ?? [];
  const isStored = stored.some(({ id }) => id === letter.id);
  const earlier = isStored || letter.requestId ? undefined : stored[0];
  const [deleting, setDeleting] = useState(false);

  const setFields = (change: Partial<Fields>): void =>
    editor.edit(({ fields }) => ({ fields: { ...fields, ...change } }));

  function editParagraph(id: string, text: string | undefined): void {
    if (id === 'story') setFields({ story: text ?? '' });
    else editor.edit(({ edits }) => ({ edits: { ...edits, [id]: text } }));
  }

  /** A letter that was used is worth finding again, even if nothing was typed into it. */
  const keep = (): void => editor.edit(() => ({}));

  function paper(): Paper {
    keep();
    return letterPaper(composeLetter(letter, today()));
  }

  async function copy(language: Language): Promise<void> {
    keep();
    await copyText(letterText(composeLetter(letter, today()), language));
    toast(common.t('copied'));
  }

  return (
    <Screen
      title={t('title')}
      actions={editor.saving === 'saved' && <SavedMark />}
      footer={
        <>
          {editor.saving === 'failed' && <Notice tone="danger" text={formStrings.t('saveFailed')} />}
          <SavePdf
            label={t('savePdf')}
            name={`${letter.kind}-notice-${today()}.pdf`}
            paper={paper}
            afterwards={t('notSentYet')}
            warning={cautions.includes('sensitive') ? t('sensitive') : undefined}
          />
        </>
      }
    >
      <TypingFirst>
        <Page>
          {earlier && (
            <LetterRow
              letter={earlier}
              label={t('continueSaved')}
              onPress={() => navigator.replace('Letter', { id: earlier.id, kind: letter.kind })}
            />
          )}
          <ChoiceField
            label={t('kind')}
            hint={t(`${letter.kind}Hint`)}
            choices={LETTER_KINDS.map((value) => ({ value, label: t(value) }))}
            value={letter.kind}
            onChange={(kind) => {
              editor.edit(() => ({ kind }));
              navigator.setParams({ kind });
            }}
          />
          <ChoiceField<Ground>
            label={t('ground')}
            choices={GROUNDS[letter.kind].map((value) => ({ value, label: t(value) }))}
            value={groundOf(letter)}
            onChange={(ground) => setFields({ ground })}
          />
          <LetterFields letter={letter} onChange={setFields} />
          <Section title={t('preview')} gap={12}>
            <Text variant="detail" color="muted">
              {t('previewHint')}
            </Text>
            <LetterPreview letter={letter} onEdit={editParagraph} />
            <Row wrap>
              <Button
                small
                kind="tinted"
                glyph={Copy}
                label={t('copyText')}
                style={{ flexGrow: 1 }}
                onPress={() => copy('ko')}
              />
              {letter.fields.sellerKind === 'abroad' && (
                <Button
                  small
                  kind="tinted"
                  glyph={Copy}
                  label={t('copyEnglish')}
                  style={{ flexGrow: 1 }}
                  onPress={() => copy('en')}
                />
              )}
            </Row>
            {cautions.map((caution) => (
              <Notice key={caution} tone={caution === 'sensitive' ? 'danger' : 'caution'} text={t(caution)} />
            ))}
          </Section>
          <HowToSend letter={letter} />
          {isStored && <Button small kind="plain" label={t('delete')} onPress={() => setDeleting(true)} />}
        </Page>
      </TypingFirst>
      {deleting && (
        <ConfirmSheet
          destructive
          title={t('delete')}
          message={t('deleteWarning')}
          confirmLabel={t('delete')}
          onConfirm={() => deleteLetters(({ id }) => id === letter.id).then(navigator.goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
