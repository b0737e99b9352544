import type { StoredRequest } from '@consumer-safety/core/redress/stored-request';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { Row } from '../../ui/layout.tsx';
import type { Tone } from '../../ui/theme.ts';
import { strings } from './strings.ts';

const TONES: Partial<Record<StoredRequest['status'], Tone>> = {
  draft: 'neutral',
  closed: 'neutral',
  queued: 'caution',
  prepared: 'caution',
  rejected: 'danger',
};

export function StatusBadge({ request: { status, practice, selfTracked } }: { request: StoredRequest }): ReactNode {
  const t = strings.useT();
  return (
    <Row wrap gap={6}>
      <Badge label={t(status)} tone={TONES[status] ?? 'accent'} />
      {practice && status !== 'draft' && <Badge label={t('practiceBadge')} tone="caution" />}
      {selfTracked && <Badge label={t('selfTracked')} />}
    </Row>
  );
}

export function titleOf({ draft, caseNumber }: StoredRequest): string {
  return draft.product.trim() || draft.seller.trim() || caseNumber || strings.t('untitled');
}
