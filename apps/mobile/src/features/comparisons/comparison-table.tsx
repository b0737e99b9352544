import { compareCells, readCell } from '@consumer-safety/core/content/comparison-cell';
import type { Comparison } from '@consumer-safety/core/content/item';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatWon } from '../../i18n/format.ts';
import { useLanguage } from '../../i18n/strings.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Choices } from '../../ui/chips.tsx';
import { Column, Row, Section } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { themedStyles, useStyles } from '../../ui/theme.ts';
import { strings } from './strings.ts';

type Product = Comparison['rows'][number];

interface Criterion {
  name: string;
  textOf(product: Product): string | undefined;
}

function Score({
  name,
  text,
  largest,
  sorted,
}: {
  name: string;
  text?: string;
  largest: number;
  sorted: boolean;
}): ReactNode {
  const styles = useStyles(sheet);
  const cell = readCell(text);
  const shown = text || strings.t('noValue');
  return (
    <Row role="cell" accessible aria-label={`${name}: ${shown}`} gap={10}>
      <Text variant="detail" strong={sorted} color={sorted ? 'ink' : 'muted'} style={styles.name}>
        {name}
      </Text>
      <Row style={styles.score}>
        {cell.kind === 'measure' && (
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                sorted && styles.sortedBar,
                { width: `${largest > 0 ? (cell.value / largest) * 100 : 0}%` },
              ]}
            />
          </View>
        )}
        {cell.kind === 'rating' ? (
          <Badge label={shown} tone={cell.value >= 0.75 ? 'accent' : cell.value < 0.3 ? 'caution' : 'neutral'} />
        ) : (
          <Text variant="detail" strong={sorted} style={styles.value}>
            {shown}
          </Text>
        )}
      </Row>
    </Row>
  );
}

/** Each product's cells are stacked beneath its name, so that the table needs no sideways scrolling on a small phone. */
export function ComparisonTable({ comparison }: { comparison: Comparison }): ReactNode {
  const t = strings.useT();
  const language = useLanguage();
  const styles = useStyles(sheet);
  const [sortIndex, setSortIndex] = useState(0);
  const [direction, setDirection] = useState<'ascending' | 'descending'>('descending');

  const criteria: Criterion[] = comparison.criteria.map((name) => ({ name, textOf: ({ scores }) => scores[name] }));
  if (comparison.rows.some(({ price }) => price !== undefined)) {
    criteria.push({
      name: t('price'),
      textOf: ({ price }) => (price === undefined ? undefined : formatWon(price, language)),
    });
  }
  const cellOf = (criterion: Criterion | undefined, product: Product): ReturnType<typeof readCell> =>
    readCell(criterion?.textOf(product));
  const largest = criteria.map((criterion) =>
    Math.max(0, ...comparison.rows.map((row) => cellOf(criterion, row).value ?? 0)),
  );
  const products = [...comparison.rows].sort((a, b) =>
    compareCells(cellOf(criteria[sortIndex], a), cellOf(criteria[sortIndex], b), direction),
  );

  return (
    <Section title={t('sortBy')}>
      <Choices
        label={t('sortBy')}
        choices={criteria.map(({ name }, value) => ({ value, label: name }))}
        value={sortIndex}
        onChange={setSortIndex}
      />
      <Button
        small
        kind="plain"
        glyph={ArrowDownUp}
        label={t(direction)}
        style={styles.direction}
        onPress={() => setDirection(direction === 'ascending' ? 'descending' : 'ascending')}
      />
      <View role="table" aria-label={comparison.title}>
        {products.map((product) => (
          <Column key={product.product} role="row" gap={8} style={styles.product}>
            <Text role="rowheader" strong>
              {product.product}
            </Text>
            {criteria.map(({ name, textOf }, index) => (
              <Score
                key={name}
                name={name}
                text={textOf(product)}
                largest={largest[index] ?? 0}
                sorted={index === sortIndex}
              />
            ))}
          </Column>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('bars')}
      </Text>
    </Section>
  );
}

const sheet = themedStyles((colors) => ({
  direction: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  product: { paddingVertical: 16, borderTopWidth: 1, borderTopColor: colors.line },
  name: { flex: 2 },
  score: { flex: 4, justifyContent: 'flex-end' },
  track: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.fill },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.outline },
  sortedBar: { backgroundColor: colors.accent },
  value: { minWidth: 72, textAlign: 'right' },
}));
