const ALIASES = { 호주: 'AU', 한국: 'KR', 터키: 'TR', 남아공: 'ZA', 홍콩: 'HK', 유럽: 'EU', EU: 'EU' };
const HOST_ENDINGS: Record<string, string> = { gov: 'US', uk: 'GB' };

let codesByName: Map<string, string> | undefined;

function koreanNames(): Map<string, string> {
  const names = new Intl.DisplayNames('ko', { type: 'region', fallback: 'none' });
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters
    .flatMap((first) => letters.map((second) => first + second))
    // Retired codes, such as East Germany's, bear the names of today's countries.
    .filter((code) => names.of(code) && new Intl.Locale(`und-${code}`).region === code);
  const named = codes.map((code): [string, string] => [names.of(code)?.replaceAll(' ', '') ?? code, code]);
  return new Map([...named, ...Object.entries(ALIASES)]);
}

/** The ISO 3166-1 code, or `EU`, for a country's Korean name. */
export function countryNamed(name = ''): string | undefined {
  codesByName ??= koreanNames();
  return codesByName.get(name.replace(/\(.*\)|\s/g, ''));
}

/** The country of the body that a notice's address belongs to, where its host tells. */
export function countryOfAddress(address = ''): string | undefined {
  const ending = URL.canParse(address) ? (new URL(address).hostname.split('.').at(-1) ?? '') : '';
  if (Object.hasOwn(HOST_ENDINGS, ending)) return HOST_ENDINGS[ending];
  return /^[a-z]{2}$/.test(ending) ? ending.toUpperCase() : undefined;
}
