import { confirmReads } from '@consumer-safety/core/check/confirm-reads';
import { PRACTICE_CODES } from '@consumer-safety/core/check/practice-codes';
import { readCode } from '@consumer-safety/core/check/read-code';
import { useIsFocused } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import Image from 'lucide-react-native/icons/image';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePreparedCheck } from '../../data/check/use-prepared-check.ts';
import { useBackend } from '../../data/content/backend.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { scanChosenPicture } from '../../platform/scanner/picture-scan';
import { Button, IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chips.tsx';
import { Column, Row, Section } from '../../ui/layout.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { toast } from '../../ui/toast.tsx';
import { CarCentreButton } from '../recalls/car-centre-button.tsx';
import { CheckResult } from './check-result.tsx';
import { Scanner } from './scanner.tsx';
import { strings } from './strings.ts';

const PRACTICE = [
  ['tryRecalled', PRACTICE_CODES.recalledToyCertificate],
  ...(['certified', 'expired', 'revoked', 'suspended', 'unknown'] as const).map(
    (status) => [status, PRACTICE_CODES[status]] as const,
  ),
] as const;

export function CheckScreen({ route }: ScreenProps<'Check'>): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const inFront = useIsFocused();
  const demo = useBackend()?.mode === 'demo';
  const given = route.params?.unlisted?.code ?? route.params?.code?.toString();
  const [typed, setTyped] = useState(given ?? '');
  const [asked, setAsked] = useState(given ? { text: given, scanned: false, turn: 0 } : undefined);
  const code = useMemo(() => asked && readCode(asked.text), [asked]);
  usePreparedCheck(typed);

  useEffect(() => {
    if (!given) return;
    setTyped(given);
    setAsked({ text: given, scanned: false, turn: 0 });
  }, [given]);

  function ask(text: string, scanned = false): void {
    const reading = readCode(text);
    Keyboard.dismiss();
    if (text !== typed) setTyped(scanned && reading.kind === 'barcode' ? reading.digits : text);
    setAsked({ text, scanned, turn: (asked?.turn ?? 0) + 1 });
  }

  async function scanPicture(): Promise<void> {
    const reads = await scanChosenPicture?.();
    if (!reads) return;
    const confirm = confirmReads();
    for await (const texts of reads) {
      const found = confirm(texts);
      if (found) return ask(found, true);
    }
    toast(t('unreadPicture'));
  }

  function scanAgain(): void {
    setTyped('');
    setAsked(undefined);
  }

  return (
    <Screen
      title={t('title')}
      actions={asked && <IconButton glyph={ScanBarcode} color="accent" label={t('scan')} onPress={scanAgain} />}
    >
      <Page>
        {!asked && inFront && <Scanner onCode={(text) => ask(text, true)} />}
        <Column gap={8}>
          <TextField
            label={t('field')}
            hint={asked ? undefined : t('fieldHint')}
            error={code?.kind === 'nothing' ? t('empty') : undefined}
            value={typed}
            maxLength={500}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={setTyped}
            onSubmitEditing={() => ask(typed)}
          />
          <Button
            small={Boolean(asked)}
            kind={asked ? 'quiet' : 'main'}
            label={t('submit')}
            onPress={() => ask(typed)}
          />
          {!asked && scanChosenPicture && (
            <Button small kind="plain" glyph={Image} label={t('fromPicture')} onPress={scanPicture} />
          )}
        </Column>
        {code?.kind === 'vehicle' && (
          <EmptyState glyph={Car} title={t('vehicleTitle')} hint={t('vehicleHint')}>
            <CarCentreButton />
            <Button
              small
              kind="plain"
              label={t('searchModel')}
              onPress={() => navigator.push('Search', { type: 'recall' })}
            />
          </EmptyState>
        )}
        {asked && code && code.kind !== 'vehicle' && code.kind !== 'nothing' && (
          <CheckResult key={`${asked.turn} ${asked.text}`} code={code} scanned={asked.scanned} />
        )}
        {demo && !asked && (
          <Section title={t('practiceCodes')}>
            <Row wrap style={{ rowGap: 2 }}>
              {PRACTICE.map(([label, number]) => (
                <Chip key={number} role="button" selected={false} label={t(label)} onPress={() => ask(number)} />
              ))}
            </Row>
          </Section>
        )}
      </Page>
    </Screen>
  );
}
