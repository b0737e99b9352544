import { MAX_PAGE_SIZE } from '@consumer-safety/core/api/search';
import { type ReactNode, useMemo } from 'react';
import { useItemList } from '../../data/content/use-item-list.ts';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { MARGIN } from '../../ui/theme.ts';
import { ItemListView } from '../content/item-list.tsx';
import { ItemRow } from '../content/item-row.tsx';
import { strings } from './strings.ts';

export function ComparisonsScreen(): ReactNode {
  const list = useItemList({ type: ['comparison'], limit: MAX_PAGE_SIZE });
  const rows = useMemo(() => {
    const types = [...new Set(list.rows.map((row) => row.productType))];
    return types.flatMap((type) => list.rows.filter((row) => row.productType === type));
  }, [list.rows]);
  return (
    <Screen title={strings.useT()('title')}>
      <ItemListView
        list={{ ...list, rows }}
        renderRow={(row, previous) => (
          <>
            {row.productType !== previous?.productType && (
              <Text variant="title" level={2} style={{ paddingHorizontal: MARGIN, paddingTop: 16 }}>
                {row.productType}
              </Text>
            )}
            <ItemRow row={row} />
          </>
        )}
      />
    </Screen>
  );
}
