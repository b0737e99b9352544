import type { SimilarCase } from '@consumer-safety/core/guidance/similar-cases';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { loadLanguageTools } from '../content/load-language-tools.ts';
import { remoteSearch } from '../content/remote-search.ts';

export function useSimilarCases(situation: Situation): UseQueryResult<SimilarCase[]> {
  // Ticking evidence or typing a sum changes no case.
  const { dispute, seller, channel, contract, fraud, closed, claim, product } = situation;
  const about = { dispute, seller, channel, contract, fraud, closed, claim, product };
  return useQuery({
    queryKey: ['content', 'similar-cases', about],
    queryFn: async () => (await loadLanguageTools()).findSimilarCases(about, remoteSearch),
  });
}
