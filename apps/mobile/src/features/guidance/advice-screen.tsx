import { FIRST_STEPS } from '@consumer-safety/core/assistant/first-steps';
import { adviceFor } from '@consumer-safety/core/guidance/advice';
import { FACTS } from '@consumer-safety/core/guidance/facts';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import FilePen from 'lucide-react-native/icons/file-pen';
import Mail from 'lucide-react-native/icons/mail';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useEffect, useState } from 'react';
import { currentSituation } from '../../data/guidance/situation.ts';
import { useStored } from '../../data/storage/stored.ts';
import { today } from '../../data/today.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Band, Column, Section } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { MARGIN } from '../../ui/theme.ts';
import { toastFailure } from '../../ui/toast.tsx';
import { EmergencyCard } from '../assistant/emergency-card.tsx';
import { AdviceDeadline } from './advice-deadline.tsx';
import { BodySection } from './body-section.tsx';
import { EvidenceChecklist } from './evidence-checklist.tsx';
import { FactList, GeneralInformation } from './fact-list.tsx';
import { GuideScreen } from './guide-screen.tsx';
import { GymEstimate } from './gym-estimate.tsx';
import { openForm, openLetter } from './open-next.ts';
import { SimilarCases } from './similar-cases.tsx';
import { strings } from './strings.ts';

const HEADLINES = {
  withdrawal: 'firstWithdrawal',
  termination: 'firstTermination',
  refund: 'firstRefund',
  instalments: 'firstInstalments',
  body: 'firstBody',
} as const;

function Divider(): ReactNode {
  return (
    <Column style={{ marginHorizontal: -MARGIN }}>
      <Band />
    </Column>
  );
}

function Advice({ initial }: { initial: Situation }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const [answers, setAnswers] = useState(initial);
  // From the answers on arrival: a price half typed into the estimate must not rewrite the screen above it.
  const advice = adviceFor(initial, today());
  const { first, body, takesRequests, letters } = advice;
  const urgent = answers.fraud === 'phishing' ? FIRST_STEPS.scam : answers.danger && FIRST_STEPS['battery-swollen'];

  function answer(change: Situation): void {
    const changed = { ...answers, ...change };
    const save = (): unknown => currentSituation.update(() => changed).catch(() => toastFailure(save));
    setAnswers(changed);
    save();
  }

  function mainAction(): ReactNode {
    const { phone, site } = body;
    if (first !== 'body') return <Button label={t(first)} onPress={() => openLetter(navigator, first, answers)} />;
    if (takesRequests) return <Button label={t('request')} onPress={() => openForm(navigator, answers)} />;
    if (site && answers.fraud === 'shopping') return <Button label={t('openSite')} onPress={() => openLink(site)} />;
    return phone && <Button label={t('call', { phone })} onPress={() => openLink(`tel:${phone}`)} />;
  }

  const otherLetters = letters
    .filter((kind) => kind !== first)
    .map((kind) => (
      <MenuRow
        key={kind}
        glyph={Mail}
        tone="accent"
        label={t(kind)}
        onPress={() => openLetter(navigator, kind, answers)}
      />
    ));
  const deadline = <AdviceDeadline answers={answers} advice={advice} />;
  const facts = <FactList title={t('worthKnowing')} facts={advice.facts.map((id) => FACTS[id])} />;

  return (
    <Screen title={t('advice')} footer={mainAction()}>
      <Page>
        {answers.fraud === 'phishing' && urgent && <EmergencyCard emergency={urgent} language={language} />}
        <Text variant="display" level={2}>
          {t(HEADLINES[first], { body: body.name[language] })}
        </Text>
        {answers.danger && urgent && <Notice tone="danger" text={urgent.steps[language].join(' ')} />}
        {deadline}
        {first === 'body' && <BodySection right={advice} lead={advice.withdrawal.lead && t('whoHandles')} />}
        {facts}
        {otherLetters.length > 0 && <Column>{otherLetters}</Column>}
        {(answers.dispute === 'defect' || answers.dispute === 'injury') && (
          <MenuRow
            glyph={ScanBarcode}
            tone="accent"
            label={t('checkRecall')}
            detail={t('checkRecallDetail')}
            onPress={() => navigator.push('Check')}
          />
        )}
        {answers.forParent && (
          <Notice text={`${letters.length > 0 ? `${t('letterForParent')} ` : ''}${t('fileForParent')}`} />
        )}
        {answers.dispute === 'gym' && (
          <Section title={t('gym')} gap={12}>
            <GymEstimate answers={answers} onChange={answer} />
          </Section>
        )}
        {first !== 'body' && <Divider />}
        {first !== 'body' && (
          <BodySection right={advice} lead={t('ifRefused')}>
            <MenuRow
              glyph={FilePen}
              tone="accent"
              label={t('request')}
              detail={t('requestDetail')}
              onPress={() => openForm(navigator, answers)}
            />
          </BodySection>
        )}
        {takesRequests && <Notice text={FACTS['one-body'].text[language]} />}
        <Divider />
        <EvidenceChecklist answers={answers} onChange={(gathered) => answer({ gathered })} />
        <SimilarCases answers={answers} language={language} />
        <GeneralInformation />
        <Button small kind="quiet" label={t('startOver')} onPress={() => navigator.push('Guide')} />
      </Page>
    </Screen>
  );
}

export function AdviceScreen({ route }: ScreenProps<'Advice'>): ReactNode {
  const t = strings.useT();
  const stored = useStored(currentSituation);
  const given = route.params?.unlisted?.answers;
  const answers = given ?? stored;
  // A reloaded page must show this advice, and not an earlier dispute's. A full disk must not keep anyone from it.
  useEffect(() => void (given && currentSituation.update(() => given).catch(() => undefined)), [given]);
  if (!answers)
    return (
      <Screen title={t('advice')}>
        <LoadingState />
      </Screen>
    );
  return answers.dispute ? <Advice initial={answers} /> : <GuideScreen />;
}
