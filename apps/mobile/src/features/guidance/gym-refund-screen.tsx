import { FACTS } from '@consumer-safety/core/guidance/facts';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import { type ReactNode, useState } from 'react';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Checkbox } from '../../ui/checkbox.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { FactList, GeneralInformation } from './fact-list.tsx';
import { GymEstimate } from './gym-estimate.tsx';
import { openLetter } from './open-next.ts';
import { strings } from './strings.ts';

export function GymRefundScreen({ route }: ScreenProps<'GymRefund'>): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const [answers, setAnswers] = useState<Situation>({ ...route.params?.unlisted?.answers, dispute: 'gym' });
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
        <GymEstimate answers={answers} onChange={answer} />
        <Checkbox label={t('closed')} checked={answers.closed ?? false} onChange={(closed) => answer({ closed })} />
        <FactList title={t('worthKnowing')} facts={[FACTS['end-any-time'], FACTS['counts-on-arrival']]} />
        <GeneralInformation />
      </Page>
    </Screen>
  );
}
