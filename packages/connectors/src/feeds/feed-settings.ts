import {
  CATEGORIES,
  CONTENT_TYPES,
  NOTICE_KINDS,
  OUTCOME_TYPES,
  RECALL_CATEGORIES,
  SCOPES,
} from '@consumer-safety/core/content/vocabulary';
import * as v from 'valibot';
import { CHOICES, type ChoiceField } from '../kit/cells/choices.ts';
import { FEED_ENTRY_FIELDS } from '../kit/feed-entries.ts';
import { FIELD_NAMES } from '../sources/content/columns.ts';

const FORMATS = ['rss', 'atom', 'json', 'xml', 'csv', 'xlsx'] as const;
const KEY_IN_ADDRESS = /^(?:(?:service|api|auth|access|crtfc|secret|app)[-_]?(?:key|token)|token|secret|password)$/i;

// No message quotes the value that it refuses, which may be a key in the wrong place.
const oneOf = <const T extends readonly string[]>(options: T): v.PicklistSchema<T, string> =>
  v.picklist(options, `must be one of ${options.join(', ')}`);
const Text = v.pipe(v.string('must be one piece of text'), v.trim(), v.nonEmpty('must not be empty'));
const Texts = v.pipe(
  v.union([Text, v.array(Text)], 'must be a text or a list of texts'),
  v.transform((texts) => [texts].flat()),
);
const Flag = v.pipe(
  oneOf(['true', 'false']),
  v.transform((text) => text === 'true'),
);
const whole = (least: number, most: number): v.GenericSchema<string, number> =>
  v.pipe(
    Text,
    v.transform(Number),
    v.check((n) => Number.isInteger(n) && n >= least && n <= most, `must be a whole number from ${least} to ${most}`),
  );
const Address = v.pipe(
  Text,
  v.check((text) => /^https?:\/\/\S+$/.test(text) && URL.canParse(text), 'must be an http or https address'),
  v.check((text) => {
    const url = URL.canParse(text) ? new URL(text) : undefined;
    return (
      !url?.username && !url?.password && ![...(url?.searchParams.keys() ?? [])].some((n) => KEY_IN_ADDRESS.test(n))
    );
  }, 'holds a key or password. Put that in an environment variable, and name the variable under "key"'),
);
const Hosts = v.pipe(
  Texts,
  v.mapItems((host) => host.toLowerCase()),
  v.everyItem(
    (host) => /^(?:\*\.)?[a-z\d-]+(?:\.[a-z\d-]+)+(?::\d+)?$/.test(host),
    'must be host names, such as img.example.org or "*.example.org"',
  ),
);
const Wording = v.pipe(
  v.union([Text, v.strictObject({ ko: Text, en: Text })], 'must be a text, or have both "ko" and "en"'),
  v.transform((text) => (typeof text === 'string' ? { ko: text, en: text } : text)),
);
const group = <const T extends v.ObjectEntries>(
  entries: T,
): v.StrictObjectSchema<T, v.ErrorMessage<v.StrictObjectIssue>> =>
  v.strictObject(entries, ({ expected, path }) => {
    const names = Object.keys(entries).join(', ');
    if (!path) return `must have settings under it: ${names}`;
    return expected === 'never' ? `is not known here. The names are: ${names}` : 'is missing';
  });
const each = <K extends string, S extends v.GenericSchema>(names: readonly K[], schema: (name: K) => S) =>
  group(
    Object.fromEntries(names.map((name) => [name, v.optional(schema(name))])) as Record<
      K,
      v.OptionalSchema<S, undefined>
    >,
  );

