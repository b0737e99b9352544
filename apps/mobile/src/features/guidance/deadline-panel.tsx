import { laterStartsOf } from '@consumer-safety/core/guidance/exceptions';
import { workingDayBy } from '@consumer-safety/core/guidance/holidays';
import { PERIODS } from '@consumer-safety/core/guidance/periods';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import { isMismatch, type Period, withdrawalFor } from '@consumer-safety/core/guidance/withdrawal';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { today } from '../../data/today.ts';
import { formatDayOfWeek } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Block, Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { ReminderButton } from './reminder-button.tsx';
import { strings } from './strings.ts';

export function usePeriodName({ id }: Period): string {
  const { name, length } = PERIODS[id];
  const [unit, count] = 'days' in length ? (['days', length.days] as const) : (['months', length.months] as const);
  return strings.useT()(unit, { name: name[useLanguage()], length: count });
}

function LaterPeriod({ period }: { period: Period }): ReactNode {
  const day = formatDayOfWeek(period.sendBy, useLanguage());
  const name = usePeriodName(period);
  return (
    <Text variant="detail" strong>
      {strings.useT()('alsoUntil', { name, day })}
    </Text>
  );
}

interface DeadlinePanelProps {
  period: Period;
  answers: Situation;
  note?: string;
  /** Further buttons. */
  children?: ReactNode;
}

/** The one day to act by. Once it has passed, it says what may still help, and never that the right is lost. */
export function DeadlinePanel({ period, answers, note, children }: DeadlinePanelProps): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const name = usePeriodName(period);
  const { state, sendBy, limit, daysLeft, holidaysKnown } = period;
  const passed = state === 'passed';
  const left = t(daysLeft === 0 ? 'lastDay' : daysLeft === 1 ? 'oneDayLeft' : 'daysLeft', { days: daysLeft });
  const shift = !holidaysKnown ? t('holidaysUnknown') : sendBy !== limit && t('moved');
  const limitIs =
    holidaysKnown &&
    (state === 'open' && sendBy === limit ? t('isLimit') : t('limitIs', { day: formatDayOfWeek(limit, language) }));
  const posting = workingDayBy(sendBy);
  const postBy =
    holidaysKnown && posting < sendBy && posting >= today() && t('postBy', { day: formatDayOfWeek(posting, language) });
  const later = withdrawalFor(answers, today()).periods.filter((each) => each.sendBy > sendBy && !isMismatch(each.id));
  // The others have conditions that can shorten the period or remove it, which must not wait behind a tap.
  const conditions = !passed && period.id !== 'online' && period.id !== 'door' && PERIODS[period.id].terms[language];
  const pressing = passed || state === 'extended' || daysLeft <= 1;
  const stillPossible = laterStartsOf(period.id).length > 0 ? 'passedDetail' : 'passedPlain';
  return (
    <Block tone={pressing ? 'caution' : 'accent'} style={{ paddingBottom: 6 }}>
      <Column gap={6} role="status">
        <Text variant="detail" strong color={pressing ? 'caution' : 'accent'}>
          {passed ? name : `${name} · ${left}`}
        </Text>
        <Text variant="title">
          {passed
            ? t('passed')
            : state === 'extended'
              ? t('sendNow')
              : t('sendByHeadline', { day: formatDayOfWeek(sendBy, language) })}
        </Text>
        <Text variant="detail">{[limitIs, shift, postBy, note].filter(Boolean).join(' ')}</Text>
        {conditions && <Text variant="detail">{conditions}</Text>}
        {later.map((each) => (
          <LaterPeriod key={each.id} period={each} />
        ))}
        <Text variant="detail">{t(passed ? stillPossible : 'notWithdrawal')}</Text>
      </Column>
      <Row wrap gap={0} style={{ marginLeft: -14 }}>
        {passed ? (
          <Button
            small
            kind="plain"
            glyph={Phone}
            label={t('call', { phone: '1372' })}
            onPress={() => openLink('tel:1372')}
          />
        ) : (
          <ReminderButton period={period} answers={answers} />
        )}
        {children}
      </Row>
    </Block>
  );
}
