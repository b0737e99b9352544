/**
 * `lead` is how a record's name begins, `names` all that identifies its product, `details` its prose, and `facets`
 * its filters.
 */
export const FIELDS = ['lead', 'names', 'details', 'facets'] as const;
export type Field = (typeof FIELDS)[number];

/** Tokens that stand next to each other. With `open`, the last is one Hangul syllable, and need only begin a token. */
export interface Phrase {
  tokens: string[];
  open?: boolean;
}

/** A condition on a record's tokens. Every index evaluates the same one, so that a query means the same everywhere. */
export type Match =
  | { /** Any of them. */ phrases: Phrase[]; fields: readonly Field[] }
  | { all: Match[] }
  | { any: Match[] }
  | { match: Match; except: Match };

/** A digit before letters is a token that no text yields. */
export function facet(name: string, value: string): string {
  return `0${name}${value.replace(/[^a-z0-9]/g, '')}`;
}

export function hasFacet(name: string, values: readonly string[]): Match {
  return { phrases: values.map((value) => ({ tokens: [facet(name, value)] })), fields: ['facets'] };
}
