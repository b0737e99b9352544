import ImageOff from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice.tsx';
import { strings } from './strings.ts';

/** A picture is never loaded from its publisher, who would then see what this person reads. */
export function RecallPicture(): ReactNode {
  return <Notice glyph={ImageOff} text={strings.useT()('pictureElsewhere')} />;
}
