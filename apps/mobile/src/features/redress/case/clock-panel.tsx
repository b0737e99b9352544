import { bodyOrGeneral, FACTS_CHECKED_ON, GENERAL_BODY_ID } from '@consumer-safety/core/redress/bodies';
import { caseClock, type Due, type Step } from '@consumer-safety/core/redress/case-clock';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { formatDay, formatDayOfWeek } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { Block, Column, Section } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { dotted } from '../../content/describe.ts';
import { BodyContacts } from '../body-contacts.tsx';
import { AnswerReminder } from './answer-reminder.tsx';
import { daysLeftText } from './days-left.ts';
import { strings } from './strings.ts';

/** Something that the person must do, and by when. */
function Owed({ title, due, children }: { title: string; due?: Due; children: ReactNode }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  return (
    <Block tone="caution">
      <Text variant="heading" level={2} color="caution">
        {title}
      </Text>
      {due && <Text variant="title">{daysLeftText(due)}</Text>}
      {due && (
        <Text>{dotted(t('by', { day: formatDayOfWeek(due.day, language) }), due.daysLeft < 0 && t('askNow'))}</Text>
      )}
      {children}
    </Block>
  );
}

function Answer({ step, request }: { step: Extract<Step, { name: 'answer' }>; request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const { due, days, silence } = step;
  return (
    <Owed title={t('answer')} due={due}>
      <Text strong>{t(silence)}</Text>
      {days && !due?.given && <Text variant="detail">{t('counted', { days })}</Text>}
      {request.bodyId === GENERAL_BODY_ID && <Text variant="detail">{t('binding')}</Text>}
      <Text variant="detail">{t('answerThere')}</Text>
      {due && <AnswerReminder request={request} day={due.day} />}
    </Owed>
  );
}

function Waiting({ step }: { step: Exclude<Step, { name: 'answer' }> }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const { name, due } = step;
  return (
    <Section title={t('next')}>
      {due && (
        <Text strong color="accent">
          {t('expectedBy', { day: formatDay(due.day, language) })}
        </Text>
      )}
      <Text>{t(name, 'days' in step ? { days: step.days } : undefined)}</Text>
      {due && (due.daysLeft < 0 || !due.given) && (
        <Text variant="detail" color={due.daysLeft < 0 ? 'caution' : 'muted'}>
          {t(due.daysLeft < 0 ? 'bodyLate' : 'mayTakeLonger')}
        </Text>
      )}
    </Section>
  );
}

/** What happens next in an open case, and by when. */
export function ClockPanel({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const clock = caseClock(request, today());
  if (!clock) return null;
  const { step, documents } = clock;
  const body = bodyOrGeneral(request.bodyId);
  const mustCall = step.name === 'answer' || (step.due?.daysLeft ?? 0) < 0;
  return (
    <Column gap={12}>
      {step.name === 'answer' && <Answer step={step} request={request} />}
      {documents && (
        <Owed title={t('documentsAsked')} due={documents.due}>
          {documents.note ? <Text selectable>{documents.note}</Text> : null}
          {request.selfTracked && <Text variant="detail">{t('sendThere')}</Text>}
        </Owed>
      )}
      {step.name !== 'answer' && <Waiting step={step} />}
      {body.procedure && step.name !== 'counselling' && (
        <Text variant="caption" color="muted">
          {t('general', { article: body.procedure.article, day: formatDay(FACTS_CHECKED_ON, language) })}
        </Text>
      )}
      {mustCall && <BodyContacts body={body} />}
    </Column>
  );
}
