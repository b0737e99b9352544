import type { ReactNode } from 'react';
import { useSources } from '../../data/content/use-sources.ts';
import { Coverage, StaleSources } from '../check/coverage.tsx';

export function SearchedSources(): ReactNode {
  const sources = useSources().sources?.filter(({ records, neverLoaded }) => records > 0 || neverLoaded) ?? [];
  return (
    <>
      <StaleSources sources={sources} />
      <Coverage sources={sources} />
    </>
  );
}
