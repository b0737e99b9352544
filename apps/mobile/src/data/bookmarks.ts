import { type ContentItem, ContentItemSchema } from '@consumer-safety/core/content/item';
import * as v from 'valibot';
import { defineStored } from './storage/stored.ts';

/** A bookmark holds its whole record, so that it opens offline whatever leaves the cache. */
export const BookmarkSchema = v.object({ item: ContentItemSchema, savedAt: v.number(), fetchedAt: v.number() });

export type Bookmark = v.InferOutput<typeof BookmarkSchema>;

export const bookmarks = defineStored<Bookmark[]>({
  name: 'bookmarks.json',
  version: 1,
  schema: v.array(BookmarkSchema),
  empty: [],
});

export async function addBookmarks(added: Bookmark[]): Promise<void> {
  await bookmarks.update((all) =>
    [...all, ...added.filter(({ item }) => !all.some((old) => old.item.id === item.id))].sort(
      (a, b) => b.savedAt - a.savedAt,
    ),
  );
}

export async function removeBookmark(id: string): Promise<void> {
  await bookmarks.update((all) => all.filter(({ item }) => item.id !== id));
}

/** Keeps a bookmark's copy in step with amendments. */
export async function refreshBookmark(item: ContentItem): Promise<void> {
  if (!(await bookmarks.read()).some((old) => old.item.id === item.id)) return;
  await bookmarks.update((all) =>
    all.map((old) => (old.item.id === item.id ? { ...old, item, fetchedAt: Date.now() } : old)),
  );
}
