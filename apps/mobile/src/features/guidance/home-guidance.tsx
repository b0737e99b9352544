import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { keptDeadlines } from '../../data/guidance/reminders.ts';
import { useStored } from '../../data/storage/stored.ts';
import { today } from '../../data/today.ts';
import { formatDayOfWeek } from '../../i18n/format.ts';
import { defineStrings, useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Column } from '../../ui/layout.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';

// Apart from the feature's other strings, which load with its screens.
const strings = defineStrings('homeGuidance', {
  ask: ['환불받고 싶으세요?', 'Want your money back?'],
  askDetail: ['기한과 맡는 기관을 찾아 드려요', 'Find your deadline and the right body'],
  due: ['철회는 {{day}}까지', 'Withdraw by {{day}}'],
});

/** The way in to the guide, under any deadline that is still running. */
export function HomeGuidance(): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const running = useStored(keptDeadlines)?.filter(({ limit }) => limit >= today());
  return (
    <Column>
      {running?.map(({ id, sendBy, limit, answers }) => (
        <MenuRow
          key={id}
          glyph={AlarmClock}
          tone="caution"
          label={t('due', { day: formatDayOfWeek(sendBy >= today() ? sendBy : limit, language) })}
          detail={answers.product}
          onPress={() => navigator.navigate('Deadline', { unlisted: { answers } })}
        />
      ))}
      <MenuRow
        glyph={Undo2}
        tone="accent"
        label={t('ask')}
        detail={t('askDetail')}
        onPress={() => navigator.navigate('Guide')}
      />
    </Column>
  );
}
