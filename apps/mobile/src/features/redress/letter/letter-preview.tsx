import { BLANK, composeLetter, type Line } from '@consumer-safety/core/letters/compose';
import type { Letter } from '@consumer-safety/core/letters/letter';
import type { ReactNode } from 'react';
import { today } from '../../../data/today.ts';
import { useLanguage } from '../../../i18n/strings.ts';
import { Column } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, themedStyles, useStyles } from '../../../ui/theme.ts';
import { LetterParagraph } from './letter-paragraph.tsx';

function PreviewLine({ line: { label, value } }: { line: Line }): ReactNode {
  const showsMeaning = useLanguage() === 'en';
  return (
    <Text selectable variant="detail">
      {label.ko}: {value.ko || BLANK}
      {showsMeaning && (
        <Text variant="detail" color="accent">
          {value.en === value.ko ? `  ${label.en}` : `  ${label.en}: ${value.en}`}
        </Text>
      )}
    </Text>
  );
}

interface LetterPreviewProps {
  letter: Letter;
  onEdit(paragraphId: string, text: string | undefined): void;
}

export function LetterPreview({ letter, onEdit }: LetterPreviewProps): ReactNode {
  const styles = useStyles(sheet);
  const showsMeaning = useLanguage() === 'en';
  const { title, groups, paragraphs, date, signature } = composeLetter(letter, today());
  return (
    <Column gap={16} style={styles.paper}>
      <Column>
        <Text variant="title" level={3} centered>
          {title.ko}
        </Text>
        {showsMeaning && (
          <Text variant="detail" color="accent" centered>
            {title.en}
          </Text>
        )}
      </Column>
      {groups.map((group, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: two recipients have the same labels, and a group holds no state.
        <Column key={index} gap={2}>
          {group.map((line) => (
            <PreviewLine key={line.label.ko} line={line} />
          ))}
        </Column>
      ))}
      {paragraphs.map((paragraph, index) => (
        <LetterParagraph
          key={paragraph.id}
          paragraph={paragraph}
          number={paragraphs.slice(0, index).filter(({ text }) => text).length + 1}
          typed={paragraph.id === 'story' ? letter.fields.story : letter.edits[paragraph.id]}
          onEdit={(text) => onEdit(paragraph.id, text)}
        />
      ))}
      <Column gap={2} style={styles.signature}>
        <Text variant="detail">{date.ko}</Text>
        <PreviewLine line={signature} />
      </Column>
    </Column>
  );
}

const sheet = themedStyles((colors) => ({
  paper: { padding: 16, borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.control },
  signature: { alignItems: 'flex-end' },
}));
