import type { ContentItem } from '@consumer-safety/core/content/item';
import BookmarkGlyph from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { addBookmarks, bookmarks } from '../../data/bookmarks.ts';
import { useStored } from '../../data/storage/stored.ts';
import { IconButton } from '../../ui/button.tsx';
import { toast } from '../../ui/toast.tsx';
import { strings } from '../content/strings.ts';
import { removeWithUndo } from './remove-with-undo.ts';

export function BookmarkButton({ item }: { item: ContentItem }): ReactNode {
  const t = strings.useT();
  const saved = useStored(bookmarks)?.find((bookmark) => bookmark.item.id === item.id);

  async function save(): Promise<void> {
    await addBookmarks([{ item, savedAt: Date.now(), fetchedAt: Date.now() }]);
    toast(t('bookmarked'));
  }

  return saved ? (
    <IconButton
      glyph={BookmarkGlyph}
      filled
      color="accent"
      label={t('unbookmark')}
      onPress={() => removeWithUndo(saved)}
    />
  ) : (
    <IconButton glyph={BookmarkGlyph} label={t('bookmark')} onPress={save} />
  );
}
