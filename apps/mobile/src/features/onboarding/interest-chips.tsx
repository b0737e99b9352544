import { INTERESTS, type Interest } from '@consumer-safety/core/content/vocabulary';
import type { ReactNode } from 'react';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { Chip } from '../../ui/chips.tsx';
import { Row } from '../../ui/layout.tsx';
import { CATEGORY_GLYPHS } from '../content/glyphs.ts';

export function toggled(interests: Interest[], interest: Interest): Interest[] {
  return INTERESTS.filter((each) => interests.includes(each) !== (each === interest));
}

export function InterestChips({
  value,
  onToggle,
}: {
  value: Interest[];
  onToggle(interest: Interest): unknown;
}): ReactNode {
  const term = vocabulary.useT();
  return (
    <Row wrap style={{ rowGap: 4 }}>
      {INTERESTS.map((interest) => (
        <Chip
          key={interest}
          role="checkbox"
          glyph={CATEGORY_GLYPHS[interest]}
          label={term(interest)}
          selected={value.includes(interest)}
          onPress={() => onToggle(interest)}
        />
      ))}
    </Row>
  );
}
