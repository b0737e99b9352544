import type { Certificate } from '@consumer-safety/core/check/certification';
import type { CodeReading } from '@consumer-safety/core/check/read-code';
import type { Lookup } from '../kit/lookup.ts';

export interface Registry {
  name: string;
  practice?: boolean;
  /** Whether this registry can be asked about such a code. Real KC records have no barcode. */
  takes(code: CodeReading): boolean;
  /** `answer` is undefined where it has no record, and `at` is when it said so. Throws where it could not be asked. */
  lookUp(code: CodeReading): Promise<{ answer?: Certificate; at?: number }>;
}

/** A real registry's service, which the server puts behind its cache and its limits. */
export interface RegistryLookup extends Lookup<Certificate> {
  name: string;
  /** The number to ask about, if this registry takes such a code. A person's free text never goes out. */
  questionFor(code: CodeReading): string | undefined;
}

/** A revoked certificate shows within hours. */
export const REGISTRY_KEEP_HOURS = { found: 6, missing: 2 };

const RADIO_NUMBER = /^(?:R|KCC|MSIP)-/;

export function kcNumberIn(code: CodeReading): string | undefined {
  return code.kind === 'certificate' && !RADIO_NUMBER.test(code.number) ? code.number : undefined;
}

export function radioNumberIn(code: CodeReading): string | undefined {
  return code.kind === 'certificate' && RADIO_NUMBER.test(code.number) ? code.number : undefined;
}
