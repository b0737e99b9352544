import type { Registry } from '@consumer-safety/connectors/registries/registry';
import type { Certification } from '@consumer-safety/core/api/check';
import { type Certificate, statusOn } from '@consumer-safety/core/check/certification';
import type { CodeReading } from '@consumer-safety/core/check/read-code';
import { certKey } from '@consumer-safety/core/values/cert-number';
import { type Day, dayInSeoul } from '@consumer-safety/core/values/day';

/** Gives a promise's value, or undefined if it fails or is not there in time. */
export type InTime = <T>(promise: Promise<T>) => Promise<T | undefined>;

/** The certificate itself before a sibling, and a stated state before none. Otherwise the registries' order decides. */
const doubtOf = ({ sibling, stateText }: Certificate): number => (sibling ? 2 : 0) + (stateText ? 0 : 1);

/** SafetyKorea gives no last day and 소비자24 does. It is added only where it does not change the state. */
function withLastDay(certificate: Certificate, others: Certificate[], today: Day): Certificate {
  const lender = others.find(({ number, validUntil }) => validUntil && certKey(number) === certKey(certificate.number));
  if (certificate.validUntil || certificate.sibling || !lender) return certificate;
  const dated = { ...certificate, validUntil: lender.validUntil };
  const agree = statusOn(today, dated) === certificate.status && statusOn(today, lender) === certificate.status;
  return agree ? dated : certificate;
}

export async function certificationOf(
  code: CodeReading,
  all: Registry[],
  inTime: InTime,
  now: number,
): Promise<Certification> {
  const registries = all.filter((registry) => registry.takes(code));
  const replies = await Promise.all(
    registries.map(async (registry) => {
      const reply = await inTime(registry.lookUp(code));
      const checkedAt = new Date(reply?.at ?? now).toISOString();
      const asked = { registry: registry.name, practice: registry.practice, checkedAt };
      return { failed: !reply, answer: reply?.answer, asked };
    }),
  );
  const found = replies.flatMap(({ answer, asked }) => (answer ? { answer, asked } : []));
  const failure = replies.find(({ failed }) => failed);
  const [best] = found.sort((a, b) => doubtOf(a.answer) - doubtOf(b.answer));

  // A sibling is shown as "no record has this number", which a failed registry leaves open.
  if (best && !(best.answer.sibling && failure)) {
    const today = dayInSeoul(now);
    const certificate = withLastDay(
      best.answer,
      found.map(({ answer }) => answer),
      today,
    );
    const status = statusOn(today, certificate);
    // A registry can go on saying 적합 after the last day.
    const stateText = status === certificate.status ? certificate.stateText : undefined;
    return { ...certificate, status, stateText, ...best.asked };
  }
  if (failure) return { status: 'unavailable', ...failure.asked };
  // Digits that no mark has on record were meant as a barcode, which no registry takes.
  if (replies[0] && code.kind !== 'barcode') return { status: 'not_found', ...replies[0].asked };
  return { status: code.kind === 'certificate' ? 'unavailable' : 'needs_number' };
}
