import { withdrawalFacts } from '@consumer-safety/core/guidance/advice';
import { barsTo, laterStartsOf, UNLESS_MARKED } from '@consumer-safety/core/guidance/exceptions';
import { FACTS } from '@consumer-safety/core/guidance/facts';
import { daysNeeded } from '@consumer-safety/core/guidance/next-question';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import { withdrawalFor } from '@consumer-safety/core/guidance/withdrawal';
import { CHANNELS, PAYMENTS } from '@consumer-safety/core/redress/vocabulary';
import { valueIn } from '@consumer-safety/core/values/reading';
import { readDay } from '@consumer-safety/core/values/typed-day';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactNode, useEffect, useState } from 'react';
import { keptDeadlines } from '../../data/guidance/reminders.ts';
import { keepUnfinished, useUnfinished } from '../../data/guidance/unfinished.ts';
import { useStored } from '../../data/storage/stored.ts';
import { today } from '../../data/today.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/choice-field.tsx';
import { Column } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { DayField } from './day-field.tsx';
import { DeadlinePanel } from './deadline-panel.tsx';
import { FactList, GeneralInformation } from './fact-list.tsx';
import { openLetter } from './open-next.ts';
import { PeriodList } from './period-list.tsx';
import { strings } from './strings.ts';

interface CalculatorProps {
  initial: Situation;
  /** As a link gave them, which may be neither a day nor a channel. */
  linked: { channel?: string; received?: string };
}

function Calculator({ initial, linked }: CalculatorProps): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const [answers, setAnswers] = useState(initial);
  const answer = (change: Situation): void => setAnswers({ ...answers, ...change });
  useEffect(() => {
    // Only what the fields show: a kind of seller or contract that came back unseen could not be changed.
    const { channel, received, payment, contract, seller } = answers;
    keepUnfinished(() => ({ deadline: contract || seller ? undefined : { channel, received, payment } }));
  }, [answers]);
  const { lead, periods } = withdrawalFor(answers, today());
  // The answer leads where it is known on arrival. Otherwise it comes beneath the fields, which then never move under a thumb.
  const [answerFirst] = useState(lead !== undefined);
  const [panelHeight, setPanelHeight] = useState(0);
  const needed = daysNeeded(answers);
  const facts = withdrawalFacts(answers).map((id) => FACTS[id]);
  const panel = lead && <DeadlinePanel period={lead} answers={answers} />;
  const laterStarts = lead && <FactList bulleted title={t('laterStarts')} facts={laterStartsOf(lead.id)} />;

  return (
    <Screen
      title={t('deadline')}
      footer={lead && <Button label={t('withdrawal')} onPress={() => openLetter(navigator, 'withdrawal', answers)} />}
    >
      <Page>
        {answerFirst ? (
          // Its room is kept while a date is half typed, or the field would jump up and down.
          <Column
            style={!panel && { minHeight: panelHeight }}
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          >
            {panel ?? <Notice text={t(needed.length > 0 ? 'needsDay' : 'noPeriod')} />}
          </Column>
        ) : (
          <Text variant="display" level={2}>
            {t('deadlineAsk')}
          </Text>
        )}
        <Column gap={16}>
          {!answers.contract && (
            <ChoiceField
              label={t('channel')}
              choices={CHANNELS.map((value) => ({ value, label: t(value) }))}
              value={answers.channel}
              error={linked.channel && !answers.channel ? t('badChannel') : undefined}
              onChange={(channel) => answer({ channel })}
            />
          )}
          {(needed.length > 0 ? needed : ['received' as const]).map((name) => (
            <DayField
              key={name}
              label={t(name)}
              initial={initial[name] ?? (name === 'received' ? linked.received : undefined)}
              onChange={(day) => answer({ [name]: day })}
            />
          ))}
          {(!answers.contract || answers.contract === 'multi-level') && (
            <ChoiceField
              label={t('payment')}
              choices={PAYMENTS.map((value) => ({ value, label: t(value) }))}
              value={answers.payment}
              onChange={(payment) => answer({ payment })}
            />
          )}
        </Column>
        {!answerFirst && panel}
        {lead?.state === 'passed' && laterStarts}
        <PeriodList periods={periods} />
        <FactList title={t('worthKnowing')} facts={facts} />
        {lead?.state !== 'passed' && laterStarts}
        {lead && <FactList bulleted title={t('bars')} facts={barsTo(lead.id)} note={UNLESS_MARKED[language]} />}
        <Column>
          <MenuRow glyph={Dumbbell} label={t('gym')} onPress={() => navigator.push('GymRefund')} />
          <MenuRow glyph={Signpost} label={t('otherContract')} onPress={() => navigator.push('Guide')} />
        </Column>
        <GeneralInformation />
      </Page>
    </Screen>
  );
}

export function DeadlineScreen({ route }: ScreenProps<'Deadline'>): ReactNode {
  const t = strings.useT();
  const { reminder, unlisted, ...params } = route.params ?? {};
  const kept = useStored(keptDeadlines);
  const unfinished = useUnfinished();
  if ((reminder && !kept) || (!unlisted && !unfinished))
    return (
      <Screen title={t('deadline')}>
        <LoadingState />
      </Screen>
    );
  // A repeated parameter arrives as a list.
  const linked = { channel: params.channel?.toString().trim().toLowerCase(), received: params.received?.toString() };
  const initial = unlisted?.answers ??
    kept?.find(({ id }) => id === reminder)?.answers ?? {
      dispute: 'cancel',
      channel: CHANNELS.find((channel) => channel === linked.channel),
      received: valueIn(readDay(linked.received ?? '', today())),
      ...(!linked.channel && !linked.received && unfinished?.deadline),
    };
  return <Calculator key={`${reminder} ${linked.channel} ${linked.received}`} initial={initial} linked={linked} />;
}
