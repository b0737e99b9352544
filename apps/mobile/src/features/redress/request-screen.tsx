import { caseClock } from '@consumer-safety/core/redress/case-clock';
import { hasEnded } from '@consumer-safety/core/redress/case-status';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { tracking } from '../../data/redress/redress.ts';
import { useRequests } from '../../data/redress/request-store.ts';
import { today } from '../../data/today.ts';
import { formatInstant } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Facts } from '../../ui/facts.tsx';
import { Block, Column, Section } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { EmptyState, LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { toastFailure } from '../../ui/toast.tsx';
import { ClockPanel } from './case/clock-panel.tsx';
import { Documents } from './case/documents.tsx';
import { NextActions } from './case/next-actions.tsx';
import { RunningDeadline } from './case/running-deadline.tsx';
import { CaseReceipt } from './case-receipt.tsx';
import { DeleteRequest } from './delete-request.tsx';
import { FiledButton } from './hand-off/filed-sheet.tsx';
import { HandOff } from './hand-off/hand-off.tsx';
import { OwnTimeline } from './hand-off/own-timeline.tsx';
import { QueuedPanel } from './queued-panel.tsx';
import { factsOf } from './request-facts.ts';
import { StatusBadge, titleOf } from './status-badge.tsx';
import { strings } from './strings.ts';
import { Timeline } from './timeline.tsx';

function RequestDetail({ request, justSent }: { request: StoredRequest; justSent: boolean }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const { status, caseNumber, problem, result, history, refreshedAt, selfTracked } = request;
  // One that the body already has is not "not sent yet", and no cancel will ever release it.
  const onItsWay = status === 'queued' && problem?.code !== 'already-filed';
  const takesDocuments = caseNumber && !selfTracked && !hasEnded(status);
  // It stays true, so that the section does not jump down the page the moment its files are sent.
  const [owesDocuments, setOwesDocuments] = useState(false);
  if (!owesDocuments && caseClock(request, today())?.documents) setOwesDocuments(true);
  const facts = factsOf(request.draft, language);

  // Opening one case is the person asking about it, so it does not wait for the list's quarter of an hour.
  function refresh(): void {
    tracking.refresh(request).catch(() => toastFailure(refresh, t('refreshFailed')));
  }
  const onOpen = useEffectEvent(() => void (justSent || hasEnded(status) || refresh()));
  useEffect(() => onOpen(), []);

  return (
    <Page>
      {request.practice && status !== 'draft' && <Notice tone="caution" text={t('practice')} />}
      <Column gap={8}>
        <StatusBadge request={request} />
        <Text variant="display" level={2}>
          {justSent && caseNumber ? t('filed') : titleOf(request)}
        </Text>
      </Column>
      {problem && <Notice tone="danger" text={t(problem.code, { message: problem.message ?? '' })} />}
      {status === 'draft' && (
        <Button label={t('continueDraft')} onPress={() => navigator.replace('RequestForm', { id: request.localId })} />
      )}
      {onItsWay && <QueuedPanel request={request} />}
      {status === 'prepared' && <HandOff request={request} />}
      <ClockPanel request={request} />
      {result ? (
        <Block tone="accent">
          <Section title={t('result')}>
            <Text selectable>{result}</Text>
          </Section>
        </Block>
      ) : null}
      {takesDocuments && owesDocuments && <Documents request={request} />}
      {caseNumber && <CaseReceipt request={request} caseNumber={caseNumber} />}
      {(caseNumber || status === 'queued') && !hasEnded(status) && <RunningDeadline request={request} />}
      {history.length > 0 && (
        <Section title={t('timeline')}>
          <Timeline history={history} selfTracked={selfTracked} />
          {selfTracked && <OwnTimeline request={request} />}
          {refreshedAt !== undefined && (
            <Text variant="caption" color="muted">
              {t('checkedAt', { time: formatInstant(refreshedAt, language) })}
            </Text>
          )}
        </Section>
      )}
      {takesDocuments && !owesDocuments && <Documents request={request} />}
      {status !== 'draft' && <NextActions request={request} />}
      {facts.length > 0 && status !== 'prepared' && (
        <Section title={t('whatYouSent')}>
          <Facts facts={facts} />
        </Section>
      )}
      {!onItsWay && <DeleteRequest request={request} />}
    </Page>
  );
}

/** A request in any state. Straight after the form, it is also the confirmation. */
export function RequestScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const requests = useRequests();
  const request = requests?.find(({ localId }) => localId === route.params.id);
  return (
    <Screen title={t('request')} footer={request?.status === 'prepared' && <FiledButton request={request} />}>
      {!requests && <LoadingState />}
      {request && (
        <RequestDetail key={request.localId} request={request} justSent={route.params.unlisted?.justSent ?? false} />
      )}
      {requests && !request && (
        <EmptyState glyph={FileText} title={t('gone')} hint={t('goneHint')}>
          <Button small kind="tinted" label={t('addCase')} onPress={() => navigator.replace('AddCase')} />
        </EmptyState>
      )}
    </Screen>
  );
}
