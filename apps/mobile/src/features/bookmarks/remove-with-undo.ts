import { addBookmarks, type Bookmark, removeBookmark } from '../../data/bookmarks.ts';
import { toast, toastFailure } from '../../ui/toast.tsx';
import { strings } from '../content/strings.ts';

export async function removeWithUndo(bookmark: Bookmark): Promise<void> {
  const undo = (): Promise<void> => addBookmarks([bookmark]).catch(() => toastFailure(undo));
  await removeBookmark(bookmark.item.id);
  toast(strings.t('unbookmarked'), { label: strings.t('undo'), run: undo });
}
