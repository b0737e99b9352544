import type { ReactNode } from 'react';
import { useSources } from '../../data/content/use-sources.ts';
import { Coverage } from '../check/coverage.tsx';

export function SearchedSources(): ReactNode {
  return <Coverage sources={useSources().sources?.filter(({ records }) => records > 0) ?? []} />;
}
