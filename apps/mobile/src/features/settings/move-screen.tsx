import { type ReactNode, useState } from 'react';
import { exportEverything, importEverything } from '../../data/move/move.ts';
import { UnopenableFile } from '../../data/move/sealed-file.ts';
import { recheckProducts } from '../../data/products/watch-products.ts';
import { loadRedress } from '../../data/redress/load-redress.ts';
import { sync } from '../../data/sync.ts';
import { today } from '../../data/today.ts';
import { defineStrings } from '../../i18n/strings.ts';
import { keptFiles } from '../../platform/kept-files';
import { pickDocuments } from '../../platform/pick-files.ts';
import { saveFile } from '../../platform/save-file';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { Segments } from '../../ui/segments.tsx';
import { Text } from '../../ui/text.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useFields } from '../redress/form/use-fields.ts';
import { strings as settings } from './strings.ts';

const MIN_PASSPHRASE_LENGTH = 10;

const strings = defineStrings('move', {
  export: ['내보내기', 'Export'],
  import: ['가져오기', 'Import'],
  exportHint: [
    '내 제품, 북마크, 신청 내역, 통지서를 암호로 잠근 파일 하나로 저장해요. 암호를 잊으면 아무도 열 수 없어요.',
    'Saves your products, bookmarks, requests and letters as one locked file. If you forget the passphrase, no one can open it.',
  ],
  importHint: [
    '예전 기기에서 내보낸 파일의 암호를 적고 파일을 고르세요. 이 기기에 있는 것은 그대로 남아요.',
    'Enter the passphrase, then choose the file from your old phone. What is on this one stays.',
  ],
  passphraseField: ['암호', 'Passphrase'],
  again: ['암호 확인', 'Passphrase again'],
  tooShort: ['암호는 10자 이상이에요.', 'A passphrase has at least 10 characters.'],
  mismatch: ['암호가 서로 달라요.', 'The two passphrases differ.'],
  exportAction: ['파일 저장', 'Save the file'],
  importAction: ['파일 고르기', 'Choose the file'],
  imported: [
    '가져왔어요. 제품 {{products}}, 북마크 {{bookmarks}}, 신청 {{requests}}',
    'Imported. Products: {{products}}, bookmarks: {{bookmarks}}, requests: {{requests}}',
  ],
  passphrase: [
    '암호가 맞지 않거나 파일이 손상됐어요. 바뀐 것은 없어요.',
    'The passphrase is wrong, or the file is damaged. Nothing was changed.',
  ],
  'other-file': ['이 앱에서 내보낸 파일이 아니에요.', 'This is not a file exported from this app.'],
});

const DIRECTIONS = ['export', 'import'] as const;

export function MoveScreen(): ReactNode {
  const t = strings.useT();
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('export');
  const [passphrase, setPassphrase] = useState('');
  const [again, setAgain] = useState('');
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<{ text: string; failed?: boolean }>();
  const errors: [string, string][] = [];
  if (passphrase.length < MIN_PASSPHRASE_LENGTH) errors.push(['passphrase', t('tooShort')]);
  if (direction === 'export' && again !== passphrase) errors.push(['again', t('mismatch')]);
  const fields = useFields(errors);

  async function take(): Promise<void> {
    const [picked] = await pickDocuments(['*/*'], false);
    if (!picked) return;
    setBusy(true);
    try {
      setOutcome({ text: t('imported', await importEverything(await keptFiles.readPicked(picked.uri), passphrase)) });
      void Promise.allSettled([recheckProducts().then(sync), loadRedress().then(({ send }) => send('all'))]);
    } catch (error) {
      if (!(error instanceof UnopenableFile)) throw error;
      setOutcome({ text: t(error.reason), failed: true });
    }
  }

  async function give(): Promise<void> {
    setBusy(true);
    await saveFile(`consumer-safety-${today()}.csmove`, await exportEverything(passphrase), 'application/octet-stream');
  }

  const run = (): unknown => fields.check() && (direction === 'export' ? give() : take()).finally(() => setBusy(false));
  const secret = { secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'off' } as const;
  return (
    <Screen title={settings.t('move')} footer={<Button label={t(`${direction}Action`)} busy={busy} onPress={run} />}>
      <Segments
        label={settings.t('move')}
        choices={DIRECTIONS.map((value) => ({ value, label: t(value) }))}
        value={direction}
        onChange={setDirection}
      />
      <Page>
        {outcome && direction === 'import' ? (
          <Notice tone={outcome.failed ? 'danger' : 'accent'} text={outcome.text} />
        ) : (
          <Text color="muted">{t(`${direction}Hint`)}</Text>
        )}
        <TextField
          label={t('passphraseField')}
          hint={t('tooShort')}
          value={passphrase}
          onChangeText={setPassphrase}
          {...secret}
          {...fields.of('passphrase')}
        />
        {direction === 'export' && (
          <TextField label={t('again')} value={again} onChangeText={setAgain} {...secret} {...fields.of('again')} />
        )}
      </Page>
    </Screen>
  );
}
