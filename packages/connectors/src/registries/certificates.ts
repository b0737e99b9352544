import type { Certificate } from '@consumer-safety/core/check/certification';
import { certFamily, certKey } from '@consumer-safety/core/values/cert-number';

type Status = Certificate['status'];

/** Whole states only, since 부적합 contains 적합, and 취소 can be followed by 철회. */
const STATES: [RegExp, Status][] = [
  [/^(?:적합|유효)$/, 'certified'],
  [/^(?:기간만료|만료|반납)$/, 'expired'],
  [/^(?:(?:안전)?인증)?취소$|^(?:안전확인신고)?효력상실$/, 'revoked'],
  [/^(?:안전인증|안전확인신고)표시사용금지(?:\d+개월)?$|^정지$/, 'suspended'],
];

const WORST_FIRST: Status[] = ['revoked', 'suspended', 'unknown', 'expired', 'certified'];

/** Any other state, such as an order to improve or a hearing, is unknown, and is shown in the registry's words. */
export function statusOfState(state = ''): Status {
  return STATES.find(([pattern]) => pattern.test(state.replace(/\s/g, '')))?.[1] ?? 'unknown';
}

const worstOf = (records: Certificate[]): Certificate | undefined =>
  WORST_FIRST.flatMap((status) => records.filter((record) => record.status === status))[0];

/** Other marks print their numbers as 제…호. */
const plain = (number: string): string => number.replace(/^제|호$|\s/g, '').toUpperCase();

/** Registries match a number by a part of it, so a reply can hold other certificates, or only those. */
export function recordFor(number: string, records: Certificate[]): Certificate | undefined {
  const lettered = /^[A-Z]/i.test(number);
  const same = (other: string): boolean =>
    lettered ? certKey(other) === certKey(number) : plain(other) === plain(number);
  const exact = records.filter((record) => same(record.number));
  // A renewal leaves the old period on record beside the new one.
  const latest = exact
    .flatMap(({ validUntil }) => validUntil ?? [])
    .sort()
    .at(-1);
  const current = worstOf(exact.filter(({ validUntil = latest }) => validUntil === latest));
  if (current || !lettered) return current;
  const sibling = worstOf(records.filter((record) => certFamily(record.number) === certFamily(number)));
  return sibling && { ...sibling, status: 'unknown', validUntil: undefined, sibling: true };
}