/** One feed in `feeds.yaml`. Every value arrives as text, so that `00` and `no` mean what they say. */
export const FeedSettingsSchema = group({
  name: Wording,
  url: Address,
  format: v.pipe(Text, v.toLowerCase(), oneOf(FORMATS)),
  type: v.optional(oneOf(CONTENT_TYPES), 'recall'),
  category: v.optional(oneOf(CATEGORIES)),
  scope: v.optional(oneOf(SCOPES), 'domestic'),
  noticeKind: v.optional(oneOf(NOTICE_KINDS)),
  outcomeType: v.optional(oneOf(OUTCOME_TYPES)),
  country: v.optional(v.pipe(Text, v.regex(/^[A-Z]{2}$/, 'must be two capital letters, such as JP'))),
  language: v.optional(v.pipe(Text, v.regex(/^[a-z]{2}$/, 'must be two small letters, such as en')), 'ko'),
  licence: v.optional(Wording),
  homepage: v.optional(Address),
  rows: v.optional(Text),
  fields: v.optional(
    each(FIELD_NAMES, () => Text),
    {},
  ),
  values: v.optional(
    each(Object.keys(CHOICES) as ChoiceField[], (field) =>
      v.record(Text, oneOf(Object.keys(CHOICES[field])), 'must pair words of the feed with values'),
    ),
    {},
  ),
  titleHas: v.optional(Texts),
  success: v.optional(group({ field: Text, is: Texts })),
  pageParameter: v.optional(Text),
  key: v.optional(
    group({
      // With any name allowed, this file could send one of the server's other secrets away.
      env: v.pipe(Text, v.regex(/^FEED_[A-Z\d_]+$/, 'must name an environment variable that starts with FEED_')),
      query: v.optional(Text),
      header: v.optional(v.pipe(Text, v.regex(/^[\w-]+$/, 'must be the name of a header'))),
    }),
  ),
  hosts: v.optional(Hosts, []),
  imageHosts: v.optional(Hosts, []),
  everyMinutes: v.optional(whole(10, 43_200), '180'),
  timeoutSeconds: v.optional(whole(1, 300), '30'),
  requestsPerDay: v.optional(whole(1, 1_000_000)),
  wholeList: v.optional(Flag),
  absenceMeansWithdrawn: v.optional(Flag),
});

export type FeedSettings = v.InferOutput<typeof FeedSettingsSchema>;

export const isSyndicated = ({ format }: FeedSettings): boolean => format === 'rss' || format === 'atom';
export const isTable = ({ format }: FeedSettings): boolean => format === 'csv' || format === 'xlsx';

/** Settings that are each valid but do not go together, as the path of the one to change and why. */
export function* conflictsIn(feed: FeedSettings): Generator<[path: string[], problem: string]> {
  const { format, type, category, fields, key } = feed;
  const isDocument = !isSyndicated(feed) && !isTable(feed);
  if (!category && !fields.category && !isTable(feed)) yield [['category'], 'is missing'];
  if (type === 'recall' && category && !RECALL_CATEGORIES.some((each) => each === category)) {
    yield [['category'], `of a recall must be one of ${RECALL_CATEGORIES.join(', ')}`];
  }
  if (type === 'case' && !feed.outcomeType && !fields.outcomeType)
    yield [['outcomeType'], 'is missing, and cases need it'];
  if (format === 'xml' && !feed.rows?.includes('.')) {
    yield [['rows'], 'must lead from the root element to a record, as response.body.items.item does'];
  }
  for (const name of ['rows', 'success'] as const) {
    if (feed[name] && !isDocument) yield [[name], 'is only for the formats json and xml'];
  }
  for (const [field, from] of Object.entries(fields)) {
    if (isSyndicated(feed) && !FEED_ENTRY_FIELDS.some((each) => each === from)) {
      yield [
        ['fields', field],
        `must be one of ${FEED_ENTRY_FIELDS.join(', ')}. For other elements, use the format xml`,
      ];
    }
  }
  if (key && !key.query === !key.header) yield [['key'], 'needs either "query" or "header"'];
  if (feed.wholeList && feed.pageParameter) yield [['wholeList'], 'is only for a feed with one page'];
  if (feed.absenceMeansWithdrawn && (!feed.wholeList || feed.titleHas)) {
    yield [['absenceMeansWithdrawn'], 'needs "wholeList: true", and no "titleHas"'];
  }
}
