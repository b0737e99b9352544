import type { MadePdf, Paper } from '@consumer-safety/core/pdf/blocks';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { defineStrings } from '../../i18n/strings.ts';
import { saveFile } from '../../platform/save-file';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet } from '../../ui/sheet.tsx';
import { toast } from '../../ui/toast.tsx';

const strings = defineStrings('savePdf', {
  title: ['저장하기 전에 확인해 주세요', 'Before you save this PDF'],
  unprintable: [
    'PDF 글꼴에 없는 글자: {{characters}}\n그 자리에는 □가 찍혀요. 한글이나 로마자로 바꿔 쓰거나, 인쇄한 뒤 손으로 적어 주세요.',
    'The PDF’s font lacks these characters: {{characters}}\nEach is printed as □. Use Hangul or Latin letters, or write them in by hand.',
  ],
  leftOut: [
    '넣지 못한 파일: {{files}}\n암호가 걸렸거나, 손상됐거나, 100쪽이 넘는 파일이에요. 원본을 따로 내 주세요.',
    'Left out: {{files}}\nIt is locked, damaged or over 100 pages. Hand in the original separately.',
  ],
  saveAnyway: ['그대로 저장', 'Save it anyway'],
});

const MAX_SHOWN_CHARACTERS = 40;

interface SavePdfProps {
  label: string;
  /** The file's name. */
  name: string;
  kind?: 'main' | 'tinted';
  /** Something else to hear before saving. */
  warning?: string;
  /** What to say once it is saved. */
  afterwards?: string;
  paper(): Paper | Promise<Paper>;
}

/** Makes a PDF on the device. If anything is missing from it, the person hears so before it is saved. */
export function SavePdf({ label, name, kind, warning, afterwards, paper }: SavePdfProps): ReactNode {
  const t = strings.useT();
  const [busy, setBusy] = useState(false);
  const [flawed, setFlawed] = useState<MadePdf>();

  async function save({ bytes }: MadePdf): Promise<void> {
    await saveFile(name, bytes, 'application/pdf');
    if (afterwards) toast(afterwards);
  }

  async function make(): Promise<void> {
    setBusy(true);
    try {
      // The library and its font are large, and load only now.
      const { pdfOf } = await import('../../data/pdf/pdf-maker.ts');
      const made = await pdfOf(await paper());
      if (warning || made.unprintable.length + made.leftOut.length > 0) setFlawed(made);
      else await save(made);
    } finally {
      setBusy(false);
    }
  }

  const flawsOf = ({ unprintable, leftOut }: MadePdf): string =>
    [
      warning,
      unprintable.length > 0 && t('unprintable', { characters: unprintable.slice(0, MAX_SHOWN_CHARACTERS).join(' ') }),
      leftOut.length > 0 && t('leftOut', { files: leftOut.join(', ') }),
    ]
      .filter(Boolean)
      .join('\n\n');

  return (
    <>
      <Button kind={kind} glyph={Download} label={label} busy={busy} onPress={make} />
      {flawed && (
        <ConfirmSheet
          title={t('title')}
          message={flawsOf(flawed)}
          confirmLabel={t('saveAnyway')}
          onConfirm={() => save(flawed)}
          onClose={() => setFlawed(undefined)}
        />
      )}
    </>
  );
}
