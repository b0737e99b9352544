import { MAX_QUERY_LENGTH } from '@consumer-safety/core/api/search';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../ui/button.tsx';
import { useTextStyle } from '../../ui/text.tsx';
import { RADIUS, TARGET, themedStyles, useStyles, useTheme } from '../../ui/theme.ts';
import { strings } from './strings.ts';

interface SearchBoxProps {
  text: string;
  autoFocus: boolean;
  onChange(text: string): void;
  onSubmit(): void;
}

/** Its text is only ever set to what it reported, so that a Korean syllable being composed is never disturbed. */
export function SearchBox({ text, autoFocus, onChange, onSubmit }: SearchBoxProps): ReactNode {
  const t = strings.useT();
  const styles = useStyles(sheet);
  const { fontSize, color } = useTextStyle('body');
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={t('title')}
        placeholder={t('placeholder')}
        placeholderTextColor={useTheme().colors.muted}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, { fontSize, color }]}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {text !== '' && <IconButton glyph={CircleX} color="muted" label={t('clear')} onPress={() => onChange('')} />}
      <IconButton glyph={Search} color="accent" label={t('title')} onPress={onSubmit} />
    </View>
  );
}

const sheet = themedStyles((colors) => ({
  box: { flex: 1, flexDirection: 'row', marginRight: 6, borderRadius: RADIUS.control, backgroundColor: colors.fill },
  input: { flex: 1, minWidth: 0, minHeight: TARGET, paddingLeft: 14, borderRadius: RADIUS.control },
}));
