import type { Action } from '@consumer-safety/core/assistant/help';
import type { Language } from '@consumer-safety/core/values/language';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { type Navigator, useNavigator } from '../../navigation/routes.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { strings } from './strings.ts';

const SCREENS = {
  check: (navigator) => navigator.push('Check'),
  form: (navigator) => navigator.push('RequestForm'),
  requests: (navigator) => navigator.popTo('Tabs', { screen: 'Requests' }),
  search: (navigator, q) => navigator.push('Search', { q }),
  redress: (navigator) => navigator.push('Redress'),
} satisfies Record<string, (navigator: Navigator, q?: string) => void>;

const isScreen = (action: Action): action is keyof typeof SCREENS => action in SCREENS;

export function Actions({ actions, language, q }: { actions: Action[]; language: Language; q?: string }): ReactNode {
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
              onPress={() => SCREENS[action](navigator, q)}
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
