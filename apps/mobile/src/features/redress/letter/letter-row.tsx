import type { Letter } from '@consumer-safety/core/letters/letter';
import { TITLES } from '@consumer-safety/core/letters/wording';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { formatInstant } from '../../../i18n/format.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { MenuRow } from '../../../ui/menu-row.tsx';
import { dotted } from '../../content/describe.ts';

export function LetterRow({
  letter,
  label,
  onPress,
}: {
  letter: Letter;
  label?: string;
  onPress(): unknown;
}): ReactNode {
  const language = useLanguage();
  const { kind, fields, updatedAt } = letter;
  return (
    <MenuRow
      glyph={Mail}
      label={label ?? TITLES[kind][language]}
      detail={dotted(fields.product.trim() || fields.seller.trim(), formatInstant(updatedAt, language))}
      onPress={onPress}
    />
  );
}
