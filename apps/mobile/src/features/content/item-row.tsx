import type { ListRow } from '@consumer-safety/core/content/list-row';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/strings.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Column } from '../../ui/layout.tsx';
import { Marked } from '../../ui/marked.tsx';
import { Text } from '../../ui/text.tsx';
import { MARGIN } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { bodyOf, dateOf, dotted, headlineOf } from './describe.ts';
import { ItemBadges } from './item-badges.tsx';
import { RecallLabels } from './recall-labels.tsx';
import { RowPicture } from './row-picture.tsx';

interface ItemRowProps {
  row: ListRow;
  /** In search results: the words to mark. The model then shows too, since it may be what matched. */
  highlights?: string[];
  mayOpen?(): boolean;
}

export const ItemRow = memo(function ItemRow({ row, highlights, mayOpen }: ItemRowProps): ReactNode {
  const language = useLanguage();
  const navigator = useNavigator();
  const headline = headlineOf(row, language);
  const model = highlights && row.modelOrLot && !headline.includes(row.modelOrLot) && row.modelOrLot;
  const maker = dotted(row.maker, model);
  const about = row.hazard ?? (row.summary === headline ? row.title : row.summary);
  return (
    <Touchable
      role="link"
      style={styles.row}
      onPress={() => mayOpen?.() !== false && navigator.push('Item', { id: row.id })}
    >
      <RowPicture row={row} />
      <Column gap={3} style={styles.texts}>
        <ItemBadges item={row} />
        {row.language !== language && <RecallLabels labels={row} />}
        <Text strong numberOfLines={2}>
          <Marked text={headline} words={highlights} />
        </Text>
        {about ? (
          <Text variant="detail" numberOfLines={2}>
            <Marked text={about.replace(/\s+/g, ' ')} words={highlights} />
          </Text>
        ) : null}
        {maker ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            <Marked text={maker} words={highlights} />
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {dotted(dateOf(row, language), bodyOf(row), ...(row.alsoBy ?? []))}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: MARGIN, paddingVertical: 13 },
  texts: { flex: 1 },
});
