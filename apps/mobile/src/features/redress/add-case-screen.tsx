import { Refusal } from '@consumer-safety/core/api/refusal';
import { isPasscode, proofOf } from '@consumer-safety/core/redress/passcode';
import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { tracking } from '../../data/redress/redress.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useFields } from './form/use-fields.ts';
import { strings } from './strings.ts';

const LOCK_CHECK_MS = 5000;

async function minutesLocked(): Promise<number> {
  const until = await tracking.lockedUntil();
  return until ? Math.ceil((until - Date.now()) / 60_000) : 0;
}

export function AddCaseScreen(): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const [caseNumber, setCaseNumber] = useState('');
  const [passcode, setPasscode] = useState('');
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  const lock = useQuery({
    queryKey: ['tracking-lock'],
    queryFn: minutesLocked,
    refetchInterval: LOCK_CHECK_MS,
    gcTime: 0,
  });
  const errors: [string, string][] = [];
  if (caseNumber.trim() === '') errors.push(['caseNumber', t('needNumber')]);
  if (!isPasscode(passcode)) errors.push(['passcode', t('passcodeLength')]);
  const fields = useFields(errors);

  async function track(): Promise<void> {
    if (!fields.check()) return;
    setBusy(true);
    try {
      const result = await tracking.add(caseNumber, proofOf(passcode));
      if (result.kind === 'added') return navigator.replace('Request', { id: result.localId });
      setProblem(result.kind === 'locked' ? undefined : t(result.kind, { tries: result.triesLeft }));
      await lock.refetch();
    } catch (error) {
      setProblem(t(error instanceof Refusal && error.code === 'not_connected' ? 'trackNotConnected' : 'trackFailed'));
    } finally {
      setBusy(false);
    }
  }

  return (
    <Screen
      title={t('addCase')}
      footer={<Button label={t('track')} busy={busy} disabled={Boolean(lock.data)} onPress={track} />}
    >
      <Page>
        {lock.data ? (
          <Notice tone="danger" glyph={Lock} text={t('locked', { minutes: lock.data })} />
        ) : problem ? (
          <Notice tone="danger" text={problem} />
        ) : (
          <Text color="muted">{t('addCaseHint')}</Text>
        )}
        <TextField
          label={t('caseNumber')}
          autoCapitalize="none"
          autoCorrect={false}
          value={caseNumber}
          onChangeText={setCaseNumber}
          {...fields.of('caseNumber')}
        />
        <TextField
          label={t('passcode')}
          secureTextEntry
          autoComplete="off"
          autoCapitalize="none"
          value={passcode}
          onChangeText={setPasscode}
          onSubmitEditing={track}
          {...fields.of('passcode')}
        />
      </Page>
    </Screen>
  );
}
