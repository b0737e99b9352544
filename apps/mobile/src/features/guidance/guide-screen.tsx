import { FIRST_STEPS } from '@consumer-safety/core/assistant/first-steps';
import { nextQuestion, type QuestionId } from '@consumer-safety/core/guidance/next-question';
import { type ChoiceQuestionId, QUESTIONS } from '@consumer-safety/core/guidance/questions';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import type { Day } from '@consumer-safety/core/values/day';
import { type ReactNode, useEffect, useState } from 'react';
import { keepUnfinished, useUnfinished } from '../../data/guidance/unfinished.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { EmergencyCard } from '../assistant/emergency-card.tsx';
import { DayField } from './day-field.tsx';
import { glyphOf } from './option-glyphs.ts';
import { strings } from './strings.ts';

type OnAnswer = (sets: Situation, next?: QuestionId) => unknown;

const FIRST_OF_ALL: Partial<Record<ChoiceQuestionId, keyof typeof FIRST_STEPS>> = {
  danger: 'danger',
  battery: 'battery-swollen',
};

const keepTyped = (change: Situation): void => keepUnfinished(({ typed }) => ({ typed: { ...typed, ...change } }));

function Question({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <Column gap={6}>
      <Text variant="display" level={2}>
        {title}
      </Text>
      {detail && <Text color="muted">{detail}</Text>}
    </Column>
  );
}

function Choose({ id, onAnswer }: { id: ChoiceQuestionId; onAnswer: OnAnswer }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const { title, options } = QUESTIONS[id];
  const urgent = FIRST_OF_ALL[id];
  const only = options.length === 1 ? options[0] : undefined;
  return (
    <Screen
      title={t('title')}
      footer={only && <Button label={only.label[language]} onPress={() => onAnswer(only.sets, only.next)} />}
    >
      <Page>
        {urgent && <EmergencyCard emergency={FIRST_STEPS[urgent]} language={language} />}
        {id === 'danger' && (
          <Button kind="quiet" label={t('call', { phone: '112' })} onPress={() => openLink('tel:112')} />
        )}
        <Question title={title[language]} detail={id === 'start' ? t('staysHere') : undefined} />
        <Column gap={6}>
          {!only &&
            options.map(({ id: option, label, detail, sets, next }) => (
              <MenuRow
                key={option}
                glyph={glyphOf(option)}
                tone={option === 'danger' || option === 'fraud' ? 'danger' : 'accent'}
                label={label[language]}
                detail={detail?.[language]}
                onPress={() => onAnswer(sets, next)}
              />
            ))}
        </Column>
        {id === 'start' && (
          <Button small kind="plain" label={t('straightToForm')} onPress={() => navigator.push('RequestForm')} />
        )}
      </Page>
    </Screen>
  );
}

function AskDay({
  id,
  papers,
  initial,
  onAnswer,
}: {
  id: 'received' | 'contracted';
  papers: boolean;
  initial?: Day;
  onAnswer: OnAnswer;
}): ReactNode {
  const t = strings.useT();
  const [day, setDay] = useState(initial);
  const next = (): unknown => day && onAnswer({ [id]: day });
  const title = id === 'contracted' ? 'askContracted' : papers ? 'askPapers' : 'askReceived';
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button label={t('next')} disabled={!day} onPress={next} />
          <Button small kind="plain" label={t('notSure')} onPress={() => onAnswer({})} />
        </>
      }
    >
      <Page>
        <Question title={t(title)} detail={title === 'askReceived' ? t('askReceivedDetail') : undefined} />
        <DayField
          label={t(id)}
          initial={initial}
          onChange={(typed) => {
            setDay(typed);
            keepTyped({ [id]: typed });
          }}
          onSubmit={next}
        />
      </Page>
    </Screen>
  );
}

function AskProduct({ initial = '', onAnswer }: { initial?: string; onAnswer: OnAnswer }): ReactNode {
  const t = strings.useT();
  const [text, setText] = useState(initial);
  const product = text.trim() || undefined;
  const next = (): unknown => onAnswer({ product });
  return (
    <Screen
      title={t('title')}
      footer={<Button kind={product ? 'main' : 'tinted'} label={t(product ? 'next' : 'skip')} onPress={next} />}
    >
      <Page>
        <Question title={t('askProduct')} detail={t('askProductDetail')} />
        <TextField
          label={t('product')}
          hint={t('productHint')}
          maxLength={200}
          returnKeyType="next"
          value={text}
          onChangeText={(typed) => {
            setText(typed);
            keepTyped({ product: typed });
          }}
          onSubmitEditing={next}
        />
      </Page>
    </Screen>
  );
}

/** One question a screen, so that Back takes back one answer. */
export function GuideScreen({ route }: Partial<ScreenProps<'Guide'>>): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const kept = useUnfinished();
  const step = Number(route?.params?.step) || 0;
  // After a reload, the step's number in the address is all that is left of the answers.
  const current = route?.params?.unlisted ?? kept?.steps?.[step - 1];
  const { question = 'start', answers: before = {}, asked: earlier = [] } = current ?? {};

  useEffect(() => {
    if (step === 0) keepUnfinished(() => ({ typed: {} }));
  }, [step]);

  function onAnswer(sets: Situation, narrower?: QuestionId): void {
    const answers = { ...before, ...sets };
    const asked = [...earlier, question];
    const next = narrower ?? nextQuestion(answers, asked);
    if (next) {
      const unlisted = { question: next, answers, asked };
      keepUnfinished(({ steps = [] }) => ({ steps: [...steps.slice(0, earlier.length), unlisted] }));
      navigator.push('Guide', { step: asked.length, unlisted });
    } else navigator.push('Advice', { unlisted: { answers } });
  }

  if (step > 0 && !current && !kept)
    return (
      <Screen title={t('title')}>
        <LoadingState />
      </Screen>
    );
  if (question === 'product') return <AskProduct initial={kept?.typed?.product} onAnswer={onAnswer} />;
  if (question === 'received' || question === 'contracted')
    return (
      <AskDay
        id={question}
        papers={before.contract !== undefined && before.contract !== 'multi-level'}
        initial={kept?.typed?.[question]}
        onAnswer={onAnswer}
      />
    );
  return <Choose id={question} onAnswer={onAnswer} />;
}
