import { isKnownCounselling } from '@consumer-safety/core/redress/case-clock';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import Mail from 'lucide-react-native/icons/mail';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { redressAfter } from '../../../data/redress/follow-up.ts';
import { useNavigator } from '../../../navigation/routes.ts';
import { Column } from '../../../ui/layout.tsx';
import { MenuRow } from '../../../ui/menu-row.tsx';
import { SaveCaseFile } from '../hand-off/save-case-file.tsx';
import { strings as letter } from '../letter/strings.ts';
import { strings } from './strings.ts';

/** What else can be made from what the person wrote. */
export function NextActions({ request }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  const navigator = useNavigator();

  async function askForRedress(): Promise<void> {
    navigator.push('RequestForm', { id: (await redressAfter(request)).localId });
  }

  return (
    <Column gap={4}>
      {request.caseNumber && isKnownCounselling(request) && (
        <MenuRow
          glyph={Scale}
          tone="accent"
          label={t('toRedress')}
          detail={t('toRedressDetail')}
          onPress={askForRedress}
        />
      )}
      <MenuRow
        glyph={Mail}
        tone="accent"
        label={letter.t('title')}
        detail={t('letterDetail')}
        onPress={() => navigator.push('Letter', { request: request.localId })}
      />
      {request.selfTracked && <SaveCaseFile request={request} />}
    </Column>
  );
}
