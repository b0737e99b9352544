import type { Action, Screen } from '@consumer-safety/core/assistant/help';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import type { Language } from '@consumer-safety/core/values/language';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { currentSituation } from '../../data/guidance/situation.ts';
import { type Navigator, useNavigator } from '../../navigation/routes.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { strings } from './strings.ts';

/** What the answer was about. */
interface About {
  q?: string;
  answers?: Situation;
}

// Answers given earlier may be about another purchase.
async function blankLetter(navigator: Navigator, kind: 'withdrawal' | 'refund'): Promise<void> {
  await currentSituation.clear();
  navigator.push('Letter', { kind });
}

const SCREENS = {
  check: (navigator) => navigator.push('Check'),
  form: (navigator) => navigator.push('RequestForm'),
  requests: (navigator) => navigator.popTo('Tabs', { screen: 'Requests' }),
  search: (navigator, { q }) => navigator.push('Search', { q }),
  guide: (navigator) => navigator.push('Guide'),
  advice: (navigator, { answers }) => navigator.push('Advice', answers && { unlisted: { answers } }),
  deadline: (navigator, { answers }) => navigator.push('Deadline', answers && { unlisted: { answers } }),
  gym: (navigator, { answers }) => navigator.push('GymRefund', answers && { unlisted: { answers } }),
  letter: (navigator) => blankLetter(navigator, 'withdrawal'),
  refundLetter: (navigator) => blankLetter(navigator, 'refund'),
} satisfies Record<Screen, (navigator: Navigator, about: About) => unknown>;

const isScreen = (action: Action): action is keyof typeof SCREENS => action in SCREENS;

export function Actions({ actions, language, ...about }: { actions: Action[]; language: Language } & About): ReactNode {
  const navigator = useNavigator();
  return (
    <Row wrap>
      {actions.map((action) => {
        if (isScreen(action))
          return (
            <Button
              key={action}
              small
              kind="tinted"
              label={strings.t(action, undefined, language)}
              onPress={() => SCREENS[action](navigator, about)}
            />
          );
        const phone = action.startsWith('tel:') && action.slice('tel:'.length);
        const label = phone ? strings.t('call', { phone }, language) : action.replace(/^https:\/\/(?:www\.)?/, '');
        return (
          <Button
            key={action}
            small
            kind="tinted"
            glyph={phone ? Phone : ExternalLink}
            label={label}
            onPress={() => openLink(action)}
          />
        );
      })}
    </Row>
  );
}
