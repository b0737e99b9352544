import { declaredText, WRONG_ENCODING } from './declared-text.ts';
import { type Bytes, UnreadableInput } from './source.ts';

const MAX_FEED_MEGABYTES = 8;

/** An entry of any kind of feed. Texts may hold HTML, and dates and addresses are as the publisher wrote them. */
export interface FeedEntry {
  id?: string;
  title?: string;
  link?: string;
  published?: string;
  updated?: string;
  summary?: string;
  content?: string;
  author?: string;
  image?: string;
  categories: string[];
}

export const FEED_ENTRY_FIELDS = [
  'id',
  'title',
  'link',
  'published',
  'updated',
  'summary',
  'content',
  'author',
  'image',
  'categories',
] as const satisfies (keyof FeedEntry)[];

type Feed = ReturnType<typeof import('feedsmith').parseFeed<string>>;

const isImage = ({ type = '', medium }: { type?: string; medium?: string }): boolean =>
  medium === 'image' || type.startsWith('image/');

function entriesOf({ format, feed }: Feed): FeedEntry[] {
  switch (format) {
    case 'rss':
      return (feed.items ?? []).map((item) => ({
        id: item.guid?.value,
        title: item.title,
        link: item.link,
        published: item.pubDate ?? item.dc?.dates?.[0],
        summary: item.description,
        content: item.content?.encoded,
        author: item.authors?.[0]?.name ?? item.dc?.creators?.[0],
        image:
          item.enclosures?.find(isImage)?.url ??
          item.media?.contents?.find(isImage)?.url ??
          item.media?.thumbnails?.[0]?.url,
        categories: item.categories?.flatMap(({ name }) => name ?? []) ?? [],
      }));
    case 'atom':
      return (feed.entries ?? []).map((entry) => ({
        id: entry.id,
        title: entry.title?.value,
        link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
        published: entry.published,
        updated: entry.updated,
        summary: entry.summary?.value,
        content: entry.content?.value,
        author: entry.authors?.[0]?.name,
        image:
          entry.links?.find((link) => link.rel === 'enclosure' && isImage(link))?.href ??
          entry.media?.thumbnails?.[0]?.url,
        categories: entry.categories?.flatMap(({ label, term }) => label ?? term ?? []) ?? [],
      }));
    case 'rdf':
      return (feed.items ?? []).map((item) => ({
        id: item.rdf?.about,
        title: item.title,
        link: item.link,
        published: item.dc?.dates?.[0],
        summary: item.description,
        content: item.content?.encoded,
        author: item.dc?.creators?.[0],
        categories: item.dc?.subjects ?? [],
      }));
    case 'json':
      throw new Error('it is JSON');
  }
}

/** The entries of an RSS or Atom feed, in the encoding that it declares. Any other page is an error, never "no entries". */
export async function* feedEntries(bytes: Bytes): AsyncGenerator<[position: string, entry: FeedEntry]> {
  const text = await declaredText(bytes, MAX_FEED_MEGABYTES);
  const { parseFeed } = await import('feedsmith');
  let entries: FeedEntry[];
  try {
    entries = entriesOf(parseFeed(text));
  } catch (error) {
    throw new UnreadableInput(`it is cut short, or is not an RSS or Atom feed: ${(error as Error).message}`);
  }
  // The parser closes whatever is still open, so a feed that ends between two tags would pass for a whole one.
  if (!/<\/(?:\w+:)?(?:rss|feed|RDF)\s*>/i.test(text.slice(-2000))) {
    throw new UnreadableInput('it is cut short: the feed does not end');
  }
  if (entries.length > 0 && entries.every(({ title }) => title?.includes('\uFFFD'))) {
    throw new UnreadableInput(WRONG_ENCODING);
  }
  for (const [index, entry] of entries.entries()) yield [`entry ${index + 1}`, entry];
}
