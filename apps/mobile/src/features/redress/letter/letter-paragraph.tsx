import type { Paragraph } from '@consumer-safety/core/letters/compose';
import { MAX_LETTER_PARAGRAPH } from '@consumer-safety/core/letters/letter';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useLanguage } from '../../../i18n/strings.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { strings } from './strings.ts';

interface LetterParagraphProps {
  paragraph: Paragraph;
  number: number;
  /** The person's wording exactly as typed, which `paragraph` has tidied. */
  typed: string | undefined;
  onEdit(text: string | undefined): void;
}

export function LetterParagraph({ paragraph, number, typed, onEdit }: LetterParagraphProps): ReactNode {
  const t = strings.useT();
  const showsMeaning = useLanguage() === 'en';
  const [editing, setEditing] = useState(false);
  const { text, meaning, edited } = paragraph;
  return (
    <Column gap={4}>
      {editing ? (
        <TextField
          label={t('paragraph', { number })}
          hint={t('editHint')}
          multiline
          autoFocus
          maxLength={MAX_LETTER_PARAGRAPH}
          value={typed ?? text}
          onChangeText={onEdit}
        />
      ) : (
        <Row gap={0} style={{ alignItems: 'flex-start' }}>
          <Text selectable color={text ? 'ink' : 'muted'} style={{ flex: 1 }}>
            {text ? `${number}. ${text}` : t('removed')}
          </Text>
          <IconButton
            glyph={Pencil}
            color="muted"
            label={t('edit', { number })}
            style={{ marginVertical: -10, marginRight: -10 }}
            onPress={() => setEditing(true)}
          />
        </Row>
      )}
      {edited && (
        <Text variant="caption" color="caution">
          {t('edited')}
        </Text>
      )}
      {showsMeaning && meaning && (
        <Text variant="detail" color="accent">
          {meaning}
        </Text>
      )}
      {(editing || edited) && (
        <Row wrap>
          {editing && <Button small kind="tinted" label={t('done')} onPress={() => setEditing(false)} />}
          {edited && <Button small kind="quiet" label={t('restore')} onPress={() => onEdit(undefined)} />}
        </Row>
      )}
    </Column>
  );
}
