import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/routes.ts';
import { MenuRow } from '../../ui/menu-row.tsx';
import { strings } from './strings.ts';

/** The ways in from the redress screen. */
export function GuidanceRows(): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();
  return (
    <>
      <MenuRow
        glyph={Signpost}
        tone="accent"
        label={t('findBody')}
        detail={t('findBodyDetail')}
        onPress={() => navigator.navigate('Guide')}
      />
      <MenuRow
        glyph={CalendarClock}
        tone="accent"
        label={t('deadline')}
        detail={t('deadlineDetail')}
        onPress={() => navigator.navigate('Deadline')}
      />
      <MenuRow glyph={Dumbbell} tone="accent" label={t('gym')} onPress={() => navigator.navigate('GymRefund')} />
    </>
  );
}
