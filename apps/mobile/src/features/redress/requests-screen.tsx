import { bodyOrGeneral } from '@consumer-safety/core/redress/bodies';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import { useFocusEffect } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useCallback } from 'react';
import { letters } from '../../data/redress/letters.ts';
import { refreshDue } from '../../data/redress/redress.ts';
import { useRequests } from '../../data/redress/request-store.ts';
import { useStored } from '../../data/storage/stored.ts';
import { common } from '../../i18n/common.ts';
import { formatInstant } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Section } from '../../ui/layout.tsx';
import { Page, Screen } from '../../ui/screen.tsx';
import { EmptyState, LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { toastFailure } from '../../ui/toast.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { dotted } from '../content/describe.ts';
import { OwedLine } from './case/owed-line.tsx';
import { LetterRow } from './letter/letter-row.tsx';
import { strings as letterStrings } from './letter/strings.ts';
import { StatusBadge, titleOf } from './status-badge.tsx';
import { strings } from './strings.ts';

function RequestRow({ request }: { request: StoredRequest }): ReactNode {
  const language = useLanguage();
  const navigator = useNavigator();
  const { localId: id, status, problem, caseNumber, bodyId, updatedAt } = request;
  return (
    <Touchable
      role="link"
      style={{ gap: 4 }}
      onPress={() => navigator.navigate(status === 'draft' ? 'RequestForm' : 'Request', { id })}
    >
      <StatusBadge request={request} />
      <Text variant="heading" numberOfLines={2}>
        {titleOf(request)}
      </Text>
      <OwedLine request={request} />
      {problem && (
        <Text variant="detail" color="danger">
          {strings.t(problem.code, { message: problem.message ?? '' })}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {dotted(bodyOrGeneral(bodyId).name[language], caseNumber, formatInstant(updatedAt, language))}
      </Text>
    </Touchable>
  );
}

function refresh(): void {
  refreshDue().catch(() => toastFailure(refresh, strings.t('refreshFailed')));
}

export function RequestsScreen(): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  const requests = useRequests();
  const written = useStored(letters) ?? [];
  useFocusEffect(useCallback(refresh, []));
  return (
    <Screen
      tab
      title={common.t('requests')}
      footer={
        <>
          <Button label={t('newRequest')} onPress={() => navigator.navigate('RequestForm')} />
          <Button small kind="plain" label={t('addCase')} onPress={() => navigator.navigate('AddCase')} />
        </>
      }
    >
      <Page>
        {!requests && <LoadingState />}
        {requests?.length === 0 && written.length === 0 && (
          <EmptyState glyph={FileText} title={t('emptyTitle')} hint={t('emptyHint')} />
        )}
        {requests?.map((request) => (
          <RequestRow key={request.localId} request={request} />
        ))}
        {written.length > 0 && (
          <Section title={letterStrings.t('letters')}>
            {written.map((letter) => (
              <LetterRow
                key={letter.id}
                letter={letter}
                onPress={() => navigator.navigate('Letter', { id: letter.id })}
              />
            ))}
          </Section>
        )}
      </Page>
    </Screen>
  );
}
