import { listsLot } from '@consumer-safety/core/check/lists-lot';
import type { Hit } from '@consumer-safety/core/check/match-code';
import type { RecallEntry } from '@consumer-safety/core/check/recall-entry';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Block, Column, Row } from '../../ui/layout.tsx';
import { LongText } from '../../ui/long-text.tsx';
import { Text } from '../../ui/text.tsx';
import { dateOf, dotted } from '../content/describe.ts';
import { ItemBadges } from '../content/item-badges.tsx';
import { strings } from './strings.ts';

/** A matched notice with its lots, for the person to compare. Their lot missing from the text proves nothing, so that is never said. */
export function RecallHit({ hit, lot }: { hit: Hit<RecallEntry>; lot?: string }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const navigator = useNavigator();
  const lotListed = lot !== undefined && listsLot(hit.modelOrLot ?? '', lot);
  return (
    <Column gap={6}>
      <ItemBadges item={{ ...hit, type: 'recall' }} />
      <Text variant="heading" numberOfLines={3}>
        {hit.title}
      </Text>
      {hit.hazard && <Text numberOfLines={3}>{hit.hazard}</Text>}
      <Text variant="caption" color="muted">
        {dotted(hit.maker, hit.sourceBody, dateOf(hit, language))}
      </Text>
      <Row wrap>
        {hit.reason !== 'code' && <Badge tone="caution" label={t(hit.reason)} />}
        {lotListed && <Badge tone="danger" label={t('lotListed')} />}
      </Row>
      <Block gap={2}>
        <Text variant="caption" color="muted">
          {t('lots')}
        </Text>
        <LongText variant="detail" foldAt={200} text={hit.modelOrLot ?? t('noLots')} />
      </Block>
      <Button small kind="tinted" label={t('openNotice')} onPress={() => navigator.push('Item', { id: hit.id })} />
    </Column>
  );
}
