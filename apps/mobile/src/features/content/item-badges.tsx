import type { ListRow } from '@consumer-safety/core/content/list-row';
import { SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import type { ReactNode } from 'react';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { Badge } from '../../ui/badge.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { dotted } from './describe.ts';
import { strings } from './strings.ts';

type Badged = Pick<ListRow, 'type' | 'category' | 'sourceId' | 'scope' | 'noticeKind' | 'withdrawn'>;

/** What kind of item this is. Most alerts abroad are sales bans or warnings, and must not be called recalls. */
export function ItemBadges({ item }: { item: Badged }): ReactNode {
  const term = vocabulary.useT();
  const kind = item.withdrawn ? 'withdrawn' : (item.noticeKind ?? item.type);
  const tone = kind === 'recall' ? 'danger' : item.type === 'recall' && !item.withdrawn ? 'caution' : 'neutral';
  return (
    <Row wrap gap={6}>
      <Badge label={term(kind)} tone={tone} />
      <Text variant="caption" color="muted">
        {dotted(
          item.scope && term(item.scope),
          term(item.category),
          item.sourceId === SAMPLE_SOURCE_ID && strings.t('practiceBadge'),
        )}
      </Text>
    </Row>
  );
}
