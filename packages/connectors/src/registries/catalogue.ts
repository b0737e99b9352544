import { consumer24Kc, consumer24Marks, consumer24Radio } from './consumer24-marks.ts';
import { radioRegistry } from './radio.ts';
import type { RegistryLookup } from './registry.ts';
import { safetyKoreaRegistry } from './safety-korea.ts';

/**
 * Where two have a record, the earlier one's state counts. 소비자24 copies SafetyKorea, and so follows it. It precedes
 * the radio agency, whose own service cannot say that a certificate was revoked.
 */
export const REGISTRIES: readonly RegistryLookup[] = [
  safetyKoreaRegistry,
  consumer24Kc,
  consumer24Radio,
  radioRegistry,
  ...consumer24Marks,
];
