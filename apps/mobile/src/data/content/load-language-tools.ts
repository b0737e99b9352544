import { useQuery } from '@tanstack/react-query';

export type LanguageTools = typeof import('./language-tools.ts');

export function loadLanguageTools(): Promise<LanguageTools> {
  return import('./language-tools.ts');
}

/** Undefined until they have loaded. */
export function useLanguageTools(): LanguageTools | undefined {
  return useQuery({
    queryKey: ['language-tools'],
    queryFn: loadLanguageTools,
    staleTime: Number.POSITIVE_INFINITY,
    structuralSharing: false,
  }).data;
}
