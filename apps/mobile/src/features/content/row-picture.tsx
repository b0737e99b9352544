import type { ListRow } from '@consumer-safety/core/content/list-row';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { pictureAddress } from '../../data/content/picture-address.ts';
import { IconPlate } from '../../ui/icon.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { CATEGORY_GLYPHS } from './glyphs.ts';

/** The photo covers the category's icon once it loads, so a row never moves and never has a gap. */
export function RowPicture({ row }: { row: ListRow }): ReactNode {
  const plate = <IconPlate glyph={CATEGORY_GLYPHS[row.category]} />;
  if (!row.picture) return plate;
  const uri = pictureAddress(row.id, row.picture, 160);
  return (
    <View aria-hidden style={styles.frame}>
      {plate}
      {/* A recycled row must not show another product's photo while its own loads. */}
      <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', borderRadius: RADIUS.control, overflow: 'hidden' },
});
