export type Environment = Record<string, string | undefined>;

/** The environment variables that hold a source's secrets. */
export interface KeyNames {
  required?: readonly string[];
  /** The source runs once one of them is set. */
  anyOf?: readonly string[];
  optional?: readonly string[];
}

export function keyIn(env: Environment, name: string): string | undefined {
  return env[name]?.trim() || undefined;
}

export function secretsOf(env: Environment, { required = [], anyOf = [], optional = [] }: KeyNames = {}): string[] {
  return [...required, ...anyOf, ...optional].flatMap((name) => keyIn(env, name) ?? []);
}

/** `missing` also names the unset keys of a source that can run in part. */
export function checkKeys(env: Environment, keys: KeyNames = {}): { ready: boolean; missing: string[] } {
  const { required = [], anyOf = [] } = keys;
  const isSet = (name: string): boolean => keyIn(env, name) !== undefined;
  return {
    ready: required.every(isSet) && (anyOf.length === 0 || anyOf.some(isSet)),
    missing: [...required, ...anyOf].filter((name) => !isSet(name)),
  };
}

/** The mirror or test server that stands in for a service: `SOURCE_URL_US_FDA` for `us-fda`, or `SOURCE_URL` for all. */
export function mirrorOf(env: Environment, id: string): URL | undefined {
  const own = `SOURCE_URL_${id.toUpperCase().replace(/\W/g, '_')}`;
  const name = [own, 'SOURCE_URL'].find((each) => keyIn(env, each));
  if (!name) return undefined;
  const address = keyIn(env, name) ?? '';
  if (!/^https?:\/\//.test(address) || !URL.canParse(address)) {
    throw new Error(`${name} must be an http or https address.`);
  }
  return new URL(address);
}

const DEFAULT_HISTORY_YEARS = 10;

/** How many calendar years before this one are loaded from the sources that are asked by date. */
export function historyYears(env: Environment): number {
  const text = keyIn(env, 'HISTORY_YEARS') ?? String(DEFAULT_HISTORY_YEARS);
  if (!/^\d\d?$/.test(text)) throw new Error('HISTORY_YEARS must be a whole number from 0 to 99.');
  return Number(text);
}
