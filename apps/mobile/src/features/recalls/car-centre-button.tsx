import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { defineStrings } from '../../i18n/strings.ts';
import { openLink } from '../../platform/open-link.ts';
import { Button } from '../../ui/button.tsx';

const strings = defineStrings('carCentre', { open: ['자동차리콜센터 열기', 'Open the Automobile Recall Center'] });

/** The only place to look a car up by its plate or VIN. The person types it there: it is never put in the address. */
export function CarCentreButton(): ReactNode {
  return (
    <Button
      small
      kind="tinted"
      role="link"
      glyph={ExternalLink}
      label={strings.useT()('open')}
      onPress={() => openLink('https://www.car.go.kr/home/main.do')}
    />
  );
}
