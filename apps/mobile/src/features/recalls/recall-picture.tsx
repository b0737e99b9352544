import type { Recall } from '@consumer-safety/core/content/item';
import { pictureVersion } from '@consumer-safety/core/content/picture';
import ImageOff from 'lucide-react-native/icons/image';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { pictureAddress } from '../../data/content/picture-address.ts';
import { Notice } from '../../ui/notice.tsx';
import { RADIUS, useTheme } from '../../ui/theme.ts';
import { strings } from './strings.ts';

export function RecallPicture({ recall }: { recall: Recall }): ReactNode {
  const t = strings.useT();
  const { colors } = useTheme();
  const { width, scale } = useWindowDimensions();
  const [failed, setFailed] = useState(false);
  const version = pictureVersion(recall);
  if (failed || !version) return <Notice glyph={ImageOff} text={t('pictureElsewhere')} />;
  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }]}>
      <Image
        accessible
        accessibilityLabel={t('picture')}
        source={{ uri: pictureAddress(recall.id, version, width * scale > 800 ? 1280 : 640) }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        onError={() => setFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, width: '100%', maxWidth: 480, borderRadius: RADIUS.block, overflow: 'hidden' },
});
