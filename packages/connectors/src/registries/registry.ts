import type { Certificate } from '@consumer-safety/core/check/certification';
import type { CodeReading } from '@consumer-safety/core/check/read-code';

export interface Registry {
  name: string;
  practice?: boolean;
  /** Whether this registry can be asked about such a code. Real KC records have no barcode. */
  takes(code: CodeReading): boolean;
  /** Undefined where it has no record. Throws where it could not be asked. */
  lookUp(code: CodeReading): Promise<Certificate | undefined>;
}
