import { bodyOrGeneral } from '@consumer-safety/core/redress/bodies';
import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { common } from '../../i18n/common.ts';
import { formatInstant } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { copyText } from '../../platform/clipboard.ts';
import { saveFile } from '../../platform/save-file';
import { Button, IconButton } from '../../ui/button.tsx';
import { Block, Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { toast } from '../../ui/toast.tsx';
import { titleOf } from './status-badge.tsx';
import { strings } from './strings.ts';

// Windows' Notepad misreads Korean in a text file that has none.
const BYTE_ORDER_MARK = '\uFEFF';

export function CaseReceipt({ request, caseNumber }: { request: StoredRequest; caseNumber: string }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const body = bodyOrGeneral(request.bodyId);
  const [first] = request.history;
  const receipt = [
    request.practice && t('practice'),
    titleOf(request),
    `${t('caseNumber')}: ${caseNumber}`,
    `${t('body')}: ${[body.name[language], body.phone, body.site].filter(Boolean).join(', ')}`,
    first && `${t(first.status)}: ${formatInstant(first.at, language)}`,
    t('receiptHint'),
  ];
  return (
    <Column gap={8}>
      <Block gap={2}>
        <Text variant="caption" color="muted">
          {t('caseNumber')}
        </Text>
        <Row>
          <Text selectable variant="heading" style={{ flex: 1 }}>
            {caseNumber}
          </Text>
          <IconButton
            glyph={Copy}
            color="muted"
            label={t('copy')}
            onPress={() => copyText(caseNumber).then(() => toast(common.t('copied')))}
          />
        </Row>
        <Text variant="caption" color="muted">
          {t('body')}
        </Text>
        <Text strong>{body.name[language]}</Text>
      </Block>
      {/* A case that the person filed themselves has the body's own receipt, and ours would prove nothing. */}
      {!request.selfTracked && (
        <>
          <Button
            kind="tinted"
            glyph={Download}
            label={t('saveReceipt')}
            onPress={() => saveFile('receipt.txt', BYTE_ORDER_MARK + receipt.filter(Boolean).join('\n'), 'text/plain')}
          />
          <Text variant="caption" color="muted">
            {t('receiptHint')}
          </Text>
        </>
      )}
    </Column>
  );
}
