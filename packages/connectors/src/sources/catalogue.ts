import type { Source } from '../kit/source.ts';
import { caRecalls } from './ca-recalls/source.ts';
import { content } from './content/source.ts';
import { euSafetyGate } from './eu-safety-gate/source.ts';
import { krConsumer24 } from './kr-consumer24/source.ts';
import { krFoodSafety } from './kr-foodsafety/source.ts';
import { krKats } from './kr-kats/source.ts';
import { krKotsa } from './kr-kotsa/source.ts';
import { usCpsc } from './us-cpsc/source.ts';
import { usFda } from './us-fda/source.ts';

export const SOURCES: readonly Source[] = [
  krConsumer24,
  krFoodSafety,
  krKats,
  krKotsa,
  content,
  euSafetyGate,
  usFda,
  usCpsc,
  caRecalls,
];
