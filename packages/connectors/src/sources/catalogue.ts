import type { Source } from '../kit/source.ts';
import { auAccc } from './au-accc/source.ts';
import { caRecalls } from './ca-recalls/source.ts';
import { content } from './content/source.ts';
import { euSafetyGate } from './eu-safety-gate/source.ts';
import { frRappelConso } from './fr-rappelconso/source.ts';
import { krConsumer24 } from './kr-consumer24/source.ts';
import { krConsumer24Contents } from './kr-consumer24-contents/source.ts';
import { krEcolife } from './kr-ecolife/source.ts';
import { krFoodSafety } from './kr-foodsafety/source.ts';
import { krFoodSafetyOverseas } from './kr-foodsafety-overseas/source.ts';
import { krKats } from './kr-kats/source.ts';
import { krKcaCases } from './kr-kca-cases/source.ts';
import { krKcaPrices } from './kr-kca-prices/source.ts';
import { krKotsa } from './kr-kotsa/source.ts';
import { krMfdsCosmetics } from './kr-mfds-cosmetics/source.ts';
import { krMfdsDevices } from './kr-mfds-devices/source.ts';
import { krMfdsMedicines } from './kr-mfds-medicines/source.ts';
import { krSafetyKorea } from './kr-safetykorea/source.ts';
import { krSafetyKoreaForeign } from './kr-safetykorea-foreign/source.ts';
import { ukFsa } from './uk-fsa/source.ts';
import { ukOpss } from './uk-opss/source.ts';
import { usCpsc } from './us-cpsc/source.ts';
import { usFda } from './us-fda/source.ts';
import { usNhtsa } from './us-nhtsa/source.ts';

export const SOURCES: readonly Source[] = [
  krConsumer24,
  krFoodSafety,
  krKats,
  krKotsa,
  krConsumer24Contents,
  krSafetyKorea,
  krSafetyKoreaForeign,
  krFoodSafetyOverseas,
  krMfdsMedicines,
  krMfdsCosmetics,
  krMfdsDevices,
  krEcolife,
  krKcaCases,
  krKcaPrices,
  content,
  euSafetyGate,
  usFda,
  usCpsc,
  usNhtsa,
  caRecalls,
  ukFsa,
  ukOpss,
  frRappelConso,
  auAccc,
];
