export type LanguageTools = typeof import('./language-tools.ts');

export function loadLanguageTools(): Promise<LanguageTools> {
  return import('./language-tools.ts');
}
