import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { SavePdf } from '../save-pdf.tsx';
import { caseFileOf } from './case-file.ts';
import { strings } from './strings.ts';

export function SaveCaseFile({ request }: { request: StoredRequest }): ReactNode {
  const language = useLanguage();
  return (
    <SavePdf
      kind="tinted"
      label={strings.t('saveCaseFile')}
      name={`case-file-${today()}.pdf`}
      paper={() => caseFileOf(request, language)}
    />
  );
}
