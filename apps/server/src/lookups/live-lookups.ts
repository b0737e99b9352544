import { FACTS_LOOKUPS } from '@consumer-safety/connectors/facts/catalogue';
import type { Lookup } from '@consumer-safety/connectors/kit/lookup';
import { type Environment, keyIn } from '@consumer-safety/connectors/kit/settings';
import { REGISTRIES } from '@consumer-safety/connectors/registries/catalogue';
import type { Registry } from '@consumer-safety/connectors/registries/registry';
import type { ProductFactsProvider } from '@consumer-safety/core/check/product-facts';
import { isInStoreCode, toGtin } from '@consumer-safety/core/values/barcode';
import { guardedLookup, type LookupSettings } from './guarded-lookup.ts';

const IDS = [...REGISTRIES, ...FACTS_LOOKUPS].map(({ id }) => id);

/** An operator who lists the sources has chosen whom the server contacts, so a service without a key is not added. */
function isOn({ id, keyName }: Lookup<unknown>, env: Environment): boolean {
  const chosen = keyIn(env, 'LOOKUPS')?.match(/[^\s,]+/g);
  const unknown = chosen?.find((each) => each !== 'none' && !IDS.includes(each));
  if (unknown) throw new Error(`LOOKUPS names "${unknown}". It takes "none", or any of: ${IDS.join(', ')}.`);
  if (keyName) return keyIn(env, keyName) !== undefined && (chosen?.includes(id) ?? true);
  return chosen?.includes(id) ?? !keyIn(env, 'SOURCES');
}

/** The real registries and sources of product facts that are set up. */
export function liveLookups(settings: LookupSettings): { registries: Registry[]; facts: ProductFactsProvider[] } {
  const registries = REGISTRIES.filter((lookup) => isOn(lookup, settings.env)).map((lookup): Registry => {
    const ask = guardedLookup(lookup, settings);
    return {
      name: lookup.name,
      takes: (code) => lookup.questionFor(code) !== undefined,
      lookUp: (code) => ask(lookup.questionFor(code) ?? ''),
    };
  });
  const facts = FACTS_LOOKUPS.filter((lookup) => isOn(lookup, settings.env)).map((lookup): ProductFactsProvider => {
    const ask = guardedLookup(lookup, settings);
    return {
      async find(gtin) {
        // Digits that fail their check may be someone's number, and a shop's own code means another product elsewhere.
        const question = toGtin(gtin) && !isInStoreCode(gtin) ? lookup.questionFor(gtin) : undefined;
        return question ? (await ask(question)).answer : undefined;
      },
    };
  });
  return { registries, facts };
}
