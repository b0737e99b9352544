import { FACTS } from '@consumer-safety/core/guidance/facts';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import { type ReactNode, useEffect, useState } from 'react';
import { keepUnfinished, useUnfinished } from '../../data/guidance/unfinished.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Checkbox } from '../../ui/checkbox.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { FactList, GeneralInformation } from './fact-list.tsx';
import { GymEstimate } from './gym-estimate.tsx';
import { openLetter } from './open-next.ts';
import { strings } from './strings.ts';

function Calculator({ initial }: { initial?: Situation }): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const [answers, setAnswers] = useState<Situation>({ ...initial, dispute: 'gym' });
  useEffect(() => keepUnfinished(() => ({ gym: answers })), [answers]);
  const answer = (change: Situation): void => setAnswers({ ...answers, ...change });
  return (
    <Screen
      title={t('gym')}
      footer={<Button label={t('termination')} onPress={() => openLetter(navigator, 'termination', answers)} />}
    >
      <Page>
        <Text variant="display" level={2}>
          {t('gymAsk')}
        </Text>
        <GymEstimate answers={answers} onChange={answer}>
          <Checkbox label={t('closed')} checked={answers.closed ?? false} onChange={(closed) => answer({ closed })} />
        </GymEstimate>
        <FactList title={t('worthKnowing')} facts={[FACTS['end-any-time'], FACTS['counts-on-arrival']]} />
        <GeneralInformation />
      </Page>
    </Screen>
  );
}

export function GymRefundScreen({ route }: ScreenProps<'GymRefund'>): ReactNode {
  const t = strings.useT();
  const kept = useUnfinished();
  if (kept) return <Calculator initial={route.params?.unlisted?.answers ?? kept.gym} />;
  return (
    <Screen title={t('gym')}>
      <LoadingState />
    </Screen>
  );
}
