import { certKey } from '../values/cert-number.ts';
import { daysBetween } from '../values/day.ts';
import type { Recall } from './item.ts';

const SAME_NEWS_DAYS = 14;

type Notice = Pick<Recall, 'id' | 'sourceId' | 'sourceBody' | 'scope' | 'publishedAt'> &
  Partial<Pick<Recall, 'sourceUrl' | 'jointUrl' | 'certNumbers' | 'modelOrLot' | 'withdrawn'>>;

/** Addresses that name one notice. Any other may be a body's home page or list, which proves nothing. */
const NOTICE_ADDRESSES: [publisher: string, address: RegExp][] = [
  ['eu', /^ec\.europa\.eu\/safety-gate-alerts\/screen\/webreport\/alertdetail\/(\d+)/],
  ['ca', /^recalls-rappels\.canada\.ca\/en\/alert-recall\/transport-canada-recall-(\d{7})\b/],
  ['ca', /^wwwapps\.tc\.gc\.ca\/.*[?&]rn=(\d{7})\b/],
  ['ca', /^recalls-rappels\.canada\.ca\/en\/alert-recall\/([^/?#]+)/],
  ['us', /^cpsc\.gov\/recalls\/(\d{4}\/[^/?#]+)/],
  ['fr', /^rappel\.conso\.gouv\.fr\/fiche-rappel\/(\d+\/\w+)/],
  ['uk', /^gov\.uk\/product-safety-alerts-reports-recalls\/([^/?#]+)/],
  ['au', /^productsafety\.gov\.au\/search-consumer-product-recalls\/([^/?#]+)/],
  ['food', /^foodsafetykorea\.go\.kr\/\w+\/suspensiondetail\.do\?(?:.*&)?search_keyword=(\d+)/],
];

function noticeAt(url: string | undefined): string | undefined {
  const address = url?.toLowerCase().replace(/^https?:\/\/(?:www\.)?/, '');
  if (!address) return undefined;
  for (const [publisher, pattern] of NOTICE_ADDRESSES) {
    const number = pattern.exec(address)?.[1];
    if (number) return `${publisher} ${number}`;
  }
  return undefined;
}

/** One certificate covers several models, and a model can be recalled twice, so it takes all three to prove anything. */
function certifiedModel({ scope, certNumbers, modelOrLot, publishedAt }: Notice): string | undefined {
  if (scope !== 'domestic' || !certNumbers?.length || !modelOrLot || !publishedAt) return undefined;
  const model = modelOrLot.toLowerCase().replace(/\((?:제품|모델)명\)|[^\p{L}\p{N}]/gu, '');
  return `kc ${publishedAt} ${certNumbers.map(certKey).sort().join()} ${model}`;
}

/** What every body's notice of this recall has in common, where an identifier proves it. Like names prove nothing. */
export function recallKey(notice: Notice): string | undefined {
  const foodNumber = /^kr-foodsafety-(\d+)$/.exec(notice.id)?.[1];
  if (foodNumber) return `food ${foodNumber}`;
  return certifiedModel(notice) ?? noticeAt(notice.jointUrl) ?? noticeAt(notice.sourceUrl);
}

/**
 * Notices with one key, in the groups that each show as one. A withdrawn notice stays apart, so that it neither hides
 * nor passes for a standing one. A source that has the key twice shows that it does not single out a recall.
 */
export function shownTogether<T extends Notice>(copies: T[]): T[][] {
  const standing = copies.filter(({ withdrawn }) => !withdrawn);
  const joins = standing.length > 1 && new Set(standing.map(({ sourceId }) => sourceId)).size === standing.length;
  return joins
    ? [standing, ...copies.filter(({ withdrawn }) => withdrawn).map((copy) => [copy])]
    : copies.map((copy) => [copy]);
}

/** Any notices, in the groups that each show as one. Groups and their members keep the order given. */
export function groupNotices<T extends Notice>(notices: readonly T[]): T[][] {
  const byKey = new Map<string, T[]>();
  for (const notice of notices) {
    const key = recallKey(notice) ?? `id ${notice.id}`;
    byKey.set(key, [...(byKey.get(key) ?? []), notice]);
  }
  const byFirst = new Map([...byKey.values()].flatMap(shownTogether).map((group) => [group[0], group]));
  return notices.map((notice) => byFirst.get(notice)).filter((group) => group !== undefined);
}

/**
 * The notice to list comes first: one of about the latest date, so that an expansion is not buried under an old
 * notice; of those, one in Korean; and then the fullest.
 */
export function inListingOrder(group: Recall[]): Recall[] {
  if (group.length === 1) return group;
  const latest =
    group
      .flatMap(({ publishedAt }) => publishedAt ?? [])
      .sort()
      .at(-1) ?? '';
  const isOld = ({ publishedAt }: Recall): boolean => !publishedAt || daysBetween(publishedAt, latest) > SAME_NEWS_DAYS;
  const size = ({ alsoIn: _, ...own }: Recall): number => JSON.stringify(own).length;
  return [...group].sort(
    (a, b) =>
      Number(isOld(a)) - Number(isOld(b)) ||
      Number(b.language === 'ko') - Number(a.language === 'ko') ||
      size(b) - size(a) ||
      (a.id < b.id ? -1 : 1),
  );
}

/** The ids of those among a recall's `copies` that tell the same news. One from weeks apart may be an expansion. */
export function sameNewsAs(recall: Notice, copies: Notice[]): string[] {
  const { id, publishedAt } = recall;
  const isOfItsDays = (copy: Notice): boolean =>
    Boolean(publishedAt && copy.publishedAt && Math.abs(daysBetween(publishedAt, copy.publishedAt)) <= SAME_NEWS_DAYS);
  const together = shownTogether(copies).find((group) => group.some((copy) => copy.id === id)) ?? [];
  return together.filter((copy) => copy.id !== id && isOfItsDays(copy)).map((copy) => copy.id);
}

/** A product check's hits, best first, with each recall once. The bodies may cover different lots, so all are kept. */
export function onceEach<T extends Notice>(hits: T[]): T[] {
  const distinct = (texts: (string | undefined)[]): string[] => [...new Set(texts.flatMap((text) => text ?? []))];
  return groupNotices(hits).flatMap(([best, ...others]) => {
    if (!best || others.length === 0) return best ?? [];
    const all = [best, ...others];
    return {
      ...best,
      sourceBody: distinct(all.map(({ sourceBody }) => sourceBody)).join(' · '),
      modelOrLot: distinct(all.map(({ modelOrLot }) => modelOrLot)).join('\n') || undefined,
    };
  });
}

/** The record as it is served, naming the other notices among `copies`. */
export function withOtherNotices(recall: Recall, copies: Recall[]): Recall {
  const alsoIn = copies
    .filter(({ sourceId }) => sourceId !== recall.sourceId)
    .map(({ id, sourceBody, sourceUrl, publishedAt, withdrawn }) => ({
      id,
      sourceBody,
      sourceUrl,
      publishedAt,
      withdrawn,
    }));
  const isProven = new Set(copies.map(({ sourceId }) => sourceId)).size === copies.length;
  return isProven && alsoIn.length > 0 ? { ...recall, alsoIn } : recall;
}
